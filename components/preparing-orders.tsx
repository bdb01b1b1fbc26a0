import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { useNow } from '@/hooks/use-now';
import { usePreparingOrders } from '@/hooks/use-preparing-orders';
import type { Order } from '@/lib/api';
import { isDeliveryDelayed } from '@/lib/delivery';

import { DestinationIcon } from './destination-icon';
import { Badge } from './ui/badge';
import { Button } from './ui/button';
import { Card } from './ui/card';
import { Text } from './ui/text';

/** A card for each paid order that is not delivered yet. Renders nothing without one. */
export function PreparingOrders() {
  return usePreparingOrders().map((order) => <PreparingOrderCard key={order.id} order={order} />);
}

function PreparingOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPlanTitle, formatTimeAgo } = useFormatters();
  const now = useNow(5000);
  const paidAt = order.paidAt ?? order.createdAt;
  const isDelayed = isDeliveryDelayed(order, now);
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <DestinationIcon destination={order.destination} size={40} />
        <View className="flex-1">
          <Text variant="subheading">
            {order.assigneeName
              ? t('install.preparing.companionTitle', { name: order.assigneeName })
              : t(
                  order.kind === 'topup'
                    ? 'install.preparing.topUpTitle'
                    : 'install.preparing.title',
                )}
          </Text>
          <Text variant="caption" color="muted">
            {formatPlanTitle(order)}
          </Text>
        </View>
      </View>
      <View aria-hidden className="flex-row gap-1.5">
        <View className="h-1 flex-1 rounded-full bg-primary" />
        <View className="h-1 flex-1 overflow-hidden rounded-full bg-border">
          <View className="h-1 w-1/2 rounded-full bg-primary" />
        </View>
        <View className="h-1 flex-1 rounded-full bg-border" />
      </View>
      <View className="items-start gap-2">
        <Badge
          tone="success"
          icon="checkmark"
          label={t('install.preparing.paid', { timeAgo: formatTimeAgo(paidAt, now) })}
        />
        <Text variant="caption" color="muted">
          {t(isDelayed ? 'install.preparing.delayed' : 'install.preparing.usual')}
        </Text>
      </View>
      {isDelayed && (
        <Button
          variant="secondary"
          size="small"
          icon="chatbubble-ellipses-outline"
          label={t('install.contactSupport')}
          onPress={() => navigation.navigate('ContactSupport', { orderId: order.id })}
        />
      )}
    </Card>
  );
}
