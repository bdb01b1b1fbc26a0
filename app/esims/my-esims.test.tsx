import { screen } from '@testing-library/react-native';

import { EUROPE, SOUTH_KOREA } from '@/dev/fixtures/catalog';
import { buildWaitingCompanion } from '@/dev/fixtures/companions';
import {
  buildActiveEsim,
  buildActivePlanInstance,
  buildEsim,
  buildInstalledEsim,
  buildPlanInstance,
} from '@/dev/fixtures/esims';
import { COMPANION_ID, createId } from '@/dev/fixtures/ids';
import { buildPreparingOrder } from '@/dev/fixtures/orders';
import { NOW, offsetNow } from '@/dev/fixtures/time';
import {
  buildDepletedPlanInstance,
  buildExpiredPlanInstance,
  buildQueuedTopUp,
  createPlanIds,
} from '@/dev/fixtures/usage';
import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { advanceTime, press, renderApp } from '@/test/render-app';

function renderEsims(...items: EsimResponse[]) {
  return renderApp({ path: '/esims', responses: { listEsims: { items } } });
}

function renderPlans(...planInstances: PlanInstanceResponse[]) {
  return renderEsims(buildActiveEsim({ planInstances }));
}

function getCard() {
  return screen.getByHintText("Opens this eSIM's plans and usage");
}

describe('the card', () => {
  test('shows the remaining data, the days left and when usage was measured', async () => {
    await renderEsims(buildActiveEsim());

    expect(getCard()).toHaveAccessibleName(
      'Japan, Active, 1.8 GB left, Running low, 8.2 GB of 10 GB used, 12 days left, ' +
        'Measured 25 minutes ago',
    );
  });

  test.each([
    ['Ready to install', 'Install eSIM', buildEsim()],
    ['Installed', 'Arrival steps', buildInstalledEsim()],
    ['Active', 'Top up Japan', buildActiveEsim()],
    ['Being replaced', 'See progress', buildActiveEsim({ replacementPending: true })],
    ['Ready to install', 'Install eSIM', buildActiveEsim({ installedAt: null, status: 'ready' })],
    ['Used up', 'Top up Japan', buildActiveEsim({ planInstances: [buildDepletedPlanInstance()] })],
    [
      'Expired',
      'New plan for Japan',
      buildActiveEsim({ planInstances: [buildExpiredPlanInstance()] }),
    ],
    [
      'Refunded',
      'Add destination',
      buildEsim({ planInstances: [buildPlanInstance({ state: 'refunded' })] }),
    ],
  ])('with the status "%s" offers "%s"', async (status, action, esim) => {
    await renderEsims(esim);

    expect(screen.getByText(status)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: action })).toBeEnabled();
  });

  test('acceptance 3: a second plan shows as queued on the same eSIM, with no install', async () => {
    const secondPlan = { ...createPlanIds(1), destination: SOUTH_KOREA, dataMB: 5000 };

    await renderPlans(buildActivePlanInstance(), buildPlanInstance(secondPlan));

    expect(screen.getByText('Up next on this eSIM')).toBeOnTheScreen();
    expect(screen.getByLabelText('South Korea, 5 GB · 30 days, Not started')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Install eSIM' })).toBeNull();
  });

  test('acceptance 4: an installed plan shows "Not started" and no days left', async () => {
    await renderEsims(buildInstalledEsim());

    expect(getCard()).toHaveTextContent(/Not started/);
    expect(getCard()).not.toHaveTextContent(/days left/);
  });

  test('acceptance 5: after an attach, a 7-day plan is active with 7 days left', async () => {
    const { api, announceChange } = await renderEsims(
      buildInstalledEsim({ planInstances: [buildPlanInstance({ validityDays: 7 })] }),
    );
    const startedPlan = buildPlanInstance({
      validityDays: 7,
      state: 'active',
      startedAt: offsetNow(),
      expiresAt: offsetNow({ days: 7 }),
    });
    api.respond({ listEsims: { items: [buildActiveEsim({ planInstances: [startedPlan] })] } });

    await announceChange('esims');

    expect(getCard()).toHaveTextContent(/Active.*7 days left/);
  });

  test('a top-up bought after the data ran out is ready to use', async () => {
    await renderPlans(buildQueuedTopUp(), buildDepletedPlanInstance());

    expect(getCard()).toHaveTextContent(/Ready to use.*starts as soon as you use data/);
  });

  test('a top-up bought after the data ran out has no arrival steps', async () => {
    await renderPlans(buildQueuedTopUp(), buildDepletedPlanInstance());

    expect(screen.queryByRole('button', { name: 'Arrival steps' })).toBeNull();
  });

  test('lists a second active plan with its own remainder', async () => {
    const europe = { ...createPlanIds(1), destination: EUROPE, usedMB: 400 };

    await renderPlans(buildActivePlanInstance(europe), buildActivePlanInstance());

    expect(screen.getByLabelText('Europe, 9.6 GB left · 12 days left, Active')).toBeOnTheScreen();
  });

  test("a companion's eSIM is listed under their name, not as a card", async () => {
    await renderApp({
      path: '/esims',
      responses: {
        listEsims: { items: [buildEsim({ companion: { id: COMPANION_ID, name: 'Mia' } })] },
        listCompanions: { items: [buildWaitingCompanion()] },
      },
    });

    expect(screen.getByText('Mia · Japan')).toBeOnTheScreen();
    expect(screen.queryByHintText("Opens this eSIM's plans and usage")).toBeNull();
  });

  test('a live usage update renders only the affected card again', async () => {
    const otherEsim = buildEsim({ id: createId(101), planInstances: [buildQueuedTopUp()] });
    const { api, announceChange } = await renderEsims(buildActiveEsim(), otherEsim);
    // React gives an element a new props object each time that it renders.
    const otherProps = screen.getByText('3 GB').props;
    const planInstances = [buildActivePlanInstance({ usedMB: 8700 })];
    api.respond({ listEsims: { items: [buildActiveEsim({ planInstances }), otherEsim] } });

    await announceChange('esims');

    expect(screen.getByText('1.3 GB')).toBeOnTheScreen();
    expect(screen.getByText('3 GB').props).toBe(otherProps);
  });
});

