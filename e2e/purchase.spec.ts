import { expect } from '@playwright/test';

import { controlProviders } from './support/providers';
import { scanQrCode } from './support/qr-code';
import { createPhoneNumber, payThroughApp, signInThroughApp, test } from './support/traveller';

const REVIEW_PATH = '/review/jp/jp-10gb-30d';

test("a new traveller buys a plan and gets the supplier's activation code as a QR code", async ({
  page,
}) => {
  const activationString = 'LPA:1$smdp.example.com$ABC-123$$1';
  await controlProviders('/profile-presets', { activationString });
  await page.goto('/');
  await signInThroughApp(page, createPhoneNumber());

  await page.getByRole('searchbox').fill('japan');
  await page.getByRole('button', { name: /^Japan/ }).click();
  await page.getByRole('radio', { name: /^10 GB/ }).click();
  await page.getByRole('button', { name: 'Continue · €20.00' }).click();
  await expect(page.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
  await payThroughApp(page);
  await page.getByRole('tab', { name: 'QR' }).click();

  expect(await scanQrCode(page.getByRole('img', { name: 'eSIM QR code' }))).toBe(activationString);
});

test('acceptance 3: a second plan joins the installed eSIM without an install', async ({
  page,
  traveller,
}) => {
  await traveller.buyPlan('tr-3gb-15d');
  await controlProviders(`/profiles/${(await traveller.getEsim()).iccid}/installed`, {});
  await traveller.openApp(page, REVIEW_PATH);

  await payThroughApp(page);

  await expect(page.getByText('It was added automatically')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'My eSIMs', selected: true })).toBeVisible();
  expect((await traveller.getEsim()).planInstances).toMatchObject([
    { state: 'queued' },
    { state: 'queued' },
  ]);
});

test('a failed payment keeps the discount for the retry', async ({ page, traveller }) => {
  await traveller.openApp(page, REVIEW_PATH);
  await payThroughApp(page, 'Fail payment');

  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Try again' }).click();
  const paymentPage = await popup;
  await expect(paymentPage.getByText('18.00').first()).toBeVisible();
  await paymentPage.getByRole('button', { name: 'Pay', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Mark as installed' })).toBeVisible();
});

test('a cancelled payment returns to Review', async ({ page, traveller }) => {
  await traveller.openApp(page, REVIEW_PATH);

  await payThroughApp(page, 'Cancel');

  await expect(page.getByText('Order cancelled. Nothing was charged.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay €18.00' })).toBeEnabled();
});

test('acceptance 10: a landline is told that it cannot receive the code', async ({ page }) => {
  await page.goto('/');

  await page.getByLabel('Your mobile number').fill('+49 30 123456');
  await page.getByRole('button', { name: 'Send code' }).click();

  await expect(page.getByRole('alert')).toContainText(/landline.*can't receive the code/);
});
