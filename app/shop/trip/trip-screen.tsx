import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useStoredValue } from '@/hooks/use-stored-value';
import type { Plan } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { storedTripCountries, storedTripDataMB, storedTripDays } from '../stored-trip';
import { toggleItem } from '../toggle-item';
import { useDestinations } from '../use-destinations';
import { MIN_TRIP_COUNTRY_COUNT } from './trip-comparison';
import { TripCountries } from './trip-countries';
import { TripNeeds } from './trip-needs';
import { TripResults } from './trip-results';

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>) {
  const { t } = useTranslation();
  const catalog = useDestinations();
  const [isoCodes, setIsoCodes] = useStoredValue(storedTripCountries);
  const [dataMB, setDataMB] = useStoredValue(storedTripDataMB);
  const [days] = useStoredValue(storedTripDays);

  function openReview({ id, destinationId }: Plan): void {
    navigation.navigate('Review', { destinationId, planId: id, ...route.params });
  }

  return (
    <Screen header={<ScreenHeader title={t('shop.trip.title')} />}>
      <OfflineBanner />
      <TripCountries isoCodes={isoCodes} onChange={setIsoCodes} />
      <TripNeeds dataMB={dataMB} onChangeDataMB={setDataMB} />
      {isoCodes.length < MIN_TRIP_COUNTRY_COUNT ? (
        <EmptyState
          icon="map"
          size={112}
          title={t('shop.trip.empty.title')}
          message={t('shop.trip.empty.message')}
        />
      ) : (
        <QueryContent query={catalog} skeleton={<ListSkeleton rowCount={3} />}>
          {({ items }) => (
            <TripResults
              trip={{ isoCodes, dataMB, days }}
              destinations={items}
              onChoose={openReview}
              onRemoveCountry={(isoCode) => setIsoCodes(toggleItem(isoCodes, isoCode))}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
