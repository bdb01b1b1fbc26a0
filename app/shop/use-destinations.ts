import { useListDestinationsQuery } from '@/lib/api';

/** The app refreshes the catalog at launch and on reconnecting, so opening a screen does not. */
export function useDestinations() {
  return useListDestinationsQuery(undefined, { refetchOnMountOrArgChange: false });
}
