import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ClaimStatusBadge, type CompanionPlanStatus } from '@/components/claim-status-badge';
import { DestinationIcon } from '@/components/destination-icon';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { useFormatters } from '@/hooks/use-formatters';
import type { AssignedPlan, ClaimStatus, CompanionResponse } from '@/lib/api';

function getPlanStatus(plan: AssignedPlan, claimStatus: ClaimStatus): CompanionPlanStatus {
  if (plan.isRefunded) {
    return 'refunded';
  }
  return plan.isDelivered ? claimStatus : 'preparing';
}

export function AssignedPlanList({ companion }: { companion: CompanionResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDays, formatPlanTitle } = useFormatters();
  if (companion.plans.length === 0) {
    return (
      <EmptyState
        size={96}
        title={t('companions.detail.noPlanTitle')}
        message={t('companions.detail.noPlanMessage')}
      />
    );
  }
  return (
    <>
      <SectionLabel>{t('companions.detail.plans')}</SectionLabel>
      <ListGroup>
        {companion.plans.map((plan) => {
          const status = getPlanStatus(plan, companion.claimStatus);
          return (
            <ListRow
              key={plan.orderId}
              leading={<DestinationIcon destination={plan.destination} size={40} />}
              title={formatPlanTitle(plan)}
              subtitle={`${formatDays(plan.validityDays)} · ${formatDate(plan.createdAt)}`}
              footer={<ClaimStatusBadge status={status} />}
              accessibilityLabel={`${formatPlanTitle(plan)}, ${t(`companions.status.${status}`)}`}
              onPress={() => navigation.navigate('OrderDetail', { orderId: plan.orderId })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
