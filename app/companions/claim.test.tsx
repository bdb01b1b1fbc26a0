import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/device/fake-services';
import { JAPAN } from '@/dev/fixtures/catalog';
import { buildEsim } from '@/dev/fixtures/esims';
import { createId, ESIM_ID } from '@/dev/fixtures/ids';
import { buildUser, SESSION } from '@/dev/fixtures/user';
import type { Responses } from '@/dev/in-memory-api';
import { enterText, flushUpdates, press, renderApp } from '@/test/render-app';

const LINK = 'https://landfall.example/claim/a1_B2-c3';

const RESPONSES: Responses = {
  requestSignInCode: { phone: '+447400123456', resendAfterSeconds: 30, expiresAfterSeconds: 600 },
  createSession: { token: SESSION.token, user: buildUser(), referralResult: null },
  claimEsim: { esimId: ESIM_ID, isEsimReady: true },
  listEsims: { items: [buildEsim()] },
};

async function signIn() {
  await enterText('Your mobile number', '+447400123456');
  await press('Send code');
  await enterText('6-digit code', '012345');
  await flushUpdates();
}

async function openLink(device: FakeServices, url: string) {
  act(() => device.links.receiveUrl(url));
  await flushUpdates();
}

async function expectInstallGuide() {
  expect(await screen.findByRole('button', { name: 'Mark as installed' })).toBeOnTheScreen();
}

function renderRefusedClaim(code: string) {
  return renderApp({
    path: LINK,
    responses: RESPONSES,
    arrange: ({ api }) => api.refuse('claimEsim', 410, { code, message: 'The reason.' }),
  });
}

test('acceptance 12: a companion opens the link, signs in and reaches the install guide', async () => {
  const { api } = await renderApp({ path: LINK, isSignedIn: false, responses: RESPONSES });

  await signIn();

  await expectInstallGuide();
  expect(api.getRequests('claimEsim')).toMatchObject([{ body: { token: 'a1_B2-c3' } }]);
});

test('the link survives a restart before sign-in', async () => {
  const { restartApp } = await renderApp({ path: LINK, isSignedIn: false, responses: RESPONSES });

  await restartApp();
  await signIn();

  await expectInstallGuide();
});

test('a link that arrives while the app runs is claimed', async () => {
  const { device } = await renderApp({ responses: RESPONSES });

  await openLink(device, 'landfall://claim/a1_B2-c3');

  await expectInstallGuide();
});

test('a second link that arrives during the first request is claimed too', async () => {
  const { api, device } = await renderApp({ responses: RESPONSES });
  const releaseResponses = api.delay('claimEsim');
  await openLink(device, LINK);
  await openLink(device, 'landfall://claim/second');

  releaseResponses();
  await flushUpdates();

  expect(api.getRequests('claimEsim').map(({ body }) => body)).toEqual([
    { token: 'a1_B2-c3' },
    { token: 'second' },
  ]);
});

test('an address without a token or a claim id opens the tabs', async () => {
  await renderApp({ path: '/claims' });

  expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
});

test('a link opened offline is claimed after a restart', async () => {
  const { api, restartApp } = await renderApp({
    path: LINK,
    responses: RESPONSES,
    arrange: (standIns) => standIns.api.setReachable(false),
  });
  api.setReachable(true);

  await restartApp();

  await expectInstallGuide();
});

test.each([
  ['claim_expired', 'You need a new link'],
  ['claim_already_claimed', 'Already claimed'],
  ['claim_refunded', 'This plan was refunded'],
  ['claim_wrong_number', "It's for another number"],
  ['claim_not_found', "This link doesn't work"],
])('%s has its own screen', async (code, expectedTitle) => {
  await renderRefusedClaim(code);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('an expired link offers a message that asks the buyer for a new one', async () => {
  const { device } = await renderRefusedClaim('claim_expired');

  await press('Ask for a new link');

  expect(device.shareSheet.sharedTexts).toEqual([expect.stringContaining('send me a new one')]);
});

test('a refused link does not come back after a restart', async () => {
  const { api, restartApp } = await renderRefusedClaim('claim_expired');

  await restartApp();

  expect(api.getRequests('claimEsim')).toHaveLength(1);
});

test('a claimed link that the phone reports again at launch is not claimed again', async () => {
  const { api, restartApp } = await renderApp({ path: LINK, responses: RESPONSES });
  await expectInstallGuide();

  await restartApp(LINK);

  expect(api.getRequests('claimEsim')).toHaveLength(1);
});

test('the link is kept for signing in with the right number', async () => {
  const { api } = await renderRefusedClaim('claim_wrong_number');
  await press('Sign in with another number');
  api.respond(RESPONSES);

  await signIn();

  await expectInstallGuide();
});

test('an eSIM that is still being prepared says so', async () => {
  await renderApp({
    path: LINK,
    responses: { claimEsim: { esimId: ESIM_ID, isEsimReady: false } },
  });

  expect(await screen.findByText(/still preparing the eSIM/)).toBeOnTheScreen();
});

test.each(['/shop', '/esims'])(
  '%s offers an eSIM bought for this number, without the link',
  async (path) => {
    const plans = [{ destination: JAPAN, dataMB: 10_000, validityDays: 30 }];
    const { api } = await renderApp({
      path,
      responses: {
        listPendingClaims: {
          items: [{ id: createId(7), buyerPhoneLastDigits: '6789', expiresAt: null, plans }],
        },
      },
    });
    api.respond({ ...RESPONSES, acceptPendingClaim: { esimId: ESIM_ID, isEsimReady: true } });

    await press('Claim Japan · 10 GB');

    await expectInstallGuide();
  },
);
