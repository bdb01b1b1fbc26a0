import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakeServices } from '@/dev/device/fake-services';
import { EUROPE, GLOBAL, SOUTH_KOREA, TURKEY } from '@/dev/fixtures/catalog';
import {
  buildActiveEsim,
  buildActivePlanInstance,
  buildEsim,
  buildInstalledEsim,
  buildPlanInstance,
} from '@/dev/fixtures/esims';
import { COMPANION_ID, createId, ESIM_ID } from '@/dev/fixtures/ids';
import { buildPreparingOrder } from '@/dev/fixtures/orders';
import { offsetNow } from '@/dev/fixtures/time';
import type { EsimResponse } from '@/lib/api';

import { captureScreen } from './capture-screen';

function showEsim(path: string, esim: EsimResponse) {
  return { path, responses: { listEsims: { items: [esim] } } };
}

const showGuide = (esim = buildEsim()) => showEsim(`/install/${ESIM_ID}`, esim);
const showArrival = (esim = buildInstalledEsim()) => showEsim(`/arrival/${ESIM_ID}`, esim);
const showTroubleshooter = (esim = buildActiveEsim()) => showEsim('/troubleshooter', esim);
const showReinstall = (esim = buildActiveEsim()) => showEsim(`/reinstall/${ESIM_ID}`, esim);

const companionEsim = buildEsim({
  companion: { id: COMPANION_ID, name: 'Maximiliane von Hohenberg-Schönau' },
});

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

function selectMethod(page: Page, t: TFunction, method: 'oneTap' | 'qr' | 'manual') {
  return page.getByRole('tab', { name: t(`install.methods.${method}`) }).click();
}

function scrollToSteps(page: Page, t: TFunction) {
  return page
    .getByRole('heading', { name: t('install.phones.stepsFor') })
    .evaluate((heading) => heading.scrollIntoView());
}

async function goOffline(page: Page) {
  await page.evaluate(() => window.fakeServices.network.setType('none'));
}

async function skipChecks(page: Page, t: TFunction, settingCount: number) {
  await pressButton(page, t('install.troubleshooter.next.coverage'));
  for (let index = 0; index < settingCount; index++) {
    await pressButton(page, t('install.troubleshooter.next.setting'));
  }
}

function configureSamsung({ esimInstaller }: FakeServices) {
  Object.assign(esimInstaller.phone, {
    platform: 'android',
    osVersion: '14',
    manufacturer: 'samsung',
  });
}

function configurePixel({ esimInstaller }: FakeServices) {
  Object.assign(esimInstaller.phone, { platform: 'android', osVersion: '15' });
}

captureScreen('install/one-tap', {
  ...showGuide(),
  configureDevice: ({ network }) => network.setType('cellular'),
});

captureScreen('install/one-tap-opened', {
  ...showGuide(),
  act: ({ page, t }) => pressButton(page, t('install.oneTap.install')),
});

captureScreen('install/one-tap-failed', {
  ...showGuide(),
  configureDevice: configurePixel,
  async act({ page, t }) {
    await pressButton(page, t('install.oneTap.install'));
    await pressButton(page, t('install.oneTap.opened.no'));
  },
});

captureScreen('install/one-tap-unavailable', {
  ...showGuide(),
  configureDevice: ({ esimInstaller }) => Object.assign(esimInstaller.phone, { osVersion: '16.7' }),
  act: ({ page, t }) => selectMethod(page, t, 'oneTap'),
});

captureScreen('install/warnings', {
  ...showGuide(
    buildEsim({
      planInstances: [
        buildPlanInstance({ destination: TURKEY, installBeforeTravel: true }),
        buildPlanInstance({ id: createId(201), destination: EUROPE }),
      ],
    }),
  ),
  async act({ page, t }) {
    await page.getByText(t('install.notices.home.title')).waitFor();
    await goOffline(page);
  },
});

captureScreen('install/qr', { ...showGuide(), act: ({ page, t }) => selectMethod(page, t, 'qr') });

captureScreen('install/qr-companion', showGuide(companionEsim));

captureScreen('install/manual', {
  ...showGuide(),
  async act({ page, t }) {
    await selectMethod(page, t, 'manual');
    await pressButton(page, t('common.copyNamed', { name: t('install.details.smdpAddress') }));
  },
});

captureScreen('install/manual-android', {
  ...showGuide(
    buildEsim({
      smdpAddress: 'consumer-provisioning.rsp.example.com',
      activationCode: '04386AGYFTA74Y8F3F815A1B2C3D4E5F',
      confirmationCodeRequired: true,
      confirmationCode: '482913',
      apn: 'globaldata',
    }),
  ),
  configureDevice: configurePixel,
  act: ({ page, t }) => selectMethod(page, t, 'manual'),
});

