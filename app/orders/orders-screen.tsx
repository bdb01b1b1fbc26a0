import { FlashList } from '@shopify/flash-list';
import { isThisYear } from 'date-fns/isThisYear';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { loadNextPage, NextPageFooter } from '@/components/next-page-footer';
import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupSlice } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useFormatters } from '@/hooks/use-formatters';
import { useRefreshControl } from '@/hooks/use-refresh-control';
import { useOrderPagesInfiniteQuery } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { markMonthBoundaries, type OrderListItem } from './order-months';
import { OrderRow } from './order-row';

export function OrdersScreen({ navigation }: ScreenProps<'Orders'>) {
  const { t } = useTranslation();
  const query = useOrderPagesInfiniteQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.currentData?.pages;
  const items = useMemo(
    () => markMonthBoundaries(pages?.flatMap((page) => page.items) ?? []),
    [pages],
  );
  const header = <ScreenHeader title={t('orders.title')} />;

  if (items.length === 0) {
    return (
      <Screen header={header} onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={<OrderListSkeleton />}>
          {() => (
            <EmptyState
              icon="receipt"
              title={t('orders.empty.title')}
              message={t('orders.empty.message')}
            >
              <Button
                label={t('orders.empty.action')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Shop' })}
              />
            </EmptyState>
          )}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={items}
        keyExtractor={({ order }) => order.id}
        renderItem={({ item }) => <OrderListEntry {...item} />}
        ListHeaderComponent={<OfflineBanner />}
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        // The default keeps the first row in position, which would hide a new order above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      />
    </Screen>
  );
}

function OrderListEntry({ order, isFirstOfMonth, isLastOfMonth }: OrderListItem) {
  const { formatDatePattern } = useFormatters();
  const monthPattern = isThisYear(order.createdAt) ? 'LLLL' : 'LLLL yyyy';
  return (
    <View>
      {isFirstOfMonth && (
        <View className="pb-2.5 pt-2">
          <SectionLabel>{formatDatePattern(order.createdAt, monthPattern)}</SectionLabel>
        </View>
      )}
      <ListGroupSlice isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
        <OrderRow order={order} />
      </ListGroupSlice>
    </View>
  );
}

function OrderListSkeleton() {
  return (
    <>
      <SkeletonBlock className="mx-1 mt-3.5 h-3 w-16" />
      <ListSkeleton />
    </>
  );
}
