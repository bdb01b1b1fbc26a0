import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItem } from 'react-native';

import { SectionHeader } from '@/components/section-header';
import { ListGroupSlice } from '@/components/ui/list-group';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import type { Destination } from '@/lib/api';

import { DestinationRow } from './destination-row';
import type { ShopSection } from './use-shop-sections';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };
const INITIAL_ROW_COUNT = 16;

type ListItem =
  | { type: 'title'; key: string; title: string }
  | { type: 'row'; key: string; destination: Destination; isFirst: boolean; isLast: boolean };

function flattenSections(sections: ShopSection[]): ListItem[] {
  return sections
    .filter(({ destinations }) => destinations.length > 0)
    .flatMap(({ id, title, destinations }): ListItem[] => [
      { type: 'title', key: id, title },
      ...destinations.map((destination, index) => ({
        type: 'row' as const,
        key: `${id}/${destination.id}`,
        destination,
        isFirst: index === 0,
        isLast: index === destinations.length - 1,
      })),
    ]);
}

const getItemKey = (item: ListItem) => item.key;

interface DestinationListProps {
  sections: ShopSection[];
  /** The list returns to the top when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyState: ReactElement;
  onOpenDestination: (destinationId: string) => void;
  onOpenTrip: () => void;
  onRefresh: () => Promise<unknown>;
}

export function DestinationList({
  sections,
  scrollResetKey,
  header,
  emptyState,
  onOpenDestination,
  onOpenTrip,
  onRefresh,
}: DestinationListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<ListItem>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => flattenSections(sections), [sections]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item, index }) =>
      item.type === 'title' ? (
        <View className={index === 0 ? 'pt-0.5' : 'pt-2'}>
          <SectionHeader
            title={item.title}
            link={index === 0 ? { label: t('shop.tripLink'), onPress: onOpenTrip } : undefined}
          />
        </View>
      ) : (
        <ListGroupSlice isFirst={item.isFirst} isLast={item.isLast}>
          <DestinationRow destination={item.destination} onOpen={onOpenDestination} />
        </ListGroupSlice>
      ),
    [onOpenDestination, onOpenTrip, t],
  );

  return (
    // FlashList throws when a row's layout event arrives after a search has shortened the list.
    <FlatList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={7}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
