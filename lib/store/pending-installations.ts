import * as v from 'valibot';

import type { EsimList, EsimResponse } from '@/lib/api';

import { defineStoredValue } from './stored-values';

// The whole ICCID belongs in the secure store. Its end suffices to tell one eSIM's profiles apart.
const ICCID_SUFFIX_LENGTH = 6;

const PendingInstallationSchema = v.object({
  esimId: v.string(),
  iccidSuffix: v.string(),
  markedAt: v.string(),
});

export type PendingInstallation = v.InferOutput<typeof PendingInstallationSchema>;

/** Each "Mark as installed" that the server has not confirmed yet. */
export const pendingInstallations = defineStoredValue({
  key: 'pendingInstallations',
  scope: 'user',
  schema: v.array(PendingInstallationSchema),
  defaultValue: [],
});

export function createPendingInstallation(esim: EsimResponse): PendingInstallation {
  return {
    esimId: esim.id,
    iccidSuffix: esim.iccid.slice(-ICCID_SUFFIX_LENGTH),
    markedAt: new Date().toISOString(),
  };
}

/** False for another eSIM, and for a profile that was replaced after `installation`. */
export function isInstallationOf(installation: PendingInstallation, esim: EsimResponse): boolean {
  return esim.id === installation.esimId && esim.iccid.endsWith(installation.iccidSuffix);
}

function applyInstallation(esim: EsimResponse, { markedAt }: PendingInstallation): EsimResponse {
  const hasActivePlan = esim.planInstances.some(({ state }) => state === 'active');
  const installedStatus = hasActivePlan ? 'active' : 'installed';
  return {
    ...esim,
    installedAt: markedAt,
    status: esim.status === 'ready' ? installedStatus : esim.status,
  };
}

/** Returns `list` as it will be once the server has received `installations`. */
export function applyPendingInstallations(
  list: EsimList,
  installations: PendingInstallation[],
): EsimList {
  return {
    items: list.items.map((esim) => {
      const installation = installations.find((candidate) => isInstallationOf(candidate, esim));
      return installation && !esim.installedAt ? applyInstallation(esim, installation) : esim;
    }),
  };
}
