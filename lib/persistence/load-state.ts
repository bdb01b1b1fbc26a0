import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import type { ApiState } from '@/lib/api/base-api';
import type { SecureStorage } from '@/lib/device/secure-storage';
import { SessionSchema, type Session } from '@/lib/store/session';
import type { StoredValuesState } from '@/lib/store/stored-values';

import { loadActivations } from './activation-storage';
import { parseJson } from './parse-json';
import { deserializeQuery } from './saved-queries';
import { DEVICE_VALUES_KEY, getUserKeys, KEY_PREFIX, SESSION_KEY } from './storage-keys';

const ValuesSchema = v.record(v.string(), v.unknown());

export interface SavedState {
  session: Session | null;
  storedValues: StoredValuesState;
  queries: ApiState['queries'];
}

export async function listStorageKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Reads what the phone has saved for the signed-in user. A damaged item is left out. */
export async function loadState(secureStorage: SecureStorage): Promise<SavedState> {
  const [sessionText, activations, items] = await Promise.all([
    secureStorage.getItem(SESSION_KEY),
    loadActivations(secureStorage),
    listStorageKeys().then((keys) => AsyncStorage.multiGet(keys)),
  ]);
  const session = parseJson(SessionSchema, sessionText) ?? null;
  const userKeys = getUserKeys(session?.userId);
  const textByKey = new Map(items);
  return {
    session,
    storedValues: {
      device: parseJson(ValuesSchema, textByKey.get(DEVICE_VALUES_KEY)) ?? {},
      user: parseJson(ValuesSchema, textByKey.get(userKeys.values)) ?? {},
    },
    queries: Object.fromEntries(
      items
        .filter(([key]) => key.startsWith(userKeys.queryPrefix))
        .flatMap(([key, text]) => {
          const query = deserializeQuery(text, activations);
          return query ? [[key.slice(userKeys.queryPrefix.length), query]] : [];
        }),
    ),
  };
}
