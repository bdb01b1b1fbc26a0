import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useCreateOrderMutation, type Order, type OrderRequest } from '@/lib/api';

/** Places an order once, however often the same request is repeated, unless that order closed. */
export function useOrderPlacement(): (orderRequest: OrderRequest) => Promise<Order> {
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
