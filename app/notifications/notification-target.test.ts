import { getNotificationTarget } from './notification-target';

const IDS = { esimId: 'esim', planInstanceId: 'plan', orderId: 'order' };

test.each([
  ['usageThreshold', 'TopUp', { planInstanceId: 'plan' }],
  ['planDepleted', 'TopUp', { planInstanceId: 'plan' }],
  ['planExpiring', 'TopUp', { planInstanceId: 'plan' }],
  ['esimReady', 'InstallGuide', { esimId: 'esim' }],
  ['profileReplaced', 'InstallGuide', { esimId: 'esim' }],
  ['planAdded', 'EsimDetail', { esimId: 'esim' }],
  ['planStarted', 'EsimDetail', { esimId: 'esim' }],
  ['companionPlanRefunded', 'EsimDetail', { esimId: 'esim' }],
  ['orderRefunded', 'OrderDetail', { orderId: 'order' }],
  ['latePaymentReturned', 'OrderDetail', { orderId: 'order' }],
  ['companionClaimed', 'Companions', undefined],
  ['referralCredited', 'Tabs', { screen: 'Refer' }],
  ['referralReversed', 'Tabs', { screen: 'Refer' }],
] as const)('%s opens %s', (kind, name, params) => {
  expect(getNotificationTarget({ kind, ...IDS })).toEqual({ name, params });
});

test('opens the list when the id is missing', () => {
  expect(getNotificationTarget({ kind: 'planDepleted' }).name).toBe('Notifications');
});
