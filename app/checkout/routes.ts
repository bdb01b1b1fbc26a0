import type { RouteDefinition } from '@/lib/navigation';

import { PaymentResultScreen } from './payment-result-screen';
import { ReviewScreen } from './review-screen';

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
      /** `esimId` is the eSIM that the purchase started from, which a retry needs. */
      PaymentResult: { orderId: string; esimId?: string };
    }
  }
}

export const checkoutRoutes: RouteDefinition[] = [
  { name: 'Review', component: ReviewScreen, path: 'review/:destinationId/:planId' },
  { name: 'PaymentResult', component: PaymentResultScreen, path: 'payments/:orderId' },
];
