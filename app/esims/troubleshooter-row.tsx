import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

export function TroubleshooterRow({ esimId }: { esimId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="build"
      title={t('esims.actions.troubleshoot')}
      subtitle={t('esims.actions.troubleshootDescription')}
      onPress={() => navigation.navigate('Troubleshooter', { esimId })}
    />
  );
}
