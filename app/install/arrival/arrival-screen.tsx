import { useTranslation } from 'react-i18next';

import { HomeCountryNotice } from '@/components/home-country-notice';
import { MyEsimsButton } from '@/components/my-esims-button';
import { ShareInvitation } from '@/components/share-invitation';
import { TroubleshooterRow } from '@/components/troubleshooter-row';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/lib/navigation';

import { EsimLoader } from '../esim-loader';
import { ProgressSteps } from '../progress-steps';
import { ArrivalChecklist } from './arrival-checklist';
import { ArrivalStatus } from './arrival-status';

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
          <ArrivalStatus esim={esim} />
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
