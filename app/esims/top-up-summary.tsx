import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { applyClockToPlan, findNextPlan, getUsedPercent, isWithinValidity } from '@/lib/plan-usage';

import { PlanStateBadge } from './plan-state-badge';
import { describeMeasurement, describeValidity } from './plan-text';
import { UsageBar } from './usage-bar';
import { USAGE_LEVEL_COLORS } from './usage-level';
import { useUsageLevel } from './use-usage-level';

interface TopUpSummaryProps {
  plan: PlanInstanceResponse;
  esim: EsimResponse | undefined;
}

/** The plan's current usage, which may differ from what the alert that led here said. */
export function TopUpSummary({ esim, ...props }: TopUpSummaryProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isOnline = useIsOnline();
  const hasLargeText = useHasLargeText();
  const now = useNow();
  const plan = applyClockToPlan(props.plan, now);
  const level = useUsageLevel(plan);
  const nextPlan = esim && findNextPlan(esim, plan);
  const isRunning = isWithinValidity(plan);
  const remaining = t('esims.plan.remaining', { amount: formatters.formatData(plan.remainingMB) });
  const badge = <PlanStateBadge state={plan.state} />;
  return (
    <>
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <DestinationIcon destination={plan.destination} size={40} />
          <View className="flex-1">
            <Text variant="subheading">
              {isRunning ? remaining : formatters.formatPlanTitle(plan)}
            </Text>
            <Text variant="caption" color="muted">
              {describeValidity(plan, t, formatters)}
            </Text>
            {hasLargeText && <View className="flex-row pt-1.5">{badge}</View>}
          </View>
          {!hasLargeText && badge}
        </View>
        {isRunning && (
          <View className="gap-1.5">
            <UsageBar
              usedPercent={getUsedPercent(plan)}
              color={USAGE_LEVEL_COLORS[level].onSurface}
            />
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="caption" weight="bold">
                {t('esims.plan.percentUsed', { percent: getUsedPercent(plan) })}
              </Text>
              <Text variant="caption" color="muted">
                {describeMeasurement(plan, now, t, formatters)}
              </Text>
            </View>
          </View>
        )}
      </Card>
      {nextPlan && (
        <Notice
          tone="success"
          message={t('esims.topUp.alreadyCovered', { plan: formatters.formatPlanTitle(nextPlan) })}
        />
      )}
      {!isOnline && <Notice tone="warning" icon="wifi" message={t('esims.warning.getOnline')} />}
    </>
  );
}
