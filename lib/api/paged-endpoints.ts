import {
  generatedApi,
  type CreditHistory,
  type NotificationPage,
  type OrderList,
  type PlanInstancePage,
} from './generated/endpoints';

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: Cursor }) => lastPage.nextCursor,
};

/** The lists that load page by page. The generator writes only single-page queries. */
export const api = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    creditHistoryPages: build.infiniteQuery<CreditHistory, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/v1/credit/history', params: { cursor: pageParam } }),
      providesTags: ['credit'],
    }),
    notificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/v1/notifications', params: { cursor: pageParam } }),
      providesTags: ['notifications'],
    }),
    orderPages: build.infiniteQuery<OrderList, void, Cursor>({
      infiniteQueryOptions,
      query: ({ pageParam }) => ({ url: '/v1/orders', params: { cursor: pageParam } }),
      providesTags: ['orders'],
    }),
    pastPlanPages: build.infiniteQuery<PlanInstancePage, { esimId: string }, Cursor>({
      infiniteQueryOptions,
      query: ({ queryArg, pageParam }) => ({
        url: `/v1/esims/${encodeURIComponent(queryArg.esimId)}/past-plans`,
        params: { cursor: pageParam },
      }),
      providesTags: ['esims'],
    }),
  }),
});

export const {
  useCreditHistoryPagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  useOrderPagesInfiniteQuery,
  usePastPlanPagesInfiniteQuery,
} = api;
