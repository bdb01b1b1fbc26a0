import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { applyClockToEsim, isUsable } from '@/lib/plan-usage';

/** The plans that can still carry data at `now`: active ones first, then queued ones. */
export function listUsablePlans(esim: EsimResponse, now: number): PlanInstanceResponse[] {
  return applyClockToEsim(esim, now).planInstances.filter(isUsable);
}
