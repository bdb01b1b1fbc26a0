import { isSameMonth } from 'date-fns/isSameMonth';

import type { Order } from '@/lib/api';

export interface OrderListItem {
  order: Order;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** Marks where each month begins and ends in `orders`, which must be sorted by `createdAt`. */
export function markMonthBoundaries(orders: Order[]): OrderListItem[] {
  return orders.map((order, index) => ({
    order,
    isFirstOfMonth: !isInSameMonth(order, orders[index - 1]),
    isLastOfMonth: !isInSameMonth(order, orders[index + 1]),
  }));
}

function isInSameMonth(order: Order, neighbor: Order | undefined): boolean {
  return neighbor !== undefined && isSameMonth(order.createdAt, neighbor.createdAt);
}
