import type { RouteDefinition } from '@/lib/navigation';

import { ClaimScreen } from './claim-screen';
import { CompanionDetailScreen } from './companion-detail-screen';
import { CompanionsScreen } from './companions-screen';
import { HandoverScreen } from './handover-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Companions: undefined;
      CompanionDetail: { companionId: string };
      CompanionHandover: { orderId: string };
      ClaimByLink: { token: string };
      /** Claims an eSIM that waits for the user's number, without its link. */
      ClaimById: { claimId: string };
    }
  }
}

export const companionRoutes: RouteDefinition[] = [
  { name: 'Companions', component: CompanionsScreen, path: 'companions' },
  { name: 'CompanionDetail', component: CompanionDetailScreen, path: 'companions/:companionId' },
  { name: 'CompanionHandover', component: HandoverScreen, path: 'handovers/:orderId' },
  { name: 'ClaimByLink', component: ClaimScreen, path: 'claim-links/:token' },
  { name: 'ClaimById', component: ClaimScreen, path: 'claims/:claimId' },
];
