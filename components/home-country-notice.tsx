import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { api, type EsimResponse } from '@/lib/api';

import { Notice } from './ui/notice';

/** Warns while a queued plan would start at home, before the trip that it was bought for. */
export function HomeCountryNotice({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const { getCountryName, getDestinationName } = useFormatters();
  const homeCountry = api.endpoints.getMe.useQueryState().data?.homeCountry ?? '';
  const isTravelling = esim.planInstances.some(({ state }) => state === 'active');
  const plan = esim.planInstances.find(
    ({ state, isTopUp, countryCodes }) =>
      state === 'queued' && !isTopUp && countryCodes.includes(homeCountry),
  );
  if (!plan || isTravelling) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="home"
      title={t('install.notices.home.title')}
      message={t('install.notices.home.message', {
        destination: getDestinationName(plan.destination),
        country: getCountryName(homeCountry),
      })}
    />
  );
}
