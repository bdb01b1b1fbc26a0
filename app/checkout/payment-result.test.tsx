import { screen } from '@testing-library/react-native';

import { buildEsim, buildInstalledEsim } from '@/dev/fixtures/esims';
import { COMPANION_ID, createId, ESIM_ID } from '@/dev/fixtures/ids';
import {
  buildClosedOrder,
  buildDeliveredOrder,
  buildPendingOrder,
  buildPreparingOrder,
  buildQuote,
} from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { Responses } from '@/dev/in-memory-api';
import type { Order } from '@/lib/api';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/render-app';

const REVIEW_PATH = '/review/jp/jp-10gb-30d';

const DELIVERED: Responses = {
  getOrder: buildDeliveredOrder(),
  listEsims: { items: [buildEsim()] },
};

async function startPayment(path = REVIEW_PATH) {
  const order = buildPendingOrder();
  const app = await renderApp({
    path,
    responses: { createOrder: order, getOrder: order },
  });
  await press('Pay €18.00');

  async function announceOrder(responses: Responses) {
    app.api.respond(responses);
    await app.announceChange('orders', 'esims');
  }

  return { ...app, announceOrder };
}

function expectInstallGuide() {
  expect(screen.getByRole('button', { name: 'Mark as installed' })).toBeOnTheScreen();
}

test('a live update of the delivery opens the install guide at once', async () => {
  const { announceOrder } = await startPayment();

  await announceOrder(DELIVERED);

  expectInstallGuide();
});

test('polling finds a payment that succeeded although the page was dismissed', async () => {
  const { api, device } = await startPayment();
  device.paymentBrowser.closePage();
  await flushUpdates();

  api.respond(DELIVERED);
  await advanceTime(3000);
  await flushUpdates();

  expectInstallGuide();
});

test('a pending order is polled every 3 seconds', async () => {
  const { api } = await startPayment();
  const initialCount = api.getRequests('getOrder').length;

  await advanceTime(30_500);

  expect(api.getRequests('getOrder').length - initialCount).toBe(10);
});

test('polling stops when the order has ended', async () => {
  const { api, announceOrder } = await startPayment();
  await announceOrder({ getOrder: buildClosedOrder('failed') });
  const initialCount = api.getRequests('getOrder').length;

  await advanceTime(30_000);

  expect(api.getRequests('getOrder')).toHaveLength(initialCount);
});

test('a closed payment page can be opened again', async () => {
  const { device } = await startPayment();
  device.paymentBrowser.closePage();

  await press('Open payment page');

  expect(device.paymentBrowser.openedUrls).toHaveLength(2);
});

