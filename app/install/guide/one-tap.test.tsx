import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { buildEsim } from '@/dev/fixtures/esims';
import { ESIM_ID } from '@/dev/fixtures/ids';
import { buildAndroidPhone, buildIphone } from '@/dev/fixtures/phones';
import { press } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

const ACTIVATION_STRING = 'LPA:1$smdp.example.com$ABC-123$$1';
const APPLE_LINK = `https://esimsetup.apple.com/esim_qrcode_provisioning?carddata=${ACTIVATION_STRING}`;
const ANDROID_LINK = `https://esimsetup.android.com/esim_qrcode_provisioning?carddata=${ACTIVATION_STRING}`;

function renderGuide(phone = buildIphone()) {
  const esim = buildEsim({
    activationCode: 'ABC-123',
    confirmationCodeRequired: true,
    confirmationCode: '4821',
  });
  return renderEsimScreen(`/install/${ESIM_ID}`, esim, phone);
}

test.each([
  ['iOS 17.4', buildIphone({ osVersion: '17.4' }), APPLE_LINK],
  ['iOS 26.0', buildIphone({ osVersion: '26.0' }), APPLE_LINK],
  ['Android 10', buildAndroidPhone({ osVersion: '10' }), ANDROID_LINK],
  ['Android 15', buildAndroidPhone({ osVersion: '15' }), ANDROID_LINK],
])("%s opens the system's install link", async (_name, phone, expectedLink) => {
  const { device } = await renderGuide(phone);

  await press('Install eSIM');

  expect(device.links.openedUrls).toEqual([expectedLink]);
});

test.each([
  ['iOS 17.3.1', 'Manual', buildIphone({ osVersion: '17.3.1' }), /needs iOS 17.4 or later/],
  ['iOS 16.7', 'Manual', buildIphone({ osVersion: '16.7' }), /needs iOS 17.4 or later/],
  ['Android 9', 'Manual', buildAndroidPhone({ osVersion: '9' }), /needs Android 10 or later/],
  ['Android 8', 'QR', buildAndroidPhone({ osVersion: '8.0.0' }), /couldn't find an eSIM/],
])('%s opens on %s and says why', async (_name, tab, phone, reason) => {
  await renderGuide(phone);

  expect(screen.getByRole('tab', { name: tab, selected: true })).toBeOnTheScreen();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test('an old phone gets no install button on the One-tap tab', async () => {
  await renderGuide(buildIphone({ osVersion: '16.7' }));

  await press('One-tap', 'tab');

  expectHeading("One-tap isn't available here");
  expect(screen.queryByRole('button', { name: 'Install eSIM' })).toBeNull();
});

test('opening the link asks for the result', async () => {
  await renderGuide();

  await press('Install eSIM');

  expectHeading('Did it work?');
});

test('opening the link does not mark the eSIM as installed', async () => {
  const { api } = await renderGuide();

  await press('Install eSIM');

  expect(api.getRequests('markEsimInstalled')).toEqual([]);
});

test('confirming the result leads to the arrival steps', async () => {
  await renderGuide();
  await press('Install eSIM');

  await press("Yes, it's installed");

  expectHeading('Your eSIM is installed');
});

test('the link opens again after the system dialog was declined', async () => {
  const { device } = await renderGuide();
  await press('Install eSIM');

  await press('Open the installer again');

  expect(device.links.openedUrls).toEqual([APPLE_LINK, APPLE_LINK]);
});

test('iOS falls back to the Manual tab', async () => {
  await renderGuide();
  await press('Install eSIM');
  await press("No, it didn't work");

  await press('Install manually');

  expect(screen.getByRole('tab', { name: 'Manual', selected: true })).toBeOnTheScreen();
});

test('Android falls back to the SIM settings with the whole string copied', async () => {
  const { device } = await renderGuide(buildAndroidPhone());
  await press('Install eSIM');
  await press("No, it didn't work");

  await press('Copy code and open settings');

  expect(setStringAsync).toHaveBeenCalledWith(ACTIVATION_STRING);
  expect(device.esimInstaller.simSettingsOpenCount).toBe(1);
});

test('Android 9 opens the SIM settings from the Manual tab', async () => {
  const { device } = await renderGuide(buildAndroidPhone({ osVersion: '9' }));

  await press('Copy code and open settings');

  expect(device.esimInstaller.simSettingsOpenCount).toBe(1);
});

test('says so when the SIM settings do not open', async () => {
  const { device } = await renderGuide(buildAndroidPhone());
  device.esimInstaller.openSimSettings = () => Promise.reject(new Error('No activity found.'));
  await press('Install eSIM');
  await press("No, it didn't work");

  await press('Copy code and open settings');

  expect(screen.getByText(/Your settings didn't open/)).toBeOnTheScreen();
});

test('offers the fallback at once when no app handles the link', async () => {
  const { device } = await renderGuide();
  device.links.openUrl = () => Promise.reject(new Error('No app handles the URL.'));

  await press('Install eSIM');

  expectHeading("Let's try another way");
});

test("explains an error that the phone's installer showed", async () => {
  await renderGuide();
  await press('Install eSIM');
  await press("No, it didn't work");
  await press('My phone showed an error');

  await press(/Cellular plan cannot be added/);

  expect(screen.getByText(/Switch off any VPN/)).toBeOnTheScreen();
});
