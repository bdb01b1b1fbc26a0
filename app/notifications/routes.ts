import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Notifications: undefined;
      AlertSettings: undefined;
    }
  }
}

export const notificationRoutes: RouteDefinition[] = [];
