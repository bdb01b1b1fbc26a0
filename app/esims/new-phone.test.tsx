import { act, screen } from '@testing-library/react-native';

import { buildActiveEsim, buildEsim } from '@/dev/fixtures/esims';
import { ESIM_ID } from '@/dev/fixtures/ids';
import { buildAndroidPhone } from '@/dev/fixtures/phones';
import { buildUser, SESSION } from '@/dev/fixtures/user';
import { SESSION_KEY } from '@/lib/persistence/storage-keys';
import { press } from '@/test/render-app';
import { expectHeading, renderEsimScreen } from '@/test/render-esim-screen';

test('an eSIM that was installed from another phone can be moved from My eSIMs', async () => {
  await renderEsimScreen('/esims', buildActiveEsim());

  await press('Move it here');

  expectHeading('New phone or deleted eSIM?');
});

test('declining the move is remembered', async () => {
  const { restartApp } = await renderEsimScreen('/esims', buildActiveEsim());

  await press("It's already here");
  await restartApp('/esims');

  expect(screen.queryByText('New phone?')).toBeNull();
});

test('no move is offered on the phone that showed the install guide', async () => {
  await renderEsimScreen(`/install/${ESIM_ID}`, buildEsim());
  await press('Mark as installed');

  await press('Go to My eSIMs');

  expect(screen.queryByText('New phone?')).toBeNull();
});

test('no move is offered before the installation', async () => {
  await renderEsimScreen('/esims', buildEsim());

  expect(screen.queryByText('New phone?')).toBeNull();
});

test('no move is offered on mobile data, which the replaced profile may be carrying', async () => {
  const { device } = await renderEsimScreen('/esims', buildActiveEsim());

  act(() => device.network.setType('cellular'));

  expect(screen.queryByText('New phone?')).toBeNull();
});

test('no move is offered to a phone without an eSIM', async () => {
  await renderEsimScreen('/esims', buildActiveEsim(), buildAndroidPhone({ osVersion: '8.0.0' }));

  expect(screen.queryByText('New phone?')).toBeNull();
});

test('no move is offered after signing in again on the same phone', async () => {
  const { api, device, announceChange, restartApp } = await renderEsimScreen(
    '/esims',
    buildActiveEsim(),
  );
  await press("It's already here");
  api.refuse('getMe', 401, { code: 'invalid_session', message: 'Sign in again.' });
  await announceChange('me');
  api.respond({ getMe: buildUser() });
  device.secureStorage.items.set(SESSION_KEY, JSON.stringify(SESSION));

  await restartApp('/esims');

  expect(screen.queryByText('New phone?')).toBeNull();
});
