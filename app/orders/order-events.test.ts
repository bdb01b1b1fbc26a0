import {
  buildClosedOrder,
  buildDeliveredOrder,
  buildPendingOrder,
  buildPreparingOrder,
} from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';

import { listOrderEvents } from './order-events';

const refundRequest = {
  status: 'refundRequested',
  refundRequestedAt: offsetNow({ minutes: 1 }),
} as const;

test.each([
  {
    name: 'a pending order',
    order: buildPendingOrder(),
    past: ['created'],
    upcoming: ['paid', 'delivered'],
  },
  {
    name: 'an undelivered order',
    order: buildPreparingOrder(),
    past: ['created', 'paid'],
    upcoming: ['delivered'],
  },
  {
    name: 'a zero total',
    order: buildDeliveredOrder({ totalCents: 0 }),
    past: ['created', 'paidWithCredit', 'delivered'],
    upcoming: [],
  },
  {
    name: 'a failed order',
    order: buildClosedOrder('failed'),
    past: ['created', 'failed'],
    upcoming: [],
  },
  {
    name: 'a payment after the cancellation',
    order: { ...buildClosedOrder('cancelled'), latePaymentReturnedAt: offsetNow({ minutes: 5 }) },
    past: ['created', 'cancelled', 'latePaymentReturned'],
    upcoming: [],
  },
  {
    name: 'a delivery after the refund request',
    order: buildDeliveredOrder({ ...refundRequest, deliveredAt: offsetNow({ minutes: 2 }) }),
    past: ['created', 'paid', 'refundRequested', 'delivered'],
    upcoming: ['refundApproved', 'refunded'],
  },
])('lists the events of $name', ({ order, past, upcoming }) => {
  expect(listOrderEvents(order)).toEqual([
    ...past.map((kind) => ({ kind, occurredAt: expect.any(String) })),
    ...upcoming.map((kind) => ({ kind, occurredAt: null })),
  ]);
});
