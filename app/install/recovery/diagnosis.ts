import type { EsimResponse, PlanInstanceResponse } from '@/lib/api';
import { applyClockToEsim, findCurrentPlan, listUsablePlans } from '@/lib/plan-usage';

/** A cause of a missing connection that the eSIM's own data shows. */
export type Problem =
  | { kind: 'replacing' | 'notInstalled' | 'noPlan' }
  | { kind: 'depleted' | 'expired'; plan: PlanInstanceResponse };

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

function findPlanProblem(esim: EsimResponse, now: number): Problem | undefined {
  const plan = findCurrentPlan(applyClockToEsim(esim, now));
  if (!plan || plan.state === 'refunded') {
    return { kind: 'noPlan' };
  }
  return plan.state === 'depleted' || plan.state === 'expired'
    ? { kind: plan.state, plan }
    : undefined;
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
