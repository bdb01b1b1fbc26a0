import { api, type PlanInstanceResponse } from '@/lib/api';

import { getUsageLevel, type UsageLevel } from './usage-level';

export function useUsageLevel(plan: PlanInstanceResponse): UsageLevel {
  const { thresholds } = api.endpoints.getAlertSettings.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ thresholds: data?.thresholds }),
  });
  return getUsageLevel(plan, thresholds ?? []);
}
