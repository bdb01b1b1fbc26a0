import type { Page } from '@playwright/test';

import { buildCountry, EUROPE, JAPAN } from '@/dev/fixtures/catalog';
import { buildCompanion } from '@/dev/fixtures/companions';
import { createId, ORDER_ID } from '@/dev/fixtures/ids';
import { buildUser } from '@/dev/fixtures/user';
import type { DeletionPreview, PlanLostByDeletion } from '@/lib/api';

import { captureScreen } from './capture-screen';

const serverError = { code: 'internal_error', message: 'Something went wrong on our side.' };
const getMe = buildUser({ creditCents: 600 });

const plan: PlanLostByDeletion = {
  id: createId(201),
  destination: JAPAN,
  dataMB: 10_000,
  remainingMB: 1800,
  orderId: ORDER_ID,
  isRefundRequested: false,
};
const preview: DeletionPreview = {
  plans: [plan, { ...plan, id: createId(202), destination: buildCountry('VC'), orderId: null }],
  creditCents: 600,
  hasOpenOrders: false,
};

function pressButton(page: Page, namePrefix: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${namePrefix}`) })
    .last()
    .click();
}

captureScreen('account/account', {
  path: '/account',
  responses: { getMe, listCompanions: { items: [buildCompanion()] } },
});

captureScreen('account/account-end', {
  path: '/account',
  act: ({ page }) => page.getByText(/^Landfall \d/).scrollIntoViewIfNeeded(),
});

captureScreen('account/account-loading', {
  path: '/account',
  arrange: (api) => api.delay('getMe'),
});

captureScreen('account/account-offline', {
  path: '/account',
  arrange: (api) => api.setReachable(false),
});

for (const name of ['language', 'appearance', 'credits'] as const) {
  captureScreen(`account/${name}`, {
    path: '/account',
    act: ({ page, t }) => pressButton(page, t(`account.${name}.title`)),
  });
}

captureScreen('account/sign-out', {
  path: '/account',
  act: ({ page, t }) => pressButton(page, t('account.signOut.action')),
});

captureScreen('account/sign-out-offline', {
  path: '/account',
  arrange: (api) => api.fail('deleteCurrentSession', 'unreachable'),
  async act({ page, t }) {
    await pressButton(page, t('account.signOut.action'));
    await page.getByRole('dialog').waitFor();
    await pressButton(page, t('account.signOut.action'));
  },
});

for (const [name, getDeletionPreview] of Object.entries({
  losses: preview,
  empty: { plans: [], creditCents: 0, hasOpenOrders: false },
  blocked: {
    plans: [{ ...plan, destination: EUROPE, isRefundRequested: true }],
    creditCents: 0,
    hasOpenOrders: true,
  },
})) {
  captureScreen(`account/deletion-${name}`, {
    path: '/delete-account',
    responses: { getDeletionPreview },
  });
}

captureScreen('account/deletion-loading', {
  path: '/delete-account',
  arrange: (api) => api.delay('getDeletionPreview'),
});

captureScreen('account/deletion-error', {
  path: '/delete-account',
  arrange: (api) => api.refuse('getDeletionPreview', 500, serverError),
});

captureScreen('account/deletion-offline', {
  path: '/delete-account',
  responses: { getDeletionPreview: preview },
  configureDevice: ({ network }) => network.setType('none'),
});

captureScreen('account/deletion-confirmation', {
  path: '/delete-account',
  responses: { getDeletionPreview: preview },
  act: ({ page, t }) => pressButton(page, t('account.deletion.start')),
});
