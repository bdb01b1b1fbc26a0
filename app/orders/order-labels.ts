import type { TFunction } from 'i18next';

import type { Order } from '@/lib/api';

/** Returns what sets `order` apart from a new plan for oneself: `Top-up`, `For Mia`. */
export function listOrderLabels({ kind, assigneeName }: Order, t: TFunction): string[] {
  return [
    ...(kind === 'topup' ? [t('orders.topUp')] : []),
    ...(assigneeName ? [t('orders.forCompanion', { name: assigneeName })] : []),
  ];
}
