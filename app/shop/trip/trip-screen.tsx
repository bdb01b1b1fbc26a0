import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useStoredValue } from '@/hooks/use-stored-value';
import type { ScreenProps } from '@/lib/navigation';

import type { Offer } from '../offer';
import { OfferListSkeleton } from '../offer-list-skeleton';
import { storedTripCountries, storedTripDataMB, storedTripDays } from '../stored-trip';
import { toggleItem } from '../toggle-item';
import { useDestinations } from '../use-destinations';
import { useOffers } from '../use-offers';
import { ChooseOffersButton } from './choose-offers-button';
import {
  compareTrip,
  listCandidateIds,
  listCheapestOffers,
  MIN_TRIP_COUNTRY_COUNT,
} from './trip-comparison';
import { TripCountries } from './trip-countries';
import { TripNeeds } from './trip-needs';
import { TripResults } from './trip-results';

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>) {
  const { t } = useTranslation();
  const [isoCodes, setIsoCodes] = useStoredValue(storedTripCountries);
  const [dataMB, setDataMB] = useStoredValue(storedTripDataMB);
  const [days] = useStoredValue(storedTripDays);
  const destinations = useDestinations().data?.items;
  const candidateIds = useMemo(
    () => listCandidateIds(destinations ?? [], isoCodes),
    [destinations, isoCodes],
  );
  const offersQuery = useOffers(candidateIds);

  const trip = useMemo(() => ({ isoCodes, dataMB, days }), [isoCodes, dataMB, days]);
  const hasEnoughCountries = isoCodes.length >= MIN_TRIP_COUNTRY_COUNT;
  const loadedOffers = offersQuery.currentData;
  const comparison = useMemo(
    () => loadedOffers && compareTrip(trip, loadedOffers),
    [trip, loadedOffers],
  );
  const cheapestOffers = hasEnoughCountries && comparison ? listCheapestOffers(comparison) : [];
  // No change of days or data solves these, so their message replaces the steppers.
  const isBlocked = Boolean(offersQuery.error ?? comparison?.uncoveredIsoCodes.length);

  function continueWithOffers(offers: Offer[]): void {
    const plans = offers.map(({ plan }) => plan);
    const [firstPlan] = plans;
    if (firstPlan && plans.length === 1) {
      const { destinationId, id: planId } = firstPlan;
      navigation.navigate('Review', { destinationId, planId, ...route.params });
      return;
    }
    navigation.navigate('PlanChecklist', {
      destinationIds: plans.map(({ destinationId }) => destinationId).join(),
      planIds: plans.map(({ id }) => id).join(),
      ...route.params,
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('shop.trip.title')} />}
      footer={
        cheapestOffers.length > 0 && (
          <ChooseOffersButton
            offers={cheapestOffers}
            onPress={() => continueWithOffers(cheapestOffers)}
          />
        )
      }
    >
      <OfflineBanner />
      <TripCountries isoCodes={isoCodes} onChange={setIsoCodes} />
      {hasEnoughCountries && !isBlocked && <TripNeeds dataMB={dataMB} onChangeDataMB={setDataMB} />}
      {hasEnoughCountries ? (
        <QueryContent
          query={{ ...offersQuery, currentData: comparison }}
          skeleton={<OfferListSkeleton />}
        >
          {(loadedComparison) => (
            <TripResults
              trip={trip}
              comparison={loadedComparison}
              onChoose={continueWithOffers}
              onRemoveCountry={(isoCode) => setIsoCodes(toggleItem(isoCodes, isoCode))}
            />
          )}
        </QueryContent>
      ) : (
        <EmptyState
          icon="map"
          size={112}
          title={t('shop.trip.empty.title')}
          message={t('shop.trip.empty.message')}
        />
      )}
    </Screen>
  );
}
