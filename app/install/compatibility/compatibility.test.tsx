import { screen } from '@testing-library/react-native';

import { buildAndroidPhone, buildIphone } from '@/dev/fixtures/phones';
import type { PhoneInfo } from '@/lib/device/esim-installer';
import { renderApp } from '@/test/render-app';
import { expectHeading } from '@/test/render-esim-screen';

function renderBeforeSignIn(phone: PhoneInfo, hasEuicc = true) {
  return renderApp({
    path: '/compatibility',
    isSignedIn: false,
    arrange: ({ device }) => Object.assign(device.esimInstaller, { phone, hasEuicc }),
  });
}

test.each([
  ['iPhone15,2', 'This phone supports eSIM', buildIphone({ modelId: 'iPhone15,2' }), false],
  ['an iPad', "We're not sure about this phone", buildIphone({ modelId: 'iPad13,2' }), false],
  ['Android 15 with an eUICC', 'This phone supports eSIM', buildAndroidPhone(), true],
  ['Android 15 without one', 'This phone has no eSIM', buildAndroidPhone(), false],
  ['Android 8', 'This phone has no eSIM', buildAndroidPhone({ osVersion: '8.0.0' }), false],
])('%s is told: %s', async (_name, expectedHeading, phone, hasEuicc) => {
  await renderBeforeSignIn(phone, hasEuicc);

  expectHeading(expectedHeading);
});

test.each([
  ['an iPhone', buildIphone(), /General › About and find Carrier Lock/],
  ['a Pixel', buildAndroidPhone(), /try a SIM card from another network/],
  ['a Samsung', buildAndroidPhone({ manufacturer: 'samsung' }), /settings › Network unlock/],
])('explains the carrier lock on %s', async (_name, phone, expectedText) => {
  await renderBeforeSignIn(phone);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
