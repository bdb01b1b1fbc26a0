import { restoreQueries } from '@/lib/api/base-api';
import type { AppDependencies } from '@/lib/dependencies';
import { createStore, type AppStore } from '@/lib/store/create-store';

import { loadState } from './load-state';
import { saveState } from './save-state';

export interface PersistentStore {
  store: AppStore;
  /** Resolves when every change made so far has been written. */
  waitUntilSaved: () => Promise<void>;
}

/** Creates the store from what the phone has saved, and keeps saving its changes. */
export async function openStore(dependencies: AppDependencies): Promise<PersistentStore> {
  const { secureStorage } = dependencies.device;
  const { queries, ...preloadedState } = await loadState(secureStorage);
  const store = createStore(dependencies.server, preloadedState);
  store.dispatch(restoreQueries(queries));

  let savedState = store.getState();
  let lastSave = Promise.resolve();

  async function saveChanges(): Promise<void> {
    const state = store.getState();
    if (state === savedState) {
      return;
    }
    try {
      await saveState(secureStorage, state, savedState);
      savedState = state;
    } catch (error) {
      // `savedState` is unchanged, so the next change writes this one too.
      console.warn('Saving the state failed.', error);
    }
  }

  store.subscribe(() => {
    lastSave = lastSave.then(saveChanges);
  });
  return { store, waitUntilSaved: () => lastSave };
}
