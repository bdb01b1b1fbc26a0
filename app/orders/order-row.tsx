import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';

import { listOrderLabels } from './order-labels';
import { OrderStatusBadge } from './order-status-badge';

// On a narrower screen, or with larger text, a long status would split the title mid-word.
const MIN_SCALED_WIDTH_FOR_TWO_COLUMNS = 375;

export function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney, formatPlanTitle } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_SCALED_WIDTH_FOR_TWO_COLUMNS;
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
      <View className={isWide ? 'flex-1 flex-row items-center gap-3' : 'flex-1 gap-1'}>
        <View className="shrink grow gap-0.5">
          <Text weight="bold">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </View>
        <View
          className={
            isWide ? 'items-end gap-1' : 'flex-row flex-wrap items-center justify-between gap-1'
          }
        >
          <Text weight="bold">{total}</Text>
          <OrderStatusBadge status={order.status} />
        </View>
      </View>
    </Touchable>
  );
}
