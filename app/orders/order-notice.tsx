import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';

import { RefundStatusCard } from './refund-status-card';

/** Says where the order's money or plan stands. Renders nothing for a paid, delivered order. */
export function OrderNotice({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDatePattern, formatMoney } = useFormatters();

  function describeClosedOrder(): string {
    if (order.latePaymentReturnedAt) {
      return t('orders.detail.latePaymentReturned', { amount: formatMoney(order.totalCents) });
    }
    return order.creditUsedCents > 0
      ? t('orders.detail.creditReturned', { amount: formatMoney(order.creditUsedCents) })
      : t('orders.detail.notCharged');
  }

  switch (order.status) {
    case 'pending':
      return (
        order.paymentExpiresAt && (
          <Notice
            tone="accent"
            icon="time"
            message={t('orders.pending.message', {
              time: formatDatePattern(order.paymentExpiresAt, 'HH:mm'),
            })}
          />
        )
      );
    case 'paid':
      return (
        order.deliveryStatus === 'preparing' && (
          <Notice icon="hourglass" message={t('orders.detail.preparing')} />
        )
      );
    case 'failed':
    case 'cancelled':
      return <Notice message={describeClosedOrder()} />;
    case 'refundRequested':
    case 'refunded':
      return <RefundStatusCard order={order} />;
  }
}
