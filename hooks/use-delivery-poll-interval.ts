import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './use-is-app-active';
import { useIsOnline } from './use-is-online';

const POLL_INTERVAL_MS = 3000;

/** The `pollingInterval` that covers for a lost live update: 0 unless the screen is in view. */
export function useDeliveryPollInterval(): number {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  return isFocused && isAppActive && isOnline ? POLL_INTERVAL_MS : 0;
}
