import type { Destination, Plan } from '@/lib/api';

export interface Offer {
  destination: Destination;
  plan: Plan;
}

/** Pairs each plan with its destination. A plan whose destination is missing is left out. */
export function listOffers(destinations: Destination[], plans: Plan[]): Offer[] {
  return plans.flatMap((plan) => {
    const destination = destinations.find(({ id }) => id === plan.destinationId);
    return destination ? { destination, plan } : [];
  });
}

export function sumPriceCents(offers: Offer[]): number {
  return offers.reduce((totalCents, { plan }) => totalCents + plan.priceCents, 0);
}
