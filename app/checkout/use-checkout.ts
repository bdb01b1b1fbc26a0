import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { showErrorToast } from '@/components/ui/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { cacheOrder } from '@/hooks/use-order';
import { useAppDispatch } from '@/hooks/use-store';
import type { QuoteRequest } from '@/lib/api';
import { getErrorBody, getErrorMessage } from '@/lib/api/api-error';
import { vQuote } from '@/lib/api/generated/schemas';

import { useOrderPlacement } from './use-order-placement';
import { usePaymentPage } from './use-payment-page';

export interface PriceChange {
  oldTotalCents: number;
  newTotalCents: number;
}

const PriceChangedSchema = v.object({ code: v.literal('price_changed'), quote: vQuote });

/** Orders `request` and opens its payment page, unless the total differs from the confirmed one. */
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
      navigation.navigate('PaymentResult', {
        orderId: order.id,
        esimId: request.esimId ?? undefined,
      });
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
