import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

interface EmptySegmentProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function EmptySegment({ isRefreshing, onRefresh }: EmptySegmentProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="globe-outline"
      size={112}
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
  onClear: () => void;
  onOpenTrip: () => void;
}

export function NoSearchResults({ query, countryName, onClear, onOpenTrip }: NoSearchResultsProps) {
  const { t } = useTranslation();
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
