import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { isUsable } from '@/lib/plan-usage';

export type CardStatus =
  'replacing' | 'ready' | 'installed' | 'active' | 'depleted' | 'expired' | 'refunded';

/** The status of the card that shows `plan`. The server's `status` does not follow the clock. */
export function getCardStatus(esim: EsimResponse, plan: PlanInstanceResponse): CardStatus {
  if (esim.replacementPending) {
    return 'replacing';
  }
  if (!esim.installedAt && esim.planInstances.some(isUsable)) {
    return 'ready';
  }
  return plan.state === 'queued' ? 'installed' : plan.state;
}
