import { screen } from '@testing-library/react-native';

import { buildEsim, buildInstalledEsim } from '@/dev/fixtures/esims';
import { buildReferralSummary } from '@/dev/fixtures/referrals';
import { press, renderApp } from '@/test/render-app';

const TITLE = "Know someone who's travelling?";

function renderEsims(esim = buildInstalledEsim(), joinedCount = 0) {
  return renderApp({
    path: '/esims',
    responses: {
      listEsims: { items: [esim] },
      getReferralSummary: buildReferralSummary({ joinedCount }),
    },
  });
}

test('offers to share the link after the first install', async () => {
  const { device } = await renderEsims();

  await press('Share my link');

  expect(device.shareSheet.sharedTexts).toEqual([expect.stringContaining('/r/K7M2QX9T')]);
});

test('is absent before the first install', async () => {
  await renderEsims(buildEsim());

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('is absent once a friend has joined', async () => {
  await renderEsims(buildInstalledEsim(), 1);

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('stays dismissed after a restart', async () => {
  const { restartApp } = await renderEsims();
  await press("Don't suggest sharing again");

  await restartApp('/esims');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
