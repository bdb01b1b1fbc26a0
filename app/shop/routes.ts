import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `esimId` is the eSIM that the purchase started from. */
      Destination: { destinationId: string; esimId?: string };
    }
  }
}

export const shopRoutes: RouteDefinition[] = [];
