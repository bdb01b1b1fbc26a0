import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanOption } from '@/components/plan-option';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useOpenShop } from '@/hooks/use-open-shop';
import type { Plan, TopUpOptions } from '@/lib/api';

interface TopUpChoiceProps {
  options: TopUpOptions;
  selectedPlan: Plan | undefined;
  onSelect: (planId: string) => void;
}

/** The plans on offer, with the suggested one first so that it shows without scrolling. */
export function TopUpChoice({ options, selectedPlan, onSelect }: TopUpChoiceProps) {
  const { t } = useTranslation();
  const { formatData } = useFormatters();
  const { plans, suggestedPlanId, neededMB, planInstance } = options;
  const openShop = useOpenShop(planInstance.esimId);

  if (plans.length === 0) {
    return (
      <EmptyState
        icon="earth"
        size={112}
        title={t('esims.topUp.noPlansTitle')}
        message={t('esims.topUp.noPlansMessage')}
      >
        <Button label={t('esims.topUp.browse')} onPress={openShop} />
      </EmptyState>
    );
  }

  function describeSuggestion(): string {
    if (neededMB === null) {
      return t('esims.topUp.basedOnAllowance');
    }
    return neededMB === 0
      ? t('esims.forecast.lasts')
      : t('esims.topUp.basedOnRate', {
          amount: formatData(neededMB),
          count: planInstance.daysLeft ?? 0,
        });
  }

  const orderedPlans = [
    ...plans.filter(({ id }) => id === suggestedPlanId),
    ...plans.filter(({ id }) => id !== suggestedPlanId),
  ];
  return (
    <>
      <View className="gap-0.5 px-1 pt-1">
        <Text role="heading" variant="subheading">
          {t('esims.topUp.choose')}
        </Text>
        <Text variant="caption" color="muted">
          {describeSuggestion()}
        </Text>
        {!options.topUpAllowed && (
          <Text variant="caption" color="muted">
            {t('esims.topUp.notAllowed')}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('esims.topUp.choose')} className="gap-3">
        {orderedPlans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => onSelect(plan.id)}
            badge={plan.id === suggestedPlanId ? t('esims.topUp.suggested') : undefined}
          />
        ))}
      </View>
    </>
  );
}
