import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';

import { Text } from './ui/text';

/** What a refund of `order` returns to the payment method and to the credit balance. */
export function RefundAmounts({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const amounts = [
    { label: t('orders.refund.toPaymentMethod'), cents: order.totalCents },
    { label: t('orders.refund.toCredit'), cents: order.creditUsedCents },
  ].filter(({ cents }) => cents > 0);
  return (
    <View className="gap-2">
      {amounts.map(({ label, cents }) => (
        <View key={label} accessible className="flex-row gap-3">
          <Text color="muted" className="flex-1">
            {label}
          </Text>
          <Text weight="bold">{formatMoney(cents)}</Text>
        </View>
      ))}
    </View>
  );
}
