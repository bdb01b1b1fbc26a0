import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { PriceRow } from '@/components/price-row';
import { RichText } from '@/components/ui/rich-text';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsOnline } from '@/hooks/use-is-online';
import { api, type Destination } from '@/lib/api';

// Rows that only pass by, while scrolling or typing, send no request.
const PREFETCH_DELAY_MS = 400;

/** Loads the plans of a row that stays on screen, so that opening it shows them at once. */
function usePlanPrefetch(destinationId: string): void {
  const isOnline = useIsOnline();
  const prefetchPlans = api.usePrefetch('listPlans');
  useFocusEffect(
    useCallback(() => {
      if (!isOnline) {
        return;
      }
      const timer = setTimeout(() => prefetchPlans({ destinationId }), PREFETCH_DELAY_MS);
      return () => clearTimeout(timer);
    }, [destinationId, isOnline, prefetchPlans]),
  );
}

interface DestinationRowProps {
  destination: Destination;
  onOpen: (destinationId: string) => void;
}

export const DestinationRow = memo(function DestinationRow({
  destination,
  onOpen,
}: DestinationRowProps) {
  const { t } = useTranslation();
  const { formatMoney, getDestinationName } = useFormatters();
  usePlanPrefetch(destination.id);

  const name = getDestinationName(destination);
  const technology = destination.bestTechnology;
  const summary =
    destination.type === 'country'
      ? t('shop.row.plans', { count: destination.planCount, technology })
      : t('shop.row.countries', { count: destination.isoCodes.length });
  const price = formatMoney(destination.lowestPriceCents);
  return (
    <PriceRow
      title={name}
      subtitle={summary}
      accessibilityLabel={t('shop.row.label', { name, summary, price })}
      leading={<DestinationIcon destination={destination} size={38} />}
      price={<RichText variant="caption">{t('shop.row.fromPrice', { price })}</RichText>}
      onPress={() => {
        Keyboard.dismiss();
        onOpen(destination.id);
      }}
    />
  );
});
