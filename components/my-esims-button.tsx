import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

export function MyEsimsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('install.goToMyEsims')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'MyEsims' }))}
    />
  );
}
