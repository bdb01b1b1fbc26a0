import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ReferralSummary } from '@/lib/api';

/** The balance and the counts of friends, for a navy background. */
export function CreditBalance({ summary }: { summary: ReferralSummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2">
      <View accessible>
        <Text variant="caption" color="mist">
          {t('referrals.balance.label')}
        </Text>
        <Text variant="title" color="gold" style={{ fontSize: 32, lineHeight: 40 }}>
          {formatMoney(summary.spendableCents)}
        </Text>
      </View>
      <View className="flex-row gap-5">
        <FriendCount kind="joined" count={summary.joinedCount} />
        <FriendCount kind="ordered" count={summary.orderedCount} />
      </View>
    </View>
  );
}

export function CreditBalanceSkeleton() {
  return (
    <Skeleton>
      <View className="h-[58px] flex-row items-center justify-between">
        <View className="gap-2">
          <SkeletonBlock className="h-3 w-16 bg-white/20" />
          <SkeletonBlock className="h-8 w-24 bg-white/20" />
        </View>
        <SkeletonBlock className="h-10 w-28 bg-white/20" />
      </View>
    </Skeleton>
  );
}

function FriendCount({ kind, count }: { kind: 'joined' | 'ordered'; count: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t(`referrals.balance.${kind}Label`, { count })}
      className="items-center"
    >
      <Text variant="heading" color="white">
        {count}
      </Text>
      <Text variant="caption" color="mist">
        {t(`referrals.balance.${kind}`, { count })}
      </Text>
    </View>
  );
}
