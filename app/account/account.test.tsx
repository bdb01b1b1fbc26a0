import { screen } from '@testing-library/react-native';

import { buildCompanion } from '@/dev/fixtures/companions';
import { buildUser } from '@/dev/fixtures/user';
import { press, renderApp } from '@/test/render-app';

test('shows the number and the credit', async () => {
  await renderApp({ path: '/account', responses: { getMe: buildUser({ creditCents: 600 }) } });

  expect(screen.getByRole('heading', { name: /\+49\s1512\s3456789/ })).toBeOnTheScreen();
  expect(screen.getByText('€6.00 credit')).toBeOnTheScreen();
});

test('shows the saved profile after an offline start', async () => {
  const { restartApp, setOnline } = await renderApp({
    responses: { getMe: buildUser({ creditCents: 600 }) },
  });

  await setOnline(false);
  await restartApp('/account');

  expect(screen.getByText('€6.00 credit')).toBeOnTheScreen();
});

test('loads the profile again after a failure', async () => {
  const { api } = await renderApp({
    path: '/account',
    arrange: ({ api }) => api.refuse('getMe', 500, { code: 'internal', message: 'Our fault.' }),
  });

  api.respond({ getMe: buildUser({ creditCents: 600 }) });
  await press('Try again');

  expect(screen.getByText('€6.00 credit')).toBeOnTheScreen();
});

test('counts the companions', async () => {
  await renderApp({
    path: '/account',
    responses: { listCompanions: { items: [buildCompanion()] } },
  });

  expect(screen.getByRole('button', { name: 'Companions, 1' })).toBeOnTheScreen();
});

test.each([
  [true, 'Notifications, 50%, 90%'],
  [false, 'Notifications, In the app only'],
])('summarises the alert settings when pushEnabled is %s', async (pushEnabled, expected) => {
  await renderApp({
    path: '/account',
    responses: { getAlertSettings: { thresholds: [50, 90], pushEnabled } },
  });

  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});

test.each([
  ['Terms of service', 'https://landfall.example/terms'],
  ['Privacy policy', 'https://landfall.example/privacy'],
])('opens the configured page for "%s"', async (name, expected) => {
  const { device } = await renderApp({ path: '/account' });

  await press(name);

  expect(device.links.openedUrls).toEqual([expected]);
});

test('credits the authors of the bundled works', async () => {
  await renderApp({ path: '/account' });

  await press('Credits');

  expect(screen.getByText('HatScripts · MIT')).toBeOnTheScreen();
});

test('keeps the chosen appearance after a restart', async () => {
  const { restartApp } = await renderApp({ path: '/account' });

  await press('Appearance, Automatic');
  await press('Dark', 'radio');
  await restartApp('/account');

  expect(screen.getByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});
