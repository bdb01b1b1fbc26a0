import type { Destination, Plan } from '@/lib/api';

import { findCheapestFit, type DataNeed } from '../plan-choice';

export interface Trip extends DataNeed {
  isoCodes: string[];
}

export interface Offer {
  destination: Destination;
  plan: Plan;
}

/** A regional or global destination that covers some of the trip, but has no plan for all of it. */
export interface RejectedRegion {
  destination: Destination;
  /** Empty when a plan covers every country, but has too little data or validity. */
  missingIsoCodes: string[];
}

export interface SeparatePlans {
  /** What each country's plan must provide: an even share of the trip. */
  share: DataNeed;
  countries: { isoCode: string; offer: Offer | undefined }[];
  /** Undefined when a country has no plan of its own that fits. */
  totalCents: number | undefined;
}

export interface TripComparison {
  /** The cheapest fitting plan of each destination that covers every country, cheapest first. */
  singlePlans: Offer[];
  separatePlans: SeparatePlans;
  rejectedRegions: RejectedRegion[];
  /** The countries that no plan covers. */
  uncoveredIsoCodes: string[];
}

export const MIN_TRIP_COUNTRY_COUNT = 2;
const SHARE_ROUNDING_STEP_MB = 100;

function listMissing(isoCodes: string[], coveredIsoCodes: string[]): string[] {
  return isoCodes.filter((isoCode) => !coveredIsoCodes.includes(isoCode));
}

function findCountryDestination(destinations: Destination[], isoCode: string) {
  return destinations.find(({ type, isoCodes }) => type === 'country' && isoCodes[0] === isoCode);
}

/** The destinations whose plans `compareTrip` needs. */
export function listCandidateIds(destinations: Destination[], isoCodes: string[]): string[] {
  return destinations
    .filter((destination) =>
      destination.type === 'country'
        ? isoCodes.includes(destination.isoCodes[0] ?? '')
        : listMissing(isoCodes, destination.isoCodes).length === 0,
    )
    .map(({ id }) => id);
}

/** A destination's `isoCodes` combine those of its plans, so each plan may cover fewer. */
function evaluateRegion(
  trip: Trip,
  destination: Destination,
  plans: Plan[],
): Offer | RejectedRegion {
  const listMissingInPlan = (plan: Plan) => listMissing(trip.isoCodes, plan.countryCodes);
  const coveringPlans = plans.filter((plan) => listMissingInPlan(plan).length === 0);
  const plan = findCheapestFit(coveringPlans, trip);
  if (plan) {
    return { destination, plan };
  }
  const [fewestMissing] = plans
    .map(listMissingInPlan)
    .sort((first, second) => first.length - second.length);
  const missingIsoCodes = fewestMissing ?? listMissing(trip.isoCodes, destination.isoCodes);
  return { destination, missingIsoCodes };
}

function findSeparatePlans(trip: Trip, destinations: Destination[], plans: Plan[]): SeparatePlans {
  const countryCount = trip.isoCodes.length;
  const share = {
    dataMB: Math.ceil(trip.dataMB / countryCount / SHARE_ROUNDING_STEP_MB) * SHARE_ROUNDING_STEP_MB,
    days: Math.ceil(trip.days / countryCount),
  };
  const countries = trip.isoCodes.map((isoCode) => {
    const destination = findCountryDestination(destinations, isoCode);
    const ownPlans = plans.filter(({ destinationId }) => destinationId === destination?.id);
    const plan = findCheapestFit(ownPlans, share);
    return { isoCode, offer: destination && plan && { destination, plan } };
  });
  const prices = countries.flatMap(({ offer }) => offer?.plan.priceCents ?? []);
  const totalCents =
    prices.length === countryCount ? prices.reduce((total, cents) => total + cents, 0) : undefined;
  return { share, countries, totalCents };
}

/** `plans` holds the plans of the destinations that `listCandidateIds` returns for the trip. */
export function compareTrip(
  trip: Trip,
  destinations: Destination[],
  plans: Plan[],
): TripComparison {
  const regionResults = destinations
    .filter(({ type }) => type !== 'country')
    .filter(({ isoCodes }) => trip.isoCodes.some((isoCode) => isoCodes.includes(isoCode)))
    .map((destination) => {
      const ownPlans = plans.filter(({ destinationId }) => destinationId === destination.id);
      return evaluateRegion(trip, destination, ownPlans);
    });
  return {
    singlePlans: regionResults
      .filter((result) => 'plan' in result)
      .sort((first, second) => first.plan.priceCents - second.plan.priceCents),
    separatePlans: findSeparatePlans(trip, destinations, plans),
    rejectedRegions: regionResults
      .filter((result) => 'missingIsoCodes' in result)
      .sort((first, second) => first.missingIsoCodes.length - second.missingIsoCodes.length),
    uncoveredIsoCodes: listMissing(
      trip.isoCodes,
      destinations.flatMap(({ isoCodes }) => isoCodes),
    ),
  };
}
