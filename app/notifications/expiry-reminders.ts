import type { DestinationSummary, EsimResponse } from '@/lib/api';
import { applyClockToEsim, findNextPlan } from '@/lib/plan-usage';

export interface ExpiryReminder {
  planInstanceId: string;
  esimId: string;
  destination: DestinationSummary;
  timestamp: number;
  hasNextPlan: boolean;
}

/** The server's collapse id for the same reminder. */
export function getReminderId(planInstanceId: string): string {
  return `expiry-${planInstanceId}`;
}

/** Returns a reminder, due or not, for each plan of the user's own that is active at `now`. */
export function listExpiryReminders(esims: EsimResponse[], now: number): ExpiryReminder[] {
  return esims
    .filter(({ companion }) => !companion)
    .map((esim) => applyClockToEsim(esim, now))
    .flatMap((esim) =>
      esim.planInstances.flatMap((plan) =>
        plan.state === 'active' && plan.expiryReminderAt
          ? {
              planInstanceId: plan.id,
              esimId: esim.id,
              destination: plan.destination,
              timestamp: Date.parse(plan.expiryReminderAt),
              hasNextPlan: findNextPlan(esim, plan) !== undefined,
            }
          : [],
      ),
    );
}
