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
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? undefined : 'flex-row justify-between gap-3'}>
          <Text weight="bold" className="shrink">
            {title}
          </Text>
          <Text weight="bold" className="shrink-0">
            {total}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <Text variant="caption" color="muted" className="shrink">
            {subtitle}
          </Text>
          <View className="ms-auto">
            <OrderStatusBadge status={order.status} />
          </View>
        </View>
      </View>
    </Touchable>
  );
}
