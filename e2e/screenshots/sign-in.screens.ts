import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreen } from './capture-screen';

const signedOut = { path: '/sign-in', isSignedIn: false };
const sentCode = { phone: '+4915123456789', resendAfterSeconds: 30, expiresAfterSeconds: 600 };

async function requestCode(page: Page, t: TFunction, number: string) {
  await page.getByLabel(t('signIn.phoneLabel')).fill(number);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
}

captureScreen('sign-in/empty', signedOut);

captureScreen('sign-in/landline', {
  ...signedOut,
  arrange: (api) =>
    api.refuse('requestSignInCode', 400, {
      code: 'phone_cannot_receive_sms',
      message:
        "This looks like a landline, so it can't receive the code. Please use a mobile number.",
    }),
  act: ({ page, t }) => requestCode(page, t, '30901820'),
});

captureScreen('sign-in/countries', {
  ...signedOut,
  act: ({ page }) => page.getByRole('button', { name: /\+49/ }).click(),
});

captureScreen('sign-in/code', {
  ...signedOut,
  responses: { requestSignInCode: sentCode },
  async act({ page, t }) {
    await requestCode(page, t, '15123456789');
    await page.getByLabel(t('signIn.code.label')).fill('482');
  },
});

captureScreen('sign-in/wrong-code', {
  ...signedOut,
  responses: { requestSignInCode: sentCode },
  arrange: (api) =>
    api.refuse('createSession', 400, { code: 'wrong_code', message: "That code isn't right." }),
  async act({ page, t }) {
    await requestCode(page, t, '15123456789');
    await page.getByLabel(t('signIn.code.label')).fill('482913');
  },
});
