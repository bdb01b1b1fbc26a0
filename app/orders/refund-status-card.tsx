import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RefundAmounts } from '@/components/refund-amounts';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import type { Order } from '@/lib/api';
import { describeRefundStage, getRefundStage } from '@/lib/refund-stage';

/** How far the refund of `order` has come, and what returns where. */
export function RefundStatusCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const stage = getRefundStage(order);
  const isRefunded = stage === 'refunded';
  return (
    <Card className="gap-1 pt-1">
      <ListRow
        icon={isRefunded ? 'checkmark-circle' : 'time'}
        tone={isRefunded ? 'success' : 'warning'}
        title={t(`orders.refund.${stage}.title`)}
        subtitle={describeRefundStage(order, t)}
      />
      <Divider />
      <View className="pt-2.5">
        <RefundAmounts order={order} />
      </View>
    </Card>
  );
}
