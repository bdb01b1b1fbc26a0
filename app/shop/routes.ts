import type { RouteDefinition } from '@/lib/navigation';

import { DestinationScreen } from './destination/destination-screen';
import { TripScreen } from './trip/trip-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `esimId` is the eSIM that the purchase started from. */
      Destination: { destinationId: string; esimId?: string };
      Trip: { esimId?: string } | undefined;
    }
  }
}

export const shopRoutes: RouteDefinition[] = [
  { name: 'Destination', component: DestinationScreen, path: 'destinations/:destinationId' },
  { name: 'Trip', component: TripScreen, path: 'trip' },
];
