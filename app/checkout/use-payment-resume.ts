import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useAppStore } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { selectStoredValue } from '@/lib/store/stored-values';

import { unfinishedOrderId } from './stored-values';
import { usePolledOrder } from './use-polled-order';

/** Opens the payment result if the app was killed during a payment, or the user left before it. */
export function usePaymentResume(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  const [orderId, setOrderId] = useStoredValue(unfinishedOrderId);
  const [launchTime] = useState(Date.now);
  const interruptedOrderIdRef = useRef(orderId);
  const { currentData: order, fulfilledTimeStamp = 0 } = usePolledOrder(orderId);
  // The saved copy is not enough: offline, the payment screen would only be in the way.
  const status = fulfilledTimeStamp >= launchTime ? order?.status : undefined;

  useEffect(() => {
    // The payment result screen clears the id, in this same commit, when it shows the result.
    const isUnseen = selectStoredValue(store.getState(), unfinishedOrderId) === orderId;
    if (orderId === null || status === undefined || !isUnseen) {
      return;
    }
    const wasInterrupted = interruptedOrderIdRef.current === orderId;
    interruptedOrderIdRef.current = null;
    if (status === 'paid' || (wasInterrupted && (status === 'pending' || status === 'failed'))) {
      navigation.navigate('PaymentResult', { orderId });
    } else if (status !== 'pending') {
      setOrderId(null);
    }
  }, [navigation, orderId, setOrderId, status, store]);
}
