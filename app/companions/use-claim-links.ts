import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIncomingLinks } from '@/hooks/use-incoming-links';
import { useAppSelector } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { claimedToken, parseClaimToken, pendingClaimToken } from '@/lib/claim-link';
import { selectIsSignedIn } from '@/lib/store/session';

/** Keeps the token of an opened claim link through sign-in and restarts, then opens its screen. */
export function useClaimLinks(): void {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [token, setToken] = useStoredValue(pendingClaimToken);
  const [lastClaimedToken] = useStoredValue(claimedToken);

  useIncomingLinks((url, isLaunchLink) => {
    const linkToken = parseClaimToken(url);
    // The phone reports the launch link again after a reload, and when Android restores the task.
    const isRepeatedLaunchLink = isLaunchLink && linkToken === lastClaimedToken;
    if (!linkToken || isRepeatedLaunchLink) {
      return;
    }
    if (isSignedIn && linkToken === token) {
      // Saving an unchanged token would not run the effect below.
      navigation.navigate('ClaimByLink', { token });
    } else {
      setToken(linkToken);
    }
  });

  useEffect(() => {
    if (isSignedIn && token !== null) {
      navigation.navigate('ClaimByLink', { token });
    }
  }, [isSignedIn, navigation, token]);
}
