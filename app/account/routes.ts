import type { RouteDefinition } from '@/lib/navigation';

import { DeleteAccountScreen } from './deletion/delete-account-screen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DeleteAccount: undefined;
    }
  }
}

export const accountRoutes: RouteDefinition[] = [
  { name: 'DeleteAccount', component: DeleteAccountScreen, path: 'delete-account' },
];
