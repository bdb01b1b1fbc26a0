import { useDevice } from '@/hooks/use-device';
import { useAppDispatch } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { api, type Order } from '@/lib/api';

import { unfinishedOrderId } from './stored-values';

/** Returns a function that shows an order's hosted payment page, and resolves when it closes. */
export function usePaymentPage(): (order: Order) => Promise<void> {
  const dispatch = useAppDispatch();
  const { paymentBrowser } = useDevice();
  const [, setUnfinishedOrderId] = useStoredValue(unfinishedOrderId);
  return async ({ id, paymentUrl }) => {
    if (paymentUrl === null) {
      return;
    }
    setUnfinishedOrderId(id);
    await paymentBrowser.open(paymentUrl);
    dispatch(
      api.endpoints.getOrder.initiate({ orderId: id }, { subscribe: false, forceRefetch: true }),
    );
  };
}
