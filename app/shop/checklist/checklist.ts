import type { AssigneeId } from '@/components/traveller-chips';
import type {
  AssignedPlan,
  CompanionResponse,
  EsimResponse,
  Order,
  PlanInstanceResponse,
} from '@/lib/api';
import { getUsedPercent, isUsable, MILLISECONDS_PER_DAY } from '@/lib/plan-usage';

import type { Offer } from '../offer';

// The buyer cannot see whether a claimed plan has ended, so an older one counts as ended.
const MAX_CLAIMED_PLAN_AGE_MS = 30 * MILLISECONDS_PER_DAY;
// A traveller who chooses a plan that they have nearly used up needs a second one.
const NEARLY_USED_PERCENT = 80;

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

function hasEnoughData(planInstance: PlanInstanceResponse): boolean {
  return isUsable(planInstance) && getUsedPercent(planInstance) < NEARLY_USED_PERCENT;
}

function listOwnPlanIds({ esims, preparingOrders }: Purchases): string[] {
  const planInstances = esims
    .filter(({ companion }) => companion === null)
    .flatMap((esim) => esim.planInstances)
    .filter(hasEnoughData);
  const orders = preparingOrders.filter(({ assigneeId }) => assigneeId === null);
  return [...planInstances, ...orders].map(({ planId }) => planId);
}

function listCompanionPlanIds(plans: AssignedPlan[], { esims }: Purchases, now: number): string[] {
  const planInstances = esims.flatMap((esim) => esim.planInstances);
  return plans
    .filter(({ orderId, isRefunded, createdAt }) => {
      const planInstance = planInstances.find((instance) => instance.orderId === orderId);
      return planInstance
        ? hasEnoughData(planInstance)
        : !isRefunded && now - Date.parse(createdAt) < MAX_CLAIMED_PLAN_AGE_MS;
    })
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
      const planIds = companion
        ? listCompanionPlanIds(companion.plans, purchases, now)
        : listOwnPlanIds(purchases);
      const items = offers.map((offer) => ({
        ...offer,
        companion,
        isBought: planIds.includes(offer.plan.id),
      }));
      return { companion, items };
    });
}
