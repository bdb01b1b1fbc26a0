import type { PushChannelId, PushMessage, PushService } from '@/lib/device/push-service';
import type { PushData } from '@/lib/push-data';

export interface FakePushService extends PushService {
  token: string;
  isPermitted: boolean;
  /** The answer to the system's permission dialog. */
  grantsPermission: boolean;
  permissionRequestCount: number;
  settingsOpenCount: number;
  badgeCount: number;
  channelNames: Record<PushChannelId, string> | undefined;
  shownMessages: Map<string, PushMessage>;
  reminders: Map<string, PushMessage & { timestamp: number }>;
  /** Delivers `message` as if it had arrived in the foreground. */
  receiveMessage(message: PushMessage): void;
  /** Presses a notification. Before the app has started, that is a cold start. */
  pressMessage(data: PushData): void;
}

export function createFakePushService(): FakePushService {
  const receiveListeners = new Set<(message: PushMessage) => void>();
  const pressListeners = new Set<(data: PushData) => void>();
  const pendingPresses: PushData[] = [];
  const push: FakePushService = {
    token: 'push-token',
    isPermitted: false,
    grantsPermission: true,
    permissionRequestCount: 0,
    settingsOpenCount: 0,
    badgeCount: 0,
    channelNames: undefined,
    shownMessages: new Map(),
    reminders: new Map(),
    receiveMessage: (message) => receiveListeners.forEach((listener) => listener(message)),
    pressMessage(data) {
      if (pressListeners.size === 0) {
        pendingPresses.push(data);
      }
      pressListeners.forEach((listener) => listener(data));
    },
    createChannels: async (names) => void (push.channelNames = names),
    hasPermission: async () => push.isPermitted,
    async requestPermission() {
      push.permissionRequestCount += 1;
      push.isPermitted = push.grantsPermission;
      return push.isPermitted;
    },
    openSettings: async () => void (push.settingsOpenCount += 1),
    register: async () => ({ token: push.token, platform: 'ios' }),
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },
    onPress(listener) {
      pressListeners.add(listener);
      pendingPresses.splice(0).forEach((data) => listener(data));
      return () => pressListeners.delete(listener);
    },
    showMessage: async (message) => void push.shownMessages.set(message.id, message),
    scheduleReminder: async (message, timestamp) =>
      void push.reminders.set(message.id, { ...message, timestamp }),
    cancelReminders: async (ids) => ids.forEach((id) => push.reminders.delete(id)),
    setBadgeCount: async (count) => void (push.badgeCount = count),
    async clearAll() {
      push.badgeCount = 0;
      push.reminders.clear();
      push.shownMessages.clear();
    },
  };
  return push;
}
