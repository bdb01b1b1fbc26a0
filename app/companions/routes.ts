import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Companions: undefined;
      CompanionDetail: { companionId: string };
      CompanionHandover: { orderId: string };
    }
  }
}

export const companionRoutes: RouteDefinition[] = [];
