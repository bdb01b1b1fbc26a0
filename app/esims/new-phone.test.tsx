import { screen } from '@testing-library/react-native';

import { buildActiveEsim, buildEsim } from '@/dev/fixtures/esims';
import { ESIM_ID } from '@/dev/fixtures/ids';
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
