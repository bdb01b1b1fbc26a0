import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Toggle } from '@/components/ui/toggle';
import { useNow } from '@/hooks/use-now';
import { api, type AlertSettings } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';

import { NotificationRow } from './notification-row';
import { PermissionNotice } from './permission-notice';
import { ThresholdPicker } from './threshold-picker';
import { useAlertSettings } from './use-alert-settings';

const RECENT_COUNT = 3;

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const { query, draft, saveError, saveSettings } = useAlertSettings();
  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <PermissionNotice />
      <QueryContent query={query} skeleton={<SettingsSkeleton />}>
        {(savedSettings) => (
          <>
            <SettingsForm settings={draft ?? savedSettings} onChange={saveSettings} />
            {saveError !== undefined && (
              <Notice
                tone="danger"
                title={t('notifications.settings.saveFailed')}
                message={getErrorMessage(saveError, t)}
              />
            )}
            <RecentNotifications />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

interface SettingsFormProps {
  settings: AlertSettings;
  onChange: (settings: AlertSettings) => void;
}

function SettingsForm({ settings, onChange }: SettingsFormProps) {
  const { t } = useTranslation();
  const pushLabel = t('notifications.settings.push');
  return (
    <>
      <ListGroup>
        <ListRow
          icon="notifications"
          title={pushLabel}
          subtitle={t(
            `notifications.settings.${settings.pushEnabled ? 'pushDescription' : 'pushOff'}`,
          )}
          trailing={
            <Toggle
              label={pushLabel}
              value={settings.pushEnabled}
              onChange={(pushEnabled) => onChange({ ...settings, pushEnabled })}
            />
          }
        />
      </ListGroup>
      <SectionLabel>{t('notifications.settings.thresholds')}</SectionLabel>
      <ThresholdPicker
        thresholds={settings.thresholds}
        onChange={(thresholds) => onChange({ ...settings, thresholds })}
      />
    </>
  );
}

function RecentNotifications() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { data } = api.endpoints.notificationPages.useInfiniteQueryState();
  const notifications = data?.pages[0]?.items ?? [];
  if (notifications.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('notifications.settings.recent')}</SectionLabel>
      <ListGroup>
        {notifications.slice(0, RECENT_COUNT).map((notification) => (
          <NotificationRow key={notification.id} notification={notification} now={now} />
        ))}
      </ListGroup>
      {notifications.length > RECENT_COUNT && (
        <Button
          variant="link"
          label={t('notifications.settings.seeAll')}
          onPress={() => navigation.navigate('Notifications', undefined, { pop: true })}
        />
      )}
    </>
  );
}

function SettingsSkeleton() {
  return (
    <Skeleton>
      <Card className="flex-row items-center gap-3 py-3">
        <SkeletonBlock className="h-10 w-10 rounded-xl" />
        <View className="flex-1 gap-2">
          <SkeletonBlock className="h-3.5 w-1/2" />
          <SkeletonBlock className="h-3 w-5/6" />
        </View>
        <SkeletonBlock className="h-8 w-12 rounded-full" />
      </Card>
      <SkeletonBlock className="ms-1 mt-3 h-3 w-1/2" />
      <Card className="gap-3">
        <SkeletonBlock className="h-11 rounded-xl" />
        <SkeletonBlock className="h-3" />
        <SkeletonBlock className="h-3 w-2/3" />
      </Card>
    </Skeleton>
  );
}
