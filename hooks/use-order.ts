import { api, useGetOrderQuery, type Order } from '@/lib/api';
import type { RootState } from '@/lib/store/create-store';

import { useAppSelector } from './use-store';

/** Returns the more recent of the order's own cache entry and its item in the paged list. */
function selectCachedOrder(state: RootState, orderId: string): Order | undefined {
  const detail = api.endpoints.getOrder.select({ orderId })(state);
  const list = api.endpoints.orderPages.select(undefined)(state);
  const listedOrder = list.data?.pages
    .flatMap((page) => page.items)
    .find((order) => order.id === orderId);
  const isListNewer = (list.fulfilledTimeStamp ?? 0) > (detail.fulfilledTimeStamp ?? 0);
  return isListNewer ? (listedOrder ?? detail.data) : (detail.data ?? listedOrder);
}

/** The query for one order, which has data at once when the order is in the cached list. */
export function useOrder(orderId: string, { skip = false } = {}) {
  const { error, isFetching, refetch } = useGetOrderQuery({ orderId }, { skip });
  const currentData = useAppSelector((state) => selectCachedOrder(state, orderId));
  return { currentData, error, isFetching, refetch };
}

/** Puts the response of a mutation into the cache, so that it shows without a further request. */
export function cacheOrder(order: Order) {
  return api.util.upsertQueryEntries([
    { endpointName: 'getOrder', arg: { orderId: order.id }, value: order },
  ]);
}
