import type { Plan } from '@/lib/api';
import { getCentsPerGigabyte } from '@/lib/plans';

export interface DataNeed {
  dataMB: number;
  days: number;
}

export function meetsNeed(plan: Plan, { dataMB, days }: DataNeed): boolean {
  return plan.dataMB >= dataMB && plan.validityDays >= days;
}

/** Sorts the cheapest plan first. At the same price, the larger one comes first. */
export function comparePlansByPrice(first: Plan, second: Plan): number {
  return first.priceCents - second.priceCents || second.dataMB - first.dataMB;
}

export function findCheapestFit(plans: Plan[], need: DataNeed): Plan | undefined {
  return plans
    .filter((plan) => meetsNeed(plan, need))
    .sort(comparePlansByPrice)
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
