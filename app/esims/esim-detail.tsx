import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/detail-row';
import { HomeCountryNotice } from '@/components/home-country-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import type { EsimResponse } from '@/lib/api';
import { getErrorMessage } from '@/lib/api/api-error';
import { findCurrentPlan, isUsable } from '@/lib/plan-usage';

import { AddDataButton } from './add-data-button';
import { EsimActions } from './esim-actions';
import { PlanSection } from './plan-section';
import { PlanUsageCard } from './plan-usage-card';
import { RefundEntry } from './refund-entry';
import { UsageBanner } from './usage-banner';
import { useAllPlans } from './use-all-plans';

/** The plans of an eSIM, from the current one to the past ones, and what can be done with it. */
export function EsimDetail({ esim, now }: { esim: EsimResponse; now: number }) {
  const { t } = useTranslation();
  const { plans, hasOlderPlans, isLoading, error, loadOlderPlans } = useAllPlans(esim, now);
  const currentPlan = findCurrentPlan(esim);
  const mainPlan =
    currentPlan && (isUsable(currentPlan) || currentPlan.state === 'depleted')
      ? currentPlan
      : undefined;
  const otherPlans = plans.filter((plan) => plan !== mainPlan);
  return (
    <>
      {esim.replacementPending && <Notice icon="sync" message={t('esims.detail.replacing')} />}
      {esim.installedAt && <HomeCountryNotice esim={esim} />}
      {mainPlan?.state === 'depleted' && <UsageBanner esim={esim} plan={mainPlan} now={now} />}
      {mainPlan ? (
        <PlanUsageCard plan={mainPlan} now={now} />
      ) : (
        <EmptyState size={96} title={t('esims.detail.noPlan')} message={t('esims.card.reusable')} />
      )}
      {otherPlans
        .filter(({ state }) => state === 'active')
        .map((plan) => (
          <PlanUsageCard
            key={plan.id}
            plan={plan}
            now={now}
            action={<AddDataButton plan={plan} variant="secondary" size="small" />}
          />
        ))}
      <PlanSection
        title={t('esims.list.upNext')}
        plans={otherPlans.filter(({ state }) => state === 'queued')}
      />
      <EsimActions esim={esim} />
      <RefundEntry plans={plans.filter(({ boughtByMe }) => boughtByMe)} />
      <PlanSection
        title={t('esims.detail.pastPlans')}
        plans={otherPlans.filter((plan) => !isUsable(plan))}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
      {hasOlderPlans && (
        <Button
          variant="link"
          label={t('esims.detail.showOlder')}
          isLoading={isLoading}
          onPress={loadOlderPlans}
        />
      )}
      <ListGroup>
        <DetailRow name={t('install.details.iccid')} value={esim.iccid} />
      </ListGroup>
    </>
  );
}
