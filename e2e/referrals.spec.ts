import { expect } from '@playwright/test';

import { scanQrCode } from './support/qr-code';
import {
  createPhoneNumber,
  payThroughApp,
  signInThroughApp,
  signUpThroughApi,
  test,
} from './support/traveller';

const REVIEW_PATH = '/review/jp/jp-10gb-30d';

test("acceptance 11: a friend's first order earns the referrer €3, which they spend", async ({
  browser,
  page,
  traveller,
}) => {
  const friendPage = await browser.newPage();
  const friendPhone = createPhoneNumber();
  const friendName = `Friend ···· ${friendPhone.slice(-4)}`;

  await test.step("the friend scans the referrer's link and signs in", async () => {
    await traveller.openApp(page, '/refer');
    await page.getByRole('button', { name: 'Show my QR code' }).click();
    const link = await scanQrCode(page.getByRole('img', { name: 'QR code of your invite link' }));
    await page.getByRole('button', { name: 'Close' }).click();

    await friendPage.addInitScript((url) => {
      window.configureFakeServices = ({ links }) => (links.initialUrl = url ?? null);
    }, link);
    await friendPage.goto('/');
    await expect(friendPage.getByText(traveller.user.referralCode)).toBeVisible();
    await signInThroughApp(friendPage, friendPhone);

    await expect(friendPage.getByRole('heading', { name: 'Invitation applied' })).toBeVisible();
    await expect(page.getByText(`${friendName} joined`)).toBeVisible();
  });

  await test.step('the friend pays, and the credit arrives live', async () => {
    await friendPage.getByRole('button', { name: 'Continue' }).click();
    await friendPage.getByRole('searchbox').fill('japan');
    await friendPage.getByRole('button', { name: /^Japan/ }).click();
    await friendPage.getByRole('button', { name: /^Continue · / }).click();
    await payThroughApp(friendPage);

    await expect(page.getByText(`${friendName} ordered`)).toBeVisible();
    await expect(page.getByText('Your credit€3.00')).toBeVisible();
    await friendPage.close();
  });

  await test.step('the referrer spends the credit', async () => {
    await page.goto(REVIEW_PATH);
    await page.getByRole('switch', { name: 'Use my credit' }).check();
    await expect(page.getByRole('button', { name: 'Pay €15.00' })).toBeEnabled();
    await payThroughApp(page);
    await expect(page.getByRole('button', { name: 'Mark as installed' })).toBeVisible();
    await page.goto('/refer');

    await expect(
      page.getByRole('button', { name: /^Used on Japan · 10 GB.*−€3.00/ }),
    ).toBeVisible();
    await expect(page.getByText('Your credit€0.00')).toBeVisible();
  });
});

test('a referrer who opens their own link is told so', async ({ page, traveller }) => {
  await traveller.openApp(page, `/r/${traveller.user.referralCode}`);

  await expect(page.getByText("That's your own invite code.")).toBeVisible();
});

test("a friend's code can be pasted on the Refer tab", async ({ page, traveller }) => {
  const referrer = await signUpThroughApi();
  await traveller.openApp(page, '/refer');
  await page.getByRole('button', { name: 'I have an invite code' }).click();
  await page.evaluate((code) => navigator.clipboard.writeText(code), referrer.user.referralCode);
  await page.getByRole('button', { name: 'Paste' }).click();
  await expect(page.getByLabel('Invite code or link')).toHaveValue(referrer.user.referralCode);

  await page.getByRole('button', { name: 'Apply code' }).click();

  await expect(page.getByRole('dialog', { name: 'Invitation applied' })).toBeInViewport({
    ratio: 1,
  });
});
