import { useState } from 'react';

import { usePastPlanPagesInfiniteQuery, type EsimResponse } from '@/lib/api';
import { applyClockToPlan } from '@/lib/plan-usage';

/** An eSIM's plans. It carries only its latest past plans, and `loadOlderPlans` adds the others. */
export function useAllPlans(esim: EsimResponse, now: number) {
  const [isRequested, setIsRequested] = useState(false);
  const query = usePastPlanPagesInfiniteQuery({ esimId: esim.id }, { skip: !isRequested });
  const listedIds = new Set(esim.planInstances.map(({ id }) => id));
  const olderPlans = (query.currentData?.pages ?? [])
    .flatMap(({ items }) => items)
    .filter(({ id }) => !listedIds.has(id))
    .map((plan) => applyClockToPlan(plan, now));

  function loadOlderPlans(): void {
    if (!isRequested) {
      setIsRequested(true);
    } else {
      void (query.currentData ? query.fetchNextPage() : query.refetch());
    }
  }

  return {
    plans: [...esim.planInstances, ...olderPlans],
    hasOlderPlans: query.currentData ? query.hasNextPage : esim.hasMorePastPlans,
    isLoading: query.isFetching,
    error: query.isFetching ? undefined : query.error,
    loadOlderPlans,
  };
}
