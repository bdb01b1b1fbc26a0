import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';

/** Returns a function that formats ISO codes as `Turkey, Greece`. Hermes lacks `Intl.ListFormat`. */
export function useCountryListFormatter(): (isoCodes: string[]) => string {
  const { t } = useTranslation();
  const { getCountryName } = useFormatters();
  return (isoCodes) => isoCodes.map(getCountryName).join(t('shop.trip.listSeparator'));
}
