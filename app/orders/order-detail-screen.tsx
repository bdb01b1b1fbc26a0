import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { RefundAmounts } from '@/components/refund-amounts';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton, Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useOrder } from '@/hooks/use-order';
import type { Order } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { OrderActions } from './order-actions';
import { OrderNotice } from './order-notice';
import { OrderSummaryCard } from './order-summary-card';
import { OrderTimeline } from './order-timeline';
import { PendingOrderActions } from './pending-order-actions';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useOrder(orderId);
  return (
    <Screen
      header={<ScreenHeader title={t('orders.detail.title')} />}
      footer={query.currentData?.status === 'pending' && <PendingOrderActions orderId={orderId} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<OrderDetailSkeleton />}>
        {(order) => <OrderDetail order={order} />}
      </QueryContent>
    </Screen>
  );
}

function OrderDetail({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner />
      <OrderNotice order={order} />
      <OrderSummaryCard order={order} />
      {order.refundRequestedAt && (
        <>
          <SectionLabel>{t('orders.detail.refund')}</SectionLabel>
          <RefundAmounts order={order} className="rounded-2xl bg-surface" />
        </>
      )}
      <OrderActions order={order} />
      <SectionLabel>{t('orders.timeline.title')}</SectionLabel>
      <OrderTimeline order={order} />
      {order.paymentRef && (
        <Text selectable variant="caption" color="muted" className="text-center">
          {t('orders.detail.paymentReference', { reference: order.paymentRef })}
        </Text>
      )}
    </>
  );
}

function OrderDetailSkeleton() {
  return (
    <>
      <Skeleton>
        <Card className="gap-3">
          <SkeletonBlock className="h-11 w-2/3" />
          <SkeletonBlock className="h-4" />
          <SkeletonBlock className="h-4" />
          <SkeletonBlock className="h-7" />
        </Card>
      </Skeleton>
      <ListSkeleton rowCount={3} />
    </>
  );
}
