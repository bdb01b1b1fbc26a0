import { useAppDispatch } from '@/hooks/use-store';
import { api, useCreateSessionMutation } from '@/lib/api';
import { playSuccessHaptic } from '@/lib/haptics';
import { startSession } from '@/lib/store/session';

export function useSignIn(): (phone: string, code: string) => Promise<void> {
  const dispatch = useAppDispatch();
  const [createSession] = useCreateSessionMutation();
  return async (phone, code) => {
    const { token, user } = await createSession({ sessionRequest: { phone, code } }).unwrap();
    playSuccessHaptic();
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getMe', arg: undefined, value: user }]));
    dispatch(startSession({ token, userId: user.id }));
  };
}
