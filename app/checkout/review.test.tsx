import { screen } from '@testing-library/react-native';

import { buildPlan, buildPlans } from '@/dev/fixtures/catalog';
import { buildEsim, buildInstalledEsim } from '@/dev/fixtures/esims';
import { COMPANION_ID, PLAN_INSTANCE_ID } from '@/dev/fixtures/ids';
import { buildClosedOrder, buildPendingOrder, buildQuote } from '@/dev/fixtures/orders';
import { buildReturningUser } from '@/dev/fixtures/user';
import type { InMemoryApi, Responses } from '@/dev/in-memory-api';
import { advanceTime, press, renderApp } from '@/test/render-app';

const PATH = '/review/jp/jp-10gb-30d';

function renderReview(responses: Responses = {}, path = PATH) {
  const order = buildPendingOrder();
  return renderApp({
    path,
    responses: { createOrder: order, getOrder: order, ...responses },
  });
}

function getIdempotencyKeys(api: InMemoryApi) {
  return api.getRequests('createOrder').map(({ headers }) => headers['Idempotency-Key']);
}

function refuseWithNewTotal(api: InMemoryApi) {
  const quote = buildQuote({ subtotalCents: 2200, discountCents: 220, totalCents: 1980 });
  api.refuse('createOrder', 409, { code: 'price_changed', message: 'Changed.', quote });
}

