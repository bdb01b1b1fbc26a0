import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';

import { hasExpired, listUsablePlans } from '../plans';

/** A cause of a missing connection that the eSIM's own data shows. */
export type Problem =
  | { kind: 'replacing' | 'notInstalled' | 'noPlan' }
  | { kind: 'depleted' | 'expired'; plan: PlanInstanceResponse };

// A plan that expired longer ago than this belongs to an earlier trip.
const TRIP_GAP_MS = 3 * 24 * 60 * 60_000;

const CONNECTION_STEPS = ['enableLine', 'selectData', 'enableRoaming', 'restart'] as const;

export type ConnectionStep = (typeof CONNECTION_STEPS)[number] | 'setApn' | 'selectNetwork';

export type Check =
  | { type: 'problem'; problem: Problem }
  | { type: 'coverage'; plans: PlanInstanceResponse[] }
  | { type: 'setting'; step: ConnectionStep }
  | { type: 'installErrors' }
  | { type: 'support' };

function findInstallationProblem(esim: EsimResponse): Problem | undefined {
  if (esim.replacementPending) {
    return { kind: 'replacing' };
  }
  return esim.installedAt ? undefined : { kind: 'notInstalled' };
}

function isFromEarlierTrip({ expiresAt }: PlanInstanceResponse, now: number): boolean {
  return expiresAt !== null && now - Date.parse(expiresAt) > TRIP_GAP_MS;
}

function findPlanProblem(esim: EsimResponse, now: number): Problem | undefined {
  const country = esim.lastAttachCountry;
  const usablePlans = listUsablePlans(esim, now);
  const endedPlans = esim.planInstances.filter(
    (plan) => plan.state !== 'refunded' && !usablePlans.includes(plan),
  );
  const coversCountry = (plan: PlanInstanceResponse) =>
    country !== null && plan.countryCodes.includes(country);

  // A plan that waits for another country does not help where the eSIM last connected.
  const endedLocalPlan = usablePlans.some(coversCountry)
    ? undefined
    : endedPlans.find((plan) => coversCountry(plan) && !isFromEarlierTrip(plan, now));
  const plan = endedLocalPlan ?? (usablePlans.length === 0 ? endedPlans[0] : undefined);
  if (plan) {
    return { kind: hasExpired(plan, now) ? 'expired' : 'depleted', plan };
  }
  return usablePlans.length === 0 ? { kind: 'noPlan' } : undefined;
}

function listEsimChecks(esim: EsimResponse, now: number): Check[] {
  const checks = [findInstallationProblem(esim), findPlanProblem(esim, now)]
    .filter((problem) => problem !== undefined)
    .map((problem): Check => ({ type: 'problem', problem }));
  const plans = listUsablePlans(esim, now);
  return plans.length > 0 ? [...checks, { type: 'coverage', plans }] : checks;
}

/** The troubleshooter's steps: known problems first, then the settings, and support last. */
export function listChecks(esim: EsimResponse | undefined, now: number): Check[] {
  const steps: ConnectionStep[] = [...CONNECTION_STEPS];
  if (esim?.apn) {
    steps.push('setApn');
  }
  steps.push('selectNetwork');
  return [
    ...(esim ? listEsimChecks(esim, now) : []),
    ...steps.map((step): Check => ({ type: 'setting', step })),
    { type: 'installErrors' },
    { type: 'support' },
  ];
}
