import { expect } from '@playwright/test';

import { test } from './support/traveller';

test('finds Turkey by an alias, and compares plans for Turkey and Greece through to Review', async ({
  page,
  traveller,
}) => {
  await traveller.openApp(page, '/shop');
  await page.getByRole('searchbox').fill('turkiye');
  await expect(page.getByRole('button', { name: /^Turkey, .* from €3.50/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Plans that include Turkey' })).toBeVisible();

  await page.getByRole('button', { name: 'Several countries?' }).click();
  await page.getByRole('button', { name: 'Add countries' }).click();
  for (const name of ['Turkey', 'Greece']) {
    await page.getByLabel('Search a country or city').fill(name);
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Done · 2 countries' }).click();
  await expect(page.getByText('Leaves out Turkey').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Turkey, 3 GB · 15 days, €6.00' })).toBeVisible();

  await page.getByRole('button', { name: 'Global, 5 GB · 30 days, €31.50' }).click();
  await expect(page.getByText('Global · 5 GB')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay €28.35' })).toBeVisible();
});
