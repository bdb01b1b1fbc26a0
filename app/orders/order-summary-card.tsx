import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DestinationIcon } from '@/components/destination-icon';
import { PriceBreakdown } from '@/components/price-breakdown';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';

import { listOrderLabels } from './order-labels';
import { OrderStatusBadge } from './order-status-badge';

export function OrderSummaryCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDays, formatPlanTitle } = useFormatters();
  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <DestinationIcon destination={order.destination} size={46} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          <View className="shrink">
            <Text role="heading" variant="subheading">
              {formatPlanTitle(order)}
            </Text>
            <Text variant="caption" color="muted">
              {[...listOrderLabels(order, t), formatDays(order.validityDays)].join(' · ')}
            </Text>
          </View>
          <OrderStatusBadge status={order.status} />
        </View>
      </View>
      <Divider />
      <PriceBreakdown breakdown={order} />
    </Card>
  );
}

export function OrderSummarySkeleton() {
  return (
    <Skeleton>
      <Card className="gap-3.5">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="h-[46px] w-[46px] rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-1/2" />
            <SkeletonBlock className="h-3 w-1/4" />
          </View>
        </View>
        <Divider />
        <SkeletonBlock className="h-4" />
        <SkeletonBlock className="h-4" />
        <Divider />
        <SkeletonBlock className="h-6" />
      </Card>
    </Skeleton>
  );
}
