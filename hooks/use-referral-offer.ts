import { api } from '@/lib/api';

import { useFormatters } from './use-formatters';

export type ReferralOffer = {
  /** The referrer's credit, formatted as money. */
  reward: string;
  /** The friend's first-order discount. */
  percent: number;
};

/** Returns the values for texts about referrals, or undefined until the configuration has loaded. */
export function useReferralOffer(): ReferralOffer | undefined {
  const { formatMoney } = useFormatters();
  const { data: config } = api.endpoints.getConfig.useQueryState();
  return (
    config && {
      reward: formatMoney(config.referralCreditCents),
      percent: config.firstOrderDiscountPercent,
    }
  );
}
