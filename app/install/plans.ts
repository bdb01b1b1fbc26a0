import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';

/** True once `expiresAt` has passed, which the `state` of a saved response may not say yet. */
export function hasExpired(plan: PlanInstanceResponse, now: number): boolean {
  return plan.state === 'expired' || (plan.expiresAt !== null && Date.parse(plan.expiresAt) <= now);
}

/** The plans that can still carry data: active ones first, then queued ones. */
export function listUsablePlans(esim: EsimResponse, now: number): PlanInstanceResponse[] {
  return esim.planInstances.filter(
    (plan) => (plan.state === 'active' || plan.state === 'queued') && !hasExpired(plan, now),
  );
}
