import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { ClaimOffers } from '@/components/claim-offers';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useStoredValue } from '@/hooks/use-stored-value';
import type { DestinationType } from '@/lib/api';

import { DestinationList } from './destination-list';
import { FirstOrderBanner } from './first-order-banner';
import { PurchaseTargetNotice } from './purchase-target-notice';
import { EmptySegment, NoSearchResults } from './shop-empty-states';
import { ShopHero } from './shop-hero';
import { storedTripCountries } from './stored-trip';
import { useDestinations } from './use-destinations';
import { usePurchaseTarget } from './use-purchase-target';
import { useSearchText } from './use-search-text';
import { useShopSections } from './use-shop-sections';

const SEGMENTS = ['country', 'regional', 'global'] as const;

export function ShopScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = usePurchaseTarget();
  const catalog = useDestinations();
  const [segment, setSegment] = useState<DestinationType>('country');
  const [searchText, setSearchText] = useSearchText();
  // The field shows a keystroke before the list renders its results.
  const query = useDeferredValue(searchText.trim());
  const { sections, countryName, isoCodes } = useShopSections(catalog.data?.items, segment, query);
  const [tripIsoCodes, setTripIsoCodes] = useStoredValue(storedTripCountries);
  const hasFailed = catalog.isError && catalog.data === undefined;

  const openDestination = useCallback(
    (destinationId: string) => navigation.navigate('Destination', { destinationId, ...target }),
    [navigation, target],
  );
  const openTrip = useCallback(() => {
    const isInSavedTrip = isoCodes.every((isoCode) => tripIsoCodes.includes(isoCode));
    if (!isInSavedTrip) {
      setTripIsoCodes(isoCodes);
    }
    Keyboard.dismiss();
    navigation.navigate('Trip', target);
  }, [isoCodes, navigation, setTripIsoCodes, target, tripIsoCodes]);

  const header = (
    <View className="gap-3">
      <OfflineBanner />
      <PurchaseTargetNotice {...target} />
      {query === '' && !hasFailed && (
        <>
          <ClaimOffers />
          {catalog.data?.items.length !== 0 && <FirstOrderBanner />}
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`shop.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      )}
    </View>
  );

  const emptyState = (
    <QueryContent
      query={catalog}
      skeleton={
        <View>
          <SkeletonBlock className="mx-1 my-4 h-3 w-20" />
          <ListSkeleton rowCount={7} />
        </View>
      }
    >
      {() =>
        query === '' ? (
          <EmptySegment isRefreshing={catalog.isFetching} onRefresh={catalog.refetch} />
        ) : (
          <NoSearchResults
            query={query}
            countryName={countryName}
            isoCodes={isoCodes}
            onClear={() => setSearchText('')}
            onOpenTrip={openTrip}
          />
        )
      }
    </QueryContent>
  );

  return (
    <View className="flex-1 bg-background">
      <ShopHero searchText={searchText} onChangeSearchText={setSearchText} />
      <DestinationList
        sections={sections}
        scrollResetKey={query}
        header={header}
        emptyState={emptyState}
        onOpenDestination={openDestination}
        onOpenTrip={openTrip}
        onRefresh={catalog.refetch}
      />
    </View>
  );
}
