import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useListCompanionsQuery } from '@/lib/api';

import { ClaimStatusBadge } from './claim-status-badge';
import { CompanionAvatar } from './companion-avatar';
import { ListGroup } from './ui/list-group';
import { ListRow } from './ui/list-row';
import { SectionLabel } from './ui/section-label';

export { ClaimOffers } from './claim-offers';

/** The plans that this user bought and that their companions have not claimed yet. */
export function CompanionPlans() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatData, formatDays, getDestinationName } = useFormatters();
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
          return (
            <ListRow
              key={plan.orderId}
              leading={<CompanionAvatar name={companion.name} />}
              title={title}
              subtitle={`${formatData(plan.dataMB)} · ${formatDays(plan.validityDays)}`}
              trailing={<ClaimStatusBadge status={companion.claimStatus} />}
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
