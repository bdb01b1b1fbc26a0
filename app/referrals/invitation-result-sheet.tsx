import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteCodeApplication } from '@/components/invite-code-application';
import type { ReferralRefusal } from '@/components/invite-code-form';
import { Button } from '@/components/ui/button';
import { Emblem } from '@/components/ui/emblem';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import { useStoredValue } from '@/hooks/use-stored-value';
import { api } from '@/lib/api';
import { invitationResult } from '@/lib/store/invitation';

/** Shows the server's answer to an invitation, on any screen, until the user dismisses it. */
export function InvitationResultSheet() {
  const { t } = useTranslation();
  const [result, setResult] = useStoredValue(invitationResult);
  if (!result) {
    return null;
  }
  const dismissResult = () => setResult(null);
  return (
    <Sheet
      isOpen
      onClose={dismissResult}
      title={t(result === 'applied' ? 'referrals.result.applied' : 'referrals.result.refused')}
    >
      {result === 'applied' ? (
        <AppliedInvitation onClose={dismissResult} />
      ) : (
        <RefusedInvitation refusal={result} onClose={dismissResult} />
      )}
    </Sheet>
  );
}

function AppliedInvitation({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const offer = useReferralOffer();
  return (
    <>
      <Emblem icon="gift" tone="accent" size={120} />
      <Text color="muted" className="pb-1 text-center">
        {offer ? t('referrals.result.offer', offer) : t('referrals.result.reward')}
      </Text>
      <Button label={t('referrals.result.continue')} onPress={onClose} />
    </>
  );
}

interface RefusedInvitationProps {
  refusal: ReferralRefusal;
  onClose: () => void;
}

function RefusedInvitation({ refusal, onClose }: RefusedInvitationProps) {
  const { t } = useTranslation();
  const { data: user } = api.endpoints.getMe.useQueryState();
  const [isEditing, setIsEditing] = useState(false);
  // The other refusals concern the account or the friend, which retyping does not change.
  const canRetype = refusal === 'unknown' && user?.canApplyReferralCode;

  if (isEditing) {
    return <InviteCodeApplication />;
  }
  return (
    <>
      <Emblem icon="gift-outline" size={120} />
      <Text color="muted" className="pb-1 text-center">
        {t(`referrals.refusals.${refusal}`)}
      </Text>
      {canRetype && (
        <Button label={t('referrals.result.enterAnother')} onPress={() => setIsEditing(true)} />
      )}
      <Button
        variant={canRetype ? 'secondary' : 'primary'}
        label={t('referrals.result.continue')}
        onPress={onClose}
      />
    </>
  );
}
