import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { PlanInstanceResponse } from '@/lib/api';
import { getUsedPercent } from '@/lib/plan-usage';

import { DailyChart } from './daily-chart';
import { PlanStateBadge } from './plan-state-badge';
import {
  describeForecast,
  describeMeasurement,
  describeUsage,
  describeValidity,
} from './plan-text';
import { USAGE_LEVEL_COLORS } from './usage-level';
import { UsageRing } from './usage-ring';
import { useUsageLevel } from './use-usage-level';

// With less room beside the ring, the figures move below it.
const MIN_FIGURES_WIDTH = 104;

interface PlanUsageCardProps {
  /** A queued, active or depleted plan. */
  plan: PlanInstanceResponse;
  now: number;
  action?: ReactNode;
}

export function PlanUsageCard({ plan, now, action }: PlanUsageCardProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const level = useUsageLevel(plan);
  const { fontScale } = useWindowDimensions();
  const isActive = plan.state === 'active';
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <DestinationIcon destination={plan.destination} size={34} />
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.4} className="flex-1">
          {formatters.formatPlanTitle(plan)}
        </Text>
        <PlanStateBadge state={plan.state} />
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <UsageRing usedPercent={getUsedPercent(plan)} color={USAGE_LEVEL_COLORS[level].onSurface}>
          <Text
            variant="heading"
            weight="extrabold"
            maxFontSizeMultiplier={1.1}
            style={{ fontSize: 23 }}
          >
            {formatters.formatData(plan.remainingMB)}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {t('esims.card.remainingCaption')}
          </Text>
        </UsageRing>
        <View className="flex-1 gap-3" style={{ minWidth: MIN_FIGURES_WIDTH * fontScale }}>
          <LabeledValue
            label={t(`esims.level.${isActive ? level : 'normal'}`)}
            value={describeUsage(plan, t, formatters)}
          />
          {plan.expiresAt ? (
            <LabeledValue
              label={describeValidity(plan, t, formatters)}
              value={t('esims.plan.until', { time: formatters.formatDateTime(plan.expiresAt) })}
            />
          ) : (
            <LabeledValue
              label={t('esims.plan.validity')}
              value={formatters.formatDays(plan.validityDays)}
            />
          )}
        </View>
      </View>
      {plan.usedMB > 0 && <DailyChart plan={plan} />}
      <Divider />
      <View className="gap-2">
        {isActive && (
          <Footnote icon="trending-up">
            {describeForecast(plan, now, t) ?? t('esims.forecast.none')}
          </Footnote>
        )}
        {plan.startedAt ? (
          <Footnote icon="time-outline">
            {t('esims.plan.measurementDelay', {
              measurement: describeMeasurement(plan, now, t, formatters),
            })}
          </Footnote>
        ) : (
          <Footnote icon="airplane-outline">{t('esims.plan.noDeadline')}</Footnote>
        )}
      </View>
      {action}
    </Card>
  );
}

function LabeledValue({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text weight="bold">{value}</Text>
    </View>
  );
}

function Footnote({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={17} color="muted" isInline />
      <Text variant="caption" color="muted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
