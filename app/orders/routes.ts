import type { RouteDefinition } from '@/lib/navigation';

import { OrderDetailScreen } from './order-detail-screen';
import { OrdersScreen } from './orders-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Orders: undefined;
      OrderDetail: { orderId: string };
    }
  }
}

export const orderRoutes: RouteDefinition[] = [
  { name: 'Orders', component: OrdersScreen, path: 'orders' },
  { name: 'OrderDetail', component: OrderDetailScreen, path: 'orders/:orderId' },
];
