import * as v from 'valibot';

import type { EsimResponse } from '@/lib/api';
import type { SecureStorage } from '@/lib/device/secure-storage';

import { parseJson } from './parse-json';

/** The fields of an eSIM that let someone install it. They never go to AsyncStorage. */
export const ACTIVATION_FIELDS = [
  'activationCode',
  'confirmationCode',
  'iccid',
  'smdpAddress',
  'smdpOid',
] satisfies (keyof EsimResponse)[];

// The secure store cannot list its keys, and its values are small: one per eSIM, and an index.
const INDEX_KEY = 'v1.activations';

const ActivationSchema = v.record(v.string(), v.nullable(v.string()));

function getActivationKey(esimId: string): string {
  return `${INDEX_KEY}.${esimId}`;
}

async function loadEsimIds(storage: SecureStorage): Promise<string[]> {
  return parseJson(v.array(v.string()), await storage.getItem(INDEX_KEY)) ?? [];
}

/** Saves the activation details of `esims`, and removes those of every other eSIM. */
export async function saveActivations(
  storage: SecureStorage,
  esims: EsimResponse[],
): Promise<void> {
  const esimIds = esims.map((esim) => esim.id);
  const obsoleteIds = (await loadEsimIds(storage)).filter((id) => !esimIds.includes(id));
  await Promise.all(obsoleteIds.map((id) => storage.removeItem(getActivationKey(id))));
  await storage.setItem(INDEX_KEY, JSON.stringify(esimIds));
  await Promise.all(
    esims.map((esim) =>
      storage.setItem(getActivationKey(esim.id), JSON.stringify(esim, ACTIVATION_FIELDS)),
    ),
  );
}

/** Returns the saved activation details by eSIM id. */
export async function loadActivations(storage: SecureStorage): Promise<Map<string, object>> {
  const entries = (await loadEsimIds(storage)).map(async (id) => {
    const activation = parseJson(ActivationSchema, await storage.getItem(getActivationKey(id)));
    return [id, activation ?? {}] as const;
  });
  return new Map(await Promise.all(entries));
}
