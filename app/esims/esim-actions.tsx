import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TroubleshooterRow } from '@/components/troubleshooter-row';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOpenShop } from '@/hooks/use-open-shop';
import type { EsimResponse } from '@/lib/api';

export function EsimActions({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const esimId = esim.id;
  const openShop = useOpenShop(esimId);
  return (
    <ListGroup>
      <ListRow
        icon="earth"
        title={t('esims.actions.addDestination')}
        disabled={!isOnline}
        onPress={openShop}
      />
      <ListRow
        icon="qr-code"
        title={t('esims.actions.installDetails')}
        onPress={() => navigation.navigate('InstallGuide', { esimId })}
      />
      <ListRow
        icon="airplane"
        title={t('esims.actions.arrival')}
        onPress={() => navigation.navigate('Arrival', { esimId })}
      />
      <TroubleshooterRow esimId={esimId} />
      <ListRow
        icon="refresh"
        title={t('install.reinstallHelp')}
        subtitle={t('install.reinstall.title')}
        onPress={() => navigation.navigate('Reinstall', { esimId })}
      />
    </ListGroup>
  );
}
