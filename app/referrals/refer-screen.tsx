import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { QueryError } from '@/components/query-error';
import { Hero } from '@/components/ui/hero';
import { IconButton } from '@/components/ui/icon-button';
import { NavyGradient } from '@/components/ui/navy-gradient';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useReferralOffer } from '@/hooks/use-referral-offer';
import { useGetReferralSummaryQuery } from '@/lib/api';

import { CreditBalance, CreditBalanceSkeleton } from './credit-balance';
import { CreditHistoryList } from './credit-history-list';
import { ReferralOverview, ReferralOverviewSkeleton } from './referral-overview';
import { ReferralSteps } from './referral-steps';

// On a shorter screen, or with larger text, a fixed balance would leave no room for the list.
const MIN_SCALED_HEIGHT_FOR_FIXED_BALANCE = 660;

export function ReferScreen() {
  const { t } = useTranslation();
  const offer = useReferralOffer();
  const { height, fontScale } = useWindowDimensions();
  const query = useGetReferralSummaryQuery();
  const summary = query.currentData;
  const isBalanceFixed = height / fontScale >= MIN_SCALED_HEIGHT_FOR_FIXED_BALANCE;
  const offerText = offer && t('referrals.offer', offer);
  return (
    <View className="flex-1 bg-background">
      <Hero>
        <View className="gap-0.5">
          <ReferTitle />
          {isBalanceFixed && offerText && <Text color="mist">{offerText}</Text>}
        </View>
        {isBalanceFixed && summary && <CreditBalance summary={summary} />}
        {isBalanceFixed && !summary && query.isFetching && <CreditBalanceSkeleton />}
      </Hero>
      {summary ? (
        <CreditHistoryList
          onRefresh={query.refetch}
          header={
            <>
              {!isBalanceFixed && (
                <>
                  <View className="overflow-hidden rounded-2xl">
                    <NavyGradient />
                    <CreditBalance summary={summary} />
                  </View>
                  {offerText && (
                    <Text variant="caption" color="muted" className="px-1">
                      {offerText}
                    </Text>
                  )}
                </>
              )}
              <ReferralOverview summary={summary} fetchedAt={query.fulfilledTimeStamp} />
            </>
          }
        />
      ) : (
        <ScrollView contentContainerClassName="grow gap-3 px-4 pb-4">
          {query.isError && !query.isFetching ? (
            <QueryError error={query.error} onRetry={query.refetch} />
          ) : (
            <ReferralOverviewSkeleton />
          )}
        </ScrollView>
      )}
    </View>
  );
}

function ReferTitle() {
  const { t } = useTranslation();
  const offer = useReferralOffer();
  const [areStepsOpen, setAreStepsOpen] = useState(false);
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Text role="heading" variant="title" color="white" className="flex-1">
        {t('referrals.title')}
      </Text>
      {offer && (
        <>
          <IconButton
            icon="help"
            variant="translucent"
            label={t('referrals.steps.title')}
            onPress={() => setAreStepsOpen(true)}
          />
          <Sheet
            isOpen={areStepsOpen}
            onClose={() => setAreStepsOpen(false)}
            title={t('referrals.steps.title')}
          >
            <ReferralSteps offer={offer} />
          </Sheet>
        </>
      )}
    </View>
  );
}
