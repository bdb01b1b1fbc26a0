import { useTranslation } from 'react-i18next';

import { HomeCountryNotice } from '@/components/home-country-notice';
import { MyEsimsButton } from '@/components/my-esims-button';
import { ShareInvitation } from '@/components/share-invitation';
import { TroubleshooterRow } from '@/components/troubleshooter-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import type { EsimResponse } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';
import { listUsablePlans } from '@/lib/plan-usage';

import { CardHeading } from '../card-heading';
import { EsimLoader } from '../esim-loader';
import { ProgressSteps } from '../progress-steps';
import { ArrivalChecklist } from './arrival-checklist';

const EMBLEM_SIZE = 88;

export function ArrivalScreen({ route, navigation }: ScreenProps<'Arrival'>) {
  const { t } = useTranslation();
  const { esimId } = route.params;
  const title = t('install.arrival.title');
  return (
    <EsimLoader esimId={esimId} title={title}>
      {(esim) => (
        <Screen
          header={<ScreenHeader title={title} />}
          footer={
            esim.installedAt ? (
              <MyEsimsButton />
            ) : (
              <Button
                label={t('install.openGuide')}
                onPress={() => navigation.navigate('InstallGuide', { esimId })}
              />
            )
          }
        >
          <ProgressSteps stage={esim.installedAt ? 'arrival' : 'install'} />
          <InstallationStatus esim={esim} />
          <HomeCountryNotice esim={esim} />
          <ArrivalChecklist esim={esim} />
          <ListGroup>
            <TroubleshooterRow esimId={esimId} />
            <ListRow
              icon="qr-code"
              title={t('esims.actions.installDetails')}
              subtitle={t('install.arrival.detailsHint')}
              onPress={() => navigation.navigate('InstallGuide', { esimId })}
            />
          </ListGroup>
          <ShareInvitation />
        </Screen>
      )}
    </EsimLoader>
  );
}

function InstallationStatus({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const [plan] = listUsablePlans(esim, useNow());
  if (!esim.installedAt) {
    return (
      <Card className="gap-3">
        <Emblem icon="download" tone="warning" size={EMBLEM_SIZE} />
        <CardHeading
          title={t('install.troubleshooter.problems.notInstalled.title')}
          message={t('install.arrival.notInstalled')}
        />
      </Card>
    );
  }
  return (
    <Card className="gap-3">
      <Emblem icon="checkmark-circle" tone="success" size={EMBLEM_SIZE} />
      <CardHeading
        title={
          esim.companion
            ? t('install.arrival.companionInstalled', { name: esim.companion.name })
            : t('install.arrival.installed')
        }
        message={
          plan?.state === 'queued'
            ? t('install.arrival.planStart', { destination: getDestinationName(plan.destination) })
            : t('install.arrival.checkSettings')
        }
      />
    </Card>
  );
}
