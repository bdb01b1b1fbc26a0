import * as v from 'valibot';

import { defineStoredValue } from '@/lib/store/stored-values';

import { useStoredValue } from './use-stored-value';

// A profile stays on the phone after sign-out.
const localEsimIds = defineStoredValue({
  key: 'localEsimIds',
  scope: 'device',
  schema: v.array(v.string()),
  defaultValue: [],
});

/**
 * Whether the eSIM `esimId` was set up from this phone. No app can list a phone's profiles, so the
 * install guide and the user's own answer are the only evidence.
 */
export function useLocalEsim(esimId: string) {
  const [esimIds, setEsimIds] = useStoredValue(localEsimIds);
  const isLocal = esimIds.includes(esimId);

  function markAsLocal(): void {
    if (!isLocal) {
      setEsimIds([...esimIds, esimId]);
    }
  }

  return { isLocal, markAsLocal };
}
