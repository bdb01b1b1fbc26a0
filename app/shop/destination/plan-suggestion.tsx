import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import type { Plan } from '@/lib/api';

import { findCheapestFit, findLargestPlan, type DataNeed } from '../plan-choice';

interface PlanSuggestionProps {
  plans: Plan[];
  need: DataNeed;
  onSelect: (plan: Plan) => void;
}

/** Offers the plan that fits an estimate, or says why none does and offers the largest. */
export function PlanSuggestion({ plans, need, onSelect }: PlanSuggestionProps) {
  const { t } = useTranslation();
  const { formatData, formatDays, formatMoney } = useFormatters();
  const fittingPlan = findCheapestFit(plans, need);
  const plan = fittingPlan ?? findLargestPlan(plans);
  if (!plan) {
    return null;
  }
  const shortage = plan.dataMB < need.dataMB ? 'tooSmall' : 'tooShort';
  return (
    <>
      {!fittingPlan && (
        <Notice
          tone="warning"
          title={t(`shop.estimate.${shortage}`)}
          message={t(plan.topUpAllowed ? 'shop.estimate.topUpLater' : 'shop.estimate.buyAgain')}
        />
      )}
      <Button
        label={t('shop.estimate.choosePlan', {
          data: formatData(plan.dataMB),
          days: formatDays(plan.validityDays),
          price: formatMoney(plan.priceCents),
        })}
        onPress={() => onSelect(plan)}
      />
    </>
  );
}
