import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showSuccessToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReissueClaimLinkMutation, type CompanionResponse } from '@/lib/api';

interface ClaimLinkCardProps {
  companion: CompanionResponse;
  /** Also offers to replace a link that has not expired. */
  canReplaceLink?: boolean;
}

/** The ways to hand an unclaimed eSIM over. Renders nothing when there is none. */
export function ClaimLinkCard({ companion, canReplaceLink = false }: ClaimLinkCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareSheet } = useDevice();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const [reissueClaimLink] = useReissueClaimLinkMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, claimStatus, claimUrl, claimExpiresAt, esimId } = companion;

  function shareLink(link: string | null): Promise<void> {
    return shareSheet.shareText(t('companions.link.shareMessage', { link }));
  }

  const share = useAsyncAction(() => shareLink(claimUrl));
  const reissue = useAsyncAction(async () => {
    setIsConfirming(false);
    const updatedCompanion = await reissueClaimLink({ companionId: id }).unwrap();
    showSuccessToast(t('companions.link.reissued'));
    await shareLink(updatedCompanion.claimUrl);
  });

  if ((claimStatus !== 'waiting' && claimStatus !== 'expired') || !claimExpiresAt) {
    return null;
  }
  const isExpired = claimStatus === 'expired';
  const errorMessage = share.errorMessage ?? reissue.errorMessage;
  const reissueButton = (
    <Button
      label={t('companions.link.reissue')}
      onPress={reissue.run}
      isLoading={reissue.isRunning}
      disabled={!isOnline}
    />
  );
  return (
    <Card className="gap-2 pt-1">
      <ListRow
        icon={isExpired ? 'time' : 'hourglass'}
        tone={isExpired ? 'danger' : 'warning'}
        title={t(`companions.link.${claimStatus}Title`, { name })}
        subtitle={t(`companions.link.${claimStatus}Message`, {
          name,
          date: formatDate(claimExpiresAt),
        })}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {!claimUrl && !isOnline && (
        <Notice icon="cloud-offline" message={t('companions.link.offline')} />
      )}
      {isExpired ? (
        reissueButton
      ) : (
        <Button
          icon="share-outline"
          label={t('companions.link.share')}
          onPress={share.run}
          disabled={!claimUrl || reissue.isRunning}
        />
      )}
      {esimId && (
        <Button
          variant="secondary"
          icon="qr-code-outline"
          label={t('companions.link.showQr')}
          onPress={() => navigation.navigate('InstallGuide', { esimId })}
        />
      )}
      {canReplaceLink && !isExpired && (
        <Button
          variant="link"
          label={t('companions.link.replace')}
          onPress={() => setIsConfirming(true)}
          isLoading={reissue.isRunning}
          disabled={!isOnline}
        />
      )}
      <Sheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('companions.link.replaceTitle')}
      >
        <Text color="muted">{t('companions.link.replaceMessage', { name })}</Text>
        {reissueButton}
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={() => setIsConfirming(false)}
        />
      </Sheet>
    </Card>
  );
}
