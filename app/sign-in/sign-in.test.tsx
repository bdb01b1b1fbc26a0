import { screen } from '@testing-library/react-native';

import { buildUser, SESSION } from '@/dev/fixtures/user';
import { advanceTime, enterText, press, renderApp } from '@/test/render-app';

const LANDLINE_MESSAGE = "This looks like a landline, so it can't receive the code.";

function renderSignIn() {
  return renderApp({
    isSignedIn: false,
    responses: {
      requestSignInCode: {
        phone: '+4915123456789',
        resendAfterSeconds: 30,
        expiresAfterSeconds: 600,
      },
      createSession: { token: SESSION.token, user: buildUser(), referralResult: null },
    },
  });
}

async function requestCode(text = '0151 23456789') {
  await enterText('Your mobile number', text);
  await press('Send code');
}

test("presets the country from the phone's region", async () => {
  await renderSignIn();

  expect(screen.getByRole('button', { name: 'Country code: Germany +49' })).toBeOnTheScreen();
});

test.each(['united king', 'UK', '+44'])(
  'sends the number with the country found by %s',
  async (query) => {
    const { api } = await renderSignIn();

    await press(/Country code/);
    await enterText('Search a country or code', query);
    await press(/United Kingdom/);
    await requestCode('07400 123456');

    expect(api.getRequests('requestSignInCode')[0]?.body).toEqual({ phone: '+447400123456' });
  },
);

test('asks for the number when the field is empty', async () => {
  await renderSignIn();

  await press('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter your mobile number/);
});

test('acceptance 10: says that a landline cannot receive the code', async () => {
  const { api } = await renderSignIn();
  api.refuse('requestSignInCode', 400, {
    code: 'phone_cannot_receive_sms',
    message: LANDLINE_MESSAGE,
  });

  await requestCode('30 123456');

  expect(screen.getByRole('alert')).toHaveTextContent(LANDLINE_MESSAGE);
});

test('a second press sends no second request', async () => {
  const { api } = await renderSignIn();
  api.delay('requestSignInCode');

  await requestCode();
  await press('Send code');

  expect(api.getRequests('requestSignInCode')).toHaveLength(1);
});

test('going back and forward again does not request another code', async () => {
  const { api } = await renderSignIn();
  await requestCode();

  await press('Use another number');
  await press('Send code');

  expect(api.getRequests('requestSignInCode')).toHaveLength(1);
});

test('going back and forward after a resend does not request a third code', async () => {
  const { api } = await renderSignIn();
  await requestCode();
  await advanceTime(31_000);
  await press('Send a new code');

  await press('Use another number');
  await press('Send code');

  expect(api.getRequests('requestSignInCode')).toHaveLength(2);
});

test.each(['012345', '012 345', '٠١٢٣٤٥', 'Your Landfall code is 012345.'])(
  'submits the code %s, entered in one change, in one request',
  async (text) => {
    const { api } = await renderSignIn();
    await requestCode();

    await enterText('6-digit code', text);

    expect(api.getRequests('createSession')).toMatchObject([{ body: { code: '012345' } }]);
  },
);

test('the right code leads to the shop', async () => {
  await renderSignIn();
  await requestCode();

  await enterText('6-digit code', '012345');

  expect(screen.getByRole('tab', { name: 'Shop', selected: true })).toBeOnTheScreen();
});

async function enterWrongCode() {
  const { api } = await renderSignIn();
  api.refuse('createSession', 400, { code: 'wrong_code', message: "That code isn't right." });
  await requestCode();
  await enterText('6-digit code', '999999');
}

test("a wrong code shows the server's message", async () => {
  await enterWrongCode();

  expect(screen.getByRole('alert')).toHaveTextContent("That code isn't right.");
});

test('a wrong code empties the field', async () => {
  await enterWrongCode();

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a timeout keeps the code for a retry', async () => {
  const { api } = await renderSignIn();
  api.fail('createSession', 'timeout');
  await requestCode();
  await enterText('6-digit code', '012345');

  await press('Try again');

  expect(api.getRequests('createSession')[1]?.body).toMatchObject({ code: '012345' });
});

test.each([
  [28, 0],
  [31, 1],
])('%i seconds after sending, there are %i resend buttons', async (seconds, expectedCount) => {
  await renderSignIn();
  await requestCode();

  await advanceTime(seconds * 1000);

  expect(screen.queryAllByRole('button', { name: 'Send a new code' })).toHaveLength(expectedCount);
});
