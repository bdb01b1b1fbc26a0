import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { EsimResponse } from '@/lib/api';

import { API_URL } from './support/environment';
import { addFault, controlProviders } from './support/providers';
import { scanQrCode } from './support/qr-code';
import { payThroughApp, test, type Traveller } from './support/traveller';

const PLAN_ID = 'jp-10gb-30d';

async function openGuide(page: Page, traveller: Traveller): Promise<EsimResponse> {
  await traveller.buyPlan(PLAN_ID);
  const esim = await traveller.getEsim();
  await traveller.openApp(page, `/install/${esim.id}`);
  await page.getByRole('button', { name: 'Install eSIM' }).waitFor();
  return esim;
}

async function readQrCode(page: Page): Promise<string | undefined> {
  await page.getByRole('tab', { name: 'QR' }).click();
  return scanQrCode(page.getByRole('img', { name: 'eSIM QR code' }));
}

async function disconnectFromServer(page: Page): Promise<void> {
  await page.routeWebSocket(/\/v1\/live/, (socket) => socket.close());
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

async function expectArrivalSteps(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { name: 'Your eSIM is installed' })).toBeVisible();
}

test('a delayed eSIM goes through Preparing and a push to the install', async ({
  page,
  traveller,
}) => {
  const removeFault = await addFault({
    provider: 'supplier',
    operation: 'issue_esim',
    mode: 'pending',
  });
  try {
    await page.clock.install();
    await traveller.openApp(page, `/review/jp/${PLAN_ID}`);
    await payThroughApp(page);
    await page.getByRole('heading', { name: 'Preparing your eSIM' }).waitFor();
    await page.clock.fastForward('05:10');
    await page.getByRole('button', { name: 'Turn on alerts' }).click();
    await page.getByRole('button', { name: 'Go to My eSIMs' }).click();
    await expect(page.getByRole('button', { name: 'Contact support' })).toBeVisible();
  } finally {
    await removeFault();
  }

  await page.getByRole('button', { name: 'Push: Your eSIM is ready' }).click();
  await page.getByRole('heading', { name: 'Add it to this iPhone' }).waitFor();
  await page.getByRole('button', { name: 'Install eSIM' }).click();
  await page.getByRole('button', { name: "Yes, it's installed" }).click();

  await expectArrivalSteps(page);
  await expect.poll(traveller.getEsim).toMatchObject({ status: 'installed' });
});

test('the guide opens offline after a reload, and the installation syncs later', async ({
  page,
  traveller,
}) => {
  const { smdpAddress, activationCode } = await openGuide(page, traveller);
  await disconnectFromServer(page);

  await page.reload();

  expect(await readQrCode(page)).toBe(`LPA:1$${smdpAddress}$${activationCode}`);
  await page.getByRole('button', { name: 'Mark as installed' }).click();
  await expectArrivalSteps(page);
  expect(await traveller.getEsim()).toMatchObject({ status: 'ready' });

  await page.unroute(`${API_URL}/**`);

  await expect.poll(traveller.getEsim).toMatchObject({ status: 'installed' });
});

test("the supplier's installed event advances the guide", async ({ page, traveller }) => {
  const { iccid } = await openGuide(page, traveller);

  await controlProviders(`/profiles/${iccid}/installed`, {});

  await expectArrivalSteps(page);
});

test('the shared image is a readable QR code', async ({ page, traveller }) => {
  const { smdpAddress, activationCode } = await openGuide(page, traveller);
  await page.getByRole('tab', { name: 'QR' }).click();
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Share or save the QR code' }).click();

  const image = await readFile(await (await download).path());
  await page.setContent(`<img alt="" src="data:image/png;base64,${image.toString('base64')}">`);
  expect(await scanQrCode(page.locator('img'))).toBe(`LPA:1$${smdpAddress}$${activationCode}`);
});

test('a new phone gets a new code and keeps the remaining data', async ({ page, traveller }) => {
  await traveller.buyPlan(PLAN_ID);
  const { id, iccid } = await traveller.getEsim();
  await controlProviders(`/profiles/${iccid}/attach`, { country: 'JP' });
  await controlProviders(`/profiles/${iccid}/consume`, { percent: 40 });
  const activationString = 'LPA:1$smdp.example.com$REPLACED-1';
  await controlProviders('/profile-presets', { activationString });
  await traveller.openApp(page, '/esims');

  await page.getByRole('button', { name: 'Move it here' }).click();
  await page.getByRole('button', { name: 'Get a new code' }).click();
  await page.getByRole('button', { name: 'Replace my eSIM' }).click();

  expect(await readQrCode(page)).toBe(activationString);
  expect(await traveller.getEsim()).toMatchObject({
    id,
    status: 'ready',
    planInstances: [{ state: 'active', remainingMB: 6000 }],
  });
});

test('after landing without a connection, a cold start leads to the arrival steps', async ({
  page,
  traveller,
}) => {
  await openGuide(page, traveller);
  await page.getByRole('button', { name: 'Mark as installed' }).click();
  await expect.poll(traveller.getEsim).toMatchObject({ status: 'installed' });
  await disconnectFromServer(page);

  await page.goto('/');
  await page.getByRole('button', { name: 'Arrival steps' }).click();

  await expect(page.getByRole('checkbox', { name: 'Switch on data roaming' })).toBeVisible();
});
