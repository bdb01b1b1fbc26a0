import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Orders: undefined;
      OrderDetail: { orderId: string };
    }
  }
}

export const orderRoutes: RouteDefinition[] = [];
