import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';

import { sendRequest } from './base-query';

export type ApiState = CombinedState<EndpointDefinitions, never, 'api'>;

/** Puts the responses that were saved on the phone into the cache. */
export const restoreQueries = createAction<ApiState['queries']>('cache/restoreQueries');

/** The API without endpoints. `generated/endpoints.ts` adds them. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  // The cache is what the app shows offline, so age alone removes nothing from it.
  keepUnusedDataFor: Infinity,
  // A slow request must not hold back a live update.
  invalidationBehavior: 'immediately',
  // A screen shows the cached response at once, and refreshes it behind.
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action) =>
    restoreQueries.match(action)
      ? ({ queries: action.payload, mutations: {}, provided: { tags: {}, keys: {} } } as ApiState)
      : undefined,
});