for (const [name, configureDevice] of [
  ['iphone', undefined],
  ['pixel', configurePixel],
  ['samsung', configureSamsung],
] as const) {
  captureScreen(`install/steps-${name}`, {
    ...showGuide(),
    configureDevice,
    async act({ page, t }) {
      await selectMethod(page, t, 'manual');
      await scrollToSteps(page, t);
    },
  });
}

captureScreen('install/phone-picker', {
  ...showGuide(),
  act: ({ page, t }) =>
    pressButton(page, t('install.phones.change', { phone: t('install.phones.iphone.name') })),
});

captureScreen('install/already-installed', showGuide(buildInstalledEsim()));

captureScreen('install/replacing', showGuide(buildEsim({ replacementPending: true })));

captureScreen('install/invalid-details', showGuide(buildEsim({ activationCode: 'K2\n4HQ' })));

captureScreen('install/missing', { path: `/install/${ESIM_ID}` });

captureScreen('install/loading', { ...showGuide(), arrange: (api) => api.delay('listEsims') });

captureScreen('install/error', { ...showGuide(), arrange: (api) => api.setReachable(false) });

captureScreen('install/errors', {
  ...showEsim(`/install/${ESIM_ID}/help`, buildEsim()),
  act: ({ page, t }) => pressButton(page, t('install.errors.codeUsed.message')),
});

captureScreen('install/preparing-card', {
  path: '/esims',
  responses: {
    listOrders: {
      items: [
        buildPreparingOrder({ paidAt: offsetNow({ minutes: -7 }) }),
        buildPreparingOrder({ id: createId(301), assigneeName: 'Mia' }),
      ],
      nextCursor: null,
    },
  },
});

captureScreen('install/arrival', showArrival());

captureScreen('install/arrival-connected', {
  ...showArrival(buildActiveEsim()),
  configureDevice: configurePixel,
});

captureScreen('install/arrival-not-installed', showArrival(buildEsim()));

captureScreen('install/arrival-ticked', {
  ...showArrival(buildInstalledEsim({ apn: 'globaldata' })),
  configureDevice: configureSamsung,
  async act({ page, t }) {
    await page.getByRole('checkbox', { name: t('install.stepTitles.enableLine') }).click();
    await page.getByRole('checkbox', { name: t('install.stepTitles.selectData') }).click();
    await scrollToSteps(page, t);
  },
});

captureScreen('install/compatibility-yes', { path: '/compatibility', isSignedIn: false });

captureScreen('install/compatibility-no', {
  path: '/compatibility',
  configureDevice: ({ esimInstaller }) =>
    Object.assign(esimInstaller.phone, {
      platform: 'android',
      osVersion: '8.0.0',
      modelName: 'Moto G5',
    }),
});

captureScreen('install/compatibility-unknown', {
  path: '/compatibility',
  configureDevice: ({ esimInstaller }) =>
    Object.assign(esimInstaller.phone, { modelId: 'iPad13,2', modelName: 'iPad Air' }),
});

captureScreen('install/troubleshooter-choice', {
  path: '/troubleshooter',
  responses: { listEsims: { items: [buildActiveEsim(), { ...companionEsim, id: createId(101) }] } },
});

captureScreen('install/troubleshooter-depleted', {
  ...showTroubleshooter(
    buildActiveEsim({
      status: 'depleted',
      planInstances: [buildActivePlanInstance({ state: 'depleted', usedMB: 10_000 })],
    }),
  ),
  async act({ page, t }) {
    await page.getByRole('button', { name: t('install.troubleshooter.getData') }).waitFor();
    await goOffline(page);
  },
});

captureScreen('install/troubleshooter-one-country', showTroubleshooter());

captureScreen(
  'install/troubleshooter-coverage',
  showTroubleshooter(
    buildInstalledEsim({ planInstances: [buildPlanInstance({ destination: GLOBAL })] }),
  ),
);

captureScreen('install/troubleshooter-setting', {
  ...showTroubleshooter(),
  act: ({ page, t }) => skipChecks(page, t, 0),
});

captureScreen('install/troubleshooter-support', {
  ...showTroubleshooter(),
  act: ({ page, t }) => skipChecks(page, t, 6),
});

captureScreen(
  'install/reinstall',
  showReinstall(
    buildActiveEsim({
      planInstances: [
        buildActivePlanInstance(),
        buildPlanInstance({ id: createId(201), destination: SOUTH_KOREA, dataMB: 5000 }),
      ],
    }),
  ),
);

captureScreen('install/reinstall-limit', showReinstall(buildActiveEsim({ replacementsLeft: 0 })));

captureScreen('install/reinstall-confirm', {
  ...showReinstall(),
  configureDevice: ({ network }) => network.setType('cellular'),
  act: ({ page, t }) => pressButton(page, t('install.reinstall.start')),
});

captureScreen('install/reinstall-offline', {
  ...showReinstall(),
  async act({ page, t }) {
    await page.getByRole('button', { name: t('install.reinstall.start') }).waitFor();
    await goOffline(page);
  },
});
