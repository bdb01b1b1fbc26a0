import { expect } from '@playwright/test';

import { createPhoneNumber, payThroughApp, test } from './support/traveller';

test('finds Turkey by an alias, with the plans that include it', async ({ page, traveller }) => {
  await traveller.openApp(page, '/shop');

  await page.getByRole('searchbox').fill('turkiye');

  await expect(page.getByRole('button', { name: /^Turkey, .* from €3.50/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Plans that include Turkey' })).toBeVisible();
});

test('a region and a country are combined when that costs least', async ({ page, traveller }) => {
  await traveller.openApp(page, '/shop');

  await page.getByRole('searchbox').fill('France, Italy, Spain, Portugal, Austria and Japan');
  await page.getByRole('button', { name: 'Compare plans' }).click();

  await expect(page.getByRole('button', { name: /^Europe, .*France, Italy, Spain/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose 2 plans · €21.00' })).toBeVisible();
});

test('two travellers get plans for Turkey and Greece from one checklist', async ({
  page,
  traveller,
}) => {
  await traveller.callApi('/companions', { name: 'Mia', phone: createPhoneNumber() });
  await traveller.openApp(page, '/shop');
  await page.getByRole('searchbox').fill('Turkey and Greece');
  await page.getByRole('button', { name: 'Compare plans' }).click();
  await page.getByRole('button', { name: /^Choose 2 plans/ }).click();
  await page.getByRole('checkbox', { name: 'Mia' }).click();

  for (const purchase of ['Turkey', 'Greece', 'Turkey for Mia', 'Greece for Mia']) {
    await page.getByRole('button', { name: `Next: ${purchase}`, exact: true }).click();
    await payThroughApp(page);
  }

  await expect(page.getByRole('button', { name: 'Send Mia the link' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Install my eSIM' })).toBeVisible();
});
