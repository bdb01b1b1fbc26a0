import { buildActivePlanInstance } from '@/dev/fixtures/esims';

import { getUsageLevel } from './usage-level';

test.each([
  [799, [80, 95], 'normal'],
  [800, [80, 95], 'low'],
  [949, [80, 95], 'low'],
  [950, [80, 95], 'critical'],
  [500, [50, 70], 'low'],
  [700, [50, 70], 'low'],
  [800, [], 'low'],
  [900, [], 'critical'],
])('%i of 1,000 MB with thresholds %j is %s', (usedMB, thresholds, expectedLevel) => {
  const plan = buildActivePlanInstance({ dataMB: 1000, usedMB });

  expect(getUsageLevel(plan, thresholds)).toBe(expectedLevel);
});
