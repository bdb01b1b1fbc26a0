import type { RouteDefinition } from '@/lib/navigation';

import { AlertSettingsScreen } from './alert-settings-screen';
import { NotificationsScreen } from './notifications-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
      AlertSettings: undefined;
    }
  }
}

export const notificationRoutes: RouteDefinition[] = [
  { name: 'Notifications', component: NotificationsScreen, path: 'notifications' },
  { name: 'AlertSettings', component: AlertSettingsScreen, path: 'notifications/settings' },
];
