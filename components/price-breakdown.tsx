import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import type { Quote } from '@/lib/api';

import { Divider } from './ui/divider';
import { Text } from './ui/text';

type Breakdown = Pick<
  Quote,
  'subtotalCents' | 'discountCents' | 'creditUsedCents' | 'totalCents'
> & {
  discountPercent?: number;
};

/** The lines that lead to the total of a quote or an order. */
export function PriceBreakdown({ breakdown }: { breakdown: Breakdown }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { subtotalCents, discountCents, discountPercent, creditUsedCents, totalCents } = breakdown;
  const discountLabel = discountPercent
    ? t('common.price.discountWithPercent', { percent: discountPercent })
    : t('common.price.discount');
  const total = formatMoney(totalCents);
  return (
    <View className="gap-2">
      <PriceLine label={t('common.price.subtotal')} cents={subtotalCents} />
      {discountCents > 0 && <PriceLine label={discountLabel} cents={-discountCents} />}
      {creditUsedCents > 0 && (
        <PriceLine label={t('common.price.credit')} cents={-creditUsedCents} />
      )}
      <Divider />
      <View accessible className="flex-row items-center justify-between gap-3 pt-1">
        <Text variant="subheading">{t('common.price.total')}</Text>
        <Text variant="heading" weight="extrabold">
          {total}
        </Text>
      </View>
    </View>
  );
}

function PriceLine({ label, cents }: { label: string; cents: number }) {
  const { formatMoney } = useFormatters();
  const isSaving = cents < 0;
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text color={isSaving ? 'success' : 'muted'} className="shrink">
        {label}
      </Text>
      <Text weight="bold" color={isSaving ? 'success' : 'foreground'} className="shrink-0">
        {formatMoney(cents)}
      </Text>
    </View>
  );
}
