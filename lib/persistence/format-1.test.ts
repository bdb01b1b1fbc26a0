import AsyncStorage from '@react-native-async-storage/async-storage';

import { unfinishedOrderId } from '@/app/checkout/stored-values';
import { supportDraft } from '@/app/help/support/support-draft';
import { createFakeSecureStorage } from '@/dev/device/fake-secure-storage';
import { pendingClaimToken } from '@/lib/claim-link';
import { pendingInstallations } from '@/lib/store/pending-installations';
import { appearancePreference, languagePreference } from '@/lib/store/preferences';
import { selectStoredValue, type StoredValue } from '@/lib/store/stored-values';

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

test('the session loads', async () => {
  expect((await loadFormat1()).session).toMatchObject({ token: 'session-token' });
});

test.each<[string, StoredValue<unknown>, unknown]>([
  ['appearance', appearancePreference, 'dark'],
  ['language', languagePreference, 'de'],
  ['claim link', pendingClaimToken, 'claim-token'],
  ['unfinished order', unfinishedOrderId, 'order-id'],
  ['unsent installation', pendingInstallations, [expect.objectContaining({ esimId: 'esim-id' })]],
  ['support draft', supportDraft, expect.objectContaining({ message: 'No signal' })],
])('the %s loads', async (_name, definition, expectedValue) => {
  expect(selectStoredValue(await loadFormat1(), definition)).toEqual(expectedValue);
});
