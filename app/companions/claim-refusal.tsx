import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MyEsimsButton } from '@/components/my-esims-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';

import { SwitchNumberAction } from './switch-number-action';
import type { ClaimTarget, RefusalCode } from './use-claim';

const REFUSAL_ICONS: Record<RefusalCode, IconName> = {
  claim_already_claimed: 'people',
  claim_expired: 'time',
  claim_not_found: 'unlink',
  claim_refunded: 'arrow-undo',
  claim_wrong_number: 'call',
};

interface ClaimRefusalProps {
  code: RefusalCode;
  /** The server's explanation. */
  message: string;
  target: ClaimTarget;
}

export function ClaimRefusal({ code, message, target }: ClaimRefusalProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function renderAction() {
    if (code === 'claim_wrong_number' && 'token' in target) {
      return <SwitchNumberAction token={target.token} />;
    }
    if (code === 'claim_expired' || code === 'claim_not_found') {
      return <LinkRequestAction />;
    }
    return <MyEsimsButton />;
  }

  return (
    <EmptyState
      icon={REFUSAL_ICONS[code]}
      tone="warning"
      title={t(`companions.claim.titles.${code}`)}
      message={message}
    >
      {renderAction()}
      <Button
        variant="link"
        label={t('companions.claim.contactSupport')}
        onPress={() => navigation.navigate('ContactSupport')}
      />
    </EmptyState>
  );
}

/** Shares a message that tells the buyer where to reissue the link. */
function LinkRequestAction() {
  const { t } = useTranslation();
  const { shareSheet } = useDevice();
  const share = useAsyncAction(() => shareSheet.shareText(t('companions.claim.askForLinkMessage')));
  return (
    <>
      {share.errorMessage && <Notice tone="danger" message={share.errorMessage} />}
      <Button icon="share-outline" label={t('companions.claim.askForLink')} onPress={share.run} />
    </>
  );
}
