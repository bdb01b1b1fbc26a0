import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EsimDetail: { esimId: string };
      TopUp: { planInstanceId: string };
    }
  }
}

export const esimRoutes: RouteDefinition[] = [];
