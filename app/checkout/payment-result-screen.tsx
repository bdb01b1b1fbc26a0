import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/components/query-content';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ListSkeleton } from '@/components/ui/skeleton';
import type { Order } from '@/lib/api';
import type { ScreenProps } from '@/lib/navigation';

import { OrderSummary } from './order-summary';
import { PendingPayment } from './pending-payment';
import { PreparingDelivery } from './preparing-delivery';
import { ResultLayout } from './result-layout';
import { usePolledOrder } from './use-polled-order';
import { useResultNavigation } from './use-result-navigation';

type Props = ScreenProps<'PaymentResult'>;

export function PaymentResultScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const query = usePolledOrder(route.params.orderId);
  if (query.currentData) {
    return <OrderResult order={query.currentData} navigation={navigation} route={route} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('checkout.payment.title')} />}>
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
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
        <ResultLayout
          icon={stage === 'failed' ? 'warning' : 'time'}
          tone={stage === 'failed' ? 'danger' : 'warning'}
          title={t(`checkout.payment.${stage}Title`)}
          message={t(`checkout.payment.${stage}Message`)}
          actions={<Button icon="refresh" label={t('common.retry')} onPress={returnToReview} />}
        >
          <OrderSummary order={order} />
        </ResultLayout>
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
