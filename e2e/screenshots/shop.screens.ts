import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildPlan, GLOBAL } from '@/dev/fixtures/catalog';
import { buildWaitingCompanion } from '@/dev/fixtures/companions';
import { buildEsim } from '@/dev/fixtures/esims';
import { buildReturningUser } from '@/dev/fixtures/user';

import { captureScreen } from './capture-screen';

interface Context {
  page: Page;
  t: TFunction;
}

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong on our side.' };

function searchShop(query: string) {
  return ({ page }: Context) => page.getByRole('searchbox').fill(query);
}

async function goOffline({ page }: Context) {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

function openEstimate({ page, t }: Context) {
  return page.getByRole('button', { name: t('shop.estimate.title') }).click();
}

async function pickCountries({ page, t }: Context, names: string[]) {
  await page.getByRole('button', { name: t('shop.trip.addCountries') }).click();
  for (const name of names) {
    await page.getByRole('dialog').getByRole('searchbox').fill(name);
    await page.getByRole('checkbox').first().click();
  }
}

function planTrip(...names: string[]) {
  return async ({ page, t }: Context) => {
    await pickCountries({ page, t }, names);
    await page.getByRole('button', { name: t('common.close') }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  };
}

function scrollToText({ page }: Context, text: string) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView());
}

captureScreen('shop/countries', { path: '/shop' });

captureScreen('shop/regions', {
  path: '/shop?esimId=1',
  responses: { getMe: buildReturningUser() },
  act: ({ page, t }) => page.getByRole('tab', { name: t('shop.segments.regional') }).click(),
});

captureScreen('shop/loading', { path: '/shop', arrange: (api) => api.delay('listDestinations') });

captureScreen('shop/empty', { path: '/shop', responses: { listDestinations: { items: [] } } });

captureScreen('shop/error', {
  path: '/shop',
  arrange: (api) => api.refuse('listDestinations', 500, SERVER_ERROR),
});

captureScreen('shop/offline', { path: '/shop', act: goOffline });

captureScreen('shop/search', { path: '/shop', act: searchShop('Bosnia') });

captureScreen('shop/search-trip', { path: '/shop', act: searchShop('Turkey and Greece') });

captureScreen('shop/search-no-match', { path: '/shop', act: searchShop('Narnia') });

captureScreen('shop/destination', {
  path: '/destinations/jp',
  act: ({ page }) => page.getByRole('radio').nth(1).click(),
});

captureScreen('shop/destination-best-value', {
  path: '/destinations/jp',
  act: ({ page }) => page.getByRole('radio').last().click(),
});

captureScreen('shop/destination-long-name', { path: '/destinations/vc' });

captureScreen('shop/destination-region', { path: '/destinations/europe' });

captureScreen('shop/destination-facts', {
  path: '/destinations/tr',
  act: (context) => scrollToText(context, context.t('shop.facts.title')),
});

captureScreen('shop/destination-coverage', {
  path: '/destinations/europe',
  act: ({ page, t }) => page.getByText(t('shop.coverage.open')).click(),
});

captureScreen('shop/destination-loading', {
  path: '/destinations/ch',
  arrange: (api) => api.delay('listPlans'),
});

captureScreen('shop/destination-empty', {
  path: '/destinations/global',
  responses: { listPlans: { items: [] } },
});

captureScreen('shop/destination-error', {
  path: '/destinations/us',
  arrange: (api) => api.refuse('listPlans', 500, SERVER_ERROR),
});

captureScreen('shop/destination-offline', { path: '/destinations/gb', act: goOffline });

captureScreen('shop/estimate', { path: '/destinations/jp', act: openEstimate });

captureScreen('shop/estimate-too-large', {
  path: '/destinations/jp',
  async act({ page, t }) {
    await openEstimate({ page, t });
    for (const habit of ['social', 'videoCalls', 'video', 'hotspot'] as const) {
      const name = t(`shop.estimate.habits.${habit}`);
      await page
        .getByRole('checkbox')
        .filter({ has: page.getByText(name, { exact: true }) })
        .click();
    }
  },
});

captureScreen('shop/trip-empty', { path: '/trip' });

captureScreen('shop/trip-picker', {
  path: '/trip',
  act: (context) => pickCountries(context, ['Turkey', 'Greece']),
});

captureScreen('shop/trip', { path: '/trip', act: planTrip('Turkey', 'Greece') });

captureScreen('shop/trip-results', {
  path: '/trip',
  async act(context) {
    await planTrip('Turkey', 'Belgium', 'Austria')(context);
    await scrollToText(context, context.t('shop.trip.singleSection'));
  },
});

captureScreen('shop/trip-uncovered', { path: '/trip', act: planTrip('Japan', 'North Korea') });

captureScreen('shop/trip-too-large', {
  path: '/trip',
  responses: { listPlans: { items: [buildPlan({ dataMB: 1000 }, GLOBAL)] } },
  act: planTrip('Austria', 'Brazil'),
});

captureScreen('shop/trip-loading', {
  path: '/trip',
  arrange: (api) => api.delay('listPlans'),
  act: planTrip('Turkey', 'Greece'),
});

captureScreen('shop/trip-error', {
  path: '/trip',
  arrange: (api) => api.refuse('listPlans', 500, SERVER_ERROR),
  act: planTrip('Turkey', 'Greece'),
});

const CHECKLIST_PATH = '/checklist/jp,kr/jp-10gb-30d,kr-3gb-15d';

const checklistWithCompanion = {
  responses: {
    listEsims: { items: [buildEsim()] },
    listCompanions: { items: [buildWaitingCompanion()] },
  },
  act: ({ page }: Context) => page.getByRole('checkbox', { name: 'Mia' }).click(),
};

captureScreen('shop/checklist', { path: CHECKLIST_PATH, ...checklistWithCompanion });

captureScreen('shop/checklist-complete', {
  path: '/checklist/jp/jp-10gb-30d',
  ...checklistWithCompanion,
});

captureScreen('shop/checklist-loading', {
  path: CHECKLIST_PATH,
  arrange: (api) => api.delay('listPlans'),
});

captureScreen('shop/checklist-offline', { path: CHECKLIST_PATH, act: goOffline });
