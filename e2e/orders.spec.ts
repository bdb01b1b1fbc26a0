import { expect, type Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { controlProviders } from './support/providers';
import { test } from './support/traveller';

// The demo agent of server/dev/demo_accounts.py.
const AGENT = { email: 'agent@landfall.example', password: 'landfall-demo-agent' };

async function approveRefund(backOffice: Page, orderId: string): Promise<void> {
  await backOffice.goto(`${API_URL}/admin`);
  await backOffice.getByLabel('E-mail').fill(AGENT.email);
  await backOffice.getByLabel('Password').fill(AGENT.password);
  await backOffice.getByRole('button', { name: 'Sign in' }).click();
  await backOffice
    .getByRole('row', { name: `Order ${orderId.slice(0, 8)}` })
    .getByRole('button', { name: 'Approve' })
    .click();
}

/** Returns the refunds that the payment provider has on record for a payment. */
async function listRefunds(paymentRef: string | null): Promise<object[]> {
  const { payments } = await controlProviders<{
    payments: Record<string, { refundsByKey: Record<string, object> }>;
  }>('/records');
  return Object.values(payments[paymentRef ?? '']?.refundsByKey ?? {});
}

test('acceptance 8: a depleted plan is refunded in full through the back office', async ({
  browser,
  page,
  traveller,
}) => {
  const order = await traveller.buyPlan('jp-10gb-30d');
  const { iccid } = await traveller.getEsim();
  await controlProviders(`/profiles/${iccid}/attach`, { country: 'JP' });
  await controlProviders(`/profiles/${iccid}/consume`, { percent: 100 });
  await expect.poll(traveller.getEsim).toMatchObject({ planInstances: [{ state: 'depleted' }] });
  await traveller.openApp(page, '/orders');

  await page.getByRole('button', { name: /^Japan · 10 GB.*Paid$/ }).click();
  await page.getByRole('button', { name: 'Request refund' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Request refund' }).click();
  await expect(page.getByRole('dialog', { name: 'Refund requested' })).toBeVisible();
  await approveRefund(await browser.newPage(), order.id);

  await expect(page.getByRole('dialog', { name: 'Refund complete' })).toContainText('€18.00');
  expect(await listRefunds(order.paymentRef)).toMatchObject([{ amountCents: 1800 }]);
  expect(await traveller.getEsim()).toMatchObject({ planInstances: [{ state: 'refunded' }] });
});

test('the receipt opens as a PDF that needs no session', async ({ page, request, traveller }) => {
  const order = await traveller.buyPlan('jp-10gb-30d');
  const listOpenedUrls = () => page.evaluate(() => window.fakeServices.links.openedUrls);
  await traveller.openApp(page, `/orders/${order.id}`);

  await page.getByRole('button', { name: `Open receipt, PDF · ${order.receiptNumber}` }).click();
  await expect.poll(listOpenedUrls).toHaveLength(1);
  const [receiptUrl = ''] = await listOpenedUrls();
  const response = await request.get(receiptUrl);

  expect(response.headers()['content-type']).toBe('application/pdf');
  expect((await response.body()).toString('latin1', 0, 5)).toBe('%PDF-');
});
