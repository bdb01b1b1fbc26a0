import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { useAsyncAction } from '@/hooks/use-async-action';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useStoredValue } from '@/hooks/use-stored-value';
import { defineStoredValue } from '@/lib/store/stored-values';

import { PromptCard } from './prompt-card';

const isPushPromptDismissed = defineStoredValue({
  key: 'isPushPromptDismissed',
  scope: 'user',
  schema: v.boolean(),
  defaultValue: false,
});

/** Gives the reason before the system asks for permission. Renders nothing once it is answered. */
export function PushPermissionPrompt() {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const [isDismissed, setIsDismissed] = useStoredValue(isPushPromptDismissed);
  const permissionRequest = useAsyncAction(requestPermission);
  if (permission !== 'notAsked' || isDismissed) {
    return null;
  }
  return (
    <PromptCard
      icon="notifications"
      title={t('notifications.prompt.title')}
      message={t('notifications.prompt.reason')}
      accept={{
        label: t('notifications.prompt.allow'),
        isLoading: permissionRequest.isRunning,
        onPress: permissionRequest.run,
      }}
      decline={{ label: t('notifications.prompt.dismiss'), onPress: () => setIsDismissed(true) }}
    />
  );
}
