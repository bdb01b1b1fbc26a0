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
    <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-2 rounded-2xl border border-white/15 bg-white/10 px-4 py-3">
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
      <SkeletonBlock className="h-[84px] rounded-2xl bg-white/10" />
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
