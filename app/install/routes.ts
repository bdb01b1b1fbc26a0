import type { RouteDefinition } from '@/lib/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InstallGuide: { esimId: string };
      Compatibility: undefined;
      Arrival: { esimId: string };
      Troubleshooter: { esimId?: string } | undefined;
      Reinstall: { esimId: string };
    }
  }
}

export const installRoutes: RouteDefinition[] = [];
