import { useState } from 'react';
import * as v from 'valibot';

import type { AssigneeId } from '@/components/traveller-chips';
import { useStoredValue } from '@/hooks/use-stored-value';
import { defineStoredValue } from '@/lib/store/stored-values';

const lastSelection = defineStoredValue({
  key: 'checklistSelection',
  scope: 'user',
  schema: v.object({ planIds: v.string(), companionIds: v.array(v.string()) }),
  defaultValue: { planIds: '', companionIds: [] },
});

/** Starts with `assigneeId` and the companions who were last selected for the same `planIds`. */
export function useTravellerSelection(
  planIds: string,
  assigneeId: AssigneeId,
): [AssigneeId[], (assigneeIds: AssigneeId[]) => void] {
  const [saved, setSaved] = useStoredValue(lastSelection);
  const savedIds = saved.planIds === planIds ? saved.companionIds : [];
  const [assigneeIds, setAssigneeIds] = useState([assigneeId, ...savedIds]);

  function selectTravellers(nextIds: AssigneeId[]): void {
    setAssigneeIds(nextIds);
    setSaved({ planIds, companionIds: nextIds.filter((id) => id !== undefined) });
  }

  return [assigneeIds, selectTravellers];
}
