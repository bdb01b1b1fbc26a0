import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HomeCountryNotice } from '@/components/home-country-notice';
import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import type { EsimResponse } from '@/lib/api';
import { listUsablePlans } from '@/lib/plan-usage';
import { selectNetworkType } from '@/lib/store/connection';

/** What to know before installing `esim`. No notice blocks the installation. */
export function GuideNotices({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUsablePlan = listUsablePlans(esim, useNow()).length > 0;
  if (esim.installedAt) {
    return (
      <Notice
        tone="success"
        title={t('install.notices.installed.title')}
        message={t('install.notices.installed.message')}
        action={{
          label: t('install.reinstallHelp'),
          onPress: () => navigation.navigate('Reinstall', { esimId: esim.id }),
        }}
      />
    );
  }
  return (
    <>
      {!hasUsablePlan && <Notice message={t('install.notices.noPlan')} />}
      <InstallBeforeTravelNotice esim={esim} />
      {!esim.companion && <WifiNotice />}
      <HomeCountryNotice esim={esim} />
    </>
  );
}

/** Asks for Wi-Fi. Renders nothing on Wi-Fi. */
function WifiNotice() {
  const { t } = useTranslation();
  const networkType = useAppSelector(selectNetworkType);
  if (networkType === 'wifi') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={networkType === 'none' ? 'cloud-offline' : 'wifi'}
      message={t(`install.notices.${networkType}`)}
    />
  );
}

/** Renders nothing unless a waiting plan covers a country that blocks eSIM downloads. */
function InstallBeforeTravelNotice({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const { getDestinationName } = useFormatters();
  const plan = esim.planInstances.find(
    ({ state, installBeforeTravel }) => state === 'queued' && installBeforeTravel,
  );
  if (!plan) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="airplane"
      title={t('install.notices.beforeTravel.title')}
      message={t(
        plan.destination.type === 'country'
          ? 'install.notices.beforeTravel.country'
          : 'install.notices.beforeTravel.region',
        { destination: getDestinationName(plan.destination) },
      )}
    />
  );
}
