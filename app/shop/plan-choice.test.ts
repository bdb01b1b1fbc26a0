import { buildPlan, buildPlans } from '@/dev/fixtures/catalog';

import { findBestValuePlan, findCheapestFit } from './plan-choice';

test.each([
  [1000, 7, 'jp-1gb-7d'],
  [1001, 7, 'jp-3gb-15d'],
  [500, 8, 'jp-3gb-15d'],
  [500, 16, 'jp-10gb-30d'],
  [20_001, 7, undefined],
  [500, 31, undefined],
])('the cheapest fit for %i MB and %i days is %s', (dataMB, days, expectedId) => {
  expect(findCheapestFit(buildPlans(), { dataMB, days })?.id).toBe(expectedId);
});

test('a larger plan that costs less is the cheapest fit', () => {
  const plans = [buildPlan({ dataMB: 3000, priceCents: 2100 }), buildPlan()];

  expect(findCheapestFit(plans, { dataMB: 2000, days: 7 })?.id).toBe('jp-10gb-30d');
});

test('the best value is the lowest price per GB, not the largest plan', () => {
  const plans = [buildPlan(), buildPlan({ dataMB: 20_000, priceCents: 4100 })];

  expect(findBestValuePlan(plans)?.id).toBe('jp-10gb-30d');
});

test.each([
  ['a single plan', [buildPlan()]],
  ['equal prices per GB', [buildPlan(), buildPlan({ dataMB: 5000, priceCents: 1000 })]],
])('there is no best value with %s', (_case, plans) => {
  expect(findBestValuePlan(plans)).toBeUndefined();
});
