import { usePendingCodeSubmission } from './use-pending-code-submission';
import { useReferralCodeCapture } from './use-referral-code-capture';

/** Carries a referral code from a link to the server. Runs both signed in and signed out. */
export function useReferralLinks(): void {
  useReferralCodeCapture();
  usePendingCodeSubmission();
}
