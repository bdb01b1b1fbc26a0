import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';

export const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns `plan` with the `state` and `daysLeft` that it has at `now`, however old the response is. */
export function applyClockToPlan(plan: PlanInstanceResponse, now: number): PlanInstanceResponse {
  if (!plan.expiresAt || !isWithinValidity(plan)) {
    return plan;
  }
  const daysLeft = Math.ceil((Date.parse(plan.expiresAt) - now) / MILLISECONDS_PER_DAY);
  if (daysLeft <= 0) {
    return { ...plan, state: 'expired', daysLeft: 0, forecast: null };
  }
  // A phone's clock that trails the server's would otherwise add a day to a plan that just started.
  return { ...plan, daysLeft: Math.min(daysLeft, plan.validityDays) };
}

export function applyClockToEsim(esim: EsimResponse, now: number): EsimResponse {
  return { ...esim, planInstances: esim.planInstances.map((plan) => applyClockToPlan(plan, now)) };
}

/** True from a plan's start until it expires or is refunded, with or without data left. */
export function isWithinValidity({ state }: PlanInstanceResponse): boolean {
  return state === 'active' || state === 'depleted';
}

/** True while a plan has data to give, now or later. */
export function isUsable({ state }: PlanInstanceResponse): boolean {
  return state === 'active' || state === 'queued';
}

/** The plans that can still carry data at `now`: active ones first, then queued ones. */
export function listUsablePlans(esim: EsimResponse, now: number): PlanInstanceResponse[] {
  return applyClockToEsim(esim, now).planInstances.filter(isUsable);
}

/** False when more data for `plan` has to be bought as a new plan. */
export function canTopUp(plan: PlanInstanceResponse): boolean {
  return plan.topUpAllowed && isWithinValidity(plan);
}

/** Rounds down, so that it reaches a threshold when the server's alert does. */
export function getUsedPercent({ usedMB, dataMB }: PlanInstanceResponse): number {
  return Math.min(Math.floor((usedMB * 100) / dataMB), 100);
}

/** Returns the plan that keeps the traveller online, where they last were, once `plan` has ended. */
export function findNextPlan(
  { planInstances, lastAttachCountry }: EsimResponse,
  plan: PlanInstanceResponse,
): PlanInstanceResponse | undefined {
  const country = plan.countryCodes.find((code) => code === lastAttachCountry);
  return planInstances.find(
    (other) =>
      other.id !== plan.id &&
      isUsable(other) &&
      (country
        ? other.countryCodes.includes(country)
        : other.destination.id === plan.destination.id),
  );
}

/** Returns the plan for the card. A depleted one stays current until `findNextPlan` finds one. */
export function findCurrentPlan(esim: EsimResponse): PlanInstanceResponse | undefined {
  const plans = esim.planInstances;
  const localPlans = plans.filter((plan) =>
    plan.countryCodes.some((code) => code === esim.lastAttachCountry),
  );
  return (
    localPlans.find(({ state }) => state === 'active') ??
    localPlans.find((plan) => plan.state === 'depleted' && !findNextPlan(esim, plan)) ??
    plans.find(({ state }) => state === 'active') ??
    localPlans.find(({ state }) => state === 'queued') ??
    plans.find(({ state }) => state === 'queued') ??
    plans.find(({ state }) => state !== 'refunded') ??
    plans[0]
  );
}
