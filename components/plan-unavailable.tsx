import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';

/** Takes the place of a plan that left the catalog after it was chosen. */
export function PlanUnavailable() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="pricetags"
      title={t('checkout.review.unavailableTitle')}
      message={t('checkout.review.unavailableMessage')}
    >
      <Button label={t('checkout.review.choosePlan')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
