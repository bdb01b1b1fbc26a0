import { useApplyReferralCodeMutation, type ReferralResult } from '@/lib/api';
import { markReferralCodeSubmitted, selectPendingReferralCode } from '@/lib/store/invitation';

import { useAppStore } from './use-store';

/** Returns the function that submits a referral code for the signed-in user. */
export function useReferralCodeSubmission(): (code: string) => Promise<ReferralResult> {
  const store = useAppStore();
  const [applyReferralCode] = useApplyReferralCodeMutation();
  return async (code) => {
    const { result } = await applyReferralCode({ referralCodeRequest: { code } }).unwrap();
    // A different code may have arrived during the request, and must stay pending.
    if (selectPendingReferralCode(store.getState()) === code) {
      store.dispatch(markReferralCodeSubmitted(code));
    }
    return result;
  };
}
