import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/use-is-app-active';
import { usePushPermission } from '@/hooks/use-push-permission';

export function usePushNotifications(): void {
  const isAppActive = useIsAppActive();
  const { refreshPermission } = usePushPermission();
  useEffect(() => {
    if (isAppActive) {
      void refreshPermission();
    }
  }, [isAppActive, refreshPermission]);
}
