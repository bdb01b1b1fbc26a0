import { expect } from '@playwright/test';

import { controlProviders } from './support/providers';
import { test } from './support/traveller';

async function listMailFrom(replyAddress: string) {
  const { items } = await controlProviders<{ items: { replyTo: string | null }[] }>('/mail');
  return items.filter(({ replyTo }) => replyTo === replyAddress);
}

test('a support request with a screenshot reaches the support inbox', async ({
  page,
  traveller,
}) => {
  const replyAddress = `${traveller.user.id}@example.com`;
  await traveller.openApp(page, '/support?iccid=893000000000034143');

  await page.getByRole('button', { name: /^Write to us here/ }).click();
  await page.getByLabel('Your e-mail address').fill(replyAddress);
  await page.getByLabel('Your message').fill('Kein Netz in Tōkyō.');
  await page.getByRole('button', { name: /^Add a screenshot/ }).click();
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible();
  await expect
    .poll(() => listMailFrom(replyAddress))
    .toMatchObject([
      {
        recipients: ['support@landfall.example'],
        text: expect.stringMatching(/ICCID: 893000000000034143.*Kein Netz in Tōkyō\./s),
        attachmentNames: ['screenshot.png'],
      },
    ]);
});

test('signing out revokes the session on the server', async ({ page, traveller }) => {
  await traveller.openApp(page, '/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Your mobile number')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(traveller.callApi('/me')).rejects.toThrow('returned 401');
});

test('deleting the account shows the plan that is lost, then ends the session', async ({
  page,
  traveller,
}) => {
  await traveller.buyPlan('jp-10gb-30d');
  await traveller.openApp(page, '/account');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('button', { name: 'Get a refund for Japan · 10 GB' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByLabel('Your mobile number')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(traveller.callApi('/me')).rejects.toThrow('returned 401');
});

test('the chosen language is saved on the user', async ({ page, traveller }) => {
  await traveller.openApp(page, '/account');

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect.poll(() => traveller.callApi('/me')).toMatchObject({ locale: 'de' });
});
