import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createPhonePushService, type PushMessage } from './push-service';

jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  setNotificationHandler: jest.fn(),
}));

const expo = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';

const DATA = { kind: 'usageThreshold', notificationId: 'alert', planInstanceId: 'plan' } as const;
const TEXT = { title: '80% of Japan used', body: '2 GB left.' };
const MESSAGE: PushMessage = { ...TEXT, id: 'usage-plan', data: DATA, channelId: 'usage' };

/** A remote push in the shape that expo-notifications gives it on this platform. */
function buildRemotePush(data: object = DATA) {
  const fcmNotification = { tag: 'usage-plan', channelId: 'usage' };
  const request = isAndroid
    ? {
        identifier: 'fcm-message-id',
        content: { ...TEXT, data },
        trigger: { type: 'push', remoteMessage: { notification: fcmNotification } },
      }
    : {
        identifier: 'usage-plan',
        content: { ...TEXT, data: null },
        trigger: { type: 'push', payload: { aps: {}, ...data } },
      };
  return { date: 0, request } as unknown as ExpoNotifications.Notification;
}

function buildResponse() {
  return { actionIdentifier: 'default', notification: buildRemotePush() };
}

function emitNotifeeEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type: EventType) {
  const handler = jest.mocked(notifee[source]).mock.lastCall?.[0];
  void handler?.({ type, detail: { notification: { data: DATA } } });
}

// Notifee's mock always resolves to a notification, and not in the shape of its own type.
beforeEach(() => {
  jest.mocked(notifee.getInitialNotification).mockReset().mockResolvedValue(null);
});

test("registers the phone's own token and platform", async () => {
  const registration = await createPhonePushService().register();

  expect(registration).toEqual({ token: 'device-token', platform: Platform.OS });
});

test("creates the server's three channels", async () => {
  await createPhonePushService().createChannels({ usage: 'A', delivery: 'B', account: 'C' });

  expect(jest.mocked(notifee.createChannels).mock.lastCall?.[0]).toMatchObject([
    { id: 'usage', name: 'A' },
    { id: 'delivery', name: 'B' },
    { id: 'account', name: 'C' },
  ]);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('with authorization status %i, hasPermission is %s', async (authorizationStatus, expected) => {
  const settings = { authorizationStatus } as NotificationSettings;
  jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce(settings);

  expect(await createPhonePushService().hasPermission()).toBe(expected);
});

test("opens the settings through Linking on iOS, where Notifee's call does nothing", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await createPhonePushService().openSettings();

  expect(isAndroid ? notifee.openNotificationSettings : openSettings).toHaveBeenCalledTimes(1);
});

describe('a push in the foreground', () => {
  test('is reported under its collapse id', () => {
    const listener = jest.fn();
    createPhonePushService().onReceive(listener);

    expo.addNotificationReceivedListener.mock.lastCall?.[0](buildRemotePush());

    expect(listener).toHaveBeenCalledWith({
      ...MESSAGE,
      channelId: isAndroid ? 'usage' : 'account',
    });
  });

  test('is not shown by expo-notifications', async () => {
    createPhonePushService();

    const handler = expo.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(buildRemotePush())).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
    });
  });

  test('of an unknown kind is ignored', () => {
    const listener = jest.fn();
    createPhonePushService().onReceive(listener);

    expo.addNotificationReceivedListener.mock.lastCall?.[0](buildRemotePush({ kind: 'future' }));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a press', () => {
  test('on a remote push is reported', () => {
    const listener = jest.fn();
    createPhonePushService().onPress(listener);

    expo.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse());

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test('on a remote push that launched the app is reported once', () => {
    const listener = jest.fn();
    expo.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

    createPhonePushService().onPress(listener);
    expo.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse());

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    "from Notifee's %s waits for the subscription",
    (source) => {
      const listener = jest.fn();
      const push = createPhonePushService();

      emitNotifeeEvent(source, EventType.PRESS);
      push.onPress(listener);

      expect(listener.mock.calls).toEqual([[DATA]]);
    },
  );

  test("is read from Notifee's initial notification only on Android", async () => {
    const listener = jest.fn();
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce({ notification: { data: DATA }, pressAction: { id: 'default' } });

    createPhonePushService().onPress(listener);
    await jest.runAllTimersAsync();

    expect(listener.mock.calls).toEqual(isAndroid ? [[DATA]] : []);
  });

  test('is not reported for a dismissal', () => {
    const listener = jest.fn();
    createPhonePushService().onPress(listener);

    emitNotifeeEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('shows a message on its channel, so that pressing it opens the app', async () => {
  await createPhonePushService().showMessage(MESSAGE);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0]).toMatchObject({
    ...TEXT,
    id: 'usage-plan',
    data: DATA,
    android: { channelId: 'usage', pressAction: { id: 'default' } },
  });
});

test("shows a message's whole body on Android", async () => {
  await createPhonePushService().showMessage(MESSAGE);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].android?.style).toEqual({
    type: AndroidStyle.BIGTEXT,
    text: TEXT.body,
  });
});

test('on Android, a message removes the one that FCM showed under its id', async () => {
  await createPhonePushService().showMessage(MESSAGE);

  expect(expo.dismissNotificationAsync.mock.calls).toEqual(isAndroid ? [['usage-plan']] : []);
});

test('schedules a reminder with an inexact alarm', async () => {
  await createPhonePushService().scheduleReminder(MESSAGE, 1_807_610_400_000);

  expect(jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_807_610_400_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('cancels only the named reminders', async () => {
  await createPhonePushService().cancelReminders(['expiry-plan']);

  expect(jest.mocked(notifee.cancelNotification).mock.calls).toEqual([['expiry-plan']]);
});

test("sets the icon's badge", async () => {
  await createPhonePushService().setBadgeCount(3);

  expect(notifee.setBadgeCount).toHaveBeenCalledWith(3);
});

test("clearAll removes the icon's badge", async () => {
  await createPhonePushService().clearAll();

  expect(notifee.setBadgeCount).toHaveBeenCalledWith(0);
});

test('clearAll cancels the reminders although iOS refuses the badge', async () => {
  jest.mocked(notifee.setBadgeCount).mockRejectedValueOnce(new Error('Not allowed.'));

  await createPhonePushService().clearAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalled();
});

test('clearAll removes the notifications of both libraries', async () => {
  await createPhonePushService().clearAll();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  expect(expo.dismissAllNotificationsAsync).toHaveBeenCalled();
});
