import { expect } from '@playwright/test';

import { createPhoneNumber, payThroughApp, signInThroughApp, test } from './support/traveller';

test("acceptance 12: a claimed eSIM appears in the companion's My eSIMs", async ({
  page,
  browser,
  traveller,
}) => {
  const companionPhone = createPhoneNumber();
  await traveller.openApp(page, '/review/jp/jp-10gb-30d');
  await page.getByRole('button', { name: 'Companion', exact: true }).click();
  await page.getByLabel('Name').fill('Zoë');
  await page.getByLabel('Their mobile number').fill(companionPhone);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('radio', { name: 'Zoë' })).toBeChecked();
  await payThroughApp(page);
  await page.getByRole('button', { name: 'Share the link' }).click();
  const message = await page.evaluate(() => window.fakeServices.shareSheet.sharedTexts.join());

  const companionPage = await browser.newPage();
  await companionPage.goto(message.slice(message.indexOf('/claim/')));
  await signInThroughApp(companionPage, companionPhone);
  await expect(companionPage.getByRole('button', { name: 'Mark as installed' })).toBeVisible();
  await companionPage.goto('/esims');

  await expect(companionPage.getByText('Ready to install').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share the link' })).toBeHidden();
  await companionPage.close();
});
