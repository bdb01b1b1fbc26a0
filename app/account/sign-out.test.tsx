import { fireEvent, screen, within } from '@testing-library/react-native';

import { SESSION_KEY } from '@/lib/persistence/storage-keys';
import { flushUpdates, press, renderApp } from '@/test/render-app';

async function signOut() {
  await press('Sign out');
  const sheet = within(screen.getByLabelText('Sign out?'));
  fireEvent.press(sheet.getByRole('button', { name: 'Sign out' }));
  await flushUpdates();
}

test('warns that the sign-in code may not arrive abroad', async () => {
  await renderApp({ path: '/account' });

  await press('Sign out');

  expect(screen.getByText(/code by SMS, which may not arrive abroad/)).toBeOnTheScreen();
});

test('keeps the session when the user stays signed in', async () => {
  const { api, device } = await renderApp({ path: '/account' });

  await press('Sign out');
  await press('Stay signed in');

  expect(api.getRequests('deleteCurrentSession')).toEqual([]);
  expect(device.secureStorage.items.has(SESSION_KEY)).toBe(true);
});

test('revokes the session on the server and erases it from the phone', async () => {
  const { api, device } = await renderApp({ path: '/account' });

  await signOut();

  expect(api.getRequests('deleteCurrentSession')).toHaveLength(1);
  expect(device.secureStorage.items.has(SESSION_KEY)).toBe(false);
  expect(screen.getByLabelText('Your mobile number')).toBeOnTheScreen();
});

test('stays signed in and explains the risk when the server is unreachable', async () => {
  const { device, setOnline } = await renderApp({ path: '/account' });
  await setOnline(false);

  await signOut();

  expect(screen.getByText(/your alerts may keep arriving here/)).toBeOnTheScreen();
  expect(device.secureStorage.items.has(SESSION_KEY)).toBe(true);
});

test('signs out offline after a second confirmation', async () => {
  const { device, setOnline } = await renderApp({ path: '/account' });
  await setOnline(false);
  await signOut();

  await press('Sign out anyway');

  expect(device.secureStorage.items.has(SESSION_KEY)).toBe(false);
});
