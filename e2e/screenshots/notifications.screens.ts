import { buildActiveEsim } from '@/dev/fixtures/esims';
import { createId } from '@/dev/fixtures/ids';
import { offsetNow } from '@/dev/fixtures/time';
import { buildNotification, buildNotificationPage } from '@/dev/fixtures/usage';

import { captureScreen } from './capture-screen';

const LIST_PATH = '/notifications';
const SETTINGS_PATH = '/notifications/settings';

const READ_NOTIFICATIONS = [
  ['referralCredited', 'You earned €3.00', 'A friend placed a first order.'],
  ['planStarted', 'Japan plan started', 'You have 10 GB for 30 days.'],
  [
    'esimReady',
    'For Maximiliane: Your eSIM is ready',
    'Install it over Wi-Fi before you travel. St. Vincent & Grenadines starts when you arrive.',
  ],
  ['planDepleted', 'Turkey data used up', 'This plan has no data left.'],
] as const;

const responses = {
  listEsims: { items: [buildActiveEsim()] },
  listNotifications: buildNotificationPage([
    buildNotification(),
    ...READ_NOTIFICATIONS.map(([kind, title, body], index) =>
      buildNotification({
        id: createId(501 + index),
        kind,
        title,
        body,
        createdAt: offsetNow({ days: -3 - index * 9 }),
        readAt: offsetNow(),
      }),
    ),
  ]),
};

captureScreen('notifications/list', {
  path: LIST_PATH,
  responses,
  configureDevice: (services) => void (services.push.isPermitted = true),
});
captureScreen('notifications/list-empty', { path: LIST_PATH });
captureScreen('notifications/list-loading', {
  path: LIST_PATH,
  arrange: (api) => api.delay('listNotifications'),
});
captureScreen('notifications/list-error', {
  path: LIST_PATH,
  arrange: (api) => api.setReachable(false),
});

captureScreen('notifications/settings-denied', {
  path: SETTINGS_PATH,
  responses,
  configureDevice: (services) => void (services.push.grantsPermission = false),
  act: ({ page, t }) => page.getByRole('button', { name: t('notifications.prompt.allow') }).click(),
});
captureScreen('notifications/settings-save-failed', {
  path: SETTINGS_PATH,
  arrange: (api) => api.fail('updateAlertSettings', 'unreachable'),
  configureDevice: (services) => void (services.push.isPermitted = true),
  act: ({ page }) => page.getByRole('checkbox').first().click(),
});
captureScreen('notifications/settings-loading', {
  path: SETTINGS_PATH,
  arrange: (api) => api.delay('getAlertSettings'),
});
captureScreen('notifications/settings-error', {
  path: SETTINGS_PATH,
  arrange: (api) => api.setReachable(false),
  configureDevice: (services) => void (services.push.isPermitted = true),
});
