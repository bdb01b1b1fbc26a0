import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { EUROPE } from '@/dev/fixtures/catalog';
import { buildWaitingCompanion } from '@/dev/fixtures/companions';
import {
  buildActiveEsim,
  buildActivePlanInstance,
  buildEsim,
  buildInstalledEsim,
  buildPlanInstance,
} from '@/dev/fixtures/esims';
import { COMPANION_ID, createId } from '@/dev/fixtures/ids';
import { enterText, press, renderApp } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

const PATH = '/troubleshooter';
const SEARCH_LABEL = 'Search a country';

const europeEsim = buildInstalledEsim({
  planInstances: [buildPlanInstance({ destination: EUROPE })],
});
const depletedEsim = buildActiveEsim({
  status: 'depleted',
  planInstances: [buildActivePlanInstance({ state: 'depleted', usedMB: 10_000 })],
});

test('an eSIM that is not installed leads to the guide', async () => {
  await renderEsimScreen(PATH, buildEsim());

  await press('Open the install guide');

  expectHeading('Add it to this iPhone');
});

test('names the plan that is used up', async () => {
  await renderEsimScreen(PATH, depletedEsim);

  expectHeading('Your Japan data is used up');
});

test('says how to get online to buy more data', async () => {
  const { setOnline } = await renderEsimScreen(PATH, depletedEsim);

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Get more data' })).toBeDisabled();
  expect(screen.getByText(/usually have free Wi-Fi/)).toBeOnTheScreen();
});

test('finds a covered country however it is typed', async () => {
  await renderEsimScreen(PATH, europeEsim);

  await enterText(SEARCH_LABEL, ' SWITZ');

  expect(screen.getByText('Switzerland')).toBeOnTheScreen();
});

test('says that a country is not covered', async () => {
  await renderEsimScreen(PATH, europeEsim);

  await enterText(SEARCH_LABEL, 'Turkey');

  expect(screen.getByText(/cover no country by that name/)).toBeOnTheScreen();
});

test('returns to the previous step', async () => {
  await renderEsimScreen(PATH, buildActiveEsim());
  await press("Yes, I'm covered");

  await press('Previous step');

  expectHeading('Are you in a covered country?');
});

test("Android's back button returns to the previous step", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEsimScreen(PATH, buildActiveEsim());
  await press("Yes, I'm covered");
  const pressBackButton = addEventListener.mock.lastCall?.[1];

  act(() => void pressBackButton?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expectHeading('Are you in a covered country?');
});

test("Add destination on a companion's eSIM shops for the companion", async () => {
  const esim = buildInstalledEsim({ companion: { id: COMPANION_ID, name: 'Mia' } });
  await renderApp({
    path: PATH,
    responses: {
      listEsims: { items: [esim] },
      listCompanions: { items: [buildWaitingCompanion()] },
    },
  });

  await press('Add destination');

  expect(screen.getByText('Buying for Mia')).toBeOnTheScreen();
});

test('a missing line leads to Reinstall help', async () => {
  await renderEsimScreen(PATH, buildActiveEsim());
  await press("Yes, I'm covered");

  await press("I can't find the line");

  expectHeading('New phone or deleted eSIM?');
});

test('ends at support with the ICCID filled in', async () => {
  const { device } = await renderEsimScreen(PATH, buildActiveEsim());
  await press("Yes, I'm covered");
  for (let stepCount = 0; stepCount < 6; stepCount++) {
    await press('Still no connection');
  }

  await press('Contact support');
  await press(/^Chat with us/);

  expect(device.links.openedUrls).toEqual([expect.stringContaining('8949000000000012345')]);
});

test('diagnoses the chosen one of several eSIMs', async () => {
  const companionEsim = buildEsim({
    id: createId(101),
    companion: { id: COMPANION_ID, name: 'Mia' },
  });
  await renderApp({
    path: PATH,
    responses: { listEsims: { items: [buildActiveEsim(), companionEsim] } },
  });

  await press(/^Mia/);

  expectHeading("This eSIM isn't installed yet");
});

test('starts with the settings before sign-in', async () => {
  await renderApp({ path: PATH, isSignedIn: false });

  expectHeading('Turn the Landfall line on');
});
