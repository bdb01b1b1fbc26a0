import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Order } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { FailedPayment } from './failed-payment';
import { OrderSummary } from './order-summary';
import { PendingPayment } from './pending-payment';
import { PreparingDelivery } from './preparing-delivery';
import { ResultLayout, ResultSkeleton } from './result-layout';
import { usePolledOrder } from './use-polled-order';
import { useResultNavigation } from './use-result-navigation';

type Props = ScreenProps<'PaymentResult'>;

export function PaymentResultScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const query = usePolledOrder(route.params.orderId);
  const order = query.currentData;
  if (order) {
    // A retry replaces the order on this screen.
    return <OrderResult key={order.id} order={order} navigation={navigation} route={route} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('checkout.payment.title')} />}>
      <QueryContent query={query} skeleton={<ResultSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}

function OrderResult({ order, navigation, route }: Props & { order: Order }) {
  const { t } = useTranslation();
  const { stage, openEsims, returnToReview } = useResultNavigation({ navigation, route }, order);
  switch (stage) {
    case 'awaitingPayment':
    case 'cancelled':
      return <PendingPayment order={order} />;
    case 'failed':
    case 'expired':
      return (
        <FailedPayment
          order={order}
          stage={stage}
          esimId={route.params.esimId}
          onChangeOrder={returnToReview}
        />
      );
    case 'addedToEsim':
      return (
        <ResultLayout
          icon="checkmark-circle"
          tone="success"
          title={t('checkout.delivery.addedTitle')}
          message={t('checkout.delivery.addedMessage')}
          actions={<Button label={t('checkout.delivery.goToEsims')} onPress={openEsims} />}
        >
          <OrderSummary order={order} />
        </ResultLayout>
      );
    default:
      return (
        <PreparingDelivery
          order={order}
          onOpenEsims={openEsims}
          onContactSupport={() => navigation.navigate('ContactSupport', { orderId: order.id })}
        />
      );
  }
}
