import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useReferralCodeSubmission } from '@/hooks/use-referral-code-submission';
import { useAppSelector, useAppStore } from '@/hooks/use-store';
import {
  savePendingReferralCode,
  selectPendingReferralCode,
  showReferralResult,
} from '@/lib/store/invitation';
import { selectSession } from '@/lib/store/session';

const RETRY_DELAY_MS = 15_000;

/** Submits the signed-in user's pending referral code until the server has answered. */
export function usePendingCodeSubmission(): void {
  const store = useAppStore();
  const userId = useAppSelector((state) => selectSession(state)?.userId);
  const pendingCode = useAppSelector(selectPendingReferralCode);
  const isOnline = useIsOnline();
  const submitCode = useReferralCodeSubmission();

  const submitPendingCode = useEffectEvent(async (code: string) => {
    const result = await submitCode(code);
    if (selectSession(store.getState())?.userId === userId) {
      store.dispatch(showReferralResult(result));
    }
  });

  // A code that arrived during the sign-in request is still stored for the device.
  useEffect(() => {
    if (userId && pendingCode) {
      savePendingReferralCode(store, pendingCode);
    }
  }, [store, userId, pendingCode]);

  useEffect(() => {
    if (!userId || !pendingCode || !isOnline) {
      return;
    }
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    // The server answers a repeated code as it did the first time, so a retry is safe.
    function submitWithRetry(code: string): void {
      submitPendingCode(code).catch(() => {
        if (!isCancelled) {
          retryTimer = setTimeout(() => submitWithRetry(code), RETRY_DELAY_MS);
        }
      });
    }

    submitWithRetry(pendingCode);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [userId, pendingCode, isOnline]);
}
