import { EUROPE, SOUTH_KOREA } from '@/dev/fixtures/catalog';
import { buildActiveEsim, buildActivePlanInstance, buildPlanInstance } from '@/dev/fixtures/esims';
import { NOW, offsetNow } from '@/dev/fixtures/time';
import { buildDepletedPlanInstance, buildExpiredPlanInstance } from '@/dev/fixtures/usage';

import { applyClockToPlan, findCurrentPlan, findNextPlan, getUsedPercent } from './plan-usage';

const activeJapan = buildActivePlanInstance({ id: 'active-japan' });
const activeEurope = buildActivePlanInstance({ id: 'active-europe', destination: EUROPE });
const depletedJapan = buildDepletedPlanInstance({ id: 'depleted-japan' });
const expiredJapan = buildExpiredPlanInstance({ id: 'expired-japan' });
const refundedJapan = buildActivePlanInstance({ id: 'refunded-japan', state: 'refunded' });
const queuedJapan = buildPlanInstance({ id: 'queued-japan' });
const queuedKorea = buildPlanInstance({ id: 'queued-korea', destination: SOUTH_KOREA });

test.each([
  [{ days: 7 }, 'active', 7],
  [{ days: 6, minutes: 1 }, 'active', 7],
  [{ minutes: 1 }, 'active', 1],
  [{ minutes: 0 }, 'expired', 0],
  [{ days: -3 }, 'expired', 0],
])('a plan that expires in %j is %s with %i days left', (offset, state, daysLeft) => {
  const plan = buildActivePlanInstance({ expiresAt: offsetNow(offset) });

  expect(applyClockToPlan(plan, NOW)).toMatchObject({ state, daysLeft });
});

test("a clock behind the server's never shows more days than the validity", () => {
  const expiresAt = offsetNow({ days: 7, minutes: 2 });
  const plan = buildActivePlanInstance({ validityDays: 7, expiresAt });

  expect(applyClockToPlan(plan, NOW).daysLeft).toBe(7);
});

test.each([
  [depletedJapan, 'expired'],
  [refundedJapan, 'refunded'],
  [queuedJapan, 'queued'],
])('a year later, the plan of case %# has the expected state', (plan, expectedState) => {
  expect(applyClockToPlan(plan, Date.parse(offsetNow({ days: 365 }))).state).toBe(expectedState);
});

test.each([
  [799, 79],
  [800, 80],
  [1040, 100],
])('%i of 1,000 MB is %i percent', (usedMB, expectedPercent) => {
  expect(getUsedPercent(buildActivePlanInstance({ dataMB: 1000, usedMB }))).toBe(expectedPercent);
});

test.each([
  ['JP', [queuedKorea, queuedJapan], 'queued-japan'],
  ['JP', [queuedKorea, activeEurope], undefined],
  ['JP', [refundedJapan], undefined],
  [null, [queuedKorea, queuedJapan], 'queued-japan'],
  ['KR', [queuedKorea], undefined],
])("finds the plan after Japan's, last attached in %s (case %#)", (country, others, expectedId) => {
  const planInstances = [activeJapan, ...others];
  const esim = buildActiveEsim({ lastAttachCountry: country, planInstances });

  expect(findNextPlan(esim, activeJapan)?.id).toBe(expectedId);
});

test.each([
  ['active-japan', [activeEurope, activeJapan]],
  ['depleted-japan', [activeEurope, queuedKorea, depletedJapan]],
  ['queued-japan', [queuedKorea, queuedJapan, depletedJapan]],
  ['queued-korea', [queuedKorea, expiredJapan]],
  ['expired-japan', [refundedJapan, expiredJapan]],
  ['refunded-japan', [refundedJapan]],
])('the current plan of a traveller in Japan is %s', (expectedId, planInstances) => {
  expect(findCurrentPlan(buildActiveEsim({ planInstances }))?.id).toBe(expectedId);
});
