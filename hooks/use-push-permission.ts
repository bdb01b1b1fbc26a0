import { useCallback } from 'react';
import * as v from 'valibot';

import { defineStoredValue, selectStoredValue } from '@/lib/store/stored-values';

import { useDevice } from './use-device';
import { useAppStore } from './use-store';
import { useStoredValue } from './use-stored-value';

// Android reports "denied" before it has ever asked, so the app remembers the difference.
const pushPermission = defineStoredValue({
  key: 'pushPermission',
  scope: 'device',
  schema: v.picklist(['unknown', 'notAsked', 'granted', 'denied']),
  defaultValue: 'unknown',
});

/** The phone's notification permission. `refreshPermission` picks up a change in its settings. */
export function usePushPermission() {
  const { push } = useDevice();
  const store = useAppStore();
  const [permission, setPermission] = useStoredValue(pushPermission);

  const refreshPermission = useCallback(async () => {
    if (await push.hasPermission()) {
      setPermission('granted');
      return;
    }
    const previous = selectStoredValue(store.getState(), pushPermission);
    setPermission(previous === 'unknown' || previous === 'notAsked' ? 'notAsked' : 'denied');
  }, [push, setPermission, store]);

  async function requestPermission(): Promise<void> {
    setPermission((await push.requestPermission()) ? 'granted' : 'denied');
  }

  return { permission, refreshPermission, requestPermission };
}
