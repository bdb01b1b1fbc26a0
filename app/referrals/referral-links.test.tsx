import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import type { FakeServices } from '@/dev/device/fake-services';
import { buildReturningUser, buildUser, SESSION } from '@/dev/fixtures/user';
import type { InMemoryApi, Responses } from '@/dev/in-memory-api';
import type { SessionRequest } from '@/lib/api';
import { advanceTime, enterText, flushUpdates, press, renderApp } from '@/test/render-app';

const CODE = 'H4RW8NZC';
const LINK = `https://landfall.example/r/${CODE}`;
const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong.' };

function buildSignInResponses(): Responses {
  const user = buildUser();
  return {
    requestSignInCode: { phone: user.phone, resendAfterSeconds: 30, expiresAfterSeconds: 600 },
    createSession: ({ body }) => ({
      token: SESSION.token,
      user,
      referralResult: (body as SessionRequest).referralCode ? 'applied' : null,
    }),
  };
}

function renderFriend(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    ...options,
    responses: {
      ...buildSignInResponses(),
      applyReferralCode: { result: 'applied' },
      ...options.responses,
    },
  });
}

async function signIn() {
  await enterText('Your mobile number', '0151 23456789');
  await press('Send code');
  await enterText('6-digit code', '012345');
}

async function openLink(device: FakeServices, url = LINK) {
  act(() => device.links.receiveUrl(url));
  await flushUpdates();
}

function listSubmittedCodes(api: InMemoryApi) {
  return [
    ...api.getRequests('createSession').map(({ body }) => (body as SessionRequest).referralCode),
    ...api.getRequests('applyReferralCode').map(({ body }) => (body as { code: string }).code),
  ].filter(Boolean);
}

describe('before sign-in', () => {
  test.each([LINK, `landfall://r/${CODE}`])(
    'acceptance 11: the sign-in sends the code of %s',
    async (path) => {
      const { api } = await renderFriend({ isSignedIn: false, path });

      await signIn();

      expect(api.getRequests('createSession')).toMatchObject([{ body: { referralCode: CODE } }]);
    },
  );

  test('the friend sees that the invitation was applied', async () => {
    await renderFriend({ isSignedIn: false, path: LINK });

    await signIn();

    expect(screen.getByRole('heading', { name: 'Invitation applied' })).toBeOnTheScreen();
  });

  test('the code survives a restart', async () => {
    const { restartApp } = await renderFriend({ isSignedIn: false, path: LINK });

    await restartApp();

    expect(screen.getByText(`Invite code ${CODE}`)).toBeOnTheScreen();
  });

  test('a pasted link works as a typed code', async () => {
    const { api } = await renderFriend({ isSignedIn: false });
    await press('I have an invite code');
    await enterText('Invite code or link', LINK.toLowerCase());
    await press('Save code');

    await signIn();

    expect(listSubmittedCodes(api)).toEqual([CODE]);
  });

  test('Paste takes the code out of a copied message', async () => {
    jest.mocked(getStringAsync).mockResolvedValueOnce(`Here's 10% off: ${LINK}`);
    await renderFriend({ isSignedIn: false });
    await press('I have an invite code');

    await press('Paste');

    expect(screen.getByLabelText('Invite code or link')).toHaveDisplayValue(CODE);
  });

  test('a malformed code is refused with the format', async () => {
    await renderFriend({ isSignedIn: false });
    await press('I have an invite code');
    await enterText('Invite code or link', 'H4RW');

    await press('Save code');

    expect(screen.getByRole('alert')).toHaveTextContent(/has 8 letters and digits/);
  });

  test('a removed code is not sent', async () => {
    const { api } = await renderFriend({ isSignedIn: false, path: LINK });
    await press(/Invite code H4RW8NZC/);
    await press('Remove code');

    await signIn();

    expect(listSubmittedCodes(api)).toEqual([]);
  });

  test('a truncated link says that it is incomplete', async () => {
    await renderFriend({ isSignedIn: false, path: 'https://landfall.example/r/H4RW' });

    expect(screen.getByText(/This invite link is incomplete/)).toBeOnTheScreen();
  });

  test('a link that arrives during the sign-in request is submitted after it', async () => {
    const { api, device } = await renderFriend({ isSignedIn: false });
    const releaseResponse = api.delay('createSession');
    await signIn();
    await openLink(device);

    releaseResponse();
    await flushUpdates();

    expect(listSubmittedCodes(api)).toEqual([CODE]);
  });
});

