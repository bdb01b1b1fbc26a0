import type { RouteDefinition } from '@/lib/navigation';

import { ChecklistScreen } from './checklist/checklist-screen';
import { DestinationScreen } from './destination/destination-screen';
import { TripScreen } from './trip/trip-screen';
import type { PurchaseTarget } from './use-purchase-target';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Destination: { destinationId: string } & PurchaseTarget;
      Trip: PurchaseTarget | undefined;
      /** Both lists are comma-separated. */
      PlanChecklist: { destinationIds: string; planIds: string } & PurchaseTarget;
    }
  }
}

export const shopRoutes: RouteDefinition[] = [
  { name: 'Destination', component: DestinationScreen, path: 'destinations/:destinationId' },
  { name: 'Trip', component: TripScreen, path: 'trip' },
  { name: 'PlanChecklist', component: ChecklistScreen, path: 'checklist/:destinationIds/:planIds' },
];
