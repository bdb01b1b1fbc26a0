import { useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/use-store';
import {
  api,
  useGetAlertSettingsQuery,
  useUpdateAlertSettingsMutation,
  type AlertSettings,
} from '@/lib/api';
import { playErrorHaptic } from '@/lib/haptics';

/** The alert settings. A change shows at once as `draft`, which a failed save discards. */
export function useAlertSettings() {
  const dispatch = useAppDispatch();
  const query = useGetAlertSettingsQuery();
  const [updateAlertSettings] = useUpdateAlertSettingsMutation();
  const [draft, setDraft] = useState<AlertSettings>();
  const [saveError, setSaveError] = useState<unknown>();
  const lastSaveRef = useRef(Promise.resolve());

  async function sendSettings(settings: AlertSettings): Promise<void> {
    const { data, error } = await updateAlertSettings({ alertSettingsRequest: settings });
    if (data) {
      dispatch(api.util.updateQueryData('getAlertSettings', undefined, () => data));
    } else {
      playErrorHaptic();
    }
    setSaveError(error);
    setDraft((current) => (current === settings ? undefined : current));
  }

  function saveSettings(settings: AlertSettings): void {
    setDraft(settings);
    setSaveError(undefined);
    // One request at a time, so that quick changes reach the server in order.
    lastSaveRef.current = lastSaveRef.current.then(() => sendSettings(settings));
  }

  return { query, draft, saveError, saveSettings };
}
