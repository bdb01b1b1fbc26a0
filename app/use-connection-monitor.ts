import { useEffect, useRef } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { api, useGetConfigQuery } from '@/lib/api';
import { PUBLIC_TAGS, USER_TAGS } from '@/lib/api/tags';
import { selectConnectionStatus, setNetworkType } from '@/lib/store/connection';

const PROBE_INTERVAL_MS = 3000;
const MIN_REFRESH_INTERVAL_MS = 10_000;

/** Tracks the connection, and refreshes the visible data when it, or the app, comes back. */
export function useConnectionMonitor(): void {
  const dispatch = useAppDispatch();
  const { network } = useDevice();
  const status = useAppSelector(selectConnectionStatus);
  const isAppActive = useIsAppActive();
  const canRefresh = isAppActive && status === 'online';
  const wasInterruptedRef = useRef(false);
  const lastRefreshTimeRef = useRef(0);

  useEffect(() => network.subscribe((type) => dispatch(setNetworkType(type))), [dispatch, network]);

  // Any answer to this small request marks the server as reachable again.
  useGetConfigQuery(undefined, {
    pollingInterval: isAppActive && status === 'serverUnreachable' ? PROBE_INTERVAL_MS : 0,
  });

  useEffect(() => {
    if (!canRefresh) {
      wasInterruptedRef.current = true;
      return;
    }
    if (!wasInterruptedRef.current) {
      return;
    }
    // One route that keeps failing changes the status on every refresh, which must not loop.
    const delayMs = lastRefreshTimeRef.current + MIN_REFRESH_INTERVAL_MS - Date.now();
    const timer = setTimeout(
      () => {
        wasInterruptedRef.current = false;
        lastRefreshTimeRef.current = Date.now();
        dispatch(api.util.invalidateTags([...USER_TAGS, ...PUBLIC_TAGS]));
      },
      Math.max(delayMs, 0),
    );
    return () => clearTimeout(timer);
  }, [canRefresh, dispatch]);
}
