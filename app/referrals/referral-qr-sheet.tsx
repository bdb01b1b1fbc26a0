import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CopyButton } from '@/components/copy-button';
import { QrCode } from '@/components/qr-code';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { ReferralSummary } from '@/lib/api';

interface ReferralQrSheetProps {
  summary: ReferralSummary;
  isOpen: boolean;
  onClose: () => void;
}

export function ReferralQrSheet({ summary, isOpen, onClose }: ReferralQrSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('referrals.share.qrTitle')}>
      <QrCode value={summary.link} label={t('referrals.share.qrLabel')} />
      <Text color="muted" className="text-center">
        {t('referrals.share.qrHint')}
      </Text>
      <View className="flex-row flex-wrap items-center justify-between gap-3 rounded-control border border-border bg-background px-4 py-3">
        <View>
          <Text variant="caption" color="muted">
            {t('referrals.share.code')}
          </Text>
          <Text variant="heading" weight="extrabold" style={{ letterSpacing: 1.5 }}>
            {summary.code}
          </Text>
        </View>
        <CopyButton text={summary.code} name={t('referrals.share.code')} />
      </View>
    </Sheet>
  );
}
