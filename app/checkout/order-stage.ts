import type { Order } from '@/lib/api';

const ORDER_TIMEOUT_MS = 10 * 60_000;

export type OrderStage =
  | 'awaitingPayment'
  | 'failed'
  | 'cancelled'
  | 'expired'
  | 'preparing'
  | 'readyToInstall'
  | 'addedToEsim'
  | 'readyForCompanion'
  | 'refunded';

/** Returns where an order stands between its creation and its delivery. */
export function getOrderStage(order: Order): OrderStage {
  switch (order.status) {
    case 'pending':
      return 'awaitingPayment';
    case 'failed':
      return 'failed';
    case 'cancelled':
      return hasTimedOut(order) ? 'expired' : 'cancelled';
    case 'refundRequested':
    case 'refunded':
      return 'refunded';
    case 'paid':
      return getDeliveryStage(order);
  }
}

function hasTimedOut({ createdAt, closedAt }: Order): boolean {
  return Date.parse(closedAt ?? createdAt) - Date.parse(createdAt) >= ORDER_TIMEOUT_MS;
}

function getDeliveryStage(order: Order): OrderStage {
  if (order.deliveryStatus !== 'delivered') {
    return 'preparing';
  }
  if (order.assigneeId !== null) {
    return 'readyForCompanion';
  }
  return order.esimInstalled ? 'addedToEsim' : 'readyToInstall';
}
