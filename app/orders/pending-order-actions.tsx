import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showErrorToast, showSuccessToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { cacheOrder } from '@/hooks/use-order';
import { useAppDispatch } from '@/hooks/use-store';
import { useCancelOrderMutation } from '@/lib/api';

export function PendingOrderActions({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [cancelOrder] = useCancelOrderMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const cancel = useAsyncAction(async () => {
    const order = await cancelOrder({ orderId }).unwrap();
    setIsConfirming(false);
    dispatch(cacheOrder(order));
    if (order.paidAt) {
      showErrorToast(t('orders.pending.paidMeanwhile'));
    } else {
      showSuccessToast(t('orders.timeline.cancelled'));
    }
  });

  function closeConfirmation(): void {
    setIsConfirming(false);
    cancel.clearError();
  }

  return (
    <>
      <Button
        icon="lock-closed"
        label={t('orders.pending.continue')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('PaymentResult', { orderId })}
      />
      <Button
        variant="link"
        label={t('orders.pending.cancel')}
        disabled={!isOnline}
        onPress={() => setIsConfirming(true)}
      />
      <Sheet
        isOpen={isConfirming}
        onClose={closeConfirmation}
        title={t('orders.pending.confirmTitle')}
      >
        <Text color="muted">{t('orders.pending.confirmMessage')}</Text>
        {cancel.errorMessage && <Notice tone="danger" message={cancel.errorMessage} />}
        <Button
          variant="danger"
          label={t('orders.pending.confirm')}
          onPress={cancel.run}
          isLoading={cancel.isRunning}
        />
        <Button variant="secondary" label={t('orders.pending.keep')} onPress={closeConfirmation} />
      </Sheet>
    </>
  );
}
