import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { showErrorToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { cacheOrder } from '@/hooks/use-order';
import { useAppDispatch } from '@/hooks/use-store';
import {
  useCreateOrderMutation,
  type Order,
  type OrderRequest,
  type QuoteRequest,
} from '@/lib/api';
import { getErrorBody, getErrorMessage } from '@/lib/api/api-error';
import { vQuote } from '@/lib/api/generated/schemas';

import { usePaymentPage } from './use-payment-page';

export interface PriceChange {
  oldTotalCents: number;
  newTotalCents: number;
}

const PriceChangedSchema = v.object({ code: v.literal('price_changed'), quote: vQuote });

/** Places an order once, however often the same request is repeated. */
function useOrderPlacement(): (orderRequest: OrderRequest) => Promise<Order> {
  const [createOrder] = useCreateOrderMutation();
  const idempotencyKeysRef = useRef(new Map<string, string>());

  return async function placeOrder(orderRequest): Promise<Order> {
    const requestText = JSON.stringify(orderRequest);
    const earlierKey = idempotencyKeysRef.current.get(requestText);
    const key = earlierKey ?? randomUUID();
    idempotencyKeysRef.current.set(requestText, key);
    const order = await createOrder({ 'Idempotency-Key': key, orderRequest }).unwrap();
    if (earlierKey && (order.status === 'failed' || order.status === 'cancelled')) {
      idempotencyKeysRef.current.delete(requestText);
      return placeOrder(orderRequest);
    }
    return order;
  };
}

export function useCheckout(request: QuoteRequest) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const placeOrder = useOrderPlacement();
  const openPaymentPage = usePaymentPage();
  const [priceChange, setPriceChange] = useState<PriceChange>();

  const payment = useAsyncAction(async (expectedTotalCents: number) => {
    setPriceChange(undefined);
    try {
      const order = await placeOrder({ ...request, expectedTotalCents });
      dispatch(cacheOrder(order));
      navigation.navigate('PaymentResult', { orderId: order.id });
      openPaymentPage(order).catch((error) => showErrorToast(getErrorMessage(error, t)));
    } catch (error) {
      const body = getErrorBody(error);
      if (!v.is(PriceChangedSchema, body)) {
        throw error;
      }
      setPriceChange({ oldTotalCents: expectedTotalCents, newTotalCents: body.quote.totalCents });
    }
  });

  return { payment, priceChange, dismissPriceChange: () => setPriceChange(undefined) };
}
