import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIncomingLinks } from '@/hooks/use-incoming-links';
import { useAppSelector } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { parseClaimToken, pendingClaimToken } from '@/lib/claim-link';
import { selectIsSignedIn } from '@/lib/store/session';

/** Keeps the token of an opened claim link through sign-in and restarts, then opens its screen. */
export function useClaimLinks(): void {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [token, setToken] = useStoredValue(pendingClaimToken);

  useIncomingLinks((url) => {
    const linkToken = parseClaimToken(url);
    if (linkToken && linkToken === token && isSignedIn) {
      navigation.navigate('Claim', { token });
    } else if (linkToken) {
      setToken(linkToken);
    }
  });

  useEffect(() => {
    if (isSignedIn && token !== null) {
      navigation.navigate('Claim', { token });
    }
  }, [isSignedIn, navigation, token]);
}
