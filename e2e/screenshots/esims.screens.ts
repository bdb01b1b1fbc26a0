import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakeServices } from '@/dev/device/fake-services';
import { buildCountry, EUROPE, GLOBAL, SOUTH_KOREA, TURKEY } from '@/dev/fixtures/catalog';
import {
  buildActiveEsim,
  buildActivePlanInstance,
  buildEsim,
  buildInstalledEsim,
  buildPlanInstance,
} from '@/dev/fixtures/esims';
import { createId, ESIM_ID, PLAN_INSTANCE_ID } from '@/dev/fixtures/ids';
import { offsetNow } from '@/dev/fixtures/time';
import {
  buildDailyUsage,
  buildDepletedPlanInstance,
  buildExpiredPlanInstance,
  buildNotificationPage,
  buildQueuedTopUp,
  buildTopUpOptions,
  createPlanIds,
} from '@/dev/fixtures/usage';
import type { InMemoryApi } from '@/dev/in-memory-api';
import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';

import { captureScreen } from './capture-screen';

const LIST_PATH = '/esims';
const DETAIL_PATH = `/esims/${ESIM_ID}`;
const TOP_UP_PATH = `/top-up/${PLAN_INSTANCE_ID}`;

const queuedPlans = [
  buildPlanInstance({
    ...createPlanIds(1),
    destination: SOUTH_KOREA,
    dataMB: 5000,
    validityDays: 15,
  }),
  buildPlanInstance({ ...createPlanIds(2), destination: EUROPE, dataMB: 3000, validityDays: 15 }),
];
const midTripEsim = buildActiveEsim({
  planInstances: [
    buildActivePlanInstance(),
    ...queuedPlans,
    buildExpiredPlanInstance({ ...createPlanIds(3), destination: TURKEY }),
  ],
  hasMorePastPlans: true,
});
const depletedEsim = buildEsimWith(buildDepletedPlanInstance());
const expiredEsim = buildEsimWith(buildExpiredPlanInstance());

function buildEsimWith(...planInstances: PlanInstanceResponse[]): EsimResponse {
  return buildActiveEsim({ planInstances });
}

function showEsims(path: string, ...items: EsimResponse[]) {
  return {
    path,
    responses: {
      listEsims: { items },
      listNotifications: buildNotificationPage(),
      getDailyUsage: buildDailyUsage(),
      getTopUpOptions: buildTopUpOptions({ planInstance: items[0]?.planInstances[0] }),
    },
    configureDevice: (services: FakeServices) => void (services.push.isPermitted = true),
  };
}

async function goOffline({ page, api }: { page: Page; api: InMemoryApi }) {
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  api.setReachable(false);
  await page.evaluate(() => window.fakeServices.network.setType('none'));
}

/** Dispatches the event, because a click would scroll to the button. */
function declineMove({ page, t }: { page: Page; t: TFunction }) {
  return page.getByRole('button', { name: t('esims.newPhone.dismiss') }).dispatchEvent('click');
}

const ESIMS_BY_STATE = {
  active: [midTripEsim],
  installed: [buildInstalledEsim({ planInstances: queuedPlans.slice(1) })],
  depleted: [depletedEsim],
  expired: [expiredEsim],
  refunded: [buildEsimWith(buildActivePlanInstance({ state: 'refunded', destination: TURKEY }))],
  'topped-up': [buildEsimWith(buildActivePlanInstance({ usedMB: 9620 }), buildQueuedTopUp())],
  standby: [buildEsimWith(buildQueuedTopUp(), buildDepletedPlanInstance())],
  'several-plans': [
    buildEsimWith(
      buildActivePlanInstance({
        destination: buildCountry('VC'),
        usedMB: 2100,
        expiresAt: offsetNow({ hours: 9 }),
        forecast: { dailyRateMB: 120, runsOutAt: null },
      }),
      buildActivePlanInstance({ ...createPlanIds(1), destination: EUROPE, usedMB: 400 }),
    ),
  ],
  'several-esims': [
    buildEsimWith(buildActivePlanInstance({ destination: GLOBAL, usedMB: 3300, forecast: null })),
    buildEsim({ id: createId(101), iccid: '8949000000000067890' }),
  ],
};

