import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/use-formatters';
import type { PlanInstanceResponse } from '@/lib/api';

import { PlanStateBadge } from './plan-state-badge';
import { describeUsage, describeValidity } from './plan-text';

const MIN_SCALED_WIDTH_FOR_TRAILING_BADGE = 300;

export function PlanRow({ plan, onPress }: { plan: PlanInstanceResponse; onPress?: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { formatData, formatDays, getDestinationName } = formatters;
  const { width, fontScale } = useWindowDimensions();
  const isBadgeTrailing = width / fontScale >= MIN_SCALED_WIDTH_FOR_TRAILING_BADGE;
  const badge = <PlanStateBadge state={plan.state} />;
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
      trailing={isBadgeTrailing && badge}
      footer={!isBadgeTrailing && badge}
      accessibilityLabel={[title, subtitle, t(`esims.planState.${plan.state}`)].join(', ')}
      onPress={onPress}
      hasChevron={false}
    />
  );
}
