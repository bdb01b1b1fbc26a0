import type { Plan } from '@/lib/api';
import { getCentsPerGigabyte } from '@/lib/plans';

export interface DataNeed {
  dataMB: number;
  days: number;
}

/** The cheapest plan with enough data and validity. At the same price, the larger one wins. */
export function findCheapestFit(plans: Plan[], { dataMB, days }: DataNeed): Plan | undefined {
  return plans
    .filter((plan) => plan.dataMB >= dataMB && plan.validityDays >= days)
    .sort((first, second) => first.priceCents - second.priceCents || second.dataMB - first.dataMB)
    .at(0);
}

export function findLargestPlan(plans: Plan[]): Plan | undefined {
  return [...plans]
    .sort(
      (first, second) => second.dataMB - first.dataMB || second.validityDays - first.validityDays,
    )
    .at(0);
}

/** The one plan whose price per GB is lower than every other plan's. */
export function findBestValuePlan(plans: Plan[]): Plan | undefined {
  const [best, runnerUp] = [...plans].sort(
    (first, second) => getCentsPerGigabyte(first) - getCentsPerGigabyte(second),
  );
  const isCheaper = best && runnerUp && getCentsPerGigabyte(best) < getCentsPerGigabyte(runnerUp);
  return isCheaper ? best : undefined;
}
