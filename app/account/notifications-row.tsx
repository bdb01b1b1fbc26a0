import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { api } from '@/lib/api';

import { SettingRow } from './setting-row';

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = api.endpoints.getAlertSettings.useQueryState();
  const thresholds = settings?.thresholds
    .map((percent) => t('account.notifications.threshold', { percent }))
    .join(', ');
  return (
    <SettingRow
      icon="notifications"
      title={t('account.notifications.title')}
      summary={settings?.pushEnabled === false ? t('account.notifications.pushOff') : thresholds}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  );
}
