import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DeleteAccount: undefined;
    }
  }
}

export const accountRoutes: RouteDefinition[] = [];
