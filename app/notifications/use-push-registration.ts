import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/use-device';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRegisterPushTokenMutation, type PushTokenRequest } from '@/lib/api';

/**
 * Sends the push token to the server whenever the app or its connection comes back, because the
 * system can replace it. Returns the latest registration that the server has confirmed.
 */
export function usePushRegistration(): PushTokenRequest | undefined {
  const { t } = useTranslation();
  const { push } = useDevice();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const [registerPushToken] = useRegisterPushTokenMutation();
  const [registration, setRegistration] = useState<PushTokenRequest>();

  useEffect(() => {
    let isCurrent = true;
    async function registerPhone(): Promise<void> {
      await push.createChannels(t('notifications.channels', { returnObjects: true }));
      if (!isAppActive || !isOnline) {
        return;
      }
      const pushTokenRequest = await push.register();
      if (!isCurrent) {
        return;
      }
      const { error } = await registerPushToken({ pushTokenRequest });
      if (isCurrent && !error) {
        setRegistration(pushTokenRequest);
      }
    }
    // A phone without Google's services has no token. It still gets the in-app alerts.
    registerPhone().catch((error) => console.warn('Obtaining the push token failed.', error));
    return () => {
      isCurrent = false;
    };
  }, [isAppActive, isOnline, push, registerPushToken, t]);

  return registration;
}
