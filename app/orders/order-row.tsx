import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { Order } from '@/lib/api';

import { listOrderLabels } from './order-labels';
import { OrderStatusBadge } from './order-status-badge';

export function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatPlanTitle } = useFormatters();
  const hasLargeText = useHasLargeText();
  const title = formatPlanTitle(order);
  const subtitle = [...listOrderLabels(order, t), formatDate(order.createdAt)].join(' · ');
  const total = formatMoney(order.totalCents);
  return (
    <Touchable
      label={[title, subtitle, total, t(`orders.status.${order.status}`)].join(', ')}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      className="flex-row items-center gap-3 py-3"
    >
      <DestinationIcon destination={order.destination} size={38} />
      <View className={hasLargeText ? 'flex-1 gap-0.5' : 'flex-1 flex-row items-center gap-3'}>
        <View className="shrink grow gap-0.5">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        <View className={hasLargeText ? 'items-start gap-1' : 'max-w-[50%] items-end gap-1'}>
          <Text weight="bold">{total}</Text>
          <View>
            <OrderStatusBadge status={order.status} />
          </View>
        </View>
      </View>
    </Touchable>
  );
}
