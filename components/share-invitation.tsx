import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { useEsims } from '@/hooks/use-esims';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import { useReferralShare } from '@/hooks/use-referral-share';
import { useStoredValue } from '@/hooks/use-stored-value';
import { api } from '@/lib/api';
import { defineStoredValue } from '@/lib/store/stored-values';

import { Button } from './ui/button';
import { Card } from './ui/card';
import { IconButton } from './ui/icon-button';
import { IconTile } from './ui/icon-tile';
import { Notice } from './ui/notice';
import { Text } from './ui/text';

// The device scope keeps the dismissal through a sign-out.
const shareInvitationDismissal = defineStoredValue({
  key: 'isShareInvitationDismissed',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: false,
});

/** Suggests sharing after the first install, until the user dismisses it or a friend joins. */
export function ShareInvitation() {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useStoredValue(shareInvitationDismissal);
  const { data: esims } = useEsims();
  const { data: summary } = api.endpoints.getReferralSummary.useQueryState();
  const offer = useReferralOffer();
  const share = useReferralShare();
  const hasInstalledEsim = esims?.items.some((esim) => esim.installedAt && !esim.companion);

  if (isDismissed || !hasInstalledEsim || !offer || !summary || summary.joinedCount > 0) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon="gift" tone="accent" />
        <View className="flex-1">
          <Text weight="bold">{t('referrals.invitation.title')}</Text>
          <Text variant="caption" color="muted">
            {t('referrals.offer', offer)}
          </Text>
        </View>
        <IconButton
          icon="close"
          label={t('referrals.invitation.dismiss')}
          onPress={() => setIsDismissed(true)}
          className="-me-2.5 -mt-2.5"
        />
      </View>
      {share.errorMessage && <Notice tone="danger" message={share.errorMessage} />}
      <Button
        variant="secondary"
        size="small"
        icon="share-outline"
        label={t('referrals.share.button')}
        onPress={() => share.run(summary.link)}
      />
    </Card>
  );
}
