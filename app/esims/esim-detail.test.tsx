import { screen } from '@testing-library/react-native';

import { SOUTH_KOREA, TURKEY } from '@/dev/fixtures/catalog';
import { buildActiveEsim, buildActivePlanInstance, buildPlanInstance } from '@/dev/fixtures/esims';
import { createId, ESIM_ID, ORDER_ID } from '@/dev/fixtures/ids';
import { buildDeliveredOrder } from '@/dev/fixtures/orders';
import { buildDailyUsage, buildExpiredPlanInstance, createPlanIds } from '@/dev/fixtures/usage';
import type { Responses } from '@/dev/in-memory-api';
import { press, renderApp } from '@/test/render-app';

const DETAIL_PATH = `/esims/${ESIM_ID}`;

function renderDetail(planInstances = [buildActivePlanInstance()], responses: Responses = {}) {
  return renderApp({
    path: DETAIL_PATH,
    responses: {
      listEsims: { items: [buildActiveEsim({ planInstances })] },
      getDailyUsage: buildDailyUsage(),
      getOrder: buildDeliveredOrder(),
      ...responses,
    },
  });
}

test("a card opens its eSIM's usage and validity", async () => {
  await renderApp({ path: '/esims', responses: { listEsims: { items: [buildActiveEsim()] } } });

  await press(/^Japan, Active/);

  expect(screen.getByText('Until 14 Apr, 10:00')).toBeOnTheScreen();
});

test('offers Top up where the plan allows it', async () => {
  await renderDetail();

  expect(screen.getByRole('button', { name: 'Top up Japan' })).toBeEnabled();
});

test('acceptance 7: Top up is hidden when the plan does not allow it', async () => {
  await renderDetail([buildActivePlanInstance({ topUpAllowed: false })]);

  expect(screen.queryByRole('button', { name: /Top up/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'New plan for Japan' })).toBeEnabled();
});

test("pressing a bar of the chart shows that day's usage", async () => {
  await renderDetail();

  await press(/^Tuesday/);

  expect(screen.getByText('Tuesday 30 Mar: 720 MB')).toBeOnTheScreen();
});

test('the chart shows zero for the days before the plan started', async () => {
  await renderDetail(undefined, { getDailyUsage: buildDailyUsage([500, 240]) });

  expect(screen.getByRole('button', { name: 'Wednesday 31 Mar: 0 MB' })).toBeOnTheScreen();
});

test('a chart that failed to load can be retried', async () => {
  const { api } = await renderApp({
    path: DETAIL_PATH,
    responses: { listEsims: { items: [buildActiveEsim()] } },
    arrange: ({ api }) => api.refuse('getDailyUsage', 500, { code: 'error', message: 'Later.' }),
  });
  api.respond({ getDailyUsage: buildDailyUsage() });

  await press('Try again');

  expect(screen.getByText('About 450 MB a day')).toBeOnTheScreen();
});

test('the chart shows after a cold start offline, although it was never opened', async () => {
  const { announceChange, restartApp, setOnline } = await renderApp({
    path: '/esims',
    responses: { listEsims: { items: [buildActiveEsim()] }, getDailyUsage: buildDailyUsage() },
  });
  await announceChange('esims');
  await setOnline(false);

  await restartApp(DETAIL_PATH);

  expect(screen.getByRole('button', { name: 'Tuesday 30 Mar: 720 MB' })).toBeOnTheScreen();
});

test('offline, a chart that was never loaded says when it will show', async () => {
  const { setOnline } = await renderApp({
    path: DETAIL_PATH,
    responses: { listEsims: { items: [buildActiveEsim()] } },
    arrange: ({ api }) => api.fail('getDailyUsage', 'unreachable'),
  });

  await setOnline(false);

  expect(screen.getByText(/daily usage shows when you're back online/)).toBeOnTheScreen();
});

test('requests no daily usage for a plan without usage', async () => {
  const esim = buildActiveEsim({ planInstances: [buildActivePlanInstance({ usedMB: 0 })] });
  const { api } = await renderApp({ path: '/esims', responses: { listEsims: { items: [esim] } } });

  await press(/^Japan, Active/);

  expect(api.getRequests('getDailyUsage')).toEqual([]);
});

test('makes no forecast without enough history', async () => {
  await renderDetail([buildActivePlanInstance({ forecast: null })]);

  expect(screen.getByText(/After about a day of use/)).toBeOnTheScreen();
});

test('"Show older plans" adds those that are not listed yet', async () => {
  const recentPlan = buildExpiredPlanInstance({ ...createPlanIds(1), destination: TURKEY });
  const olderPlan = buildExpiredPlanInstance({ ...createPlanIds(2), destination: SOUTH_KOREA });
  await renderDetail([], {
    listEsims: {
      items: [buildActiveEsim({ planInstances: [recentPlan], hasMorePastPlans: true })],
    },
    listPastPlans: { items: [recentPlan, olderPlan], nextCursor: null },
  });

  await press('Show older plans');

  expect(screen.getAllByText(/^(Turkey|South Korea)$/)).toHaveLength(2);
});

test('Request refund opens the refund of the only plan', async () => {
  const { api } = await renderDetail();

  await press(/^Request refund/);

  expect(api.getRequests('getOrder')[0]?.params).toEqual({ order_id: ORDER_ID });
});

test('says when the refund of the only plan is under way', async () => {
  const order = buildDeliveredOrder({ status: 'refundRequested' });

  await renderDetail(undefined, { listOrders: { items: [order], nextCursor: null } });

  expect(screen.getByRole('button', { name: /^Refund requested/ })).toBeOnTheScreen();
});

test('with several plans, Request refund asks which one', async () => {
  const queuedPlan = buildPlanInstance({ ...createPlanIds(1), destination: SOUTH_KOREA });
  const { api } = await renderDetail([buildActivePlanInstance(), queuedPlan]);

  await press(/^Request refund/);
  await press(/^South Korea/);

  expect(api.getRequests('getOrder')[0]?.params).toEqual({ order_id: createId(301) });
});

test.each([{ boughtByMe: false }, { state: 'refunded' } as const])(
  'offers no refund for a plan with %j',
  async (overrides) => {
    await renderDetail([buildActivePlanInstance(overrides)]);

    expect(screen.queryByRole('button', { name: /Request refund/ })).toBeNull();
  },
);

test.each([/^Request refund/, /^Top up/, /^Add destination/])(
  'offline, %s is disabled',
  async (name) => {
    const { setOnline } = await renderDetail();

    await setOnline(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  },
);

test('Add destination opens the Shop tab for this eSIM', async () => {
  await renderDetail();

  await press('Add destination');

  expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Choose a plan to add to your eSIM.')).toBeOnTheScreen();
});

test('says so when the eSIM is no longer in the account', async () => {
  await renderApp({ path: DETAIL_PATH });

  expect(screen.getByText("We can't find this eSIM")).toBeOnTheScreen();
});
