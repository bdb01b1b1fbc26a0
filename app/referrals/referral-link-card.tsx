import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCopy } from '@/hooks/use-copy';
import { useReferralShare } from '@/hooks/use-referral-share';
import type { ReferralSummary } from '@/lib/api';
import { mergeClassNames } from '@/lib/class-names';

import { ReferralQrSheet } from './referral-qr-sheet';

export function ReferralLinkCard({ summary }: { summary: ReferralSummary }) {
  const { t } = useTranslation();
  const share = useReferralShare();
  const [isQrOpen, setIsQrOpen] = useState(false);
  return (
    <Card className="gap-3">
      <CopyableLink link={summary.link} code={summary.code} />
      {share.errorMessage && <Notice tone="danger" message={share.errorMessage} />}
      <View className="flex-row gap-2">
        <Button
          icon="share-outline"
          label={t('referrals.share.button')}
          onPress={() => share.run(summary.link)}
          className="flex-1"
        />
        <IconButton
          icon="qr-code"
          variant="subtle"
          label={t('referrals.share.showQr')}
          onPress={() => setIsQrOpen(true)}
          className="h-auto min-h-[54px] w-[54px] rounded-control"
        />
      </View>
      <ReferralQrSheet summary={summary} isOpen={isQrOpen} onClose={() => setIsQrOpen(false)} />
    </Card>
  );
}

export function ReferralLinkCardSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3">
        <SkeletonBlock className="h-[52px] rounded-control" />
        <View className="flex-row gap-2">
          <SkeletonBlock className="h-[54px] flex-1 rounded-control" />
          <SkeletonBlock className="h-[54px] w-[54px] rounded-control" />
        </View>
      </Card>
    </Skeleton>
  );
}

function CopyableLink({ link, code }: { link: string; code: string }) {
  const { t } = useTranslation();
  const { copyText, isCopied } = useCopy(link);
  const linkPrefix = link.replace(/^https?:\/\//, '').slice(0, -code.length);
  return (
    <Touchable
      label={t('referrals.share.copy')}
      onPress={copyText}
      className={mergeClassNames(
        'min-h-[52px] flex-row items-center gap-3 rounded-control border border-dashed px-3.5 py-1',
        isCopied ? 'border-success bg-successSoft' : 'border-outline bg-background',
      )}
    >
      {isCopied ? (
        <Text weight="bold" color="success" className="flex-1">
          {t('referrals.share.copied')}
        </Text>
      ) : (
        <View className="flex-1 flex-row flex-wrap items-baseline" style={{ direction: 'ltr' }}>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {linkPrefix}
          </Text>
          <Text weight="extrabold">{code}</Text>
        </View>
      )}
      <Icon
        name={isCopied ? 'checkmark' : 'copy-outline'}
        color={isCopied ? 'success' : 'primary'}
      />
    </Touchable>
  );
}
