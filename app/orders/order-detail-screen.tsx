import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useOrder } from '@/hooks/use-order';
import type { Order } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { OrderActions } from './order-actions';
import { OrderAgainButton } from './order-again-button';
import { OrderNotice } from './order-notice';
import { OrderSummaryCard, OrderSummarySkeleton } from './order-summary-card';
import { OrderTimeline } from './order-timeline';
import { PendingOrderActions } from './pending-order-actions';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  return (
    <Screen
      header={<ScreenHeader title={t('orders.detail.title')} />}
      footer={query.currentData && renderFooter(query.currentData)}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<OrderDetailSkeleton />}>
        {(order) => <OrderDetail order={order} />}
      </QueryContent>
    </Screen>
  );
}

function renderFooter(order: Order) {
  if (order.status === 'pending') {
    return <PendingOrderActions orderId={order.id} />;
  }
  const isClosed = order.status === 'failed' || order.status === 'cancelled';
  return isClosed && <OrderAgainButton order={order} />;
}

function OrderDetail({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner />
      <OrderNotice order={order} />
      <OrderSummaryCard order={order} />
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
      <OrderSummarySkeleton />
      <ListSkeleton rowCount={4} />
    </>
  );
}
