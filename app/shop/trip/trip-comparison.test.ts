import { BALKANS, buildCountry, buildPlan, EUROPE, GLOBAL, TURKEY } from '@/dev/fixtures/catalog';

import { compareTrip, listCandidateIds } from './trip-comparison';

const GREECE = buildCountry('GR');
const DESTINATIONS = [GLOBAL, EUROPE, BALKANS, TURKEY, GREECE];
const PLANS = [
  buildPlan({ dataMB: 3000, validityDays: 7, priceCents: 600 }, TURKEY),
  buildPlan({ dataMB: 10_000, priceCents: 1300 }, TURKEY),
  buildPlan({ dataMB: 3000, validityDays: 15, priceCents: 850 }, GREECE),
  buildPlan({ dataMB: 5000, validityDays: 15, priceCents: 1700 }, EUROPE),
  buildPlan({ dataMB: 10_000, priceCents: 2400 }, EUROPE),
  buildPlan({ dataMB: 5000, priceCents: 1500, countryCodes: ['AL', 'GR', 'HR'] }, BALKANS),
  buildPlan({ dataMB: 10_000, priceCents: 2600, countryCodes: ['BG', 'GR', 'RS'] }, BALKANS),
  buildPlan({ dataMB: 5000, priceCents: 3150 }, GLOBAL),
];

function compare(isoCodes: string, dataMB = 5000, days = 7) {
  return compareTrip({ isoCodes: isoCodes.split(' '), dataMB, days }, DESTINATIONS, PLANS);
}

describe('single plans', () => {
  test.each([
    ['GR HR', 5000, 7, ['balkans-5gb-30d', 'europe-5gb-15d', 'global-5gb-30d']],
    ['GR BG', 5000, 7, ['europe-5gb-15d', 'balkans-10gb-30d', 'global-5gb-30d']],
    ['GR DE', 5000, 16, ['europe-10gb-30d', 'global-5gb-30d']],
    ['GR DE', 6000, 7, ['europe-10gb-30d']],
    ['TR GR', 5000, 7, ['global-5gb-30d']],
    ['TR GR', 5000, 31, []],
    ['AL RS', 5000, 7, []],
    ['TR KP', 5000, 7, []],
  ])('for %s with %i MB and %i days are %j', (isoCodes, dataMB, days, expectedIds) => {
    const { singlePlans } = compare(isoCodes, dataMB, days);

    expect(singlePlans.map(({ plan }) => plan.id)).toEqual(expectedIds);
  });
});

describe('separate plans', () => {
  test.each([
    ['TR GR', 6000, 14, 1450],
    ['TR GR', 6000, 15, 2150],
    ['TR GR', 6100, 14, undefined],
    ['TR DE', 1000, 7, undefined],
  ])('for %s with %i MB and %i days total %s cents', (isoCodes, dataMB, days, expectedCents) => {
    expect(compare(isoCodes, dataMB, days).separatePlans.totalCents).toBe(expectedCents);
  });

  test('each get an even share of the trip, rounded up', () => {
    expect(compare('TR GR DE', 5000, 10).separatePlans.share).toEqual({ dataMB: 1700, days: 4 });
  });
});

describe('rejected regions', () => {
  test.each([
    ['TR GR', 5000, { europe: ['TR'], balkans: ['TR'] }],
    ['TR DE', 5000, { europe: ['TR'] }],
    ['AL RS', 5000, { balkans: ['RS'] }],
    ['TR JP', 6000, { global: [] }],
  ])('for %s with %i MB leave out %j', (isoCodes, dataMB, expected) => {
    const entries = compare(isoCodes, dataMB).rejectedRegions.map((region) => [
      region.destination.id,
      region.missingIsoCodes,
    ]);

    expect(Object.fromEntries(entries)).toEqual(expected);
  });
});

test.each([
  ['TR KP', ['KP']],
  ['TR AT', []],
])('the countries of %s that no plan covers are %j', (isoCodes, expectedIsoCodes) => {
  expect(compare(isoCodes).uncoveredIsoCodes).toEqual(expectedIsoCodes);
});

test("needs the plans of the trip's countries and of the regions that have them all", () => {
  expect(listCandidateIds(DESTINATIONS, ['TR', 'GR'])).toEqual(['global', 'tr', 'gr']);
});
