import { useAppDispatch } from '@/hooks/use-store';
import { api } from '@/lib/api';

/** Returns the pull-to-refresh handler, which refetches everything that these screens show. */
export function useRefreshEsims(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(api.util.invalidateTags(['esims', 'orders', 'companions', 'notifications']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
