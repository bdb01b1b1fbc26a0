import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import {
  createPhonePushService,
  type PushMessage,
  type PushService,
} from '@/lib/device/push-service';
import type { PushData } from '@/lib/push-data';

import { createBrowserPushService } from './browser-push-service';

const POLL_INTERVAL_MS = 1000;
const TOKEN_KEY = 'dev/push-token';
const LAST_NOTIFICATION_KEY = 'dev/last-push-notification-id';

interface GatewayPush {
  title: string;
  body: string;
  data: PushData;
  collapseId: string;
  androidChannelId: string;
}

async function loadToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

async function fetchNewMessages(providersUrl: string, token: string): Promise<PushMessage[]> {
  const response = await axios.get<{ items: GatewayPush[] }>(`${providersUrl}/control/pushes`, {
    params: { token },
  });
  const { items } = response.data;
  const lastId = await AsyncStorage.getItem(LAST_NOTIFICATION_KEY);
  const notificationIds = items.map(({ data }) => data.notificationId ?? '');
  await AsyncStorage.setItem(LAST_NOTIFICATION_KEY, notificationIds.at(-1) ?? '');
  return items
    .slice(notificationIds.lastIndexOf(lastId ?? '') + 1)
    .map(({ title, body, data, collapseId, androidChannelId }) => ({
      id: collapseId,
      title,
      body,
      data,
      channelId: androidChannelId,
    }));
}

/** Receives the pushes that the fake gateway at `providersUrl` has recorded, without APNs or FCM. */
export function createGatewayPushService(providersUrl: string): PushService {
  const localService =
    Platform.OS === 'web'
      ? createBrowserPushService(window.fakeServices.push)
      : createPhonePushService();
  const tokenPromise = loadToken();
  return {
    ...localService,
    // The gateway records a channel id only for Android tokens.
    register: async () => ({ token: await tokenPromise, platform: 'android' }),
    onReceive(listener) {
      let isSubscribed = true;
      async function pollGateway(): Promise<void> {
        while (isSubscribed) {
          try {
            (await fetchNewMessages(providersUrl, await tokenPromise)).forEach(listener);
          } catch (error) {
            // While the phone is offline, the pushes wait at the gateway.
            if (!isAxiosError(error)) {
              throw error;
            }
          }
          await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        }
      }
      void pollGateway();
      return () => void (isSubscribed = false);
    },
  };
}
