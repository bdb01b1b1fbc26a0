import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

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
  // Unlike `planQueries`, this keeps its identity through a refresh that changes no plan.
  const planLists = useAppSelector(
    (state) => selectPlanQueries(state).map(({ data }) => data),
    shallowEqual,
  );
  const offers = useMemo(
    () =>
      listOffers(
        catalog.data?.items ?? [],
        planLists.flatMap((list) => list?.items ?? []),
      ),
    [catalog.data, planLists],
  );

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
  return {
    currentData: incompleteQueries.length === 0 ? offers : undefined,
    error: incompleteQueries.find(({ isError }) => isError)?.error,
    isFetching: incompleteQueries.some(({ isLoading }) => isLoading),
    refetch,
  };
}
