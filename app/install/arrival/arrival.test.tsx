import { screen } from '@testing-library/react-native';

import {
  buildActiveEsim,
  buildEsim,
  buildInstalledEsim,
  buildPlanInstance,
} from '@/dev/fixtures/esims';
import { createId, ESIM_ID } from '@/dev/fixtures/ids';
import { buildAndroidPhone } from '@/dev/fixtures/phones';
import { offsetNow } from '@/dev/fixtures/time';
import { press } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

const PATH = `/arrival/${ESIM_ID}`;
const FIRST_STEP = 'Turn the Landfall line on';

function renderArrival(esim = buildInstalledEsim()) {
  return renderEsimScreen(PATH, esim);
}

test('says that everything is set once each step is ticked', async () => {
  await renderArrival();

  await press(FIRST_STEP, 'checkbox');
  await press('Select it for mobile data', 'checkbox');
  await press('Switch on data roaming', 'checkbox');
  await press('Avoid charges on your own line', 'checkbox');

  expect(screen.getByText(/^All set/)).toBeOnTheScreen();
});

test('a tick survives a restart', async () => {
  const { restartApp } = await renderArrival();
  await press(FIRST_STEP, 'checkbox');

  await restartApp(PATH);

  expect(screen.getByRole('checkbox', { name: FIRST_STEP })).toBeChecked();
});

test('the next plan starts a new checklist', async () => {
  const { api, announceChange } = await renderArrival();
  await press(FIRST_STEP, 'checkbox');
  const planInstances = [buildPlanInstance({ id: createId(201) })];
  api.respond({ listEsims: { items: [buildInstalledEsim({ planInstances })] } });

  await announceChange('esims');

  expect(screen.getByRole('checkbox', { name: FIRST_STEP })).not.toBeChecked();
});

test("adds a step for the supplier's APN", async () => {
  await renderArrival(buildInstalledEsim({ apn: 'globaldata' }));

  expect(screen.getByText('globaldata')).toBeOnTheScreen();
});

test('an eSIM that is not installed leads to the guide', async () => {
  await renderArrival(buildEsim());

  await press('Open the install guide');

  expectHeading('Add it to this iPhone');
});

test('confirms the first connection as it happens', async () => {
  const { api, announceChange } = await renderArrival();
  api.respond({ listEsims: { items: [buildActiveEsim()] } });

  await announceChange('esims');

  expectHeading('Your Japan plan has started');
});

test('a profile installed after the last attach is not shown as connected', async () => {
  await renderArrival(buildActiveEsim({ installedAt: offsetNow() }));

  expectHeading('Your eSIM is installed');
});

test('Android opens the SIM settings from the checklist', async () => {
  const { device } = await renderEsimScreen(PATH, buildInstalledEsim(), buildAndroidPhone());

  await press('Open SIM settings');

  expect(device.esimInstaller.simSettingsOpenCount).toBe(1);
});

test('an iPhone has no button for the SIM settings', async () => {
  await renderArrival();

  expect(screen.queryByRole('button', { name: 'Open SIM settings' })).toBeNull();
});

test('ends on My eSIMs', async () => {
  await renderArrival();

  await press('Go to My eSIMs');

  expect(screen.getByRole('tab', { name: /^My eSIMs/, selected: true })).toBeOnTheScreen();
});