describe('the banner', () => {
  test.each([
    [{}, 'At this pace your data lasts about 4 more days.'],
    [{ forecast: null }, "Add more while you're still online."],
    [
      { usedMB: 4000, forecast: { dailyRateMB: 8000, runsOutAt: offsetNow({ hours: 18 }) } },
      'At this pace your data runs out within a day.',
    ],
    [
      { forecast: { dailyRateMB: 450, runsOutAt: offsetNow({ hours: -1 }) } },
      'At your last measured pace, your data may already be used up.',
    ],
    [
      { usedMB: 100, forecast: null, expiresAt: offsetNow({ hours: 9 }) },
      "It ends 2 Apr, 19:00. Add more while you're still online.",
    ],
    [{ state: 'depleted', usedMB: 10_000 } as const, /Add more and it connects again/],
  ])('for %j says %s', async (overrides, expectedText) => {
    await renderPlans(buildActivePlanInstance(overrides));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says how to get online once the data is used up and the phone is offline', async () => {
    const { setOnline } = await renderPlans(buildDepletedPlanInstance());

    await setOnline(false);

    expect(screen.getByText(/join the Wi-Fi at a hotel/)).toBeOnTheScreen();
  });

  test('is absent while data and days are plentiful', async () => {
    await renderPlans(buildActivePlanInstance({ usedMB: 7900 }));

    expect(screen.queryByText(/% of Japan used/)).toBeNull();
  });

  test('names the queued plan that takes over', async () => {
    await renderPlans(buildActivePlanInstance(), buildQueuedTopUp());

    expect(screen.getByText(/covered: Japan · 3 GB takes over/)).toBeOnTheScreen();
  });

  test('warns that a plan covering the home country would start at home', async () => {
    const planInstances = [buildPlanInstance({ destination: EUROPE })];

    await renderEsims(buildInstalledEsim({ planInstances }));

    expect(screen.getByText('Keep the line off until you leave')).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  async function restartOffline({ elapsedDays = 0 } = {}) {
    const app = await renderEsims(buildActiveEsim());
    await app.setOnline(false);
    jest.setSystemTime(Date.parse(offsetNow({ days: elapsedDays, hours: 1 })));
    await app.restartApp();
    return app;
  }

  test('acceptance 9: the cached card shows, and buying is disabled', async () => {
    await restartOffline();

    expect(screen.getByText('1.8 GB')).toBeOnTheScreen();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up Japan' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add destination' })).toBeDisabled();
  });

  test('an unreachable server disables buying too', async () => {
    const { api, restartApp } = await renderEsims(buildActiveEsim());
    api.setReachable(false);

    await restartApp();

    expect(screen.getByText(/We can't reach Landfall right now/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up Japan' })).toBeDisabled();
  });

  test.each([
    [0, 'Last updated today at 10:00'],
    [3, 'Last updated 2 Apr, 10:00'],
    [3, '9 days left'],
    [3, 'Measured 3 days ago'],
    [13, 'Expired'],
  ])('%i days later, the screen says "%s"', async (elapsedDays, expectedText) => {
    await restartOffline({ elapsedDays });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a plan expires while the screen is open', async () => {
    const { setOnline } = await renderEsims(buildActiveEsim());
    await setOnline(false);
    jest.setSystemTime(NOW + 12 * 86_400_000);

    await advanceTime(30_000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test('the troubleshooter is offered', async () => {
    await restartOffline();

    expect(screen.getByRole('button', { name: /No connection abroad/ })).toBeEnabled();
  });
});

test('with a saved cache, the card renders before any request finishes', async () => {
  const { api, restartApp } = await renderEsims(buildActiveEsim());
  jest.spyOn(api, 'handleRequest').mockReturnValue(new Promise(() => {}));

  await restartApp();

  expect(screen.getByText('1.8 GB')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { api } = await renderApp({
    path: '/esims',
    arrange: ({ api }) => api.refuse('listEsims', 500, { code: 'error', message: 'Try later.' }),
  });
  api.respond({ listEsims: { items: [buildActiveEsim()] } });

  await press('Try again');

  expect(screen.getByText('1.8 GB')).toBeOnTheScreen();
});

test('the empty state leads to the shop', async () => {
  await renderEsims();

  await press('Find a destination');

  expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
});

test('an order that is being prepared replaces the empty state', async () => {
  await renderApp({
    path: '/esims',
    responses: { listOrders: { items: [buildPreparingOrder()], nextCursor: null } },
  });

  expect(screen.getByText('Preparing your eSIM')).toBeOnTheScreen();
  expect(screen.queryByText('Your first trip starts here')).toBeNull();
});
