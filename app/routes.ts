import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RouteDefinition } from '@/lib/navigation';

import { accountRoutes } from './account/routes';
import { checkoutRoutes } from './checkout/routes';
import { companionRoutes } from './companions/routes';
import { esimRoutes } from './esims/routes';
import { helpRoutes } from './help/routes';
import { installRoutes } from './install/routes';
import { notificationRoutes } from './notifications/routes';
import { orderRoutes } from './orders/routes';
import { shopRoutes } from './shop/routes';
import type { TabParamList } from './tabs';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
    }
  }
}

/** The screens that open on top of the tabs. */
export const stackRoutes: RouteDefinition[] = [
  ...shopRoutes,
  ...checkoutRoutes,
  ...installRoutes,
  ...esimRoutes,
  ...notificationRoutes,
  ...companionRoutes,
  ...orderRoutes,
  ...accountRoutes,
  ...helpRoutes,
];
