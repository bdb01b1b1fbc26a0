import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { ORDER_ID } from '@/dev/fixtures/ids';

import { captureScreen } from './capture-screen';

const FORM_PATH = '/support/message';
const SUBJECT_QUERY = `?orderId=${ORDER_ID}&iccid=8930000000000341430`;

type Context = { page: Page; t: TFunction };

async function fillForm({ page, t }: Context) {
  await page.getByLabel(t('help.form.replyAddress')).fill('traveller@example.com');
  await page
    .getByLabel(t('help.form.message'), { exact: true })
    .fill('I landed in Tokyo an hour ago, and the line shows no signal. Roaming is on.');
  await page.getByRole('button', { name: t('help.form.addScreenshot') }).click();
}

function submitForm({ page, t }: Context) {
  return page.getByRole('button', { name: t('help.form.send') }).click();
}

async function sendMessage(context: Context) {
  await fillForm(context);
  await submitForm(context);
}

captureScreen('help/topics', { path: '/help', isSignedIn: false });

captureScreen('help/search', {
  path: '/help',
  act: ({ page }) => page.getByRole('searchbox').fill('QR eSIM'),
});

captureScreen('help/search-empty', {
  path: '/help',
  act: ({ page }) => page.getByRole('searchbox').fill('xylophone'),
});

captureScreen('help/article', { path: '/help/arrival' });

captureScreen('help/article-missing', { path: '/help/unknown' });

captureScreen('help/contact', { path: `/support${SUBJECT_QUERY}` });

captureScreen('help/contact-offline', {
  path: '/support',
  isSignedIn: false,
  arrange: (api) => api.setReachable(false),
  configureDevice: ({ network }) => network.setType('none'),
});

captureScreen('help/form', { path: FORM_PATH });

captureScreen('help/form-filled', { path: `${FORM_PATH}?orderId=${ORDER_ID}`, act: fillForm });

captureScreen('help/form-invalid', {
  path: FORM_PATH,
  configureDevice: ({ imagePicker }) => {
    imagePicker.nextImage = { uri: 'large.png', mimeType: 'image/png', byteCount: 12_000_000 };
  },
  async act(context) {
    await context.page.getByRole('button', { name: context.t('help.form.addScreenshot') }).click();
    await submitForm(context);
  },
});

captureScreen('help/form-failed', {
  path: FORM_PATH,
  arrange: (api) => api.fail('createSupportRequest', 'unreachable'),
  act: sendMessage,
});

captureScreen('help/form-sent', {
  path: FORM_PATH,
  responses: { createSupportRequest: { reference: '7F3A91C2' } },
  act: sendMessage,
});
