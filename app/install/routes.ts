import type { RouteDefinition } from '@/lib/navigation';

import { ArrivalScreen } from './arrival/arrival-screen';
import { CompatibilityScreen } from './compatibility/compatibility-screen';
import { InstallGuideScreen } from './guide/install-guide-screen';
import { InstallErrorsScreen } from './recovery/install-errors-screen';
import { ReinstallScreen } from './recovery/reinstall-screen';
import { TroubleshooterScreen } from './recovery/troubleshooter-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      InstallGuide: { esimId: string };
      InstallErrors: { esimId: string };
      Compatibility: undefined;
      Arrival: { esimId: string };
      Troubleshooter: { esimId?: string } | undefined;
      Reinstall: { esimId: string };
    }
  }
}

export const installRoutes: RouteDefinition[] = [
  { name: 'InstallGuide', component: InstallGuideScreen, path: 'install/:esimId' },
  { name: 'InstallErrors', component: InstallErrorsScreen, path: 'install/:esimId/help' },
  { name: 'Compatibility', component: CompatibilityScreen, path: 'compatibility', isPublic: true },
  { name: 'Arrival', component: ArrivalScreen, path: 'arrival/:esimId' },
  {
    name: 'Troubleshooter',
    component: TroubleshooterScreen,
    path: 'troubleshooter',
    isPublic: true,
  },
  { name: 'Reinstall', component: ReinstallScreen, path: 'reinstall/:esimId' },
];