test('acceptance 1: a first order of €20.00 shows a €2.00 discount and a total of €18.00', async () => {
  await renderReview();

  expect(screen.getByText('First order, 10% off')).toBeOnTheScreen();
  expect(screen.getByText('−€2.00')).toBeOnTheScreen();
  expect(screen.getByText('€18.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
});

test('acceptance 2: a second order shows no discount line', async () => {
  await renderReview({
    getMe: buildReturningUser(),
    getQuote: buildQuote({ discountCents: 0, discountPercent: 0, totalCents: 2000 }),
  });

  expect(screen.getByRole('button', { name: 'Pay €20.00' })).toBeEnabled();
  expect(screen.queryByText(/First.order/)).not.toBeOnTheScreen();
});

test('Pay orders at the total shown', async () => {
  const { api } = await renderReview();

  await press('Pay €18.00');

  expect(api.getRequests('createOrder')).toMatchObject([
    { body: { planId: 'jp-10gb-30d', expectedTotalCents: 1800 } },
  ]);
});

test('Pay opens the payment page', async () => {
  const { device } = await renderReview();

  await press('Pay €18.00');

  expect(device.paymentBrowser.openedUrls).toEqual(['https://pay.example.com/pay_7Hq2Lm']);
});

test('a second press of Pay sends no second order', async () => {
  const { api } = await renderReview();
  api.delay('createOrder');

  await press('Pay €18.00');
  await press('Pay €18.00');

  expect(api.getRequests('createOrder')).toHaveLength(1);
});

test('a retry after a timeout repeats the idempotency key', async () => {
  const { api } = await renderReview();
  api.fail('createOrder', 'timeout');
  await press('Pay €18.00');
  await advanceTime(4000);

  await press('Pay €18.00');

  const [firstKey, secondKey] = getIdempotencyKeys(api);
  expect(secondKey).toBe(firstKey);
});

test('paying again after a failed order uses a new idempotency key', async () => {
  const { api } = await renderReview({ getOrder: buildClosedOrder('failed') });
  await press('Pay €18.00');
  const [failedKey] = getIdempotencyKeys(api);
  api.respond({
    createOrder: ({ headers }) =>
      headers['Idempotency-Key'] === failedKey ? buildClosedOrder('failed') : buildPendingOrder(),
  });

  await press('Change order');
  await press('Pay €18.00');

  expect(new Set(getIdempotencyKeys(api)).size).toBe(2);
});

test('a changed price shows the old and the new total', async () => {
  const { api } = await renderReview();
  refuseWithNewTotal(api);

  await press('Pay €18.00');

  expect(screen.getByLabelText('The total has changed')).toHaveTextContent(
    /Before€18.00.*Now€19.80/,
  );
});

test('a changed price opens no payment page', async () => {
  const { api, device } = await renderReview();
  refuseWithNewTotal(api);

  await press('Pay €18.00');

  expect(device.paymentBrowser.openedUrls).toEqual([]);
});

test('confirming a changed price orders at the new total', async () => {
  const { api } = await renderReview();
  refuseWithNewTotal(api);
  await press('Pay €18.00');

  await press('Pay €19.80');

  expect(api.getRequests('createOrder')[1]?.body).toMatchObject({ expectedTotalCents: 1980 });
});

test('says so when the quote has another price than the plan that was chosen', async () => {
  await renderReview({ getQuote: buildQuote({ subtotalCents: 2200 }) });

  expect(screen.getByText('This plan now costs €22.00 instead of €20.00.')).toBeOnTheScreen();
});

test("a refused order shows the server's message", async () => {
  const { api } = await renderReview();
  api.refuse('createOrder', 403, { code: 'purchases_suspended', message: 'Purchases are paused.' });

  await press('Pay €18.00');

  expect(screen.getByRole('alert')).toHaveTextContent('Purchases are paused.');
});

test('switching credit off orders without it', async () => {
  const { api } = await renderReview({ getQuote: buildQuote({ availableCreditCents: 300 }) });

  await press('Use my credit', 'switch');
  await press('Pay €18.00');

  expect(api.getRequests('createOrder')[0]?.body).toMatchObject({ useCredit: false });
});

test('explains credit that was reduced for the minimum payment', async () => {
  await renderReview({
    getQuote: buildQuote({ availableCreditCents: 1790, creditReducedForMinimum: true }),
  });

  expect(screen.getByText(/The smallest card payment is €0.50/)).toBeOnTheScreen();
});

test('a total of zero skips the payment page', async () => {
  const order = buildPendingOrder({
    status: 'paid',
    totalCents: 0,
    paymentUrl: null,
    deliveryStatus: 'preparing',
  });
  const { device } = await renderReview({
    getQuote: buildQuote({ totalCents: 0 }),
    createOrder: order,
    getOrder: order,
  });

  await press('Pay with credit');

  expect(device.paymentBrowser.openedUrls).toEqual([]);
  expect(screen.getByText('Preparing your eSIM')).toBeOnTheScreen();
});

test('Pay is disabled offline', async () => {
  const { setOnline } = await renderReview();

  await setOnline(false);

  expect(screen.getByRole('button', { name: /^Pay/ })).toBeDisabled();
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test('a failed quote can be retried', async () => {
  const { api } = await renderApp({
    path: PATH,
    arrange: (standIns) =>
      standIns.api.refuse('getQuote', 500, { code: 'internal', message: 'Oops.' }),
  });
  api.respond({ getQuote: buildQuote() });

  await press('Try again');

  expect(screen.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
});

test('mentions an unused plan for the same destination', async () => {
  await renderReview({ listEsims: { items: [buildEsim()] } });

  expect(screen.getByText(/already have an unused plan.*Japan · 10 GB/)).toBeOnTheScreen();
});

test('asks whether the phone is unlocked before the first install', async () => {
  await renderReview();

  expect(screen.getByRole('checkbox', { name: 'My phone is unlocked' })).toBeOnTheScreen();
});

test('does not ask about the phone when its eSIM is installed', async () => {
  await renderReview({ listEsims: { items: [buildInstalledEsim()] } });

  expect(screen.queryByText('My phone is unlocked')).not.toBeOnTheScreen();
});

test("advises installing a companion's eSIM before a trip where downloads can be blocked", async () => {
  await renderApp({ path: `/review/tr/tr-3gb-15d?assigneeId=${COMPANION_ID}` });

  expect(screen.getByText(/Install the eSIM before you leave/)).toBeOnTheScreen();
});

test('warns when the plan covers the home country', async () => {
  await renderReview({ listPlans: { items: [buildPlan({ countryCodes: ['JP', 'DE'] })] } });

  expect(screen.getByText(/covers Germany/)).toBeOnTheScreen();
});

test('says so when the plan is no longer on sale', async () => {
  await renderReview({ listPlans: { items: buildPlans().slice(0, 1) } });

  expect(screen.getByText('This plan is no longer on sale')).toBeOnTheScreen();
});

test("a plan that is no longer on sale leads to its destination's other plans", async () => {
  await renderReview({ listPlans: { items: buildPlans().slice(0, 1) } });

  await press('Choose another plan');

  expect(screen.getByRole('button', { name: /^Continue/ })).toBeOnTheScreen();
});

test("a top-up of a companion's plan is ordered as a top-up", async () => {
  const target = { assigneeId: COMPANION_ID, topUpPlanInstanceId: PLAN_INSTANCE_ID };
  const { api } = await renderReview({}, `${PATH}?${new URLSearchParams(target)}`);

  await press('Pay €18.00');

  expect(api.getRequests('createOrder')[0]?.body).toMatchObject(target);
});
