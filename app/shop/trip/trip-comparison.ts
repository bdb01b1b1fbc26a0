import type { Destination } from '@/lib/api';

import { sumPriceCents, type Offer } from '../offer';
import { comparePlansByPrice, meetsNeed, type DataNeed } from '../plan-choice';

export interface Trip extends DataNeed {
  isoCodes: string[];
}

export interface TripOffer extends Offer {
  /** The countries of the trip that the plan covers. */
  isoCodes: string[];
}

/** A regional or global destination that covers some of the trip, but is not part of a result. */
export interface RejectedRegion {
  destination: Destination;
  /** Empty when a plan covers every country, but has too little data or validity. */
  missingIsoCodes: string[];
}

export interface TripComparison {
  /** The cheapest fitting plan of each destination that covers every country, cheapest first. */
  singlePlans: TripOffer[];
  /** The cheapest two or more plans that cover the trip together. Empty if there are none. */
  separatePlans: TripOffer[];
  rejectedRegions: RejectedRegion[];
  /** The countries that no plan covers. */
  uncoveredIsoCodes: string[];
}

export const MIN_TRIP_COUNTRY_COUNT = 2;
const SHARE_ROUNDING_STEP_MB = 100;

function listMissingIsoCodes(isoCodes: string[], coveredIsoCodes: string[]): string[] {
  return isoCodes.filter((isoCode) => !coveredIsoCodes.includes(isoCode));
}

/** The destinations whose offers `compareTrip` needs. */
export function listCandidateIds(destinations: Destination[], isoCodes: string[]): string[] {
  return destinations
    .filter((destination) => isoCodes.some((isoCode) => destination.isoCodes.includes(isoCode)))
    .map(({ id }) => id);
}

/** What `countryCount` of the trip's countries need when the trip is split evenly, rounded up. */
export function getTripShare({ isoCodes, dataMB, days }: Trip, countryCount: number): DataNeed {
  const stepCount = (dataMB * countryCount) / (isoCodes.length * SHARE_ROUNDING_STEP_MB);
  return {
    dataMB: Math.ceil(stepCount) * SHARE_ROUNDING_STEP_MB,
    days: Math.ceil((days * countryCount) / isoCodes.length),
  };
}

function keepFirstByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const keys = items.map(getKey);
  return items.filter((item, index) => keys.indexOf(getKey(item)) === index);
}

/**
 * Returns the cheapest fitting offer for each destination and set of countries, cheapest first.
 * An active plan is used in every country that it covers, so it needs the share of them all.
 */
function listFittingOffers(trip: Trip, offers: TripOffer[]): TripOffer[] {
  const fittingOffers = offers
    .filter(({ plan, isoCodes }) => meetsNeed(plan, getTripShare(trip, isoCodes.length)))
    .sort((first, second) => comparePlansByPrice(first.plan, second.plan));
  return keepFirstByKey(fittingOffers, ({ plan, isoCodes }) => `${plan.destinationId}:${isoCodes}`);
}

/** Solves the weighted set cover exactly. At the same total, fewer plans win. */
function findCheapestCover(tripIsoCodes: string[], offers: TripOffer[]): TripOffer[] | undefined {
  const coversByIsoCodes = new Map<string, TripOffer[] | undefined>();

  function findCover(isoCodes: string[]): TripOffer[] | undefined {
    const [firstIsoCode] = isoCodes;
    if (firstIsoCode === undefined) {
      return [];
    }
    const key = isoCodes.join();
    if (!coversByIsoCodes.has(key)) {
      const covers = offers
        .filter((offer) => offer.isoCodes.includes(firstIsoCode))
        .flatMap((offer) => {
          const otherOffers = findCover(listMissingIsoCodes(isoCodes, offer.isoCodes));
          return otherOffers ? [[offer, ...otherOffers]] : [];
        })
        .sort(
          (first, second) =>
            sumPriceCents(first) - sumPriceCents(second) || first.length - second.length,
        );
      coversByIsoCodes.set(key, covers[0]);
    }
    return coversByIsoCodes.get(key);
  }

  return findCover(tripIsoCodes);
}

/** Describes each region by its plan that covers the most countries, best coverage first. */
function listRejectedRegions(trip: Trip, offers: TripOffer[], results: Offer[]): RejectedRegion[] {
  const resultIds = results.map(({ destination }) => destination.id);
  const rejectedOffers = offers
    .filter(({ destination: { id, type } }) => type !== 'country' && !resultIds.includes(id))
    .sort((first, second) => second.isoCodes.length - first.isoCodes.length);
  return keepFirstByKey(rejectedOffers, ({ destination }) => destination.id).map((offer) => ({
    destination: offer.destination,
    missingIsoCodes: listMissingIsoCodes(trip.isoCodes, offer.isoCodes),
  }));
}

export function compareTrip(trip: Trip, offers: Offer[]): TripComparison {
  const tripOffers = offers
    .map((offer) => ({
      ...offer,
      isoCodes: trip.isoCodes.filter((isoCode) => offer.plan.countryCodes.includes(isoCode)),
    }))
    .filter(({ isoCodes }) => isoCodes.length > 0);
  const fittingOffers = listFittingOffers(trip, tripOffers);
  const coversWholeTrip = ({ isoCodes }: TripOffer) => isoCodes.length === trip.isoCodes.length;
  const singlePlans = fittingOffers.filter(coversWholeTrip);
  const partialOffers = fittingOffers.filter((offer) => !coversWholeTrip(offer));
  const separatePlans = findCheapestCover(trip.isoCodes, partialOffers) ?? [];
  return {
    singlePlans,
    separatePlans,
    rejectedRegions: listRejectedRegions(trip, tripOffers, [...singlePlans, ...separatePlans]),
    uncoveredIsoCodes: listMissingIsoCodes(
      trip.isoCodes,
      tripOffers.flatMap(({ isoCodes }) => isoCodes),
    ),
  };
}

/** The plans to buy for the lowest total. One plan wins a tie. Empty if no plans fit. */
export function listCheapestOffers({ singlePlans, separatePlans }: TripComparison): TripOffer[] {
  const [cheapestOffers = []] = [singlePlans.slice(0, 1), separatePlans]
    .filter((offers) => offers.length > 0)
    .sort((first, second) => sumPriceCents(first) - sumPriceCents(second));
  return cheapestOffers;
}
