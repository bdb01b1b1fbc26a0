import { useEffect, useEffectEvent, useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useStoredValue } from '@/hooks/use-stored-value';
import { useAcceptPendingClaimMutation, useClaimEsimMutation, type ClaimResult } from '@/lib/api';
import { getErrorBody } from '@/lib/api/api-error';
import { claimedToken, pendingClaimToken } from '@/lib/claim-link';
import { playSuccessHaptic } from '@/lib/haptics';
import type { RootParamList } from '@/lib/navigation';

const REFUSAL_CODES = [
  'claim_already_claimed',
  'claim_expired',
  'claim_not_found',
  'claim_refunded',
  'claim_wrong_number',
] as const;

export type RefusalCode = (typeof REFUSAL_CODES)[number];

function findRefusalCode(error: unknown): RefusalCode | undefined {
  return REFUSAL_CODES.find((code) => code === getErrorBody(error)?.code);
}

/** Claims at once. The saved token stays until the server accepts or refuses it for good. */
export function useClaim(target: RootParamList['Claim']) {
  const [claimEsim] = useClaimEsimMutation();
  const [acceptPendingClaim] = useAcceptPendingClaimMutation();
  const [, setPendingToken] = useStoredValue(pendingClaimToken);
  const [, setClaimedToken] = useStoredValue(claimedToken);
  const [result, setResult] = useState<ClaimResult>();

  const claim = useAsyncAction(async () => {
    const request =
      'token' in target ? claimEsim({ claimRequest: target }) : acceptPendingClaim(target);
    try {
      const claimResult = await request.unwrap();
      playSuccessHaptic();
      setPendingToken(null);
      if ('token' in target) {
        setClaimedToken(target.token);
      }
      setResult(claimResult);
    } catch (error) {
      if (findRefusalCode(error)) {
        setPendingToken(null);
      }
      throw error;
    }
  });

  const startClaim = useEffectEvent(claim.run);
  useEffect(() => void startClaim(), [target]);

  return { claim, result, refusalCode: findRefusalCode(claim.error) };
}
