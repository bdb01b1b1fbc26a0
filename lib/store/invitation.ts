import * as v from 'valibot';

import type { ReferralResult } from '@/lib/api';
import { vReferralResult } from '@/lib/api/generated/schemas';

import type { AppStore, RootState } from './create-store';
import { selectSession } from './session';
import { defineStoredValue, selectStoredValue, setStoredValue } from './stored-values';

/**
 * A referral code that the server has not answered yet. `userId` restricts it to one account, and
 * is null before sign-in. The device scope lets the code outlast an expired session.
 */
const pendingInvitation = defineStoredValue({
  key: 'pendingInvitation',
  scope: 'device',
  schema: v.nullable(v.object({ code: v.string(), userId: v.nullable(v.string()) })),
  defaultValue: null,
});

/** The server's answer to a code that was submitted at sign-in or in the background. */
export const invitationOutcome = defineStoredValue({
  key: 'invitationOutcome',
  scope: 'user',
  schema: v.nullable(v.object({ result: vReferralResult, isDismissed: v.boolean() })),
  defaultValue: null,
});

/** Returns the code to submit for the current user, or with the next sign-in. */
export function selectPendingReferralCode(state: RootState): string | undefined {
  const invitation = selectStoredValue(state, pendingInvitation);
  const isForCurrentUser =
    invitation?.userId === null || invitation?.userId === selectSession(state)?.userId;
  return isForCurrentUser ? invitation?.code : undefined;
}

export function savePendingReferralCode(store: AppStore, code: string): void {
  const userId = selectSession(store.getState())?.userId ?? null;
  store.dispatch(setStoredValue(pendingInvitation, { code, userId }));
}

/** Removes `code`, but keeps a different one that has arrived since. */
export function removePendingReferralCode(store: AppStore, code: string): void {
  if (selectPendingReferralCode(store.getState()) === code) {
    store.dispatch(setStoredValue(pendingInvitation, null));
  }
}

export function showReferralResult(result: ReferralResult) {
  return setStoredValue(invitationOutcome, { result, isDismissed: false });
}
