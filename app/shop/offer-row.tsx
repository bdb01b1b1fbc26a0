import { DestinationIcon } from '@/components/destination-icon';
import { PriceRow } from '@/components/price-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';

import type { Offer } from './offer';

export const OFFER_ICON_SIZE = 38;

interface OfferRowProps {
  offer: Offer;
  /** A line below the plan's terms. */
  note?: string;
  onPress: () => void;
}

export function OfferRow({ offer: { destination, plan }, note, onPress }: OfferRowProps) {
  const { formatData, formatDays, formatMoney, getDestinationName } = useFormatters();
  const isOnline = useIsOnline();
  const name = getDestinationName(destination);
  const terms = `${formatData(plan.dataMB)} · ${formatDays(plan.validityDays)}`;
  const price = formatMoney(plan.priceCents);
  return (
    <PriceRow
      title={name}
      subtitle={note ? `${terms}\n${note}` : terms}
      accessibilityLabel={[name, terms, note, price].filter(Boolean).join(', ')}
      leading={<DestinationIcon destination={destination} size={OFFER_ICON_SIZE} />}
      price={<Text variant="subheading">{price}</Text>}
      disabled={!isOnline}
      onPress={onPress}
    />
  );
}
