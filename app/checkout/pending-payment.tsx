import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCancelOrderMutation, type Order } from '@/lib/api';

import { OrderSummary } from './order-summary';
import { ResultLayout } from './result-layout';
import { usePaymentPage } from './use-payment-page';

export function PendingPayment({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatters();
  const isOnline = useIsOnline();
  const [cancelOrder] = useCancelOrderMutation();
  const opening = useAsyncAction(usePaymentPage());
  const cancellation = useAsyncAction(() => cancelOrder({ orderId: order.id }).unwrap());
  const errorMessage = cancellation.errorMessage ?? opening.errorMessage;
  const expiryTime = order.paymentExpiresAt && formatDatePattern(order.paymentExpiresAt, 'HH:mm');
  return (
    <ResultLayout
      icon="card"
      title={t('checkout.payment.pendingTitle')}
      message={t('checkout.payment.pendingMessage')}
      actions={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            icon="lock-closed"
            label={t('checkout.payment.openPage')}
            onPress={() => opening.run(order)}
            isLoading={opening.isRunning}
            disabled={!isOnline || order.paymentUrl === null}
          />
          <Button
            variant="link"
            label={t('checkout.payment.cancelOrder')}
            onPress={cancellation.run}
            isLoading={cancellation.isRunning}
            disabled={!isOnline}
          />
        </>
      }
    >
      <OrderSummary
        order={order}
        note={expiryTime ? t('checkout.payment.heldUntil', { time: expiryTime }) : undefined}
      />
    </ResultLayout>
  );
}
