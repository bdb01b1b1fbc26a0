import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useListCompanionsQuery } from '@/lib/api';

import { ClaimStatusBadge } from './claim-status-badge';
import { CompanionAvatar } from './companion-avatar';
import { ListGroup } from './ui/list-group';
import { ListRow } from './ui/list-row';
import { SectionLabel } from './ui/section-label';

/** The plans that this user bought and that their companions have not claimed yet. */
export function CompanionPlans() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatData, formatDays, getDestinationName } = useFormatters();
  const hasLargeText = useHasLargeText();
  const rows = (useListCompanionsQuery().data?.items ?? [])
    .filter(({ claimStatus }) => claimStatus === 'waiting' || claimStatus === 'expired')
    .flatMap((companion) =>
      companion.plans.filter((plan) => !plan.isRefunded).map((plan) => ({ companion, plan })),
    );
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('companions.bought')}</SectionLabel>
      <ListGroup>
        {rows.map(({ companion, plan }) => {
          const title = `${companion.name} · ${getDestinationName(plan.destination)}`;
          const badge = <ClaimStatusBadge status={companion.claimStatus} />;
          return (
            <ListRow
              key={plan.orderId}
              leading={<CompanionAvatar name={companion.name} />}
              title={title}
              subtitle={`${formatData(plan.dataMB)} · ${formatDays(plan.validityDays)}`}
              footer={hasLargeText && badge}
              trailing={!hasLargeText && badge}
              accessibilityLabel={`${title}, ${t(`companions.status.${companion.claimStatus}`)}`}
              hasChevron={false}
              onPress={() => navigation.navigate('CompanionDetail', { companionId: companion.id })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
