import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { QueryError } from '@/components/query-error';
import { Hero } from '@/components/ui/hero';
import { NavyGradient } from '@/components/ui/navy-gradient';
import { Text } from '@/components/ui/text';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import { useGetReferralSummaryQuery } from '@/lib/api';

import { CreditBalance, CreditBalanceSkeleton } from './credit-balance';
import { CreditHistoryList, CreditHistorySkeleton } from './credit-history-list';
import { ReferralLinkCardSkeleton } from './referral-link-card';
import { ReferralOverview } from './referral-overview';
import { ReferralStepsButton } from './referral-steps-button';

export function ReferScreen() {
  const { t } = useTranslation();
  const offer = useReferralOffer();
  const query = useGetReferralSummaryQuery();
  const summary = query.currentData;
  const isBalanceFixed = !useIsShortScreen();
  const hasFailed = !summary && query.isError && !query.isFetching;
  const offerText = offer && t('referrals.offer', offer);

  const balance = summary ? <CreditBalance summary={summary} /> : <CreditBalanceSkeleton />;
  const scrollingBalance = !isBalanceFixed && (
    <View className="gap-2 overflow-hidden rounded-2xl p-4">
      <NavyGradient />
      {balance}
      {offerText && (
        <Text variant="caption" color="mist">
          {offerText}
        </Text>
      )}
    </View>
  );

  return (
    <View className="flex-1 bg-background">
      <Hero>
        <View className="gap-0.5">
          <View className="min-h-11 flex-row items-center gap-3">
            <Text role="heading" variant="title" color="white" className="flex-1">
              {t('referrals.title')}
            </Text>
            {offer && <ReferralStepsButton offer={offer} />}
          </View>
          {isBalanceFixed && offerText && <Text color="mist">{offerText}</Text>}
        </View>
        {isBalanceFixed && !hasFailed && (
          <View className="rounded-2xl border border-white/15 bg-white/10 px-4 py-3">
            {balance}
          </View>
        )}
      </Hero>
      {summary ? (
        <CreditHistoryList
          onRefresh={query.refetch}
          header={
            <>
              {scrollingBalance}
              <ReferralOverview summary={summary} fetchedAt={query.fulfilledTimeStamp} />
            </>
          }
        />
      ) : (
        <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
          {hasFailed ? (
            <QueryError error={query.error} onRetry={query.refetch} />
          ) : (
            <>
              {scrollingBalance}
              <ReferralLinkCardSkeleton />
              <CreditHistorySkeleton />
            </>
          )}
        </ScrollView>
      )}
    </View>
  );
}
