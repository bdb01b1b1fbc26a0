import { act, screen } from '@testing-library/react-native';

import { buildActiveEsim, buildActivePlanInstance } from '@/dev/fixtures/esims';
import { createId, ESIM_ID, PLAN_INSTANCE_ID } from '@/dev/fixtures/ids';
import { offsetNow } from '@/dev/fixtures/time';
import {
  buildDepletedPlanInstance,
  buildQueuedTopUp,
  buildTopUpOptions,
} from '@/dev/fixtures/usage';
import type { InMemoryApi } from '@/dev/in-memory-api';
import type { PlanInstanceResponse } from '@/lib/api';
import type { PushMessage } from '@/lib/device/push-service';
import { flushUpdates, renderApp } from '@/test/render-app';

const REMINDER_ID = `expiry-${PLAN_INSTANCE_ID}`;

const ALERT: PushMessage = {
  id: `usage-${PLAN_INSTANCE_ID}`,
  title: '80% of Japan used',
  body: '2 GB left.',
  channelId: 'usage',
  data: { kind: 'usageThreshold', notificationId: createId(500), planInstanceId: PLAN_INSTANCE_ID },
};

type Arrange = NonNullable<Parameters<typeof renderApp>[0]>['arrange'];

function setPlans(api: InMemoryApi, ...planInstances: PlanInstanceResponse[]) {
  api.respond({ listEsims: { items: [buildActiveEsim({ planInstances })] } });
}

/** Starts the app with an active plan and the permission granted. */
function renderMidTrip(arrange?: Arrange) {
  return renderApp({
    path: '/esims',
    responses: { getTopUpOptions: buildTopUpOptions() },
    arrange(standIns) {
      standIns.device.push.isPermitted = true;
      setPlans(standIns.api, buildActivePlanInstance());
      arrange?.(standIns);
    },
  });
}

function getLastReminderList(api: InMemoryApi) {
  return api.getRequests('setLocalReminders').at(-1)?.body;
}

describe('registration', () => {
  test("sends the phone's token", async () => {
    const { api } = await renderMidTrip();

    expect(api.getRequests('registerPushToken')).toMatchObject([
      { body: { token: 'push-token', platform: 'ios' } },
    ]);
  });

  test("names Android's channels", async () => {
    const { device } = await renderMidTrip();

    expect(device.push.channelNames).toMatchObject({ usage: 'Data and validity alerts' });
  });

  test('sends a replaced token when the connection comes back', async () => {
    const { api, device, setOnline } = await renderMidTrip();
    await setOnline(false);
    device.push.token = 'new-token';

    await setOnline(true);

    expect(api.getRequests('registerPushToken').at(-1)?.body).toMatchObject({ token: 'new-token' });
  });
});

describe('a push', () => {
  test('at 80% is shown once in the foreground (acceptance 6)', async () => {
    const { device } = await renderMidTrip();

    act(() => device.push.receiveMessage(ALERT));
    await flushUpdates();

    expect([...device.push.shownMessages.values()]).toEqual([ALERT]);
  });

  test('refreshes the card without the WebSocket', async () => {
    const { api, device } = await renderMidTrip();
    setPlans(api, buildActivePlanInstance({ usedMB: 9500 }));

    act(() => device.push.receiveMessage(ALERT));
    await flushUpdates();

    expect(screen.getByText('500 MB')).toBeOnTheScreen();
  });

  test('that launched the app opens the top-up choice', async () => {
    await renderMidTrip(({ device }) => device.push.pressMessage(ALERT.data));

    expect(await screen.findByRole('button', { name: 'Continue · €8.00' })).toBeOnTheScreen();
  });

  test('that is pressed is marked as read', async () => {
    const { api, device } = await renderMidTrip();

    act(() => device.push.pressMessage(ALERT.data));
    await flushUpdates();

    expect(api.getRequests('markNotificationsRead')[0]?.body).toEqual({ ids: [createId(500)] });
  });

  test('about credit opens the Refer tab', async () => {
    const { device } = await renderMidTrip();

    act(() => device.push.pressMessage({ kind: 'referralCredited' }));
    await flushUpdates();

    expect(screen.getByRole('tab', { name: 'Refer', selected: true })).toBeOnTheScreen();
  });
});

