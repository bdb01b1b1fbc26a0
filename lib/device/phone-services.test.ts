import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance, I18nManager, Platform } from 'react-native';

import { phoneAppearance } from './appearance';
import { phoneLayoutDirection } from './layout-direction';
import { phoneLinks } from './links';
import { phoneNetworkMonitor } from './network-monitor';
import { phonePaymentBrowser } from './payment-browser';
import { phoneSecureStorage } from './secure-storage';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-application', () => ({ getInstallReferrerAsync: async () => 'code=K7M2QX9T' }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test("the payment page opens in a private session that closes at the provider's return address", async () => {
  await phonePaymentBrowser.open('https://pay.example.com/1');

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://pay.example.com/1',
    'landfall://payment-return',
    {
      preferEphemeralSession: true,
    },
  );
});

test('a secret is stored for this phone only', async () => {
  await phoneSecureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  [{ type: 'cellular', isConnected: true }, 'cellular'],
  [{ type: 'vpn', isConnected: true }, 'wifi'],
  [{ type: 'unknown', isConnected: null }, 'wifi'],
  [{ type: 'none', isConnected: false }, 'none'],
])('the network state %j is reported as %s', (state, expected) => {
  const listener = jest.fn();
  phoneNetworkMonitor.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('only Android has an install referrer', async () => {
  const expected = Platform.OS === 'android' ? 'code=K7M2QX9T' : null;

  expect(await phoneLinks.getInstallReferrer()).toBe(expected);
});

test('a new layout direction is saved and reloads the app', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await phoneLayoutDirection.setRightToLeft(true);

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the current layout direction does not reload the app', async () => {
  await phoneLayoutDirection.setRightToLeft(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a layout direction that the reload did not apply causes no second reload', async () => {
  await phoneLayoutDirection.setRightToLeft(true);

  await phoneLayoutDirection.setRightToLeft(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a layout direction reloads the app again after a launch in the other direction', async () => {
  await phoneLayoutDirection.setRightToLeft(true);
  await phoneLayoutDirection.setRightToLeft(false);

  await phoneLayoutDirection.setRightToLeft(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(2);
});

test("following the system clears the app's own colour scheme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  phoneAppearance.setPreference('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
