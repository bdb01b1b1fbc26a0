import { useMemo } from 'react';

import { useListEsimsQuery } from '@/lib/api';
import { applyPendingInstallations, pendingInstallations } from '@/lib/store/pending-installations';
import { selectIsSignedIn } from '@/lib/store/session';

import { useAppSelector } from './use-store';
import { useStoredValue } from './use-stored-value';

/** The eSIM list query, with each unsent "Mark as installed" applied. Skipped before sign-in. */
export function useEsims({ pollingInterval = 0 } = {}) {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = useListEsimsQuery(undefined, { skip: !isSignedIn, pollingInterval });
  const [installations] = useStoredValue(pendingInstallations);
  const { currentData } = query;
  const data = useMemo(
    () => currentData && applyPendingInstallations(currentData, installations),
    [currentData, installations],
  );
  return { ...query, data, currentData: data };
}
