import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useEsims } from '@/hooks/use-esims';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useGetTopUpOptionsQuery, type Plan, type PlanInstanceResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';
import { canTopUp } from '@/lib/plan-usage';

import { TopUpChoiceSkeleton } from './skeletons';
import { TopUpChoice } from './top-up-choice';
import { TopUpSummary } from './top-up-summary';

/** More data for a plan: a top-up where it allows one, and otherwise a new plan. */
export function TopUpScreen({ route, navigation }: ScreenProps<'TopUp'>) {
  const { planInstanceId } = route.params;
  const { t } = useTranslation();
  const { formatMoney, getDestinationName } = useFormatters();
  const isOnline = useIsOnline();
  const query = useGetTopUpOptionsQuery({ planInstanceId });
  const options = query.currentData;
  const [chosenPlanId, setChosenPlanId] = useState<string>();

  // The saved eSIM shows the plan at once, and without a connection.
  const esim = useEsims().data?.items.find(({ planInstances }) =>
    planInstances.some(({ id }) => id === planInstanceId),
  );
  const planInstance =
    options?.planInstance ?? esim?.planInstances.find(({ id }) => id === planInstanceId);
  const isTopUp = planInstance !== undefined && canTopUp(planInstance);
  const selectedPlan =
    options?.plans.find(({ id }) => id === chosenPlanId) ??
    options?.plans.find(({ id }) => id === options.suggestedPlanId);

  function openReview(plan: Plan, { esimId }: PlanInstanceResponse): void {
    navigation.navigate('Review', {
      destinationId: plan.destinationId,
      planId: plan.id,
      ...(isTopUp ? { topUpPlanInstanceId: planInstanceId } : { esimId }),
      assigneeId: esim?.companion?.id,
    });
  }

  const title = planInstance
    ? t(isTopUp ? 'esims.actions.topUpNamed' : 'esims.actions.newPlanNamed', {
        destination: getDestinationName(planInstance.destination),
      })
    : t('esims.topUp.title');
  const footer = selectedPlan && planInstance && (
    <>
      <Button
        label={t('esims.topUp.continue', { price: formatMoney(selectedPlan.priceCents) })}
        disabled={!isOnline}
        onPress={() => openReview(selectedPlan, planInstance)}
      />
      {esim?.installedAt && (
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="text-center">
          {t(
            planInstance.state === 'active'
              ? 'esims.topUp.startsAfterCurrent'
              : 'esims.topUp.readyAtOnce',
          )}
        </Text>
      )}
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      {planInstance && <TopUpSummary plan={planInstance} esim={esim} />}
      <QueryContent query={query} skeleton={<TopUpChoiceSkeleton />}>
        {(data) => (
          <TopUpChoice options={data} selectedPlan={selectedPlan} onSelect={setChosenPlanId} />
        )}
      </QueryContent>
    </Screen>
  );
}
