import { skipToken } from '@reduxjs/toolkit/query';
import { getCalendars } from 'expo-localization';

import { api, type PlanInstanceResponse } from '@/lib/api';
import { isWithinValidity } from '@/lib/plan-usage';

export const CHART_DAY_COUNT = 7;

export function buildDailyUsageArguments(plan: PlanInstanceResponse) {
  return {
    planInstanceId: plan.id,
    timeZone: getCalendars()[0].timeZone ?? undefined,
    dayCount: CHART_DAY_COUNT,
  };
}

/** Keeps the chart of `plan` saved for offline use. Invalidation drops an unsubscribed entry. */
export function useDailyUsageSubscription(plan: PlanInstanceResponse): void {
  api.endpoints.getDailyUsage.useQuerySubscription(
    isWithinValidity(plan) && plan.usedMB > 0 ? buildDailyUsageArguments(plan) : skipToken,
  );
}
