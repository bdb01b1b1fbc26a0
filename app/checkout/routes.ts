import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Review: {
        destinationId: string;
        planId: string;
        esimId?: string;
        topUpPlanInstanceId?: string;
        assigneeId?: string;
      };
      PaymentResult: { orderId: string };
    }
  }
}

export const checkoutRoutes: RouteDefinition[] = [];
