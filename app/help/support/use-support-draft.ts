import { useAppStore } from '@/hooks/use-store';
import { useStoredValue } from '@/hooks/use-stored-value';
import { selectStoredValue } from '@/lib/store/stored-values';

import {
  chooseSubject,
  supportDraft,
  type SupportDraft,
  type SupportSubject,
} from './support-draft';

/** The unsent message, which is saved with every change. */
export function useSupportDraft(routeSubject: SupportSubject) {
  const store = useAppStore();
  const [savedDraft, saveDraft] = useStoredValue(supportDraft);

  function updateDraft(changes: Partial<SupportDraft>): void {
    // Read from the store, because the user can type while a picture loads.
    const latestDraft = selectStoredValue(store.getState(), supportDraft);
    saveDraft({ ...latestDraft, subject: chooseSubject(latestDraft, routeSubject), ...changes });
  }

  const draft = { ...savedDraft, subject: chooseSubject(savedDraft, routeSubject) };
  return { draft, updateDraft };
}
