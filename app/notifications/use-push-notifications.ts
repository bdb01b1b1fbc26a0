import { useEffect, useEffectEvent } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useAppStore } from '@/hooks/use-store';
import { api } from '@/lib/api';
import type { PushMessage } from '@/lib/device/push-service';
import type { PushData } from '@/lib/push-data';
import { selectIsSignedIn } from '@/lib/store/session';

import { useExpiryReminders } from './use-expiry-reminders';
import { useIconBadge } from './use-icon-badge';
import { useOpenNotification } from './use-open-notification';
import { usePushRegistration } from './use-push-registration';

/** Connects the phone's notifications to the app for as long as the user is signed in. */
export function usePushNotifications(): void {
  const { push } = useDevice();
  const store = useAppStore();
  const isAppActive = useIsAppActive();
  const { permission, refreshPermission } = usePushPermission();
  const openNotification = useOpenNotification();
  useExpiryReminders(usePushRegistration());
  useIconBadge();

  const handlePress = useEffectEvent((data: PushData) =>
    openNotification(data, data.notificationId),
  );
  const handleMessage = useEffectEvent((message: PushMessage) => {
    // The WebSocket announces the same change, but a network may block it.
    store.dispatch(api.util.invalidateTags(['notifications', 'esims', 'orders', 'credit']));
    if (permission === 'granted') {
      void push.showMessage(message);
    }
  });

  useEffect(() => push.onPress((data) => handlePress(data)), [push]);
  useEffect(() => push.onReceive((message) => handleMessage(message)), [push]);

  useEffect(() => {
    if (isAppActive) {
      void refreshPermission();
    }
  }, [isAppActive, refreshPermission]);

  useEffect(
    () => () => {
      // The hook also unmounts when the app closes, and the reminders must outlast that.
      if (!selectIsSignedIn(store.getState())) {
        void push.clearAll();
      }
    },
    [push, store],
  );
}
