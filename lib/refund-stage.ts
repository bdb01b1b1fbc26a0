import type { TFunction } from 'i18next';

import type { Order } from '@/lib/api';

export type RefundStage = 'unpaid' | 'available' | 'requested' | 'approved' | 'refunded';

export function getRefundStage({ status, refundApprovedAt }: Order): RefundStage {
  switch (status) {
    case 'paid':
      return 'available';
    case 'refundRequested':
      return refundApprovedAt ? 'approved' : 'requested';
    case 'refunded':
      return 'refunded';
    case 'pending':
    case 'failed':
    case 'cancelled':
      return 'unpaid';
  }
}

/** Returns the sentence that explains the refund stage of `order`. */
export function describeRefundStage(order: Order, t: TFunction): string {
  const stage = getRefundStage(order);
  return stage === 'refunded' && order.totalCents === 0
    ? t('orders.refund.refunded.creditMessage')
    : t(`orders.refund.${stage}.message`);
}
