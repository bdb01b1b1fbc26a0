import { JAPAN } from '@/dev/fixtures/catalog';
import { buildCompanion, buildWaitingCompanion } from '@/dev/fixtures/companions';
import { COMPANION_ID, createId, ESIM_ID, ORDER_ID } from '@/dev/fixtures/ids';
import { buildDeliveredOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';

import { captureScreen } from './capture-screen';

const detailPath = `/companions/${COMPANION_ID}`;
const waiting = buildWaitingCompanion();
const expired = buildWaitingCompanion({ claimStatus: 'expired', claimUrl: null });
const claimed = buildWaitingCompanion({
  claimStatus: 'claimed',
  claimedAt: offsetNow({ days: -1 }),
  canDelete: true,
});
const longName = 'Alexandra-Katharina von Hohenberg-Schwarzenfeld';

captureScreen('companions/empty', { path: '/companions' });
captureScreen('companions/loading', {
  path: '/companions',
  arrange: (api) => api.delay('listCompanions'),
});
captureScreen('companions/error', {
  path: '/companions',
  arrange: (api) => api.fail('listCompanions', 'timeout'),
});

captureScreen('companions/list', {
  path: '/companions',
  responses: {
    listCompanions: {
      items: [
        waiting,
        { ...claimed, id: createId(401), name: longName, phone: '+4915123456780' },
        buildCompanion({ id: createId(402), name: 'يوسف', phone: '+971501234567' }),
      ],
    },
  },
});

captureScreen('companions/form', {
  path: '/companions',
  act: ({ page, t }) => page.getByRole('button', { name: t('companions.add') }).click(),
});

captureScreen('companions/form-errors', {
  path: '/companions',
  async act({ page, t }) {
    await page.getByRole('button', { name: t('companions.add') }).click();
    await page.getByRole('button', { name: t('companions.form.save') }).click();
  },
});

for (const [name, companion] of Object.entries({
  waiting,
  expired,
  claimed,
  'no-plan': buildCompanion(),
  'long-name': { ...claimed, name: longName },
})) {
  captureScreen(`companions/detail-${name}`, {
    path: detailPath,
    responses: { listCompanions: { items: [companion] } },
  });
}

captureScreen('companions/detail-loading', {
  path: detailPath,
  arrange: (api) => api.delay('listCompanions'),
});

captureScreen('companions/detail-offline', {
  path: detailPath,
  responses: { listCompanions: { items: [{ ...waiting, claimUrl: null }] } },
  configureDevice: ({ network }) => network.setType('none'),
});

captureScreen('companions/detail-deleted', { path: detailPath });

for (const [name, companion] of Object.entries({ delete: claimed, 'delete-blocked': waiting })) {
  captureScreen(`companions/${name}`, {
    path: detailPath,
    responses: { listCompanions: { items: [companion] } },
    act: ({ page, t }) => page.getByRole('button', { name: t('companions.detail.delete') }).click(),
  });
}

captureScreen('companions/replace-link', {
  path: detailPath,
  responses: { listCompanions: { items: [waiting] } },
  act: ({ page, t }) => page.getByRole('button', { name: t('companions.link.replace') }).click(),
});

captureScreen('companions/handover', {
  path: `/handovers/${ORDER_ID}`,
  responses: {
    getOrder: buildDeliveredOrder({ assigneeId: COMPANION_ID, assigneeName: 'Mia' }),
    listCompanions: { items: [waiting] },
  },
});

captureScreen('companions/handover-loading', {
  path: `/handovers/${ORDER_ID}`,
  arrange: (api) => api.delay('getOrder'),
});

captureScreen('companions/my-esims', {
  path: '/esims',
  responses: {
    listCompanions: { items: [waiting] },
    listPendingClaims: {
      items: [
        {
          id: createId(7),
          buyerPhoneLastDigits: '6789',
          expiresAt: null,
          plans: [{ destination: JAPAN, dataMB: 3000, validityDays: 15 }],
        },
      ],
    },
  },
});

captureScreen('companions/claim-sign-in', { path: '/claim/token', isSignedIn: false });

captureScreen('companions/claim-loading', {
  path: '/claim/token',
  arrange: (api) => api.delay('claimEsim'),
});

captureScreen('companions/claim-error', {
  path: '/claim/token',
  arrange: (api) => api.fail('claimEsim', 'timeout'),
});

captureScreen('companions/claim-preparing', {
  path: '/claim/token',
  responses: { claimEsim: { esimId: ESIM_ID, isEsimReady: false } },
});

const REFUSALS = {
  claim_expired: 'This link has expired. Your plan is safe: ask the sender for a new link.',
  claim_wrong_number:
    'This eSIM was sent to a different number. Sign in with that number, or ask the sender to correct it.',
};

for (const [code, message] of Object.entries(REFUSALS)) {
  captureScreen(`companions/${code.replaceAll('_', '-')}`, {
    path: '/claim/token',
    arrange: (api) => api.refuse('claimEsim', 410, { code, message }),
  });
}
