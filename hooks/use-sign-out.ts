import { useDeleteCurrentSessionMutation } from '@/lib/api';
import { endSession } from '@/lib/store/session';

import { useAppDispatch } from './use-store';

/** Returns a function that revokes the session on the server, then erases it from the phone. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [deleteCurrentSession] = useDeleteCurrentSessionMutation();
  return async () => {
    await deleteCurrentSession().unwrap();
    dispatch(endSession());
  };
}
