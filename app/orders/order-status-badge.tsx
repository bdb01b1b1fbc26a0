import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Tone } from '@/components/ui/tones';
import type { OrderStatus } from '@/lib/api';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'accent',
  paid: 'success',
  failed: 'danger',
  cancelled: 'neutral',
  refundRequested: 'warning',
  refunded: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`orders.status.${status}`)} tone={STATUS_TONES[status]} />;
}
