import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/lib/api';
import type { SecureStorage } from '@/lib/device/secure-storage';
import type { RootState } from '@/lib/store/create-store';

import { saveActivations } from './activation-storage';
import { listStorageKeys } from './load-state';
import { selectQueriesToSave, serializeQuery } from './saved-queries';
import { DEVICE_VALUES_KEY, getUserKeys, SESSION_KEY } from './storage-keys';

interface StorageItem {
  /** Changes whenever the serialised text does. */
  revision: unknown;
  serialize: () => string;
}

const selectEsims = api.endpoints.listEsims.select();

function listStorageItems(state: RootState): Map<string, StorageItem> {
  const userKeys = getUserKeys(state.session?.userId);
  const { device, user } = state.storedValues;
  const items = new Map<string, StorageItem>([
    [DEVICE_VALUES_KEY, { revision: device, serialize: () => JSON.stringify(device) }],
    [userKeys.values, { revision: user, serialize: () => JSON.stringify(user) }],
  ]);
  for (const [cacheKey, query] of selectQueriesToSave(state.api.queries)) {
    items.set(userKeys.queryPrefix + cacheKey, {
      revision: query,
      serialize: () => serializeQuery(query),
    });
  }
  return items;
}

async function saveSecrets(
  secureStorage: SecureStorage,
  state: RootState,
  previousState: RootState,
): Promise<void> {
  if (state.session !== previousState.session) {
    await (state.session
      ? secureStorage.setItem(SESSION_KEY, JSON.stringify(state.session))
      : secureStorage.removeItem(SESSION_KEY));
  }
  const esims = selectEsims(state).data;
  if (state.session !== previousState.session || esims !== selectEsims(previousState).data) {
    await saveActivations(secureStorage, esims?.items ?? []);
  }
}

async function saveItems(state: RootState, previousState: RootState): Promise<void> {
  const items = listStorageItems(state);
  const previousItems = listStorageItems(previousState);
  const changedItems = [...items].filter(
    ([key, item]) => item.revision !== previousItems.get(key)?.revision,
  );
  if (changedItems.length === 0 && items.size === previousItems.size) {
    return;
  }
  const obsoleteKeys = (await listStorageKeys()).filter((key) => !items.has(key));
  await Promise.all([
    ...obsoleteKeys.map((key) => AsyncStorage.removeItem(key)),
    ...changedItems.map(([key, item]) => AsyncStorage.setItem(key, item.serialize())),
  ]);
}

/** Writes what changed since `previousState`, and removes what `state` no longer has. */
export async function saveState(
  secureStorage: SecureStorage,
  state: RootState,
  previousState: RootState,
): Promise<void> {
  // Secrets come first, so that an interrupted save never leaves an eSIM without its details.
  await saveSecrets(secureStorage, state, previousState);
  await saveItems(state, previousState);
}
