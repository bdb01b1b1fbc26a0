import { useTranslation } from 'react-i18next';

import { DestinationIcon } from '@/components/destination-icon';
import { PriceRow } from '@/components/price-row';
import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Order } from '@/lib/api';

export function OrderSummary({ order, note }: { order: Order; note?: string }) {
  const { t } = useTranslation();
  const { formatDays, formatMoney, formatPlanTitle } = useFormatters();
  const validity = formatDays(order.validityDays);
  const terms = order.assigneeName
    ? `${validity} · ${t('checkout.payment.forCompanion', { name: order.assigneeName })}`
    : validity;
  return (
    <ListGroup>
      <PriceRow
        leading={<DestinationIcon destination={order.destination} size={40} />}
        title={formatPlanTitle(order)}
        subtitle={note ?? terms}
        price={<Text variant="subheading">{formatMoney(order.totalCents)}</Text>}
      />
    </ListGroup>
  );
}
