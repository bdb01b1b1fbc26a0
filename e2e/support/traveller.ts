import { test as baseTest, expect, type Page } from '@playwright/test';
import { randomInt, randomUUID } from 'node:crypto';

import type { CreatedSession, EsimList, Order, Quote, QuoteRequest } from '@/lib/api';

import { API_URL } from './environment';
import { sendJson } from './http';
import { controlProviders, readSignInCode } from './providers';

export type Traveller = Awaited<ReturnType<typeof signUpThroughApi>>;

export function createPhoneNumber(): string {
  return `+49151${randomInt(20_000_000, 99_999_999)}`;
}

/** Creates an account, and returns shortcuts for the steps that a test is not about. */
export async function signUpThroughApi(phone = createPhoneNumber()) {
  await sendJson(`${API_URL}/v1/auth/codes`, { body: { phone } });
  const { token, user } = await sendJson<CreatedSession>(`${API_URL}/v1/auth/sessions`, {
    body: { phone, code: await readSignInCode(phone) },
  });

  function callApi<Result = void>(path: string, body?: unknown, method?: string) {
    const headers = { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() };
    return sendJson<Result>(`${API_URL}/v1${path}`, { body, method, headers });
  }

  /** Orders and pays, and waits for the delivery. */
  async function buyPlan(planId: string, options: Partial<QuoteRequest> = {}): Promise<Order> {
    const request = { planId, useCredit: false, ...options };
    const { totalCents } = await callApi<Quote>('/quotes', request);
    const order = await callApi<Order>('/orders', { ...request, expectedTotalCents: totalCents });
    await controlProviders(`/payments/${order.paymentRef}`, { result: 'paid' });
    const getOrder = () => callApi<Order>(`/orders/${order.id}`);
    await expect.poll(getOrder).toMatchObject({ deliveryStatus: 'delivered' });
    return getOrder();
  }

  async function getEsim() {
    const [esim] = (await callApi<EsimList>('/esims')).items;
    if (!esim) {
      throw new Error(`The user with phone ${phone} has no eSIM.`);
    }
    return esim;
  }

  /** Opens the app at `path`, signed in as this traveller. */
  async function openApp(page: Page, path = '/'): Promise<void> {
    const session = JSON.stringify({ token, userId: user.id });
    await page.addInitScript((value) => localStorage.setItem('secure/v1.session', value), session);
    await page.goto(path);
  }

  return { user, callApi, buyPlan, getEsim, openApp };
}

export async function signInThroughApp(page: Page, phone: string): Promise<void> {
  await page.getByLabel('Your mobile number').fill(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readSignInCode(phone));
}

/** Presses Pay on Review, then `choice` on the hosted payment page. */
export async function payThroughApp(page: Page, choice: 'Pay' | 'Fail payment' | 'Cancel' = 'Pay') {
  const paymentPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Pay / }).click();
  await (await paymentPage).getByRole('button', { name: choice, exact: true }).click();
}

/** Provides a new traveller, and fails the test on an uncaught error in the app. */
export const test = baseTest.extend<{ traveller: Traveller }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  traveller: async ({}, provide) => provide(await signUpThroughApi()),
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});
