import * as v from 'valibot';

import type { ReferralResult } from '@/lib/api';
import { vReferralResult } from '@/lib/api/generated/schemas';

import type { RootState } from './create-store';
import { selectSession } from './session';
import { defineStoredValue, selectStoredValue, setStoredValue } from './stored-values';

/**
 * The last referral code that this phone received. `userId` restricts it to one account, and is
 * null for a code that arrived before sign-in. The device scope lets it outlast an expired session.
 */
export const savedInvitation = defineStoredValue({
  key: 'savedInvitation',
  scope: 'device',
  schema: v.nullable(
    v.object({ code: v.string(), userId: v.nullable(v.string()), isSubmitted: v.boolean() }),
  ),
  defaultValue: null,
});

/** The server's answer to a code that was submitted at sign-in or in the background. */
export const invitationOutcome = defineStoredValue({
  key: 'invitationOutcome',
  scope: 'user',
  schema: v.nullable(v.object({ result: vReferralResult, isDismissed: v.boolean() })),
  defaultValue: null,
});

/** Returns the code that is still to be submitted for the current user, or for the next sign-in. */
export function selectPendingReferralCode(state: RootState): string | undefined {
  const invitation = selectStoredValue(state, savedInvitation);
  if (!invitation || invitation.isSubmitted) {
    return undefined;
  }
  const { code, userId } = invitation;
  return userId === null || userId === selectSession(state)?.userId ? code : undefined;
}

export function saveReferralCode(code: string, userId: string | null) {
  return setStoredValue(savedInvitation, { code, userId, isSubmitted: false });
}

export function markReferralCodeSubmitted(code: string) {
  return setStoredValue(savedInvitation, { code, userId: null, isSubmitted: true });
}

export function showReferralResult(result: ReferralResult) {
  return setStoredValue(invitationOutcome, { result, isDismissed: false });
}
