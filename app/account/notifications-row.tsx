import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { api } from '@/lib/api';

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = api.endpoints.getAlertSettings.useQueryState();
  const thresholds = settings?.thresholds
    .map((percent) => t('account.notifications.threshold', { percent }))
    .join(', ');
  return (
    <ListRow
      icon="notifications"
      title={t('account.notifications.title')}
      value={settings?.pushEnabled === false ? t('account.notifications.pushOff') : thresholds}
      onPress={() => navigation.navigate('AlertSettings')}
    />
  );
}
