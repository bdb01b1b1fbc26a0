import type { Order } from '@/lib/api';

const DELIVERY_DELAY_THRESHOLD_MS = 5 * 60_000;

/** True once an undelivered order has waited long enough to offer support. */
export function isDeliveryDelayed({ paidAt }: Order, now: number): boolean {
  return paidAt !== null && now - Date.parse(paidAt) >= DELIVERY_DELAY_THRESHOLD_MS;
}
