import { screen } from '@testing-library/react-native';

import { buildActiveEsim } from '@/dev/fixtures/esims';
import { createId } from '@/dev/fixtures/ids';
import { buildNotification, buildNotificationPage, buildTopUpOptions } from '@/dev/fixtures/usage';
import { press, renderApp } from '@/test/render-app';

const responses = {
  listEsims: { items: [buildActiveEsim()] },
  listNotifications: buildNotificationPage(),
  getTopUpOptions: buildTopUpOptions(),
};

test('the bell counts a notification that arrives live', async () => {
  const { api, announceChange } = await renderApp({ path: '/esims' });
  api.respond(responses);

  await announceChange('notifications');

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test("the app icon's badge shows the unread count", async () => {
  const { device } = await renderApp({ responses });

  expect(device.push.badgeCount).toBe(1);
});

test("the app icon's badge is removed once everything is read", async () => {
  const { api, device } = await renderApp({ path: '/notifications', responses });
  api.respond({ listNotifications: { ...buildNotificationPage(), unreadCount: 0 } });

  await press('Mark all as read');

  expect(device.push.badgeCount).toBe(0);
});

test('the bell opens the list', async () => {
  await renderApp({ path: '/esims', responses });

  await press(/^Notifications/);

  expect(screen.getByRole('button', { name: /^Unread: 80% of Japan used/ })).toBeOnTheScreen();
});

test('pressing an alert opens the top-up choice', async () => {
  await renderApp({ path: '/notifications', responses });

  await press(/80% of Japan used/);

  expect(screen.getByRole('heading', { name: 'Top up Japan' })).toBeOnTheScreen();
});

test('pressing a notification marks only it as read', async () => {
  const { api } = await renderApp({ path: '/notifications', responses });

  await press(/80% of Japan used/);

  expect(api.getRequests('markNotificationsRead')[0]?.body).toEqual({ ids: [createId(500)] });
});

test('"Mark all as read" names no ids', async () => {
  const { api } = await renderApp({ path: '/notifications', responses });

  await press('Mark all as read');

  expect(api.getRequests('markNotificationsRead')[0]?.body).toEqual({});
});

test('a failure to mark all as read is shown', async () => {
  const { api } = await renderApp({ path: '/notifications', responses });
  api.fail('markNotificationsRead', 'timeout');

  await press('Mark all as read');

  expect(screen.getByRole('alert')).toHaveTextContent(/That took too long/);
});

test('loads the next page at the end of the list', async () => {
  const olderPage = buildNotificationPage([buildNotification({ id: createId(501), title: 'Old' })]);

  await renderApp({
    path: '/notifications',
    responses: {
      listNotifications: ({ params }) =>
        params.cursor ? olderPage : { ...buildNotificationPage(), nextCursor: 'next' },
    },
  });

  expect(await screen.findByText('Old')).toBeOnTheScreen();
});

test('the saved list shows after a cold start offline', async () => {
  const { restartApp, setOnline } = await renderApp({ responses });
  await setOnline(false);

  await restartApp('/notifications');

  expect(screen.getByRole('button', { name: /80% of Japan used/ })).toBeOnTheScreen();
});

describe('permission', () => {
  test('is not mentioned before the first purchase', async () => {
    await renderApp({ path: '/esims' });

    expect(screen.queryByRole('button', { name: 'Turn on alerts' })).toBeNull();
  });

  test('is not requested at launch', async () => {
    const { device } = await renderApp({ path: '/esims', responses });

    expect(device.push.permissionRequestCount).toBe(0);
  });

  test.each([
    ['Turn on alerts', 1],
    ['Not now', 0],
  ])('"%s" makes %i requests', async (answer, expectedCount) => {
    const { device } = await renderApp({ path: '/esims', responses });

    await press(answer);

    expect(device.push.permissionRequestCount).toBe(expectedCount);
  });

  test.each(['Turn on alerts', 'Not now'])('"%s" removes the prompt for good', async (answer) => {
    const { restartApp } = await renderApp({ path: '/esims', responses });

    await press(answer);
    await restartApp();

    expect(screen.queryByText('Never run out by surprise')).toBeNull();
  });

  test('is not asked for while offline', async () => {
    const { setOnline } = await renderApp({ path: '/esims', responses });

    await setOnline(false);

    expect(screen.queryByText('Never run out by surprise')).toBeNull();
  });

  test('when denied, alerts still show in the list', async () => {
    const { device } = await renderApp({ path: '/notifications', responses });
    device.push.grantsPermission = false;

    await press('Turn on alerts');

    expect(screen.getByText('80% of Japan used')).toBeOnTheScreen();
  });

  test("when denied, a link opens the phone's settings", async () => {
    const { device } = await renderApp({ path: '/notifications', responses });
    device.push.grantsPermission = false;
    await press('Turn on alerts');

    await press('Open settings');

    expect(device.push.settingsOpenCount).toBe(1);
  });

  test('revoking it in the system settings is noticed', async () => {
    const { device, restartApp } = await renderApp({ path: '/notifications', responses });
    await press('Turn on alerts');
    device.push.isPermitted = false;

    await restartApp('/notifications');

    expect(screen.getByText(/Notifications are off for Landfall/)).toBeOnTheScreen();
  });
});
