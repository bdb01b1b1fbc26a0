import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as v from 'valibot';

import { useAsyncAction } from '@/hooks/use-async-action';
import { usePushPermission } from '@/hooks/use-push-permission';
import { useStoredValue } from '@/hooks/use-stored-value';
import { defineStoredValue } from '@/lib/store/stored-values';

import { Button } from './ui/button';
import { Card } from './ui/card';
import { IconTile } from './ui/icon-tile';
import { Text } from './ui/text';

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
  const request = useAsyncAction(requestPermission);
  if (permission !== 'notAsked' || isDismissed) {
    return null;
  }
  return (
    <Card className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon="notifications" tone="accent" />
        <View className="flex-1">
          <Text weight="bold">{t('notifications.prompt.title')}</Text>
          <Text variant="caption" color="muted">
            {t('notifications.prompt.reason')}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          label={t('notifications.prompt.allow')}
          isLoading={request.isRunning}
          onPress={request.run}
          className="grow"
        />
        <Button
          size="small"
          variant="secondary"
          label={t('notifications.prompt.dismiss')}
          onPress={() => setIsDismissed(true)}
          className="grow"
        />
      </View>
    </Card>
  );
}