for (const [state, esims] of Object.entries(ESIMS_BY_STATE)) {
  captureScreen(`esims/list-${state}`, { ...showEsims(LIST_PATH, ...esims), act: declineMove });
}
captureScreen(
  'esims/list-new-phone',
  showEsims(LIST_PATH, buildEsimWith(buildActivePlanInstance({ usedMB: 4000, forecast: null }))),
);
captureScreen(
  'esims/list-replacing',
  showEsims(LIST_PATH, buildActiveEsim({ replacementPending: true })),
);
captureScreen('esims/list-landed-offline', {
  ...showEsims(LIST_PATH, buildInstalledEsim()),
  act: goOffline,
});
captureScreen('esims/list-ready', {
  path: LIST_PATH,
  responses: { listEsims: { items: [buildEsim()] } },
});
captureScreen('esims/list-empty', { path: LIST_PATH });
captureScreen('esims/list-offline', { ...showEsims(LIST_PATH, midTripEsim), act: goOffline });

for (const [name, path] of Object.entries({ list: LIST_PATH, detail: DETAIL_PATH })) {
  captureScreen(`esims/${name}-loading`, { path, arrange: (api) => api.delay('listEsims') });
  captureScreen(`esims/${name}-error`, {
    path,
    arrange: (api) => api.fail('listEsims', 'timeout'),
  });
}

captureScreen('esims/detail-active', showEsims(DETAIL_PATH, midTripEsim));
captureScreen('esims/detail-ready', showEsims(DETAIL_PATH, buildEsim()));
captureScreen('esims/detail-depleted', showEsims(DETAIL_PATH, depletedEsim));
captureScreen('esims/detail-expired', showEsims(DETAIL_PATH, expiredEsim));
captureScreen('esims/detail-missing', { path: DETAIL_PATH });
captureScreen('esims/detail-offline', { ...showEsims(DETAIL_PATH, midTripEsim), act: goOffline });
captureScreen('esims/detail-chart-offline', {
  ...showEsims(DETAIL_PATH, midTripEsim),
  arrange: (api) => api.fail('getDailyUsage', 'unreachable'),
  act: goOffline,
});
captureScreen('esims/detail-past-plans', {
  ...showEsims(DETAIL_PATH, midTripEsim),
  act: ({ page }) => page.getByText(midTripEsim.iccid).scrollIntoViewIfNeeded(),
});
captureScreen('esims/detail-refund-choice', {
  ...showEsims(DETAIL_PATH, midTripEsim),
  act: ({ page, t }) => page.getByRole('button', { name: t('esims.actions.refund') }).click(),
});

captureScreen('esims/top-up', showEsims(TOP_UP_PATH, midTripEsim));
captureScreen(
  'esims/top-up-not-allowed',
  showEsims(TOP_UP_PATH, buildEsimWith(buildActivePlanInstance({ topUpAllowed: false }))),
);
captureScreen('esims/top-up-loading', {
  ...showEsims(TOP_UP_PATH, midTripEsim),
  arrange: (api) => api.delay('getTopUpOptions'),
});
captureScreen('esims/top-up-offline', { ...showEsims(TOP_UP_PATH, depletedEsim), act: goOffline });
captureScreen('esims/top-up-error', {
  ...showEsims(TOP_UP_PATH, depletedEsim),
  arrange: (api) => api.fail('getTopUpOptions', 'timeout'),
});
captureScreen('esims/top-up-no-plans', {
  path: TOP_UP_PATH,
  responses: { getTopUpOptions: buildTopUpOptions({ plans: [], suggestedPlanId: null }) },
});
