import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildActivePlanInstance, buildInstalledEsim } from '@/dev/fixtures/esims';
import { ESIM_ID, ORDER_ID } from '@/dev/fixtures/ids';
import { buildClosedOrder, buildDeliveredOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { Order } from '@/lib/api';
import { flushUpdates, press, renderApp } from '@/test/render-app';

const PAID_ORDER = buildDeliveredOrder({ creditUsedCents: 300, totalCents: 1500 });
const REQUESTED_ORDER: Order = {
  ...PAID_ORDER,
  status: 'refundRequested',
  refundRequestedAt: offsetNow(),
};
const REFUNDED_ORDER: Order = {
  ...REQUESTED_ORDER,
  status: 'refunded',
  refundApprovedAt: offsetNow(),
  refundedAt: offsetNow(),
};

function renderOrder(order: Order) {
  return renderApp({
    path: `/orders/${ORDER_ID}`,
    responses: { getOrder: order, requestRefund: REQUESTED_ORDER },
  });
}

async function openRefundSheet(order = PAID_ORDER) {
  const app = await renderOrder(order);
  await press('Request refund');
  return app;
}

function getSheet() {
  return within(screen.getByLabelText(/^Refund /));
}

async function confirmRefund() {
  fireEvent.press(getSheet().getByRole('button', { name: 'Request refund' }));
  await flushUpdates();
}

describe('acceptance 8: a depleted plan', () => {
  async function requestRefundOfDepletedPlan() {
    const planInstances = [buildActivePlanInstance({ state: 'depleted', usedMB: 10_000 })];
    const app = await renderApp({
      path: `/esims/${ESIM_ID}`,
      responses: {
        getOrder: PAID_ORDER,
        requestRefund: REQUESTED_ORDER,
        listEsims: { items: [buildInstalledEsim({ status: 'depleted', planInstances })] },
      },
    });
    await press(/^Request refund/);
    app.api.respond({ getOrder: REQUESTED_ORDER });
    await confirmRefund();
    return app;
  }

  test('can have its refund requested', async () => {
    const { api } = await requestRefundOfDepletedPlan();

    expect(api.getRequests('requestRefund')).toMatchObject([{ params: { order_id: ORDER_ID } }]);
    expect(screen.getByRole('heading', { name: 'Refund requested' })).toBeOnTheScreen();
  });

  test('shows the full amount as returned after the approval', async () => {
    const { api, announceChange } = await requestRefundOfDepletedPlan();
    api.respond({ getOrder: REFUNDED_ORDER });

    await announceChange('orders');

    expect(screen.getByLabelText('Refund complete')).toHaveTextContent(
      /To your payment method€15.00To your credit€3.00/,
    );
  });
});

test('says what returns where before the request', async () => {
  await openRefundSheet();

  expect(screen.getByLabelText('Refund Japan · 10 GB?')).toHaveTextContent(
    /To your payment method€15.00To your credit€3.00/,
  );
});

test('names no payment method for an order paid with credit alone', async () => {
  await openRefundSheet(buildDeliveredOrder({ creditUsedCents: 1800, totalCents: 0 }));

  expect(getSheet().getByText('To your credit')).toBeOnTheScreen();
  expect(getSheet().queryByText('To your payment method')).not.toBeOnTheScreen();
});

test.each([
  [null, "This plan's data stops once it's refunded."],
  ['Mia', "Mia loses this plan's data once it's refunded."],
])('warns that the data stops, for assigneeName %s', async (assigneeName, expectedText) => {
  await openRefundSheet({ ...PAID_ORDER, assigneeName });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the request as made although the refresh after it fails', async () => {
  const { api } = await openRefundSheet();
  api.refuse('getOrder', 500, { code: 'internal_error', message: 'Something went wrong.' });
  api.refuse('listOrders', 500, { code: 'internal_error', message: 'Something went wrong.' });

  await confirmRefund();

  expect(screen.getByRole('heading', { name: 'Refund requested' })).toBeOnTheScreen();
});

test('keeping the plan sends no request', async () => {
  const { api } = await openRefundSheet();

  await press('Keep my plan');

  expect(api.getRequests('requestRefund')).toEqual([]);
});

test('a second press sends no second request', async () => {
  const { api } = await openRefundSheet();
  api.delay('requestRefund');

  await confirmRefund();
  await confirmRefund();

  expect(api.getRequests('requestRefund')).toHaveLength(1);
});

test("a refused request shows the server's message", async () => {
  const { api } = await openRefundSheet();
  api.refuse('requestRefund', 503, { code: 'unavailable', message: 'Please try again soon.' });

  await confirmRefund();

  expect(screen.getByRole('alert')).toHaveTextContent('Please try again soon.');
});

test('the request is disabled offline, with the reason', async () => {
  const { setOnline } = await openRefundSheet();

  await setOnline(false);

  expect(getSheet().getByRole('button', { name: 'Request refund' })).toBeDisabled();
  expect(getSheet().getByText(/refunds are paused/)).toBeOnTheScreen();
});

test('an approved refund says that it is on its way', async () => {
  await renderOrder({ ...REQUESTED_ORDER, refundApprovedAt: offsetNow() });

  expect(screen.getByText(/It's approved/)).toBeOnTheScreen();
});

test('a refund to credit alone mentions no bank', async () => {
  await renderOrder({ ...REFUNDED_ORDER, creditUsedCents: 1800, totalCents: 0 });

  expect(screen.getByText(/^Everything is back in your credit/)).toBeOnTheScreen();
});

test.each([buildClosedOrder('cancelled'), REQUESTED_ORDER, REFUNDED_ORDER])(
  'an order with status $status offers no refund',
  async (order) => {
    await renderOrder(order);

    expect(screen.getByText('Order placed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Request refund' })).not.toBeOnTheScreen();
  },
);
