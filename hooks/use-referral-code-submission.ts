import { useApplyReferralCodeMutation, type ReferralResult } from '@/lib/api';
import { removePendingReferralCode } from '@/lib/store/invitation';

import { useAppStore } from './use-store';

/** Returns the function that submits a referral code for the signed-in user. */
export function useReferralCodeSubmission(): (code: string) => Promise<ReferralResult> {
  const store = useAppStore();
  const [applyReferralCode] = useApplyReferralCodeMutation();
  return async (code) => {
    const { result } = await applyReferralCode({ referralCodeRequest: { code } }).unwrap();
    removePendingReferralCode(store, code);
    return result;
  };
}
