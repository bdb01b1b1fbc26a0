import type { RouteDefinition } from '@/lib/navigation';

import { CodeScreen } from './code-screen';
import { SignInScreen } from './sign-in-screen';
import type { SentCode } from './use-code-request';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      SignInCode: SentCode;
    }
  }
}

export const signInRoutes: RouteDefinition[] = [
  { name: 'SignIn', component: SignInScreen, path: 'sign-in' },
  { name: 'SignInCode', component: CodeScreen, path: 'sign-in/code' },
];
