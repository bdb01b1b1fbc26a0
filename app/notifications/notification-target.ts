import type { NotificationKind } from '@/lib/api';
import type { RootParamList, RouteName } from '@/lib/navigation';

/** The fields that a push's data and a notification in the list share. */
export interface NotificationSubject {
  kind: NotificationKind;
  esimId?: string | null;
  planInstanceId?: string | null;
  orderId?: string | null;
}

type Target = { [Name in RouteName]: { name: Name; params: RootParamList[Name] } }[RouteName];

const LIST_TARGET: Target = { name: 'Notifications', params: undefined };

/** Returns the screen that a press opens: the list, when the id that its kind needs is missing. */
export function getNotificationTarget(subject: NotificationSubject): Target {
  const { kind, esimId, planInstanceId, orderId } = subject;
  switch (kind) {
    case 'usageThreshold':
    case 'planDepleted':
    case 'planExpiring':
      return planInstanceId ? { name: 'TopUp', params: { planInstanceId } } : LIST_TARGET;
    case 'esimReady':
    case 'profileReplaced':
      return esimId ? { name: 'InstallGuide', params: { esimId } } : LIST_TARGET;
    case 'planAdded':
    case 'planStarted':
    case 'companionPlanRefunded':
      return esimId ? { name: 'EsimDetail', params: { esimId } } : LIST_TARGET;
    case 'orderRefunded':
    case 'latePaymentReturned':
      return orderId ? { name: 'OrderDetail', params: { orderId } } : LIST_TARGET;
    case 'companionClaimed':
      return { name: 'Companions', params: undefined };
    case 'referralCredited':
    case 'referralReversed':
      return { name: 'Tabs', params: { screen: 'Refer' } };
  }
}
