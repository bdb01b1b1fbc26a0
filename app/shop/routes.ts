import type { RouteDefinition } from '@/lib/navigation';

import { DestinationScreen } from './destination/destination-screen';
import { TripScreen } from './trip/trip-screen';
import type { PurchaseTarget } from './use-purchase-target';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Destination: { destinationId: string } & PurchaseTarget;
      Trip: PurchaseTarget | undefined;
    }
  }
}

export const shopRoutes: RouteDefinition[] = [
  { name: 'Destination', component: DestinationScreen, path: 'destinations/:destinationId' },
  { name: 'Trip', component: TripScreen, path: 'trip' },
];
