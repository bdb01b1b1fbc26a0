import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import type { Tone } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/use-formatters';
import type { PlanInstanceResponse, PlanState } from '@/lib/api';

import { describeUsage, describeValidity } from './plan-text';

const STATE_TONES: Record<PlanState, Tone> = {
  queued: 'neutral',
  active: 'success',
  depleted: 'danger',
  expired: 'neutral',
  refunded: 'neutral',
};

export function PlanStateBadge({ state }: { state: PlanState }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={STATE_TONES[state]}
      icon={state === 'active' ? 'ellipse' : undefined}
      label={t(`esims.planState.${state}`)}
    />
  );
}

export function PlanRow({ plan, onPress }: { plan: PlanInstanceResponse; onPress?: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatData, formatDays, getDestinationName } = formatters;
  const destination = getDestinationName(plan.destination);
  const title = plan.isTopUp ? t('esims.plan.topUpTitle', { destination }) : destination;

  function listDetails(): string[] {
    if (!plan.startedAt) {
      return [formatData(plan.dataMB), formatDays(plan.validityDays)];
    }
    if (plan.state === 'active') {
      const remaining = t('esims.plan.remaining', { amount: formatData(plan.remainingMB) });
      return [remaining, describeValidity(plan, t, formatters)];
    }
    return [describeUsage(plan, t, formatters), formatters.formatDate(plan.startedAt)];
  }

  const subtitle = listDetails().join(' · ');
  return (
    <ListRow
      leading={<DestinationIcon destination={plan.destination} size={38} />}
      title={title}
      subtitle={subtitle}
      trailing={<PlanStateBadge state={plan.state} />}
      accessibilityLabel={[title, subtitle, t(`esims.planState.${plan.state}`)].join(', ')}
      onPress={onPress}
      hasChevron={false}
    />
  );
}
