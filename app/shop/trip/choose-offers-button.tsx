import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';

import { sumPriceCents, type Offer } from '../offer';

export function ChooseOffersButton({ offers, onPress }: { offers: Offer[]; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatMoney, getDestinationName } = useFormatters();
  const isOnline = useIsOnline();
  const price = formatMoney(sumPriceCents(offers));
  const [firstOffer] = offers;
  const label =
    firstOffer && offers.length === 1
      ? t('shop.trip.chooseSingle', {
          destination: getDestinationName(firstOffer.destination),
          price,
        })
      : t('shop.trip.choosePlans', { count: offers.length, price });
  return <Button label={label} disabled={!isOnline} onPress={onPress} />;
}
