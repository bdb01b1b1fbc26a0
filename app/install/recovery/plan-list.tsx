import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/use-formatters';
import type { PlanInstanceResponse } from '@/lib/api';

/** Plans with the data that each has left. */
export function PlanList({ plans }: { plans: PlanInstanceResponse[] }) {
  const { t } = useTranslation();
  const { formatData, formatDate, getDestinationName } = useFormatters();
  return (
    <ListGroup>
      {plans.map(({ id, destination, remainingMB, expiresAt }) => (
        <ListRow
          key={id}
          leading={<DestinationIcon destination={destination} size={36} />}
          title={getDestinationName(destination)}
          subtitle={
            expiresAt
              ? t('install.plans.active', {
                  data: formatData(remainingMB),
                  date: formatDate(expiresAt),
                })
              : t('install.plans.queued', { data: formatData(remainingMB) })
          }
        />
      ))}
    </ListGroup>
  );
}
