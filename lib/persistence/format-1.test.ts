import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '@/dev/device/fake-secure-storage';

// What a phone holds in storage format 1. It stands for installed apps, so it never changes.
import savedItems from './format-1.json';
import { loadState } from './load-state';

async function loadFormat1() {
  const secureStorage = createFakeSecureStorage();
  for (const [key, value] of Object.entries(savedItems.secureStore)) {
    await secureStorage.setItem(key, JSON.stringify(value));
  }
  for (const [key, value] of Object.entries(savedItems.asyncStorage)) {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  return loadState(secureStorage);
}

test('every saved response loads', async () => {
  const { queries } = await loadFormat1();

  expect(Object.keys(queries)).toHaveLength(14);
});

test('an eSIM loads with its activation details', async () => {
  const { queries } = await loadFormat1();

  expect(queries['listEsims(undefined)']?.data).toMatchObject({
    items: [{ iccid: '8949000000000012345', activationCode: 'K2-4HQ7XW-9TB31M' }],
  });
});

test('the session and the preferences load', async () => {
  expect(await loadFormat1()).toMatchObject({
    session: { token: 'session-token' },
    storedValues: { device: { appearance: 'dark' } },
  });
});
