import type { AssigneeId } from '@/components/traveller-chips';
import type { CompanionResponse, EsimResponse, Order } from '@/lib/api';

import type { Offer } from '../offer';

// The buyer cannot see whether a companion's plan has ended, so an older one counts as ended.
const MAX_COMPANION_PLAN_AGE_MS = 30 * 24 * 60 * 60_000;

export interface Purchases {
  esims: EsimResponse[];
  companions: CompanionResponse[];
  preparingOrders: Order[];
}

export interface ChecklistItem extends Offer {
  /** Undefined for the buyer. */
  companion: CompanionResponse | undefined;
  isBought: boolean;
}

export interface ChecklistGroup extends Pick<ChecklistItem, 'companion'> {
  items: ChecklistItem[];
}

function listOwnPlanIds({ esims, preparingOrders }: Purchases): string[] {
  const planInstances = esims
    .filter(({ companion }) => companion === null)
    .flatMap((esim) => esim.planInstances)
    .filter(({ state }) => state === 'queued' || state === 'active');
  const orders = preparingOrders.filter(({ assigneeId }) => assigneeId === null);
  return [...planInstances, ...orders].map(({ planId }) => planId);
}

function listCompanionPlanIds({ plans }: CompanionResponse, now: number): string[] {
  return plans
    .filter(({ isRefunded }) => !isRefunded)
    .filter(({ createdAt }) => now - Date.parse(createdAt) < MAX_COMPANION_PLAN_AGE_MS)
    .map(({ planId }) => planId);
}

/** Returns a group for each traveller in `assigneeIds`, with an item for each of `offers`. */
export function buildChecklist(
  offers: Offer[],
  assigneeIds: AssigneeId[],
  purchases: Purchases,
  now: number,
): ChecklistGroup[] {
  return [undefined, ...purchases.companions]
    .filter((companion) => assigneeIds.includes(companion?.id))
    .map((companion) => {
      const planIds = companion ? listCompanionPlanIds(companion, now) : listOwnPlanIds(purchases);
      const items = offers.map((offer) => ({
        ...offer,
        companion,
        isBought: planIds.includes(offer.plan.id),
      }));
      return { companion, items };
    });
}
