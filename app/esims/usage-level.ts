import type { PlanInstanceResponse } from '@/lib/api';
import { getUsedPercent } from '@/lib/plan-usage';
import type { ColorToken } from '@/lib/theme';

export type UsageLevel = 'normal' | 'low' | 'critical';

// These keep the colours meaningful for a user with unusual thresholds, or with none.
const MAX_LOW_PERCENT = 80;
const MIN_CRITICAL_PERCENT = 90;

export const USAGE_LEVEL_COLORS = {
  normal: { onNavy: 'mint', onSurface: 'green' },
  low: { onNavy: 'amber', onSurface: 'amber' },
  critical: { onNavy: 'coral', onSurface: 'danger' },
} as const satisfies Record<UsageLevel, Record<string, ColorToken>>;

/** `low` starts at the first alert threshold, and `critical` at the last. */
export function getUsageLevel(plan: PlanInstanceResponse, thresholds: number[]): UsageLevel {
  const usedPercent = getUsedPercent(plan);
  if (usedPercent >= Math.max(...thresholds, MIN_CRITICAL_PERCENT)) {
    return 'critical';
  }
  return usedPercent >= Math.min(...thresholds, MAX_LOW_PERCENT) ? 'low' : 'normal';
}
