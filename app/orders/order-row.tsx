import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';

import { listOrderLabels } from './order-labels';
import { OrderStatusBadge } from './order-status-badge';

export function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatPlanTitle } = useFormatters();
  const title = formatPlanTitle(order);
  const subtitle = [...listOrderLabels(order, t), formatDate(order.createdAt)].join(' · ');
  const total = formatMoney(order.totalCents);
  return (
    <ListRow
      leading={<DestinationIcon destination={order.destination} size={38} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <View className="max-w-[42%] items-end gap-0.5">
          <Text weight="bold">{total}</Text>
          <OrderStatusBadge status={order.status} />
        </View>
      }
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
      hasChevron={false}
      accessibilityLabel={[title, subtitle, total, t(`orders.status.${order.status}`)].join(', ')}
    />
  );
}
