import { useTranslation } from 'react-i18next';

import { Button } from './ui/button';
import { EmptyState } from './ui/empty-state';

/** Replaces a plan that left the catalog after it was chosen. */
export function PlanUnavailable({ onChoosePlan }: { onChoosePlan: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="pricetags"
      title={t('checkout.review.unavailableTitle')}
      message={t('checkout.review.unavailableMessage')}
    >
      <Button label={t('checkout.review.choosePlan')} onPress={onChoosePlan} />
    </EmptyState>
  );
}
