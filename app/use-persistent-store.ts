import { useCallback, useEffect, useState } from 'react';

import type { AppDependencies } from '@/lib/dependencies';
import { openStore, type PersistentStore } from '@/lib/persistence/open-store';
import { createStore } from '@/lib/store/create-store';

interface LoadResult extends PersistentStore {
  /** Set when the phone's storage could not be read. `store` is then empty and saves nothing. */
  error?: unknown;
}

/** Opens the store. `loadResult` is undefined until the first attempt has ended. */
export function usePersistentStore(dependencies: AppDependencies) {
  const [loadResult, setLoadResult] = useState<LoadResult>();

  const loadStore = useCallback(() => {
    openStore(dependencies).then(setLoadResult, (error: unknown) =>
      // Continuing signed out would erase the eSIMs of a user whose keychain is only locked.
      setLoadResult({
        store: createStore(dependencies.server),
        waitUntilSaved: async () => {},
        error,
      }),
    );
  }, [dependencies]);

  useEffect(loadStore, [loadStore]);

  return { loadResult, loadStore };
}
