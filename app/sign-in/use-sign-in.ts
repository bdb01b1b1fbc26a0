import { useAppStore } from '@/hooks/use-store';
import { api, useCreateSessionMutation } from '@/lib/api';
import { playSuccessHaptic } from '@/lib/haptics';
import {
  removePendingReferralCode,
  selectPendingReferralCode,
  showReferralResult,
} from '@/lib/store/invitation';
import { startSession } from '@/lib/store/session';

export function useSignIn(): (phone: string, code: string) => Promise<void> {
  const store = useAppStore();
  const [createSession] = useCreateSessionMutation();
  return async (phone, code) => {
    const referralCode = selectPendingReferralCode(store.getState());
    const { token, user, referralResult } = await createSession({
      sessionRequest: { phone, code, referralCode },
    }).unwrap();
    playSuccessHaptic();
    if (referralCode && referralResult) {
      removePendingReferralCode(store, referralCode);
      store.dispatch(showReferralResult(referralResult));
    }
    store.dispatch(
      api.util.upsertQueryEntries([{ endpointName: 'getMe', arg: undefined, value: user }]),
    );
    store.dispatch(startSession({ token, userId: user.id }));
  };
}
