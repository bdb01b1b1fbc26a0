import { expect, type Page } from '@playwright/test';

import { controlProviders } from './support/providers';
import { payThroughApp, test } from './support/traveller';

function getCard(page: Page) {
  return page.getByRole('button', { name: /^Japan, (Installed|Active|Used up), .* left/ });
}

test('an alert at 80% leads to a top-up, which takes over when the data is used up', async ({
  page,
  traveller,
}) => {
  await traveller.buyPlan('jp-1gb-7d');
  const profilePath = `/profiles/${(await traveller.getEsim()).iccid}`;
  await controlProviders(`${profilePath}/installed`, {});
  await traveller.openApp(page, '/esims');
  await page.getByRole('button', { name: 'Turn on alerts' }).click();

  await test.step('acceptance 4: the installed plan has not started', async () => {
    await expect(getCard(page)).toContainText('Not started');
  });

  await test.step('acceptance 5: landing starts the 7 days', async () => {
    await controlProviders(`${profilePath}/attach`, { country: 'JP' });
    await expect(getCard(page)).toContainText('7 days left');
  });

  await test.step('acceptance 6: the push at 80% opens the top-up choice', async () => {
    await controlProviders(`${profilePath}/consume`, { percent: 80 });
    await page.getByRole('button', { name: 'Push: 80% of Japan used' }).click();
    await expect(page.getByRole('heading', { name: 'Top up Japan' })).toBeVisible();
  });

  await test.step('two presses pay for the top-up, which is queued', async () => {
    await page.getByRole('button', { name: /^Continue/ }).click();
    await payThroughApp(page);
    await expect(page.getByRole('button', { name: /^Japan top-up.*Not started/ })).toBeVisible();
  });

  await test.step('depleting the first plan starts the top-up', async () => {
    await controlProviders(`${profilePath}/consume`, { percent: 100 });
    await expect(getCard(page)).toHaveAccessibleName(
      /^Japan, Active, 1\sGB left, 0\sMB of 1\sGB used/,
    );
  });
});

test('acceptance 9: offline, the cached card shows and buying is disabled', async ({
  page,
  traveller,
}) => {
  await traveller.buyPlan('jp-1gb-7d');
  const { iccid } = await traveller.getEsim();
  await controlProviders(`/profiles/${iccid}/attach`, { country: 'JP' });
  await traveller.openApp(page, '/esims');
  await expect(getCard(page)).toContainText('7 days left');

  await page.context().setOffline(true);

  await expect(page.getByText(/^Last updated/)).toBeVisible();
  await expect(getCard(page)).toContainText('1 GB');
  await expect(page.getByRole('button', { name: 'Top up Japan' })).toBeDisabled();
});
