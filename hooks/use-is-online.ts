import { selectConnectionStatus } from '@/lib/store/connection';

import { useAppSelector } from './use-store';

/** False both without a network and while the server is unreachable. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => selectConnectionStatus(state) === 'online');
}
