import { buildEsim, buildInstalledEsim } from '@/dev/fixtures/esims';
import { ORDER_ID } from '@/dev/fixtures/ids';
import {
  buildClosedOrder,
  buildDeliveredOrder,
  buildPendingOrder,
  buildPreparingOrder,
  buildQuote,
} from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';

import { captureScreen } from './capture-screen';

const reviewPath = '/review/jp/jp-10gb-30d';
const serverError = { code: 'internal_error', message: 'Something went wrong on our side.' };

captureScreen('checkout/review', {
  path: reviewPath,
  responses: {
    getQuote: buildQuote({ availableCreditCents: 300, creditUsedCents: 300, totalCents: 1500 }),
  },
});

captureScreen('checkout/review-total', {
  path: reviewPath,
  act: ({ page, t }) =>
    page
      .getByText(t('checkout.compatibility.unlocked'))
      .evaluate((element) => element.scrollIntoView()),
});

captureScreen('checkout/review-notices', {
  path: '/review/europe/europe-10gb-30d',
  responses: {
    listEsims: { items: [buildEsim()] },
    getQuote: buildQuote({
      availableCreditCents: 1790,
      creditUsedCents: 1750,
      totalCents: 50,
      creditReducedForMinimum: true,
    }),
  },
});

captureScreen('checkout/review-loading', {
  path: reviewPath,
  arrange: (api) => api.delay('getQuote'),
});

captureScreen('checkout/review-error', {
  path: reviewPath,
  arrange: (api) => api.refuse('getQuote', 500, serverError),
});

captureScreen('checkout/review-offline', {
  path: reviewPath,
  async act({ page, api }) {
    await page.getByRole('button', { name: /18[.,]00/ }).waitFor();
    api.setReachable(false);
    await page.evaluate(() => window.fakeServices.network.setType('none'));
  },
});

captureScreen('checkout/review-unavailable', { path: '/review/jp/jp-withdrawn' });

captureScreen('checkout/price-changed', {
  path: reviewPath,
  arrange: (api) =>
    api.refuse('createOrder', 409, {
      code: 'price_changed',
      message: 'The total has changed.',
      quote: buildQuote({ totalCents: 1980 }),
    }),
  act: ({ page }) => page.getByRole('button', { name: /18[.,]00/ }).click(),
});

const ORDERS = {
  pending: buildPendingOrder(),
  failed: buildClosedOrder('failed'),
  expired: { ...buildClosedOrder('cancelled'), closedAt: offsetNow({ minutes: 10 }) },
  preparing: buildPreparingOrder(),
  delayed: buildPreparingOrder({ paidAt: offsetNow({ minutes: -6 }) }),
};

for (const [name, order] of Object.entries(ORDERS)) {
  captureScreen(`checkout/payment-${name}`, {
    path: `/payments/${ORDER_ID}`,
    responses: { getOrder: order },
  });
}

captureScreen('checkout/payment-loading', {
  path: `/payments/${ORDER_ID}`,
  arrange: (api) => api.delay('getOrder'),
});

captureScreen('checkout/payment-error', {
  path: `/payments/${ORDER_ID}`,
  arrange: (api) => api.refuse('getOrder', 500, serverError),
});

captureScreen('checkout/payment-added', {
  path: `/payments/${ORDER_ID}`,
  responses: {
    getOrder: buildDeliveredOrder({ esimInstalled: true }),
    listEsims: { items: [buildInstalledEsim()] },
  },
});
