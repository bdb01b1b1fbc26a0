import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useEsims } from '@/hooks/use-esims';
import { useFormatters } from '@/hooks/use-formatters';
import { useGetMeQuery, type Plan } from '@/lib/api';

interface PurchaseNoticesProps {
  plan: Plan;
}

/** What travellers should know before they buy `plan` for themselves. */
export function PurchaseNotices({ plan }: PurchaseNoticesProps) {
  const { t } = useTranslation();
  const { formatPlanTitle, getCountryName } = useFormatters();
  const homeCountry = useGetMeQuery().data?.homeCountry;
  const ownEsims = useEsims().data?.items.filter((esim) => esim.companion === null) ?? [];
  const unusedPlan = ownEsims
    .flatMap((esim) => esim.planInstances)
    .find(
      (instance) => instance.state === 'queued' && instance.destination.id === plan.destinationId,
    );
  const isAbroad = ownEsims.some((esim) => esim.status === 'active');
  return (
    <>
      {unusedPlan && (
        <Notice
          tone="warning"
          message={t('checkout.review.unusedPlan', { plan: formatPlanTitle(unusedPlan) })}
        />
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
