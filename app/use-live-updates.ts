import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { api } from '@/lib/api';
import { subscribeToLiveUpdates } from '@/lib/api/live-updates';
import type { ServerConnection } from '@/lib/api/server-connection';
import { selectNetworkType } from '@/lib/store/connection';

/** Refetches what the server announces. The background and a network change both end a socket. */
export function useLiveUpdates(server: ServerConnection, token: string): void {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const networkType = useAppSelector(selectNetworkType);

  useEffect(() => {
    if (!isAppActive || networkType === 'none') {
      return;
    }
    return subscribeToLiveUpdates({
      openSocket: server.openLiveSocket,
      token,
      onChange: (tags) => dispatch(api.util.invalidateTags(tags)),
    });
  }, [dispatch, isAppActive, networkType, server, token]);
}
