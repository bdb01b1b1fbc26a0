import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushTokenRequest } from '@/lib/api';
import { parsePushData, type PushData } from '@/lib/push-data';
import { brandColors } from '@/theme.config';

export type PushChannelId = 'usage' | 'delivery' | 'account';

export interface PushMessage {
  /** A message replaces a shown or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  data: PushData;
  channelId: string;
}

export interface PushService {
  /** Creates or renames Android's channels, which `register` and `requestPermission` need. */
  createChannels(names: Record<PushChannelId, string>): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog if it may still be shown, and resolves to whether it was granted. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Resolves to the phone's APNs or FCM token. Needs a connection the first time. */
  register(): Promise<PushTokenRequest>;
  /** Reports the pushes that arrive in the foreground, which the system does not show. */
  onReceive(listener: (message: PushMessage) => void): () => void;
  /** Reports each press once, including one from before the subscription, as at a cold start. */
  onPress(listener: (data: PushData) => void): () => void;
  showMessage(message: PushMessage): Promise<void>;
  /** Shows `message` at the future time `timestamp`, even if the app is closed or offline. */
  scheduleReminder(message: PushMessage, timestamp: number): Promise<void>;
  cancelReminders(ids: string[]): Promise<void>;
  /** Sets the number on the app's icon. Android derives its own from the shown notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** Cancels every reminder, and removes every shown notification and the badge. */
  clearAll(): Promise<void>;
}

function isGranted({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

function getPushTrigger({ request: { trigger } }: ExpoNotifications.Notification) {
  return trigger && 'type' in trigger && trigger.type === 'push' ? trigger : undefined;
}

function readPushData(notification: ExpoNotifications.Notification): PushData | undefined {
  // On iOS, `content.data` holds only the payload format of Expo's hosted service.
  return parsePushData(getPushTrigger(notification)?.payload ?? notification.request.content.data);
}

function toPushMessage(notification: ExpoNotifications.Notification, data: PushData): PushMessage {
  const { identifier, content } = notification.request;
  const fcmNotification = getPushTrigger(notification)?.remoteMessage?.notification;
  return {
    // The server's collapse id is FCM's tag, and the request's identifier on iOS.
    id: fcmNotification?.tag ?? identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    data,
    channelId: fcmNotification?.channelId ?? 'account',
  };
}

function toNotifeeNotification({ channelId, ...message }: PushMessage): Notification {
  return {
    ...message,
    android: {
      channelId,
      // The drawable that expo-notifications' config plugin generates.
      smallIcon: 'notification_icon',
      color: brandColors.navy,
      // The default style truncates `body`.
      style: { type: AndroidStyle.BIGTEXT, text: message.body },
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function setBadgeCount(count: number): Promise<void> {
  // iOS can refuse, such as without the permission. The bell in the app shows the same count.
  await notifee.setBadgeCount(count).catch(() => undefined);
}

/** Notifee reports presses on what it showed, and expo-notifications those on remote pushes. */
function createPressSubscriber(): PushService['onPress'] {
  const reportedKeys = new Set<string | undefined>();
  let currentListener: ((data: PushData) => void) | undefined;
  let pendingPress: PushData | undefined;

  function reportPress(data: PushData | undefined): void {
    // The press that launches the app arrives both as an event and as the initial notification.
    const key = data?.notificationId ?? data?.planInstanceId;
    if (!data || reportedKeys.has(key)) {
      return;
    }
    reportedKeys.add(key);
    pendingPress = currentListener ? undefined : data;
    currentListener?.(data);
  }

  async function handleNotifeeEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(parsePushData(detail.notification?.data));
    }
  }

  function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
    if (response) {
      // The native module would return it again after a reload of the JavaScript.
      ExpoNotifications.clearLastNotificationResponse();
      reportPress(readPushData(response.notification));
    }
  }

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);

  return (listener) => {
    currentListener = listener;
    if (pendingPress) {
      listener(pendingPress);
      pendingPress = undefined;
    }
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    // On iOS, Notifee delivers the launching press as a foreground event.
    if (Platform.OS === 'android') {
      void notifee
        .getInitialNotification()
        .then((initial) => reportPress(parsePushData(initial?.notification.data)));
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => {
      currentListener = undefined;
      subscription.remove();
    };
  };
}

/** Call it in the entry point: Notifee needs its event handlers before the first render. */
export function createPhonePushService(): PushService {
  // Only Notifee shows a push in the foreground, so that none appears twice.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    createChannels: (names) =>
      notifee.createChannels([
        { id: 'usage', name: names.usage, importance: AndroidImportance.HIGH, sound: 'default' },
        {
          id: 'delivery',
          name: names.delivery,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        { id: 'account', name: names.account, importance: AndroidImportance.DEFAULT },
      ]),
    hasPermission: async () => isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () => isGranted(await notifee.requestPermission()),
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    async register() {
      const { data } = await ExpoNotifications.getDevicePushTokenAsync();
      return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    onReceive(listener) {
      const subscription = ExpoNotifications.addNotificationReceivedListener((notification) => {
        const data = readPushData(notification);
        if (data) {
          listener(toPushMessage(notification, data));
        }
      });
      return () => subscription.remove();
    },
    onPress: createPressSubscriber(),
    async showMessage(message) {
      // Android replaces a notification of Notifee's, but not one that FCM showed under this tag.
      if (Platform.OS === 'android') {
        await ExpoNotifications.dismissNotificationAsync(message.id);
      }
      await notifee.displayNotification(toNotifeeNotification(message));
    },
    async scheduleReminder(message, timestamp) {
      await notifee.createTriggerNotification(toNotifeeNotification(message), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        // An inexact alarm fires in Doze mode, and needs no exact-alarm permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },
    async cancelReminders(ids) {
      await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
    },
    setBadgeCount,
    async clearAll() {
      await setBadgeCount(0);
      await notifee.cancelAllNotifications();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
  };
}
