import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/offline-banner';
import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionLabel } from '@/components/ui/section-label';
import { ListSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useOrder } from '@/hooks/use-order';
import type { Order } from '@/lib/api';
import { getErrorBody } from '@/lib/api/api-error';
import type { ScreenProps } from '@/lib/navigation';

import { OrderActions } from './order-actions';
import { OrderAgainButton } from './order-again-button';
import { OrderNotice } from './order-notice';
import { OrderSummaryCard, OrderSummarySkeleton } from './order-summary-card';
import { OrderTimeline } from './order-timeline';
import { PendingOrderActions } from './pending-order-actions';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const isMissing = getErrorBody(query.error)?.code === 'order_not_found';
  return (
    <Screen
      header={<ScreenHeader title={t('orders.detail.title')} />}
      footer={query.currentData && renderFooter(query.currentData)}
      onRefresh={query.refetch}
    >
      {isMissing ? (
        <EmptyState
          icon="search"
          size={112}
          title={t('orders.missing.title')}
          message={t('orders.missing.message')}
        >
          <Button label={t('orders.missing.action')} onPress={() => navigation.popTo('Orders')} />
        </EmptyState>
      ) : (
        <QueryContent query={query} skeleton={<OrderDetailSkeleton />}>
          {(order) => <OrderDetail order={order} />}
        </QueryContent>
      )}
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
