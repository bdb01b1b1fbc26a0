import { screen } from '@testing-library/react-native';

import { buildCompanion, buildWaitingCompanion } from '@/dev/fixtures/companions';
import { buildActivePlanInstance, buildEsim, buildPlanInstance } from '@/dev/fixtures/esims';
import { COMPANION_ID } from '@/dev/fixtures/ids';
import { buildDeliveredOrder, buildPendingOrder, buildPreparingOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { Responses } from '@/dev/in-memory-api';
import type { AssignedPlan, EsimResponse } from '@/lib/api';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/render-app';

const JAPAN_PATH = '/checklist/jp/jp-10gb-30d';
const JAPAN_AND_KOREA_PATH = '/checklist/jp,kr/jp-10gb-30d,kr-3gb-15d';

function renderChecklist(responses: Responses = {}, path = JAPAN_AND_KOREA_PATH) {
  const order = buildPendingOrder();
  return renderApp({
    path,
    responses: {
      listCompanions: { items: [buildCompanion()] },
      createOrder: order,
      getOrder: order,
      ...responses,
    },
  });
}

function renderCompanionChecklist(
  overrides: Partial<AssignedPlan> = {},
  esims: EsimResponse[] = [],
) {
  const companion = buildWaitingCompanion();
  const plans = companion.plans.map((plan) => ({ ...plan, ...overrides }));
  return renderChecklist(
    { listCompanions: { items: [{ ...companion, plans }] }, listEsims: { items: esims } },
    `${JAPAN_PATH}?assigneeId=${COMPANION_ID}`,
  );
}

async function startFirstPayment() {
  const app = await renderChecklist();
  await press('Next: Japan');
  await press('Pay €18.00');
  return app;
}

test('Review leads to the checklist of its plan', async () => {
  await renderApp({ path: '/review/jp/jp-10gb-30d' });

  await press('Several people?');

  expect(screen.getByRole('button', { name: 'Next: Japan' })).toBeOnTheScreen();
});

test('adds up the plans of every selected traveller', async () => {
  await renderChecklist();

  await press('Mia', 'checkbox');

  expect(screen.getByText(/^€56.00 to go/)).toBeOnTheScreen();
});

test('the only selected traveller cannot be deselected', async () => {
  await renderChecklist();

  await press('Me', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Me' })).toBeChecked();
});

test('a delivery returns to the checklist, which offers the next plan', async () => {
  const { api, announceChange } = await startFirstPayment();
  api.respond({ getOrder: buildDeliveredOrder(), listEsims: { items: [buildEsim()] } });

  await announceChange('orders');
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Next: South Korea' })).toBeEnabled();
});

test('a paid plan counts as bought before its delivery', async () => {
  const { api, announceChange } = await startFirstPayment();
  const order = buildPreparingOrder();
  api.respond({ getOrder: order, listOrders: { items: [order], nextCursor: null } });
  await announceChange('orders');

  await press('Back');

  expect(screen.getByText('1 of 2 bought')).toBeOnTheScreen();
});

test('a payment that only polling reports counts as bought', async () => {
  const { api } = await startFirstPayment();
  const order = buildPreparingOrder();
  api.respond({ getOrder: order, listOrders: { items: [order], nextCursor: null } });
  await advanceTime(3000);
  await flushUpdates();

  await press('Back');

  expect(screen.getByText('1 of 2 bought')).toBeOnTheScreen();
});

test('a delivered plan is not offered again when the eSIM list fails to refresh', async () => {
  const { api, announceChange } = await startFirstPayment();
  api.respond({ getOrder: buildDeliveredOrder() });
  api.refuse('listEsims', 500, { code: 'internal_error', message: 'Sorry.' });

  await announceChange('orders');
  await flushUpdates();

  expect(screen.queryByRole('button', { name: /Japan/ })).not.toBeOnTheScreen();
});

test('the selected companions survive a restart', async () => {
  const { restartApp } = await renderChecklist();
  await press('Mia', 'checkbox');

  await restartApp(JAPAN_AND_KOREA_PATH);

  expect(screen.getByRole('checkbox', { name: 'Mia' })).toBeChecked();
});

test('a checklist of other plans starts without the selected companions', async () => {
  const { restartApp } = await renderChecklist();
  await press('Mia', 'checkbox');

  await restartApp(JAPAN_PATH);

  expect(screen.getByRole('checkbox', { name: 'Mia' })).not.toBeChecked();
});

test("a companion's plan is assigned to them on Review", async () => {
  const { api } = await renderChecklist({ listEsims: { items: [buildEsim()] } }, JAPAN_PATH);
  await press('Mia', 'checkbox');

  await press('Next: Japan for Mia');

  expect(api.getRequests('getQuote')[0]?.body).toMatchObject({ assigneeId: COMPANION_ID });
});

test('an expired plan does not count as bought', async () => {
  const planInstances = [buildPlanInstance({ state: 'expired' })];
  await renderChecklist({ listEsims: { items: [buildEsim({ planInstances })] } });

  expect(screen.getByText('0 of 2 bought')).toBeOnTheScreen();
});

test.each([
  [1000, '1 of 2 bought'],
  [9600, '0 of 2 bought'],
])('an active plan with %i of 10,000 MB used shows: %s', async (usedMB, expectedText) => {
  const planInstances = [buildActivePlanInstance({ usedMB })];
  await renderChecklist({ listEsims: { items: [buildEsim({ planInstances })] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['queued', 40, "You're all set"],
  ['expired', 10, '0 of 1 bought'],
] as const)(
  "a companion's unclaimed plan that is %s after %i days shows: %s",
  async (state, ageDays, expectedText) => {
    const esim = buildEsim({
      companion: { id: COMPANION_ID, name: 'Mia' },
      planInstances: [buildPlanInstance({ state })],
    });
    await renderCompanionChecklist({ createdAt: offsetNow({ days: -ageDays }) }, [esim]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test.each([
  ['was refunded', { isRefunded: true }],
  ['is older than 30 days', { createdAt: offsetNow({ days: -31 }) }],
])("a companion's plan that %s does not count as bought", async (_case, overrides) => {
  await renderCompanionChecklist(overrides);

  expect(screen.getByText('0 of 1 bought')).toBeOnTheScreen();
});

test('offers the link for a companion who has all their plans', async () => {
  await renderCompanionChecklist();

  expect(screen.getByRole('button', { name: 'Send Mia the link' })).toBeOnTheScreen();
});

test('leads to the install guide after the last plan', async () => {
  await renderChecklist({ listEsims: { items: [buildEsim()] } }, JAPAN_PATH);

  await press('Install my eSIM');

  expect(screen.getByRole('button', { name: 'Mark as installed' })).toBeOnTheScreen();
});

test('buying is disabled offline', async () => {
  const { setOnline } = await renderChecklist();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Next: Japan' })).toBeDisabled();
});

test('says so when one of the plans is no longer on sale', async () => {
  await renderChecklist({}, '/checklist/jp,kr/jp-10gb-30d,kr-withdrawn');

  expect(screen.getByText('This plan is no longer on sale')).toBeOnTheScreen();
});
