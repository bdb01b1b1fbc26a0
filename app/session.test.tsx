import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildEsim } from '@/dev/fixtures/esims';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/render-app';

const INVALID_SESSION = { code: 'invalid_session', message: 'Please sign in again.' };

async function readAsyncStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function renderWithEsim() {
  return renderApp({ responses: { listEsims: { items: [buildEsim()] } } });
}

test('requests carry the session token and the language', async () => {
  const { api } = await renderApp();

  expect(api.getRequests('getMe')[0]?.headers).toMatchObject({
    Authorization: 'Bearer session-token',
    'Accept-Language': 'en',
  });
});

test('a 401 signs out', async () => {
  const { api, announceChange } = await renderApp();
  api.refuse('getMe', 401, INVALID_SESSION);

  await announceChange('me');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

test("a 401 erases the user's data from the phone", async () => {
  const { api, device, announceChange } = await renderWithEsim();
  api.refuse('getMe', 401, INVALID_SESSION);

  await announceChange('me');

  expect([...device.secureStorage.items]).toEqual([['v1.activations', '[]']]);
  expect(await readAsyncStorage()).not.toMatch(/\+4915123456789|planInstances/);
});

test('a network error does not sign out', async () => {
  const { api, restartApp } = await renderApp();
  api.setReachable(false);

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Shop' })).toBeOnTheScreen();
});

test('the session token and the activation details stay out of AsyncStorage', async () => {
  await renderWithEsim();

  const savedText = await readAsyncStorage();

  expect(savedText).toContain('planInstances');
  expect(savedText).not.toMatch(/session-token|K2-4HQ7XW-9TB31M|smdp\.example\.com/);
});

test.each([
  ['My eSIMs', 'ready'],
  ['My eSIMs', 'installed'],
  ['My eSIMs', 'active'],
  ['My eSIMs', 'depleted'],
  ['Shop', 'expired'],
] as const)('the app opens on %s when the eSIM is %s', async (tabName, status) => {
  const { restartApp } = await renderApp({
    responses: { listEsims: { items: [buildEsim({ status })] } },
  });

  await restartApp();

  expect(screen.getByRole('tab', { name: tabName, selected: true })).toBeOnTheScreen();
});

test('the data is refreshed when an unreachable server answers again', async () => {
  const { api, announceChange } = await renderApp();
  api.setReachable(false);
  await announceChange('me');
  const initialCount = api.getRequests('listEsims').length;

  api.setReachable(true);
  await advanceTime(3000);
  await flushUpdates();

  expect(api.getRequests('listEsims')).toHaveLength(initialCount + 1);
});

test('a failure to read the secure store offers a retry that keeps the session', async () => {
  await renderApp({
    arrange: ({ device }) =>
      jest.spyOn(device.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked.')),
  });

  await press('Try again');

  expect(screen.getByRole('tab', { name: 'My eSIMs' })).toBeOnTheScreen();
});
