import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildCountry, EUROPE, TURKEY } from '@/dev/fixtures/catalog';
import { buildWaitingCompanion } from '@/dev/fixtures/companions';
import { COMPANION_ID, createId, ORDER_ID } from '@/dev/fixtures/ids';
import { buildClosedOrder, buildDeliveredOrder, buildPendingOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { Responses } from '@/dev/in-memory-api';
import type { Order } from '@/lib/api';

import { captureScreen } from './capture-screen';

const detailPath = `/orders/${ORDER_ID}`;
const serverError = { code: 'internal_error', message: 'Something went wrong on our side.' };

const paidOrder = buildDeliveredOrder({
  creditUsedCents: 300,
  totalCents: 1500,
  createdAt: offsetNow({ days: -21 }),
  paidAt: offsetNow({ days: -21, minutes: 1 }),
  deliveredAt: offsetNow({ days: -21, minutes: 2 }),
});
const requestedOrder: Order = {
  ...paidOrder,
  status: 'refundRequested',
  refundRequestedAt: offsetNow({ hours: -3 }),
};
const refundedOrder: Order = {
  ...requestedOrder,
  status: 'refunded',
  refundApprovedAt: offsetNow({ hours: -1 }),
  refundedAt: offsetNow({ minutes: -59 }),
};
const companionName = 'Maximiliane von Hohenberg-Lichtenstein';
const companionOrder: Order = {
  ...paidOrder,
  destination: buildCountry('VC'),
  assigneeId: COMPANION_ID,
  assigneeName: companionName,
};

const orders: Order[] = [
  buildPendingOrder({ destination: EUROPE }),
  { ...paidOrder, assigneeName: 'Mia', dataMB: 3000, totalCents: 800 },
  { ...requestedOrder, kind: 'topup' },
  { ...refundedOrder, destination: TURKEY, dataMB: 5000, totalCents: 1100 },
  { ...companionOrder, createdAt: offsetNow({ days: -100 }) },
  { ...buildClosedOrder('failed'), createdAt: offsetNow({ days: -101 }) },
  { ...buildClosedOrder('cancelled'), createdAt: offsetNow({ days: -102 }) },
];
const listOrders = {
  items: orders.map((order, index) => ({ ...order, id: createId(301 + index) })),
  nextCursor: null,
};

const listResponses: Responses = {
  listOrders: ({ params }) => (params.status ? { items: [], nextCursor: null } : listOrders),
};

function pressRefundButton({ page, t }: { page: Page; t: TFunction }) {
  return page
    .getByRole('button', { name: t('orders.refund.request') })
    .last()
    .click();
}

captureScreen('orders/list', {
  path: '/orders',
  responses: listResponses,
});

captureScreen('orders/list-offline', {
  path: '/orders',
  responses: listResponses,
  configureDevice: ({ network }) => network.setType('none'),
});

captureScreen('orders/list-empty', { path: '/orders' });

captureScreen('orders/list-loading', {
  path: '/orders',
  arrange: (api) => api.delay('listOrders'),
});

captureScreen('orders/list-error', {
  path: '/orders',
  arrange: (api) => api.refuse('listOrders', 500, serverError),
});

for (const [name, getOrder] of Object.entries({
  paid: paidOrder,
  pending: buildPendingOrder(),
  failed: buildClosedOrder('failed'),
  requested: requestedOrder,
  refunded: refundedOrder,
})) {
  captureScreen(`orders/detail-${name}`, { path: detailPath, responses: { getOrder } });
}

captureScreen('orders/detail-companion', {
  path: detailPath,
  responses: {
    getOrder: companionOrder,
    listCompanions: { items: [buildWaitingCompanion({ name: companionName })] },
  },
});

captureScreen('orders/detail-loading', {
  path: detailPath,
  arrange: (api) => api.delay('getOrder'),
});

captureScreen('orders/detail-error', {
  path: detailPath,
  arrange: (api) => api.fail('getOrder', 'timeout'),
});

captureScreen('orders/detail-missing', {
  path: detailPath,
  arrange: (api) =>
    api.refuse('getOrder', 404, {
      code: 'order_not_found',
      message: "We couldn't find this order.",
    }),
});

captureScreen('orders/detail-offline', {
  path: detailPath,
  responses: { getOrder: paidOrder },
  configureDevice: ({ network }) => network.setType('none'),
});

captureScreen('orders/cancel', {
  path: detailPath,
  responses: { getOrder: buildPendingOrder() },
  act: ({ page, t }) => page.getByRole('button', { name: t('orders.pending.cancel') }).click(),
});

captureScreen('orders/refund', {
  path: detailPath,
  responses: { getOrder: paidOrder },
  act: pressRefundButton,
});

captureScreen('orders/refund-companion', {
  path: detailPath,
  responses: { getOrder: companionOrder },
  act: pressRefundButton,
});

captureScreen('orders/refund-requested', {
  path: detailPath,
  responses: { getOrder: paidOrder, requestRefund: requestedOrder },
  async act(context) {
    await pressRefundButton(context);
    await context.page.getByRole('dialog').waitFor();
    context.api.respond({ getOrder: requestedOrder });
    await pressRefundButton(context);
  },
});
