import { useEffect, useRef } from 'react';

import { api, useListOrdersQuery, type Order } from '@/lib/api';

import { useDeliveryPollInterval } from './use-delivery-poll-interval';
import { useAppDispatch } from './use-store';

const QUERY_ARGUMENTS = { awaitingDelivery: true };

/** The paid orders that are not delivered yet. They are polled for as long as there are any. */
export function usePreparingOrders(): Order[] {
  const dispatch = useAppDispatch();
  const pollingInterval = useDeliveryPollInterval();
  const { data } = useListOrdersQuery(QUERY_ARGUMENTS);
  const orders = data?.items.filter((order) => order.deliveryStatus === 'preparing') ?? [];
  const orderCount = orders.length;
  const previousOrderCountRef = useRef(orderCount);

  api.endpoints.listOrders.useQuerySubscription(QUERY_ARGUMENTS, {
    skip: orderCount === 0,
    pollingInterval,
    refetchOnMountOrArgChange: false,
  });

  // A poll only shows that an order has left the list. Its plan is in the eSIM list.
  useEffect(() => {
    if (orderCount < previousOrderCountRef.current) {
      dispatch(api.util.invalidateTags(['esims', 'companions']));
    }
    previousOrderCountRef.current = orderCount;
  }, [dispatch, orderCount]);

  return orders;
}
