import type { Order } from '@/lib/api';

export type OrderEventKind =
  | 'created'
  | 'paid'
  | 'paidWithCredit'
  | 'delivered'
  | 'failed'
  | 'cancelled'
  | 'latePaymentReturned'
  | 'refundRequested'
  | 'refundApproved'
  | 'refunded';

export interface OrderEvent {
  kind: OrderEventKind;
  /** Null for an event that is expected but has not occurred. */
  occurredAt: string | null;
}

/** Returns the order's past events in chronological order, then those that are still expected. */
export function listOrderEvents(order: Order): OrderEvent[] {
  const isRefunding = order.status === 'refundRequested';
  const candidates: (OrderEvent & { isExpected?: boolean })[] = [
    { kind: 'created', occurredAt: order.createdAt },
    {
      kind: order.totalCents === 0 ? 'paidWithCredit' : 'paid',
      occurredAt: order.paidAt,
      isExpected: order.status === 'pending',
    },
    {
      kind: 'delivered',
      occurredAt: order.deliveredAt,
      isExpected: order.status === 'pending' || order.status === 'paid',
    },
    { kind: order.status === 'failed' ? 'failed' : 'cancelled', occurredAt: order.closedAt },
    { kind: 'latePaymentReturned', occurredAt: order.latePaymentReturnedAt },
    { kind: 'refundRequested', occurredAt: order.refundRequestedAt },
    { kind: 'refundApproved', occurredAt: order.refundApprovedAt, isExpected: isRefunding },
    { kind: 'refunded', occurredAt: order.refundedAt, isExpected: isRefunding },
  ];
  return candidates
    .filter(({ occurredAt, isExpected }) => occurredAt !== null || isExpected)
    .map(({ kind, occurredAt }) => ({ kind, occurredAt }))
    .sort((first, second) => getSortTime(first) - getSortTime(second));
}

function getSortTime({ occurredAt }: OrderEvent): number {
  return occurredAt ? Date.parse(occurredAt) : Number.MAX_SAFE_INTEGER;
}
