import { skipToken } from '@reduxjs/toolkit/query';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useAppSelector } from '@/hooks/use-store';
import { api, useGetOrderQuery, type Order } from '@/lib/api';

const POLL_INTERVAL_MS = 3000;

function isInProgress(order: Order): boolean {
  return order.status === 'pending' || order.deliveryStatus === 'preparing';
}

/**
 * Reads an order, and polls while its payment or delivery is in progress, in case live updates
 * fail. The server cancels an unpaid order after 10 minutes, which ends the polling.
 */
export function usePolledOrder(orderId: string | null) {
  const args = orderId === null ? skipToken : { orderId };
  const isAppActive = useIsAppActive();
  const order = useAppSelector((state) => api.endpoints.getOrder.select(args)(state).data);
  const shouldPoll = isAppActive && order !== undefined && isInProgress(order);
  return useGetOrderQuery(args, { pollingInterval: shouldPoll ? POLL_INTERVAL_MS : 0 });
}
