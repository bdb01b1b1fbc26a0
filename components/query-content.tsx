import type { ReactNode } from 'react';

import { QueryError } from './query-error';

interface QueryContentProps<Data> {
  /** The result of a query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh. Without data it shows the skeleton or the error. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error !== undefined && !query.isFetching) {
    return <QueryError error={query.error} onRetry={query.refetch} />;
  }
  return skeleton;
}
