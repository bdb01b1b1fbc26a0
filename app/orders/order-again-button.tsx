import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Order } from '@/lib/api';

/** Opens Review with the plan and the recipient of `order`. */
export function OrderAgainButton({ order }: { order: Order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <Button
      label={t('orders.detail.orderAgain')}
      disabled={!isOnline}
      onPress={() =>
        navigation.navigate('Review', {
          destinationId: order.destination.id,
          planId: order.planId,
          assigneeId: order.assigneeId ?? undefined,
          topUpPlanInstanceId: order.topUpPlanInstanceId ?? undefined,
        })
      }
    />
  );
}
