import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { api } from '@/lib/api';

import { listOffers } from './offer';
import { useDestinations } from './use-destinations';

const { listPlans } = api.endpoints;

/**
 * Loads the plans of several destinations, as one query for `QueryContent`. It has no data until
 * all have loaded. `destinationIds` must be memoised.
 */
export function useOffers(destinationIds: string[]) {
  const dispatch = useAppDispatch();
  const catalog = useDestinations();
  const selectPlanQueries = useMemo(
    () =>
      createSelector(
        destinationIds.map((destinationId) => listPlans.select({ destinationId })),
        (...queries) => queries,
      ),
    [destinationIds],
  );
  const planQueries = useAppSelector(selectPlanQueries);

  useEffect(() => {
    const subscriptions = destinationIds.map((destinationId) =>
      dispatch(listPlans.initiate({ destinationId })),
    );
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [destinationIds, dispatch]);

  function refetch(): void {
    void catalog.refetch();
    for (const destinationId of destinationIds) {
      void dispatch(listPlans.initiate({ destinationId }, { subscribe: false }));
    }
  }

  const incompleteQueries = [catalog, ...planQueries].filter(({ data }) => data === undefined);
  const plans = planQueries.flatMap(({ data }) => data?.items ?? []);
  return {
    currentData:
      incompleteQueries.length === 0 ? listOffers(catalog.data?.items ?? [], plans) : undefined,
    error: incompleteQueries.find(({ isError }) => isError)?.error,
    isFetching: incompleteQueries.some(({ isLoading }) => isLoading),
    refetch,
  };
}
