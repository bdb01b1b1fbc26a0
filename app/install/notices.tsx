import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { useAppSelector } from '@/hooks/use-store';
import { useGetMeQuery, type EsimResponse } from '@/lib/api';
import { selectNetworkType } from '@/lib/store/connection';

/** Asks for Wi-Fi. Renders nothing on Wi-Fi. */
export function WifiNotice() {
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
export function InstallBeforeTravelNotice({ esim }: { esim: EsimResponse }) {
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

/** Renders nothing unless turning the line on at home would start a waiting plan. */
export function HomeCountryNotice({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  const homeCountry = useGetMeQuery().data?.homeCountry;
  const coveringPlan = esim.planInstances.find(
    ({ state, countryCodes }) =>
      (state === 'active' || state === 'queued') &&
      countryCodes.some((isoCode) => isoCode === homeCountry),
  );
  if (!homeCountry || coveringPlan?.state !== 'queued') {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="home"
      title={t('install.notices.home.title')}
      message={t('install.notices.home.message', { country: getCountryName(homeCountry) })}
    />
  );
}
