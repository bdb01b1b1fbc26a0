import type { RouteDefinition } from '@/lib/navigation';

import { EsimDetailScreen } from './esim-detail-screen';
import { TopUpScreen } from './top-up-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EsimDetail: { esimId: string };
      TopUp: { planInstanceId: string };
    }
  }
}

export const esimRoutes: RouteDefinition[] = [
  { name: 'EsimDetail', component: EsimDetailScreen, path: 'esims/:esimId' },
  { name: 'TopUp', component: TopUpScreen, path: 'top-up/:planInstanceId' },
];
