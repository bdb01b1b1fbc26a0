import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanOption, PlanOptionBlocks } from '@/components/plan-option';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { Plan } from '@/lib/api';

import { EstimateSheet } from '../estimate/estimate-sheet';
import { findBestValuePlan } from '../plan-choice';
import { CoverageRow } from './coverage-row';
import { PlanSuggestion } from './plan-suggestion';

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect: (planId: string) => void;
  /** Receives the offset, within the list of plans, of a plan that the estimate selected. */
  onScrollTo: (offset: number) => void;
}

export function PlanPicker({ plans, selectedPlan, onSelect, onScrollTo }: PlanPickerProps) {
  const { t } = useTranslation();
  const [isEstimateOpen, setIsEstimateOpen] = useState(false);
  const offsetsByPlanIdRef = useRef(new Map<string, number>());
  const bestValuePlan = findBestValuePlan(plans);

  function selectSuggestion({ id }: Plan): void {
    setIsEstimateOpen(false);
    onSelect(id);
    onScrollTo(offsetsByPlanIdRef.current.get(id) ?? 0);
  }

  return (
    <View>
      {selectedPlan.countryCodes.length > 1 && (
        <Card className="mb-2 py-0">
          <CoverageRow plan={selectedPlan} />
        </Card>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pb-1">
        <Text role="heading" variant="subheading">
          {t('shop.destination.choosePlan')}
        </Text>
        <Button
          variant="link"
          label={t('shop.estimate.title')}
          onPress={() => setIsEstimateOpen(true)}
        />
      </View>
      <View role="radiogroup" aria-label={t('shop.destination.choosePlan')} className="gap-3">
        {plans.map((plan) => (
          <View
            key={plan.id}
            onLayout={({ nativeEvent }) =>
              offsetsByPlanIdRef.current.set(plan.id, nativeEvent.layout.y)
            }
          >
            <PlanOption
              plan={plan}
              isSelected={plan === selectedPlan}
              badge={plan === bestValuePlan ? t('shop.plan.bestValue') : undefined}
              onSelect={() => onSelect(plan.id)}
            />
          </View>
        ))}
      </View>
      <EstimateSheet
        isOpen={isEstimateOpen}
        onClose={() => setIsEstimateOpen(false)}
        renderAction={(need) => (
          <PlanSuggestion plans={plans} need={need} onSelect={selectSuggestion} />
        )}
      />
    </View>
  );
}

export function PlanPickerSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="mx-1 my-2.5 h-4 w-32" />
      <PlanOptionBlocks count={4} />
    </Skeleton>
  );
}
