import type { TFunction } from 'i18next';

import type { PlanInstanceResponse } from '@/lib/api';
import type { Formatters } from '@/lib/formatters';
import { MILLISECONDS_PER_DAY } from '@/lib/plan-usage';

/** `12 days left`, `Not started`, or when the plan ended. */
export function describeValidity(
  { state, daysLeft, expiresAt }: PlanInstanceResponse,
  t: TFunction,
  { formatDate }: Formatters,
): string {
  if (state === 'refunded') {
    return t('esims.plan.dataStopped');
  }
  if (!expiresAt) {
    return t('esims.planState.queued');
  }
  return state === 'expired'
    ? t('esims.plan.endedOn', { date: formatDate(expiresAt) })
    : t('esims.plan.daysLeft', { count: daysLeft ?? 0 });
}

/** `8.2 GB of 10 GB used` */
export function describeUsage(
  { usedMB, dataMB }: PlanInstanceResponse,
  t: TFunction,
  { formatData }: Formatters,
): string {
  const used = formatData(Math.min(usedMB, dataMB));
  return t('esims.plan.usedOf', { used, allowance: formatData(dataMB) });
}

/** When the supplier last measured the usage, which can be hours before the app heard of it. */
export function describeMeasurement(
  { usageMeasuredAt }: PlanInstanceResponse,
  now: number,
  t: TFunction,
  { formatTimeAgo }: Formatters,
): string {
  return usageMeasuredAt
    ? t('esims.plan.measured', { timeAgo: formatTimeAgo(usageMeasuredAt, now) })
    : t('esims.plan.notMeasured');
}

/** Returns undefined without a forecast. Days round down, so that it never promises too much. */
export function describeForecast(
  { forecast }: PlanInstanceResponse,
  now: number,
  t: TFunction,
): string | undefined {
  if (!forecast) {
    return undefined;
  }
  if (!forecast.runsOutAt) {
    return t('esims.forecast.lasts');
  }
  const daysOfData = (Date.parse(forecast.runsOutAt) - now) / MILLISECONDS_PER_DAY;
  if (daysOfData <= 0) {
    return t('esims.forecast.overdue');
  }
  // The tolerance keeps a forecast of exactly four days from reading "3" a moment later.
  const count = Math.floor(daysOfData + 0.1);
  return count === 0 ? t('esims.forecast.withinDay') : t('esims.forecast.days', { count });
}
