import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { AppState } from 'react-native';

import { EUROPE, TURKEY } from '@/dev/fixtures/catalog';
import { buildEsim, buildInstalledEsim, buildPlanInstance } from '@/dev/fixtures/esims';
import { COMPANION_ID, ESIM_ID } from '@/dev/fixtures/ids';
import { buildAndroidPhone, buildIphone } from '@/dev/fixtures/phones';
import { advanceTime, flushUpdates, press, renderApp } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: {
    toDataURL: (_handle: unknown, _options: unknown, callback: (data: string) => void) =>
      callback('UE5H'),
  },
}));

const PATH = `/install/${ESIM_ID}`;

function renderGuide(esim = buildEsim(), phone = buildIphone()) {
  return renderEsimScreen(PATH, esim, phone);
}

test('tells screen readers which stage is the current one', async () => {
  await renderGuide();

  expect(screen.getByLabelText('Step 2 of 3: Install')).toBeOnTheScreen();
});

describe('QR', () => {
  test('the screen is at full brightness while the code shows', async () => {
    const { device } = await renderGuide();

    await press('QR', 'tab');

    expect(device.screenBrightness.isMaximized).toBe(true);
  });

  test.each([
    ['Manual', 'tab'],
    ['Install help', 'button'],
  ])('pressing %s restores the brightness', async (name, role) => {
    const { device } = await renderGuide();
    await press('QR', 'tab');

    await press(name, role);

    expect(device.screenBrightness.isMaximized).toBe(false);
  });

  test('leaving the app restores the brightness', async () => {
    const { device } = await renderGuide();
    await press('QR', 'tab');
    const changeAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    act(() => changeAppState?.('inactive'));

    expect(device.screenBrightness.isMaximized).toBe(false);
  });

  test('the code can be shared as an image', async () => {
    const { device } = await renderGuide();
    await press('QR', 'tab');

    await press('Share or save the QR code');

    expect(device.shareSheet.sharedFileNames).toEqual(['landfall-esim.png']);
  });

  test("a companion's eSIM opens on QR and has no One-tap", async () => {
    await renderGuide(buildEsim({ companion: { id: COMPANION_ID, name: 'Mia' } }));

    expectHeading('Let Mia scan this');
    expect(screen.queryByRole('tab', { name: 'One-tap' })).toBeNull();
  });
});

