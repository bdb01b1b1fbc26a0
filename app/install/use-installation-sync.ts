import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useAppStore } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { api } from '@/lib/api';
import type { AppStore } from '@/lib/store/create-store';
import {
  applyPendingInstallations,
  isInstallationOf,
  pendingInstallations,
  type PendingInstallation,
} from '@/lib/store/pending-installations';
import { selectStoredValue, setStoredValue } from '@/lib/store/stored-values';

const RETRY_INTERVAL_MS = 30_000;

const selectEsimList = api.endpoints.listEsims.select();

function removeInstallation(store: AppStore, installation: PendingInstallation): void {
  const remaining = selectStoredValue(store.getState(), pendingInstallations).filter(
    (other) => other !== installation,
  );
  store.dispatch(setStoredValue(pendingInstallations, remaining));
}

/** Sends `installation`, and keeps it pending if the request fails. */
async function sendInstallation(store: AppStore, installation: PendingInstallation): Promise<void> {
  const list = selectEsimList(store.getState()).data;
  if (!list) {
    return;
  }
  const esim = list.items.find((candidate) => isInstallationOf(installation, candidate));
  if (!esim) {
    removeInstallation(store, installation);
    return;
  }
  const { data: updatedEsim } = await store.dispatch(
    api.endpoints.markEsimInstalled.initiate(
      {
        esimId: esim.id,
        markInstalledRequest: { iccid: esim.iccid, markedAt: installation.markedAt },
      },
      { track: false },
    ),
  );
  if (!updatedEsim) {
    return;
  }
  if (updatedEsim.installedAt) {
    // A list request that started earlier would show the eSIM as not installed again.
    await store.dispatch(api.util.getRunningQueryThunk('listEsims', undefined));
    store.dispatch(
      api.util.updateQueryData('listEsims', undefined, (cachedList) =>
        applyPendingInstallations(cachedList, [installation]),
      ),
    );
  }
  removeInstallation(store, installation);
}

/** Sends each "Mark as installed" to the server, one at a time, whenever the app is online. */
export function useInstallationSync(): void {
  const store = useAppStore();
  const isOnline = useIsOnline();
  const [[installation]] = useStoredValue(pendingInstallations);

  useEffect(() => {
    if (!isOnline || !installation) {
      return;
    }
    void sendInstallation(store, installation);
    const timer = setInterval(() => sendInstallation(store, installation), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [installation, isOnline, store]);
}
