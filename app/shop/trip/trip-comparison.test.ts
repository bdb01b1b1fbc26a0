import { BALKANS, buildCountry, buildPlan, EUROPE, GLOBAL, TURKEY } from '@/dev/fixtures/catalog';

import { listOffers } from '../offer';
import { compareTrip, getTripShare, listCandidateIds, listCheapestOffers } from './trip-comparison';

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

function compareSampleTrip(isoCodes: string, dataMB = 5000, days = 7) {
  const trip = { isoCodes: isoCodes.split(' '), dataMB, days };
  return compareTrip(trip, listOffers(DESTINATIONS, PLANS));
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
    const { singlePlans } = compareSampleTrip(isoCodes, dataMB, days);

    expect(singlePlans.map(({ plan }) => plan.id)).toEqual(expectedIds);
  });
});

describe('separate plans', () => {
  test.each([
    ['a plan for each country', 'TR GR', 6000, 14, ['tr-3gb-7d', 'gr-3gb-15d']],
    ['a longer plan for a longer share', 'TR GR', 6000, 15, ['tr-10gb-30d', 'gr-3gb-15d']],
    ['a region for a country without plans', 'TR DE', 1000, 7, ['tr-3gb-7d', 'europe-5gb-15d']],
    ['one region for several countries', 'GR DE TR', 6000, 9, ['europe-5gb-15d', 'tr-3gb-7d']],
    [
      "a region's share of all its countries",
      'GR DE TR',
      9000,
      9,
      ['europe-10gb-30d', 'tr-3gb-7d'],
    ],
    ['two regions', 'AL DE', 5000, 7, ['balkans-5gb-30d', 'europe-5gb-15d']],
    ['nothing if one country has no fitting plan', 'TR GR', 30_000, 7, []],
  ])('use %s', (_rule, isoCodes, dataMB, days, expectedIds) => {
    const { separatePlans } = compareSampleTrip(isoCodes, dataMB, days);

    expect(separatePlans.map(({ plan }) => plan.id)).toEqual(expectedIds);
  });

  test("a country's share of the trip is rounded up", () => {
    const trip = { isoCodes: ['TR', 'GR', 'DE'], dataMB: 5000, days: 10 };

    expect(getTripShare(trip, 1)).toEqual({ dataMB: 1700, days: 4 });
  });
});

test.each([
  ['GR DE', ['europe-5gb-15d']],
  ['GR DE TR', ['europe-5gb-15d', 'tr-3gb-7d']],
  ['TR KP', []],
])('the cheapest way to cover %s is %j', (isoCodes, expectedIds) => {
  const offers = listCheapestOffers(compareSampleTrip(isoCodes));

  expect(offers.map(({ plan }) => plan.id)).toEqual(expectedIds);
});

describe('rejected regions', () => {
  test.each([
    ['TR GR', 5000, { europe: ['TR'], balkans: ['TR'] }],
    ['TR DE', 5000, {}],
    ['AL RS JP', 50_000, { balkans: ['RS', 'JP'], global: ['AL', 'RS'] }],
    ['TR JP', 6000, { global: [] }],
  ])('for %s with %i MB leave out %j', (isoCodes, dataMB, expected) => {
    const entries = compareSampleTrip(isoCodes, dataMB).rejectedRegions.map((region) => [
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
  expect(compareSampleTrip(isoCodes).uncoveredIsoCodes).toEqual(expectedIsoCodes);
});

test("needs the plans of the trip's countries and of the regions that have one of them", () => {
  expect(listCandidateIds(DESTINATIONS, ['TR', 'GR'])).toEqual([
    'global',
    'europe',
    'balkans',
    'tr',
    'gr',
  ]);
});
