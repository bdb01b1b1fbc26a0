import { act, screen } from '@testing-library/react-native';

import { TURKEY } from '@/dev/fixtures/catalog';
import { buildActiveEsim, buildActivePlanInstance } from '@/dev/fixtures/esims';
import { ESIM_ID } from '@/dev/fixtures/ids';
import { press } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

const replacedEsim = buildActiveEsim({
  status: 'ready',
  installedAt: null,
  iccid: '8949000000000099999',
  activationCode: 'NEW-CODE',
});

function renderReinstall(esim = buildActiveEsim()) {
  return renderEsimScreen(`/reinstall/${ESIM_ID}`, esim);
}

async function confirmReplacement() {
  await press('Get a new code');
  await press('Replace my eSIM');
}

test('shows the remaining data that is kept', async () => {
  await renderReinstall();

  expect(screen.getByText('1.8 GB left until 14 Apr')).toBeOnTheScreen();
});

test('replaces nothing without the confirmation', async () => {
  const { api } = await renderReinstall();
  await press('Get a new code');

  await press('Keep the current one');

  expect(api.getRequests('replaceEsimProfile')).toEqual([]);
});

test('the confirmation asks for Wi-Fi on mobile data', async () => {
  const { device } = await renderReinstall();
  act(() => device.network.setType('cellular'));

  await press('Get a new code');

  expect(screen.getByText(/Join Wi-Fi first/)).toBeOnTheScreen();
});

test('warns that the new profile may not download in a country that blocks it', async () => {
  const plan = buildActivePlanInstance({ destination: TURKEY, installBeforeTravel: true });

  await renderReinstall(buildActiveEsim({ planInstances: [plan] }));

  expect(screen.getByText(/downloads may be blocked/)).toBeOnTheScreen();
});

test('waits for the new code without showing the old one', async () => {
  const { api } = await renderReinstall();
  api.respond({ replaceEsimProfile: buildActiveEsim({ replacementPending: true }) });
  api.delay('listEsims');

  await confirmReplacement();

  expectHeading('Preparing your new code');
});

test('ends in the guide with the new code', async () => {
  const { api, announceChange } = await renderReinstall();
  api.respond({ replaceEsimProfile: buildActiveEsim({ replacementPending: true }) });
  await confirmReplacement();
  api.respond({ listEsims: { items: [replacedEsim] } });

  await announceChange('esims');
  await press('Manual', 'tab');

  expect(screen.getByText('NEW-CODE')).toBeOnTheScreen();
});

test('a retry after a timeout names the same profile, although it was replaced', async () => {
  const { api, announceChange } = await renderReinstall();
  api.fail('replaceEsimProfile', 'timeout');
  await confirmReplacement();
  api.respond({ listEsims: { items: [replacedEsim] }, replaceEsimProfile: replacedEsim });
  await announceChange('esims');

  await press('Replace my eSIM');

  expect(api.getRequests('replaceEsimProfile').map(({ body }) => body)).toEqual([
    { iccid: '8949000000000012345' },
    { iccid: '8949000000000012345' },
  ]);
});

test("shows the server's refusal", async () => {
  const { api } = await renderReinstall();
  const message = 'This eSIM was replaced three times in the last 30 days.';
  api.refuse('replaceEsimProfile', 409, { code: 'replacement_limit_reached', message });

  await confirmReplacement();

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('offers support in place of a fourth replacement', async () => {
  await renderReinstall(buildActiveEsim({ replacementsLeft: 0 }));

  expect(screen.getByRole('button', { name: 'Contact support' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get a new code' })).toBeNull();
});

test('cannot replace while offline', async () => {
  const { setOnline } = await renderReinstall();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Get a new code' })).toBeDisabled();
});
