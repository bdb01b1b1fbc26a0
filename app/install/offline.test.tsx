import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildActiveEsim, buildEsim, buildInstalledEsim } from '@/dev/fixtures/esims';
import { ESIM_ID } from '@/dev/fixtures/ids';
import type { InMemoryApi } from '@/dev/in-memory-api';
import { advanceTime, flushUpdates, press } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

const GUIDE_PATH = `/install/${ESIM_ID}`;
const ARRIVAL_PATH = `/arrival/${ESIM_ID}`;

async function renderOffline(path: string, esim = buildEsim()) {
  const app = await renderEsimScreen('/account', esim);
  await app.setOnline(false);
  await app.restartApp(path);
  return app;
}

function acceptInstallation(api: InMemoryApi): void {
  api.respond({
    markEsimInstalled() {
      api.respond({ listEsims: { items: [buildInstalledEsim()] } });
      return buildInstalledEsim();
    },
  });
}

describe('a cold start in airplane mode', () => {
  test('shows the install details and steps', async () => {
    await renderOffline(GUIDE_PATH);

    await press('Manual', 'tab');

    expect(screen.getByText('K2-4HQ7XW-9TB31M')).toBeOnTheScreen();
    expect(screen.getByText(/Enter Details Manually, then paste/)).toBeOnTheScreen();
  });

  test('says that installing needs Wi-Fi', async () => {
    await renderOffline(GUIDE_PATH);

    expect(screen.getByText(/needs Wi-Fi to download the eSIM/)).toBeOnTheScreen();
  });

  test('shows the arrival checklist', async () => {
    await renderOffline(ARRIVAL_PATH, buildInstalledEsim());

    expect(screen.getByRole('checkbox', { name: 'Switch on data roaming' })).toBeOnTheScreen();
  });

  test("runs the troubleshooter with the eSIM's coverage", async () => {
    await renderOffline('/troubleshooter', buildActiveEsim());

    expectHeading('Are you in a covered country?');
  });
});

describe('"Mark as installed"', () => {
  test('sends the profile and the time at once when online', async () => {
    const { api } = await renderEsimScreen(GUIDE_PATH, buildEsim());
    acceptInstallation(api);

    await press('Mark as installed');

    expect(api.getRequests('markEsimInstalled').map(({ body }) => body)).toEqual([
      { iccid: '8949000000000012345', markedAt: expect.stringMatching(/^2027-04-02T10:00:00/) },
    ]);
  });

  test('survives a restart while offline', async () => {
    const { restartApp } = await renderOffline(GUIDE_PATH);
    await press('Mark as installed');

    await restartApp(ARRIVAL_PATH);

    expectHeading('Your eSIM is installed');
  });

  test('is sent once after a restart and the return of the connection', async () => {
    const { api, restartApp, setOnline } = await renderOffline(GUIDE_PATH);
    acceptInstallation(api);
    await press('Mark as installed');
    await restartApp(ARRIVAL_PATH);

    await setOnline(true);
    await advanceTime(5000);
    await advanceTime(60_000);
    await restartApp(ARRIVAL_PATH);

    expect(api.getRequests('markEsimInstalled')).toHaveLength(1);
  });

  test('is sent again after a server error', async () => {
    const { api } = await renderEsimScreen(GUIDE_PATH, buildEsim());
    api.refuse('markEsimInstalled', 503, { code: 'unavailable', message: 'Please try again.' });
    await press('Mark as installed');
    acceptInstallation(api);

    await advanceTime(30_000);
    await advanceTime(30_000);

    expect(api.getRequests('markEsimInstalled')).toHaveLength(2);
  });

  test('does not apply to a profile that was replaced meanwhile', async () => {
    const { api, setOnline } = await renderOffline(GUIDE_PATH);
    await press('Mark as installed');
    api.respond({ listEsims: { items: [buildEsim({ iccid: '8949000000000099999' })] } });

    await setOnline(true);
    await advanceTime(5000);
    await flushUpdates();

    expectHeading("This eSIM isn't installed yet");
  });

  test('keeps the ICCID out of unencrypted storage', async () => {
    await renderOffline(GUIDE_PATH);

    await press('Mark as installed');

    const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(items)).not.toContain('8949000000000012345');
  });
});
