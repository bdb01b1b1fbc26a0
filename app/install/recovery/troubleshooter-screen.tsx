import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useEsims } from '@/hooks/use-esims';
import { useFormatters } from '@/hooks/use-formatters';
import type { ScreenProps } from '@/lib/navigation';

import { CheckHeading } from './check-heading';
import { Troubleshooter } from './troubleshooter';

/** Without an eSIM, such as before sign-in, it runs the checks that need none. */
export function TroubleshooterScreen({ route, navigation }: ScreenProps<'Troubleshooter'>) {
  const { t } = useTranslation();
  const { formatPlanTitle } = useFormatters();
  const { data, isLoading, isError } = useEsims();
  const esimId = route.params?.esimId;
  const candidates = data?.items.filter(({ id }) => esimId === undefined || id === esimId) ?? [];
  const header = <ScreenHeader title={t('install.troubleshooter.title')} />;

  if (isLoading && !isError) {
    return (
      <Screen header={header}>
        <ListSkeleton rowCount={3} />
      </Screen>
    );
  }
  if (candidates.length > 1) {
    return (
      <Screen header={header}>
        <CheckHeading
          title={t('install.troubleshooter.chooseEsim')}
          message={t('install.troubleshooter.chooseEsimHint')}
        />
        <ListGroup>
          {candidates.map(({ id, companion, planInstances: [plan] }) => (
            <ListRow
              key={id}
              leading={plan && <DestinationIcon destination={plan.destination} size={40} />}
              title={companion?.name ?? t('install.troubleshooter.ownEsim')}
              subtitle={plan && formatPlanTitle(plan)}
              onPress={() => navigation.setParams({ esimId: id })}
            />
          ))}
        </ListGroup>
      </Screen>
    );
  }
  return <Troubleshooter esim={candidates[0]} />;
}
