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
