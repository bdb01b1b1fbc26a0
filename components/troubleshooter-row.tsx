import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from './ui/list-row';

export function TroubleshooterRow({ esimId }: { esimId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="build"
      tone="accent"
      title={t('install.troubleshooter.title')}
      subtitle={t('install.troubleshooter.description')}
      onPress={() => navigation.navigate('Troubleshooter', { esimId })}
    />
  );
}
