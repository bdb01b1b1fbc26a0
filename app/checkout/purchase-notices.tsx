import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useEsims } from '@/hooks/use-esims';
import { useFormatters } from '@/hooks/use-formatters';
import { useGetMeQuery, type Destination, type Plan } from '@/lib/api';

interface PurchaseNoticesProps {
  destination: Destination;
  plan: Plan;
}

/** What travellers should know before they buy `plan` for themselves. */
export function PurchaseNotices({ destination, plan }: PurchaseNoticesProps) {
  const { t } = useTranslation();
  const { formatPlanTitle, getCountryName } = useFormatters();
  const homeCountry = useGetMeQuery().data?.homeCountry;
  const ownEsims = useEsims().data?.items.filter((esim) => esim.companion === null) ?? [];
  const hasInstalledEsim = ownEsims.some((esim) => esim.installedAt !== null);
  const unusedPlan = ownEsims
    .flatMap((esim) => esim.planInstances)
    .find((instance) => instance.state === 'queued' && instance.destination.id === destination.id);
  const isAbroad = ownEsims.some((esim) => esim.status === 'active');
  return (
    <>
      {unusedPlan && (
        <Notice
          tone="warning"
          message={t('checkout.review.unusedPlan', { plan: formatPlanTitle(unusedPlan) })}
        />
      )}
      {destination.installBeforeTravel && !hasInstalledEsim && (
        <Notice tone="warning" icon="airplane" message={t('checkout.review.installBeforeTravel')} />
      )}
      {homeCountry && plan.countryCodes.includes(homeCountry) && !isAbroad && (
        <Notice
          icon="home"
          message={t('checkout.review.homeCountry', { country: getCountryName(homeCountry) })}
        />
      )}
    </>
  );
}
