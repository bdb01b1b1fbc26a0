import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppStore } from '@/hooks/use-store';
import { useAcceptPendingClaimMutation, useClaimEsimMutation, type ClaimResult } from '@/lib/api';
import { getErrorBody } from '@/lib/api/api-error';
import { claimedToken, pendingClaimToken } from '@/lib/claim-link';
import type { RootParamList } from '@/lib/navigation';
import { selectStoredValue, setStoredValue } from '@/lib/store/stored-values';

const REFUSAL_CODES = [
  'claim_already_claimed',
  'claim_expired',
  'claim_not_found',
  'claim_refunded',
  'claim_wrong_number',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

export type ClaimTarget = RootParamList['ClaimByLink' | 'ClaimById'];

function findRefusalCode(error: unknown): RefusalCode | undefined {
  return REFUSAL_CODES.find((code) => code === getErrorBody(error)?.code);
}

/** Claims at once. The saved token stays until the server accepts or refuses it for good. */
export function useClaim(target: ClaimTarget) {
  const store = useAppStore();
  const [claimEsim] = useClaimEsimMutation();
  const [acceptPendingClaim] = useAcceptPendingClaimMutation();
  const [result, setResult] = useState<ClaimResult>();

  /** Keeps the token of a different link that has arrived since. */
  function removePendingToken(token: string): void {
    if (selectStoredValue(store.getState(), pendingClaimToken) === token) {
      store.dispatch(setStoredValue(pendingClaimToken, null));
    }
  }

  async function claimByToken(token: string): Promise<ClaimResult> {
    try {
      const claimResult = await claimEsim({ claimRequest: { token } }).unwrap();
      removePendingToken(token);
      store.dispatch(setStoredValue(claimedToken, token));
      return claimResult;
    } catch (error) {
      if (findRefusalCode(error)) {
        removePendingToken(token);
      }
      throw error;
    }
  }

  const claim = useAsyncAction(async () => {
    const request =
      'token' in target ? claimByToken(target.token) : acceptPendingClaim(target).unwrap();
    setResult(await request);
  });

  const startClaim = useEffectEvent(claim.run);
  useEffect(() => void startClaim(), [target]);

  return { claim, result, refusalCode: findRefusalCode(claim.error) };
}
