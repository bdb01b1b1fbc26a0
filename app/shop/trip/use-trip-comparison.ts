import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { api, type Destination } from '@/lib/api';

import { compareTrip, listCandidateIds, type Trip } from './trip-comparison';

const { listPlans } = api.endpoints;

/** Loads the plans of every candidate destination, and combines the queries for `QueryContent`. */
export function useTripComparison(trip: Trip, destinations: Destination[]) {
  const dispatch = useAppDispatch();
  const destinationIds = useMemo(
    () => listCandidateIds(destinations, trip.isoCodes),
    [destinations, trip.isoCodes],
  );
  const selectQueries = useMemo(
    () =>
      createSelector(
        destinationIds.map((destinationId) => listPlans.select({ destinationId })),
        (...queries) => queries,
      ),
    [destinationIds],
  );
  const queries = useAppSelector(selectQueries);

  useEffect(() => {
    const subscriptions = destinationIds.map((destinationId) =>
      dispatch(listPlans.initiate({ destinationId })),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [destinationIds, dispatch]);

  function refetch(): void {
    for (const destinationId of destinationIds) {
      void dispatch(listPlans.initiate({ destinationId }, { subscribe: false }));
    }
  }

  // A comparison without some of the plans could name the wrong one as the cheapest.
  const incompleteQueries = queries.filter(({ data }) => data === undefined);
  const plans = queries.flatMap(({ data }) => data?.items ?? []);
  return {
    currentData:
      incompleteQueries.length === 0 ? compareTrip(trip, destinations, plans) : undefined,
    error: incompleteQueries.find(({ isError }) => isError)?.error,
    isFetching: incompleteQueries.some(({ isLoading }) => isLoading),
    refetch,
  };
}
