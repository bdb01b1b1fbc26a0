import { screen } from '@testing-library/react-native';

import { buildActiveEsim } from '@/dev/fixtures/esims';
import type { AlertSettings } from '@/lib/api';
import { flushUpdates, press, renderApp } from '@/test/render-app';

const SETTINGS_PATH = '/notifications/settings';

function renderSettings(
  initialSettings: AlertSettings = { thresholds: [80, 95], pushEnabled: true },
) {
  let settings = initialSettings;
  return renderApp({
    path: SETTINGS_PATH,
    responses: {
      listEsims: { items: [buildActiveEsim()] },
      getAlertSettings: () => settings,
      updateAlertSettings: ({ body }) => (settings = body as AlertSettings),
    },
  });
}

test('says what the thresholds mean for the active plan', async () => {
  await renderSettings();

  expect(screen.getByText(/On your Japan plan, that's at 2 GB and 500 MB left/)).toBeOnTheScreen();
});

test('warns when no threshold is chosen', async () => {
  await renderSettings({ thresholds: [], pushEnabled: true });

  expect(screen.getByText(/You'll get no early warning/)).toBeOnTheScreen();
});

test('a change shows before the server has answered', async () => {
  const { api } = await renderSettings();
  api.delay('updateAlertSettings');

  await press('50%', 'checkbox');

  expect(screen.getByRole('checkbox', { name: '50%' })).toBeChecked();
});

test('quick changes are saved in order', async () => {
  const { api } = await renderSettings();
  const release = api.delay('updateAlertSettings');

  await press('50%', 'checkbox');
  await press('Push alerts', 'switch');
  release();
  await flushUpdates();

  expect(api.getRequests('updateAlertSettings').map(({ body }) => body)).toEqual([
    { thresholds: [50, 80, 95], pushEnabled: true },
    { thresholds: [50, 80, 95], pushEnabled: false },
  ]);
});

test('a failed save rolls back and says so', async () => {
  const { api } = await renderSettings();
  api.fail('updateAlertSettings', 'timeout');

  await press('Push alerts', 'switch');

  expect(screen.getByRole('switch', { name: 'Push alerts' })).toBeChecked();
  expect(screen.getByText("That change wasn't saved")).toBeOnTheScreen();
});

test('the last saved copy shows while the refresh is pending', async () => {
  const { api, restartApp } = await renderSettings();
  await press('95%', 'checkbox');
  api.delay('getAlertSettings');

  await restartApp(SETTINGS_PATH);

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('80%');
});

test('a sixth threshold cannot be chosen', async () => {
  await renderSettings({ thresholds: [25, 50, 70, 80, 95], pushEnabled: true });

  expect(screen.getByRole('checkbox', { name: '90%' })).toBeDisabled();
});
