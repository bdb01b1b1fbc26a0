import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import type { ReferralSummary } from '@/lib/api';

interface CreditBalanceProps {
  summary: ReferralSummary | undefined;
  isLoading: boolean;
}

/** The offer, the balance and the counts of friends, for a navy background. */
export function CreditBalance({ summary, isLoading }: CreditBalanceProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const offer = useReferralOffer();
  return (
    <View className="gap-3.5">
      {offer && <Text color="mist">{t('referrals.offer', offer)}</Text>}
      {summary && (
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
      )}
      {!summary && isLoading && (
        <Skeleton>
          <SkeletonBlock className="h-[84px] rounded-2xl bg-white/10" />
        </Skeleton>
      )}
    </View>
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
