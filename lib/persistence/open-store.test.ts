import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/dev/device/fake-services';
import { buildEsim } from '@/dev/fixtures/esims';
import { createId, USER_ID } from '@/dev/fixtures/ids';
import { NOW } from '@/dev/fixtures/time';
import { SESSION } from '@/dev/fixtures/user';
import { createInMemoryApi } from '@/dev/in-memory-api';
import { createInMemoryConnection } from '@/dev/in-memory-connection';
import { api } from '@/lib/api';
import { appearancePreference } from '@/lib/store/preferences';
import { endSession, startSession } from '@/lib/store/session';
import { selectStoredValue, setStoredValue } from '@/lib/store/stored-values';

import { openStore } from './open-store';

const ESIMS_KEY = `v1/users/${USER_ID}/queries/listEsims(undefined)`;
const ESIMS = { items: [buildEsim({ confirmationCode: '4821' })] };

async function saveEsims() {
  const device = createFakeServices();
  const dependencies = { device, server: createInMemoryConnection(createInMemoryApi()) };
  const { store, waitUntilSaved } = await openStore(dependencies);
  store.dispatch(startSession(SESSION));
  store.dispatch(
    api.util.upsertQueryEntries([{ endpointName: 'listEsims', arg: undefined, value: ESIMS }]),
  );
  await jest.advanceTimersByTimeAsync(100);

  async function reopenStore() {
    await waitUntilSaved();
    return (await openStore(dependencies)).store.getState();
  }

  async function loadEsims() {
    return api.endpoints.listEsims.select()(await reopenStore());
  }

  return { device, store, reopenStore, loadEsims };
}

test('saved eSIMs load whole, with the time at which they were fetched', async () => {
  const { loadEsims } = await saveEsims();
  jest.setSystemTime(NOW + 3_600_000);

  expect(await loadEsims()).toMatchObject({ data: ESIMS, fulfilledTimeStamp: NOW });
});

test.each([
  ['is not JSON', '{"endpointName":'],
  [
    'does not match its schema',
    '{"endpointName":"listEsims","fetchedAt":1,"data":{"items":[{"id":"1"}]}}',
  ],
  ['names an unknown endpoint', '{"endpointName":"removed","fetchedAt":1,"data":{}}'],
])('a saved response that %s is left out', async (_description, text) => {
  const { loadEsims } = await saveEsims();

  await AsyncStorage.setItem(ESIMS_KEY, text);

  expect((await loadEsims()).data).toBeUndefined();
});

test("another user's saved responses are not loaded", async () => {
  const { device, loadEsims } = await saveEsims();

  await device.secureStorage.setItem(
    'v1.session',
    JSON.stringify({ token: 'other', userId: createId(2) }),
  );

  expect((await loadEsims()).data).toBeUndefined();
});

test('a device preference outlasts sign-out', async () => {
  const { store, reopenStore } = await saveEsims();
  store.dispatch(setStoredValue(appearancePreference, 'dark'));

  store.dispatch(endSession());

  expect(selectStoredValue(await reopenStore(), appearancePreference)).toBe('dark');
});

test('a failed write is repeated with the next change', async () => {
  const { store, reopenStore } = await saveEsims();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
  store.dispatch(setStoredValue(appearancePreference, 'dark'));
  await reopenStore();

  store.dispatch(startSession(SESSION));

  expect(selectStoredValue(await reopenStore(), appearancePreference)).toBe('dark');
  warn.mockRestore();
});
