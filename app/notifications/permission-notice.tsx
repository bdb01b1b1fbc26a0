import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useDevice } from '@/hooks/use-device';
import { usePushPermission } from '@/hooks/use-push-permission';

/** Says that the phone shows no notifications, and offers the way to change that. */
export function PermissionNotice() {
  const { t } = useTranslation();
  const { push } = useDevice();
  const { permission, requestPermission } = usePushPermission();
  if (permission === 'granted' || permission === 'unknown') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Notice
      tone={isDenied ? 'warning' : 'neutral'}
      icon="notifications-off"
      message={t(`notifications.permission.${permission}`)}
      action={{
        label: t(isDenied ? 'notifications.permission.openSettings' : 'notifications.prompt.allow'),
        onPress: () => void (isDenied ? push.openSettings() : requestPermission()),
      }}
    />
  );
}
