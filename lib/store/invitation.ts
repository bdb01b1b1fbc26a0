import * as v from 'valibot';

import type { ReferralResult } from '@/lib/api';
import { vReferralResult } from '@/lib/api/generated/schemas';

import type { AppStore, RootState } from './create-store';
import { selectIsSignedIn } from './session';
import { defineStoredValue, selectStoredValue, setStoredValue } from './stored-values';

/** A referral code that waits for the next sign-in. */
const signInReferralCode = defineStoredValue({
  key: 'signInReferralCode',
  scope: 'device',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** A referral code of the signed-in user that the server has not answered yet. */
const userReferralCode = defineStoredValue({
  key: 'userReferralCode',
  scope: 'user',
  schema: v.nullable(v.string()),
  defaultValue: null,
});

/** The server's answer to a code, which `InvitationResultSheet` shows until it is dismissed. */
export const invitationResult = defineStoredValue({
  key: 'invitationResult',
  scope: 'user',
  schema: v.nullable(vReferralResult),
  defaultValue: null,
});

/** Returns the code to submit for the current user, or with the next sign-in. */
export function selectPendingReferralCode(state: RootState): string | undefined {
  return (
    selectStoredValue(state, userReferralCode) ??
    selectStoredValue(state, signInReferralCode) ??
    undefined
  );
}

/** Replaces the pending code. Once a user is signed in, their sign-out erases it. */
export function savePendingReferralCode(store: AppStore, code: string | null): void {
  const isSignedIn = selectIsSignedIn(store.getState());
  store.dispatch(setStoredValue(userReferralCode, isSignedIn ? code : null));
  store.dispatch(setStoredValue(signInReferralCode, isSignedIn ? null : code));
}

/** Removes `code`, but keeps a different one that has arrived since. */
export function removePendingReferralCode(store: AppStore, code: string): void {
  if (selectPendingReferralCode(store.getState()) === code) {
    savePendingReferralCode(store, null);
  }
}

export function showReferralResult(result: ReferralResult) {
  return setStoredValue(invitationResult, result);
}