describe('Manual', () => {
  test.each([
    ['SM-DP+ address', 'smdp.example.com'],
    ['Activation code', 'K2-4HQ7XW-9TB31M'],
    ['Full code for Android', 'LPA:1$smdp.example.com$K2-4HQ7XW-9TB31M$$1'],
    ['Confirmation code', '4821'],
    ['APN', 'globaldata'],
  ])('copies the %s', async (name, expectedText) => {
    await renderGuide(
      buildEsim({ confirmationCodeRequired: true, confirmationCode: '4821', apn: 'globaldata' }),
      buildAndroidPhone(),
    );
    await press('Manual', 'tab');

    await press(`Copy ${name}`);

    expect(setStringAsync).toHaveBeenCalledWith(expectedText);
  });

  test('confirms a copy', async () => {
    await renderGuide();
    await press('Manual', 'tab');

    await press('Copy Activation code');

    expect(screen.getByText('Copied')).toBeOnTheScreen();
  });

  test('says to leave an empty activation code empty', async () => {
    await renderGuide(buildEsim({ activationCode: '' }));

    await press('Manual', 'tab');

    expect(screen.getByText(/Leave the field empty/)).toBeOnTheScreen();
  });

  test.each([
    [buildIphone(), /Enter Details Manually, then paste/],
    [buildAndroidPhone({ manufacturer: 'Xiaomi' }), /Network & internet › SIMs/],
    [buildAndroidPhone({ manufacturer: 'samsung' }), /Connections › SIM manager/],
  ])('the steps are preset to the phone %#', async (phone, expectedStep) => {
    await renderGuide(buildEsim(), phone);

    await press('Manual', 'tab');

    expect(screen.getByText(expectedStep)).toBeOnTheScreen();
  });

  test('the steps can be switched to another phone', async () => {
    await renderGuide();
    await press('Manual', 'tab');

    await press(/Change phone/);
    await press(/^Samsung/, 'radio');

    expect(screen.getByText(/Connections › SIM manager/)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('mobile data warns and does not block the install', async () => {
    const { device } = await renderGuide();

    act(() => device.network.setType('cellular'));

    expect(screen.getByText(/You're on mobile data/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Install eSIM' })).toBeEnabled();
  });

  test('a plan for Japan on Wi-Fi has no warning', async () => {
    await renderGuide();

    expect(screen.queryByText(/on mobile data|before you leave|Keep the line off/)).toBeNull();
  });

  test('a plan for Turkey says to install before leaving', async () => {
    const plan = buildPlanInstance({ destination: TURKEY, installBeforeTravel: true });

    await renderGuide(buildEsim({ planInstances: [plan] }));

    expect(screen.getByText('Install before you leave')).toBeOnTheScreen();
  });

  test('a plan that covers the home country says to keep the line off', async () => {
    await renderGuide(buildEsim({ planInstances: [buildPlanInstance({ destination: EUROPE })] }));

    expect(screen.getByText(/Europe plan covers Germany/)).toBeOnTheScreen();
  });

  test('a required confirmation code that is missing leads to support', async () => {
    await renderGuide(buildEsim({ confirmationCodeRequired: true }));

    expect(screen.getByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
  });
});

describe("the eSIM's state", () => {
  test("the supplier's installed event advances the guide", async () => {
    const { api, announceChange } = await renderGuide();
    api.respond({ listEsims: { items: [buildInstalledEsim()] } });

    await announceChange('esims');

    expectHeading('Your eSIM is installed');
  });

  test('the details stay reachable after the installation', async () => {
    await renderGuide();
    await press('Mark as installed');

    await press(/^Install details/);

    expect(screen.getByText('K2-4HQ7XW-9TB31M')).toBeOnTheScreen();
  });

  test('invalid details give no install method', async () => {
    await renderGuide(buildEsim({ activationCode: 'ABC\n123' }));

    expectHeading('This code needs our help');
    expect(screen.queryByRole('tab', { name: 'QR' })).toBeNull();
  });

  test('a pending replacement hides the obsolete code', async () => {
    await renderGuide(buildInstalledEsim({ replacementPending: true }));

    expectHeading('Preparing your new code');
    expect(screen.queryByRole('tab', { name: 'QR' })).toBeNull();
  });

  test('an eSIM that the saved list lacks loads until the list is refetched', async () => {
    const { api, restartApp } = await renderApp();
    api.delay('listEsims');

    await restartApp(PATH);

    expect(screen.queryByText("We can't find this eSIM")).toBeNull();
  });

  test('polling opens the guide once the replacement is ready', async () => {
    const { api } = await renderGuide(buildInstalledEsim({ replacementPending: true }));
    api.respond({ listEsims: { items: [buildEsim()] } });

    await advanceTime(3000);
    await flushUpdates();

    expectHeading('Add it to this iPhone');
  });

  test('an eSIM that its companion claims meanwhile shows as missing', async () => {
    const { api, announceChange } = await renderGuide(
      buildEsim({ companion: { id: COMPANION_ID, name: 'Mia' } }),
    );
    api.respond({ listEsims: { items: [] } });

    await announceChange('esims');

    expectHeading("We can't find this eSIM");
  });

  test('a failed first load can be retried', async () => {
    const { api } = await renderApp({
      path: PATH,
      arrange: (standIns) => standIns.api.fail('listEsims', 'timeout'),
    });
    api.respond({ listEsims: { items: [buildEsim()] } });

    await press('Try again');

    expectHeading('Add it to this iPhone');
  });
});