describe('the install referrer', () => {
  function renderInstalledApp(installReferrer: string, path?: string) {
    return renderFriend({
      isSignedIn: false,
      path,
      arrange: ({ device }) => (device.links.installReferrer = installReferrer),
    });
  }

  test('is submitted once, although every start reports it', async () => {
    const { api, restartApp } = await renderInstalledApp(LINK);
    await signIn();

    await restartApp();

    expect(listSubmittedCodes(api)).toEqual([CODE]);
  });

  test('of an organic install is ignored', async () => {
    await renderInstalledApp('utm_source=google-play&utm_medium=organic');

    expect(screen.getByRole('button', { name: 'I have an invite code' })).toBeOnTheScreen();
  });

  test('does not replace the code of the launch link', async () => {
    await renderInstalledApp('https://landfall.example/r/ZZZZ2222', LINK);

    expect(screen.getByText(`Invite code ${CODE}`)).toBeOnTheScreen();
  });

  test('is read at the next start after Google Play failed to answer', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { restartApp } = await renderFriend({
      isSignedIn: false,
      arrange({ device }) {
        device.links.installReferrer = LINK;
        jest.spyOn(device.links, 'getInstallReferrer').mockRejectedValueOnce(new Error('Busy'));
      },
    });
    warn.mockRestore();

    await restartApp();

    expect(screen.getByText(`Invite code ${CODE}`)).toBeOnTheScreen();
  });
});

describe('when signed in', () => {
  test.each([
    ['applied', /You get 10% off your first order, and your friend gets €3.00/],
    ['unknown', /We don't know that invite code/],
    ['own', /That's your own invite code/],
    ['alreadyReferred', /You've already accepted an invitation/],
    ['alreadyOrdered', /you've already placed yours/],
    ['mutual', /You invited this friend/],
  ] as const)('the result %s is explained', async (result, expectedText) => {
    const { device } = await renderFriend({ responses: { applyReferralCode: { result } } });

    await openLink(device);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('an unknown code can be corrected in the result sheet', async () => {
    const { api } = await renderFriend({
      path: LINK,
      responses: { applyReferralCode: { result: 'unknown' } },
    });
    api.respond({ applyReferralCode: { result: 'applied' } });

    await press('Enter another code');
    await enterText('Invite code or link', 'h4rw-8nzd');
    await press('Apply code');

    expect(screen.getByRole('heading', { name: 'Invitation applied' })).toBeOnTheScreen();
  });

  test('a user who has ordered is not offered another code', async () => {
    await renderFriend({
      path: LINK,
      responses: { getMe: buildReturningUser(), applyReferralCode: { result: 'alreadyOrdered' } },
    });

    expect(screen.getByRole('heading', { name: 'Invitation not applied' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Enter another code' })).not.toBeOnTheScreen();
  });

  test('a dismissed result does not return after a restart', async () => {
    const { restartApp } = await renderFriend({ path: LINK });
    await press('Continue');

    await restartApp();

    expect(screen.queryByText('Invitation applied')).not.toBeOnTheScreen();
  });

  test('a launch link that the phone repeats is submitted once', async () => {
    const { api, restartApp } = await renderFriend({ path: LINK });

    await restartApp(LINK);

    expect(listSubmittedCodes(api)).toEqual([CODE]);
  });

  test('a link opened offline says that it is saved', async () => {
    const { device, setOnline } = await renderFriend();
    await setOnline(false);

    await openLink(device);

    expect(screen.getByText(/Invitation saved/)).toBeOnTheScreen();
  });

  test('a link opened offline is submitted after a restart and a reconnection', async () => {
    const { api, device, restartApp, setOnline } = await renderFriend();
    await setOnline(false);
    await openLink(device);
    await restartApp();

    await setOnline(true);
    await advanceTime(15_000);

    expect(listSubmittedCodes(api)).toEqual([CODE]);
  });

  test('a server error is retried', async () => {
    const { api } = await renderFriend({
      path: LINK,
      arrange: ({ api }) => api.refuse('applyReferralCode', 500, SERVER_ERROR),
    });
    api.respond({ applyReferralCode: { result: 'applied' } });

    await advanceTime(15_000);

    expect(await screen.findByText('Invitation applied')).toBeOnTheScreen();
  });
});

describe('after a sign-out with an unanswered code', () => {
  async function signOutWithUnansweredCode() {
    const app = await renderFriend({
      arrange: ({ api }) => api.refuse('applyReferralCode', 500, SERVER_ERROR),
    });
    await openLink(app.device);
    app.api.refuse('getMe', 401, { code: 'invalid_session', message: 'Please sign in again.' });
    await app.announceChange('me');
    app.api.respond({ getMe: buildUser() });
    return app;
  }

  test('the code is erased from the phone', async () => {
    await signOutWithUnansweredCode();

    await advanceTime(1000);

    const savedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(savedItems)).not.toContain(CODE);
  });

  test('the next sign-in does not send the code', async () => {
    const { api } = await signOutWithUnansweredCode();

    await signIn();

    expect(api.getRequests('createSession')).toHaveLength(1);
    expect(api.getRequests('createSession')[0]?.body).not.toHaveProperty('referralCode');
  });
});
