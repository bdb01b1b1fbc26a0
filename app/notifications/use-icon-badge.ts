import { useEffect } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useUnreadCount } from '@/hooks/use-unread-count';

/** Shows the number of unread notifications on the app's icon. */
export function useIconBadge(): void {
  const { push } = useDevice();
  const unreadCount = useUnreadCount();
  // A push may have changed the badge in the background, so each return sets it again.
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) {
      void push.setBadgeCount(unreadCount);
    }
  }, [isAppActive, push, unreadCount]);
}
