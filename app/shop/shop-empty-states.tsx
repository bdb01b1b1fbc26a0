import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';

import { MIN_TRIP_COUNTRY_COUNT } from './trip/trip-comparison';
import { useCountryListFormatter } from './use-country-list-formatter';

interface EmptySegmentProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function EmptySegment({ isRefreshing, onRefresh }: EmptySegmentProps) {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <EmptyState
      icon="globe-outline"
      size={isShortScreen ? 56 : 112}
      title={t('shop.empty.title')}
      message={t('shop.empty.message')}
    >
      <Button
        label={t('shop.empty.refresh')}
        icon="refresh"
        isLoading={isRefreshing}
        onPress={onRefresh}
      />
    </EmptyState>
  );
}

interface NoSearchResultsProps {
  query: string;
  /** Set when `query` names a country that no plan covers. */
  countryName?: string;
  /** The countries that `query` names. */
  isoCodes: string[];
  onClear: () => void;
  onOpenTrip: () => void;
}

export function NoSearchResults({
  query,
  countryName,
  isoCodes,
  onClear,
  onOpenTrip,
}: NoSearchResultsProps) {
  const { t } = useTranslation();
  const formatCountries = useCountryListFormatter();
  if (isoCodes.length >= MIN_TRIP_COUNTRY_COUNT) {
    return (
      <EmptyState
        icon="map"
        size={112}
        title={formatCountries(isoCodes)}
        message={t('shop.search.trip.message')}
      >
        <Button label={t('shop.search.trip.compare')} onPress={onOpenTrip} />
      </EmptyState>
    );
  }
  const reason = countryName ? 'notCovered' : 'noMatch';
  return (
    <EmptyState
      icon={countryName ? 'globe-outline' : 'search'}
      size={112}
      title={t(`shop.search.${reason}.title`, { query, country: countryName })}
      message={t(`shop.search.${reason}.message`)}
    >
      <Button label={t('shop.browseAll')} onPress={onClear} />
      {!countryName && <Button variant="link" label={t('shop.tripLink')} onPress={onOpenTrip} />}
    </EmptyState>
  );
}
