import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { api, type EsimResponse } from '@/lib/api';

/** Warns while a queued plan would start at home, before the trip that it was bought for. */
export function HomeCountryNotice({ esim }: { esim: EsimResponse }) {
  const { t } = useTranslation();
  const { getCountryName, getDestinationName } = useFormatters();
  const { homeCountry } = api.endpoints.getMe.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ homeCountry: data?.homeCountry ?? '' }),
  });
  const isTravelling = esim.planInstances.some(({ state }) => state === 'active');
  const plan = esim.planInstances.find(
    ({ state, isTopUp, countryCodes }) =>
      state === 'queued' && !isTopUp && countryCodes.includes(homeCountry),
  );
  if (!plan || isTravelling || !esim.installedAt) {
    return null;
  }
  const message = t('esims.warning.homeCountry', {
    destination: getDestinationName(plan.destination),
    country: getCountryName(homeCountry),
  });
  return <Notice tone="warning" icon="home" message={message} />;
}