describe('after a failed payment', () => {
  const NEW_ORDER = buildPendingOrder({
    id: createId(301),
    paymentUrl: 'https://pay.example.com/2',
  });

  async function failPayment(overrides: Partial<Order> = {}, path?: string) {
    const app = await startPayment(path);
    await app.announceOrder({ getOrder: { ...buildClosedOrder('failed'), ...overrides } });
    app.api.respond({ createOrder: NEW_ORDER });
    return app;
  }

  test("Try again opens a new order's payment page", async () => {
    const { device } = await failPayment();

    await press('Try again');

    expect(device.paymentBrowser.openedUrls[1]).toBe('https://pay.example.com/2');
  });

  test('Try again repeats the choices and the total of the failed order', async () => {
    const { api } = await failPayment({
      assigneeId: COMPANION_ID,
      creditUsedCents: 300,
      totalCents: 1500,
    });

    await press('Try again');

    expect(api.getRequests('createOrder')[1]?.body).toMatchObject({
      planId: 'jp-10gb-30d',
      assigneeId: COMPANION_ID,
      useCredit: true,
      expectedTotalCents: 1500,
    });
  });

  test('Try again keeps the eSIM that the purchase started from', async () => {
    const { api } = await failPayment({}, `${REVIEW_PATH}?esimId=${ESIM_ID}`);

    await press('Try again');

    expect(api.getRequests('createOrder')[1]?.body).toMatchObject({ esimId: ESIM_ID });
  });

  test('Try again asks before it pays a changed total', async () => {
    const { api } = await failPayment();
    const quote = buildQuote({ totalCents: 1980 });
    api.refuse('createOrder', 409, { code: 'price_changed', message: 'Changed.', quote });

    await press('Try again');

    expect(screen.getByRole('button', { name: 'Pay €19.80' })).toBeOnTheScreen();
  });

  test('Change order returns to Review', async () => {
    await failPayment();

    await press('Change order');

    expect(screen.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
  });
});

test('a cancelled payment returns to Review', async () => {
  const { announceOrder } = await startPayment();

  await announceOrder({ getOrder: buildClosedOrder('cancelled') });

  expect(screen.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
});

test('an order that the server cancelled after 10 minutes says that it timed out', async () => {
  const { announceOrder } = await startPayment();

  await announceOrder({
    getOrder: { ...buildClosedOrder('cancelled'), closedAt: offsetNow({ minutes: 10 }) },
  });

  expect(screen.getByText('This order has timed out')).toBeOnTheScreen();
});

test.each([
  [4, 0],
  [5, 1],
])(
  '%i minutes after the payment, Preparing has %i support buttons',
  async (minutes, expectedCount) => {
    const { announceOrder } = await startPayment();

    await announceOrder({
      getOrder: buildPreparingOrder({ paidAt: offsetNow({ minutes: -minutes }) }),
    });

    expect(screen.queryAllByRole('button', { name: 'Contact support' })).toHaveLength(
      expectedCount,
    );
  },
);

async function deliverDuringSupportContact() {
  const { announceOrder } = await startPayment();
  await announceOrder({ getOrder: buildPreparingOrder({ paidAt: offsetNow({ minutes: -6 }) }) });
  await press('Contact support');
  await announceOrder(DELIVERED);
}

test('a delivery leaves the support screen open', async () => {
  await deliverDuringSupportContact();

  expect(screen.getByRole('heading', { name: 'Contact support' })).toBeOnTheScreen();
});

test('returning from support after the delivery opens the install guide', async () => {
  await deliverDuringSupportContact();

  await press('Back');

  expectInstallGuide();
});

test('going back after a payment leads to My eSIMs', async () => {
  const { announceOrder } = await startPayment();
  await announceOrder({ getOrder: buildPreparingOrder() });

  await press('Back');

  expect(screen.getByRole('tab', { name: 'My eSIMs', selected: true })).toBeOnTheScreen();
});

async function deliverToInstalledEsim() {
  const { announceOrder } = await startPayment();
  await announceOrder({
    getOrder: buildDeliveredOrder({ esimInstalled: true }),
    listEsims: { items: [buildInstalledEsim()] },
  });
}

test('acceptance 3: a plan for an installed eSIM is added without an install', async () => {
  await deliverToInstalledEsim();

  expect(screen.getByText(/added automatically/)).toBeOnTheScreen();
});

test('My eSIMs opens 4 seconds after a plan was added to an installed eSIM', async () => {
  await deliverToInstalledEsim();

  await advanceTime(4000);

  expect(screen.getByRole('tab', { name: 'My eSIMs', selected: true })).toBeOnTheScreen();
});

test('a restart during the payment resumes waiting for it', async () => {
  const { restartApp } = await startPayment();

  await restartApp();

  expect(screen.getByText('Waiting for your payment')).toBeOnTheScreen();
});

test('a restart after the payment succeeded opens the install guide', async () => {
  const { api, restartApp } = await startPayment();
  api.respond(DELIVERED);

  await restartApp();
  await flushUpdates();

  expectInstallGuide();
});

test('a result that was seen does not open again after a restart', async () => {
  const { announceOrder, restartApp } = await startPayment();
  await announceOrder(DELIVERED);

  await restartApp();

  expect(screen.getByRole('tab', { name: 'My eSIMs', selected: true })).toBeOnTheScreen();
});

test('a payment that arrives after going back to Review still opens the install guide', async () => {
  const { announceOrder } = await startPayment();
  await press('Back');

  await announceOrder(DELIVERED);

  expectInstallGuide();
});
