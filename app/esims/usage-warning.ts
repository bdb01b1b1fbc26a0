import type { PlanInstanceResponse } from '@/lib/api';
import { MILLISECONDS_PER_DAY } from '@/lib/plan-usage';

import type { UsageLevel } from './usage-level';

export type UsageWarning = 'depleted' | 'lastDay' | 'lowData';

const FORECAST_WARNING_MS = 2 * MILLISECONDS_PER_DAY;

/** Returns the most urgent warning for `plan`, or undefined when none applies. */
export function getUsageWarning(
  plan: PlanInstanceResponse,
  level: UsageLevel,
  now: number,
): UsageWarning | undefined {
  if (plan.state !== 'active') {
    return plan.state === 'depleted' ? 'depleted' : undefined;
  }
  const runsOutAt = plan.forecast?.runsOutAt;
  // At a high daily rate, `runsOutAt` can be near while usage is below every threshold.
  const runsOutSoon = runsOutAt && Date.parse(runsOutAt) - now <= FORECAST_WARNING_MS;
  if (runsOutSoon || level === 'critical') {
    return 'lowData';
  }
  if (plan.daysLeft === 1) {
    return 'lastDay';
  }
  return level === 'low' ? 'lowData' : undefined;
}