describe('the expiry reminder', () => {
  test('is scheduled on the phone a day before the end', async () => {
    const { device } = await renderMidTrip();

    expect(device.push.reminders.get(REMINDER_ID)).toEqual({
      id: REMINDER_ID,
      title: 'One day left on Japan',
      body: 'This plan ends within 24 hours. Add more data to stay online.',
      channelId: 'usage',
      data: { kind: 'planExpiring', esimId: ESIM_ID, planInstanceId: PLAN_INSTANCE_ID },
      timestamp: Date.parse('2027-04-13T10:00:00Z'),
    });
  });

  test('is claimed from the server, so that it sends no push', async () => {
    const { api } = await renderMidTrip();

    expect(getLastReminderList(api)).toEqual({
      token: 'push-token',
      planInstanceIds: [PLAN_INSTANCE_ID],
    });
  });

  test('is not scheduled unless the server has agreed', async () => {
    const { device } = await renderMidTrip(({ api }) =>
      api.refuse('setLocalReminders', 404, { code: 'not_found', message: 'Not found.' }),
    );

    expect(device.push.reminders.size).toBe(0);
  });

  test('is left to the server without the permission', async () => {
    const { api } = await renderMidTrip(({ device }) => (device.push.isPermitted = false));

    expect(getLastReminderList(api)).toMatchObject({ planInstanceIds: [] });
  });

  test('is left to the server when it was already due', async () => {
    const plan = buildActivePlanInstance({ expiryReminderAt: offsetNow({ minutes: -1 }) });

    const { api } = await renderMidTrip(({ api }) => setPlans(api, plan));

    expect(getLastReminderList(api)).toMatchObject({ planInstanceIds: [] });
  });

  test('stays claimed after it has fired, and is not scheduled again', async () => {
    const { api, device, restartApp } = await renderMidTrip();
    jest.setSystemTime(Date.parse(offsetNow({ days: 11, minutes: 1 })));
    device.push.reminders.clear();

    await restartApp();

    expect(getLastReminderList(api)).toMatchObject({ planInstanceIds: [PLAN_INSTANCE_ID] });
    expect(device.push.reminders.size).toBe(0);
  });

  test('mentions a top-up that was bought later', async () => {
    const { api, device, announceChange } = await renderMidTrip();
    setPlans(api, buildActivePlanInstance(), buildQueuedTopUp());

    await announceChange('esims');

    expect(device.push.reminders.get(REMINDER_ID)?.body).toMatch('Your next plan starts');
  });

  test('causes no request on a usage update', async () => {
    const { api, announceChange } = await renderMidTrip();
    setPlans(api, buildActivePlanInstance({ usedMB: 9000 }));

    await announceChange('esims');

    expect(api.getRequests('setLocalReminders')).toHaveLength(1);
  });

  test.each([buildDepletedPlanInstance(), buildActivePlanInstance({ state: 'refunded' })])(
    'is cancelled when the plan is $state',
    async (plan) => {
      const { api, device, announceChange } = await renderMidTrip();
      setPlans(api, plan);

      await announceChange('esims');

      expect(device.push.reminders.size).toBe(0);
    },
  );

  test('is cancelled when push alerts are switched off', async () => {
    const { api, device, announceChange } = await renderMidTrip();
    api.respond({ getAlertSettings: { thresholds: [80], pushEnabled: false } });

    await announceChange('alertSettings');

    expect(device.push.reminders.size).toBe(0);
  });

  test('survives a restart without a connection', async () => {
    const { device, restartApp, setOnline } = await renderMidTrip();
    await setOnline(false);

    await restartApp();

    expect([...device.push.reminders.keys()]).toEqual([REMINDER_ID]);
  });
});

test('sign-out cancels reminders and removes shown notifications', async () => {
  const { api, device, announceChange } = await renderMidTrip();
  act(() => device.push.receiveMessage(ALERT));
  api.refuse('getMe', 401, { code: 'invalid_session', message: 'Sign in again.' });

  await announceChange('me');

  expect(device.push.reminders.size).toBe(0);
  expect(device.push.shownMessages.size).toBe(0);
});
