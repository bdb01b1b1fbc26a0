import { screen } from '@testing-library/react-native';

import { buildActiveEsim, buildActivePlanInstance } from '@/dev/fixtures/esims';
import { ESIM_ID, PLAN_INSTANCE_ID } from '@/dev/fixtures/ids';
import {
  buildDepletedPlanInstance,
  buildQueuedTopUp,
  buildTopUpOptions,
} from '@/dev/fixtures/usage';
import type { TopUpOptions } from '@/lib/api';
import { press, renderApp } from '@/test/render-app';

const TOP_UP_PATH = `/top-up/${PLAN_INSTANCE_ID}`;

function renderTopUp(options: Partial<TopUpOptions> = {}, esim = buildActiveEsim()) {
  return renderApp({
    path: TOP_UP_PATH,
    responses: { listEsims: { items: [esim] }, getTopUpOptions: buildTopUpOptions(options) },
  });
}

test('selects the suggested size', async () => {
  await renderTopUp();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^3 GB.*Suggested/);
});

test('explains the suggestion with the daily rate', async () => {
  await renderTopUp();

  expect(
    screen.getByText(/you need about 2.9 GB more for the remaining 12 days/),
  ).toBeOnTheScreen();
});

test('Pay is the second press', async () => {
  await renderTopUp();

  await press('Continue · €8.00');

  expect(screen.getByRole('button', { name: /^Pay / })).toBeEnabled();
});

test('orders the chosen size as a top-up of this plan', async () => {
  const { api } = await renderTopUp();

  await press(/^20 GB/, 'radio');
  await press('Continue · €28.00');

  expect(api.getRequests('getQuote')[0]?.body).toMatchObject({
    planId: 'jp-20gb-30d',
    topUpPlanInstanceId: PLAN_INSTANCE_ID,
  });
});

test('orders a new plan for the same eSIM where a top-up is not allowed', async () => {
  const planInstance = buildActivePlanInstance({ topUpAllowed: false });
  const { api } = await renderTopUp({ planInstance });

  await press('Continue · €8.00');

  const quoteRequest = api.getRequests('getQuote')[0]?.body;
  expect(quoteRequest).toMatchObject({ planId: 'jp-3gb-15d', esimId: ESIM_ID });
  expect(quoteRequest).not.toHaveProperty('topUpPlanInstanceId');
});

test.each([
  ['an active', buildActivePlanInstance(), /^Follows your current plan/],
  ['a depleted', buildDepletedPlanInstance(), /^Ready right after payment/],
])('says when the new data starts for %s plan', async (_name, planInstance, expectedText) => {
  await renderTopUp({ planInstance });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says when a top-up is already queued', async () => {
  const planInstances = [buildActivePlanInstance(), buildQueuedTopUp()];

  await renderTopUp({}, buildActiveEsim({ planInstances }));

  expect(screen.getByText(/Japan · 3 GB is already on this eSIM/)).toBeOnTheScreen();
});

test('offers the shop when the destination has no plans', async () => {
  await renderTopUp({ plans: [], suggestedPlanId: null });

  expect(screen.getByRole('button', { name: 'Browse the shop' })).toBeOnTheScreen();
});

test('going offline disables Continue', async () => {
  const { setOnline } = await renderTopUp();

  await setOnline(false);

  expect(screen.getByRole('button', { name: /^Continue/ })).toBeDisabled();
});

test('after a cold start offline, shows the saved plan and how to get online', async () => {
  const { restartApp, setOnline } = await renderTopUp();
  await setOnline(false);

  await restartApp(TOP_UP_PATH);

  expect(screen.getByText('1.8 GB left')).toBeOnTheScreen();
  expect(screen.getByText(/join the Wi-Fi at a hotel/)).toBeOnTheScreen();
});
