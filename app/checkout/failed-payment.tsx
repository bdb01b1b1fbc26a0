import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Order } from '@/lib/api';

import { OrderSummary } from './order-summary';
import { PriceChangeSheet } from './price-change-sheet';
import { ResultLayout } from './result-layout';
import { useCheckout } from './use-checkout';

interface FailedPaymentProps {
  order: Order;
  stage: 'failed' | 'expired';
  /** The eSIM that the purchase started from. `order.esimId` is null until a delivery. */
  esimId: string | undefined;
  onChangeOrder: () => void;
}

/** A closed order cannot be paid, so the retry places a new order with the same choices. */
export function FailedPayment({ order, stage, esimId, onChangeOrder }: FailedPaymentProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { payment, priceChange, dismissPriceChange } = useCheckout({
    planId: order.planId,
    useCredit: order.creditUsedCents > 0,
    assigneeId: order.assigneeId,
    topUpPlanInstanceId: order.topUpPlanInstanceId,
    esimId,
  });
  return (
    <ResultLayout
      icon={stage === 'failed' ? 'warning' : 'time'}
      tone={stage === 'failed' ? 'danger' : 'warning'}
      title={t(`checkout.payment.${stage}Title`)}
      message={t(`checkout.payment.${stage}Message`)}
      actions={
        <>
          {payment.errorMessage && <Notice tone="danger" message={payment.errorMessage} />}
          <Button
            icon="lock-closed"
            label={t('common.retry')}
            onPress={() => payment.run(order.totalCents)}
            isLoading={payment.isRunning}
            disabled={!isOnline}
          />
          <Button
            variant="link"
            label={t('checkout.payment.changeOrder')}
            onPress={onChangeOrder}
          />
        </>
      }
    >
      <OrderSummary order={order} />
      <PriceChangeSheet
        priceChange={priceChange}
        onConfirm={payment.run}
        onClose={dismissPriceChange}
      />
    </ResultLayout>
  );
}
