import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { findNextPlan, isUsable } from '@/lib/plan-usage';

/** `standby` is a queued plan that follows a depleted one, so the phone needs no setting up. */
export type CardStatus =
  'replacing' | 'ready' | 'installed' | 'standby' | 'active' | 'depleted' | 'expired' | 'refunded';

/** The status of the card that shows `plan`. The server's `status` does not follow the clock. */
export function getCardStatus(esim: EsimResponse, plan: PlanInstanceResponse): CardStatus {
  if (esim.replacementPending) {
    return 'replacing';
  }
  if (!esim.installedAt && esim.planInstances.some(isUsable)) {
    return 'ready';
  }
  if (plan.state !== 'queued') {
    return plan.state;
  }
  const followsDepletedPlan = esim.planInstances.some(
    (other) => other.state === 'depleted' && findNextPlan(esim, other)?.id === plan.id,
  );
  return followsDepletedPlan ? 'standby' : 'installed';
}
