import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavyGradient } from '@/components/ui/navy-gradient';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';

interface PriceSummaryProps {
  singleCents: number | undefined;
  separateCents: number | undefined;
}

/** The cheapest single plan beside the total of the separate plans. */
export function PriceSummary({ singleCents, separateCents }: PriceSummaryProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-4 overflow-hidden rounded-2xl p-4">
      <NavyGradient />
      <Price label={t('shop.trip.single')} cents={singleCents} otherCents={separateCents} />
      <View className="w-px bg-white/15" />
      <Price label={t('shop.trip.separate')} cents={separateCents} otherCents={singleCents} />
    </View>
  );
}

interface PriceProps {
  label: string;
  cents: number | undefined;
  otherCents: number | undefined;
}

function Price({ label, cents, otherCents }: PriceProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const savingCents = cents === undefined || otherCents === undefined ? 0 : otherCents - cents;
  return (
    <View accessible className="flex-1 gap-0.5">
      <Text variant="caption" color="mist">
        {label}
      </Text>
      {cents === undefined ? (
        <Text variant="subheading" color="white" className="py-1.5">
          {t('shop.trip.noneFits')}
        </Text>
      ) : (
        <Text
          variant="title"
          color={savingCents > 0 ? 'gold' : 'white'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ fontSize: 25 }}
        >
          {formatMoney(cents)}
        </Text>
      )}
      {savingCents > 0 && (
        <Text variant="caption" weight="bold" color="gold">
          {t('shop.trip.saving', { amount: formatMoney(savingCents) })}
        </Text>
      )}
    </View>
  );
}
