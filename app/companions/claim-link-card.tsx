import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { showSuccessToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useReissueClaimLinkMutation, type CompanionResponse } from '@/lib/api';

interface ClaimLinkCardProps {
  companion: CompanionResponse;
  /** True right after the purchase, when the link has not been shared yet. */
  isFirstShare?: boolean;
}

/** Where a companion's claim stands, with the ways to hand the eSIM over. */
export function ClaimLinkCard({ companion, isFirstShare = false }: ClaimLinkCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareSheet } = useDevice();
  const { formatDate } = useFormatters();
  const isOnline = useIsOnline();
  const [reissueClaimLink] = useReissueClaimLinkMutation();
  const { id, name, claimStatus, claimUrl, claimExpiresAt, claimedAt, esimId } = companion;

  const share = useAsyncAction(() =>
    shareSheet.shareText(t('companions.link.shareMessage', { link: claimUrl })),
  );
  const reissue = useAsyncAction(async () => {
    await reissueClaimLink({ companionId: id }).unwrap();
    showSuccessToast(t('companions.link.reissued'));
  });

  if (claimStatus === 'claimed' && claimedAt) {
    return (
      <Card className="py-1">
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('companions.link.claimedTitle', { date: formatDate(claimedAt) })}
          subtitle={t('companions.link.claimedMessage', { name })}
        />
      </Card>
    );
  }
  if ((claimStatus !== 'waiting' && claimStatus !== 'expired') || !claimExpiresAt) {
    return null;
  }
  const isExpired = claimStatus === 'expired';
  const errorMessage = share.errorMessage ?? reissue.errorMessage;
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
      {!isExpired && !claimUrl && !isOnline && (
        <Notice icon="cloud-offline" message={t('companions.link.offline')} />
      )}
      {!isExpired && (
        <Button
          icon="share-outline"
          label={t(isFirstShare ? 'companions.link.share' : 'companions.link.shareAgain')}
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
      {!isFirstShare && (
        <Button
          variant={isExpired ? 'primary' : 'link'}
          label={t('companions.link.reissue')}
          onPress={reissue.run}
          isLoading={reissue.isRunning}
          disabled={!isOnline}
        />
      )}
    </Card>
  );
}
