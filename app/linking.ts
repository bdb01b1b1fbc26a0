import type { LinkingOptions } from '@react-navigation/native';

import type { LinkService } from '@/lib/device/links';
import type { RootParamList } from '@/lib/navigation';

import { stackRoutes } from './routes';

/**
 * Maps `landfall://` addresses to screens. Referral and claim links are not screens: they must
 * outlast sign-in, so their flows read them with `useIncomingLinks`.
 */
export function createLinking(
  links: LinkService,
  isSignedIn: boolean,
): LinkingOptions<RootParamList> {
  return {
    prefixes: ['landfall://'],
    getInitialURL: () => links.getInitialUrl(),
    subscribe: (listener) => links.subscribe(listener),
    config: {
      initialRouteName: isSignedIn ? 'Tabs' : 'SignIn',
      screens: {
        SignIn: 'sign-in',
        Tabs: { screens: { Shop: 'shop', MyEsims: 'esims', Refer: 'refer', Account: 'account' } },
        ...Object.fromEntries(stackRoutes.map(({ name, path }) => [name, path])),
      },
    },
  };
}
