import { screen } from '@testing-library/react-native';

import { buildEsim, buildInstalledEsim } from '@/dev/fixtures/esims';
import {
  buildClosedOrder,
  buildDeliveredOrder,
  buildPendingOrder,
  buildPreparingOrder,
} from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { Responses } from '@/dev/in-memory-api';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/render-app';

const DELIVERED: Responses = {
  getOrder: buildDeliveredOrder(),
  listEsims: { items: [buildEsim()] },
};

async function startPayment() {
  const order = buildPendingOrder();
  const app = await renderApp({
    path: '/review/jp/jp-10gb-30d',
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

test('a failed payment offers a retry from Review', async () => {
  const { announceOrder } = await startPayment();
  await announceOrder({ getOrder: buildClosedOrder('failed') });

  await press('Try again');

  expect(screen.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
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

test('acceptance 3: a plan for an installed eSIM is added without an install', async () => {
  const { announceOrder } = await startPayment();

  await announceOrder({
    getOrder: buildDeliveredOrder({ esimInstalled: true }),
    listEsims: { items: [buildInstalledEsim()] },
  });
  expect(screen.getByText(/added automatically/)).toBeOnTheScreen();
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
