import * as v from 'valibot';

import { useStoredValue } from '@/hooks/use-stored-value';
import type { EsimResponse } from '@/lib/api';
import { defineStoredValue } from '@/lib/store/stored-values';

import type { SettingsStep } from '../steps/settings-steps';

/** By eSIM id. The ticks outlast a visit to the settings, during which the app may be killed. */
const arrivalChecklists = defineStoredValue({
  key: 'arrivalChecklists',
  scope: 'user',
  schema: v.record(v.string(), v.object({ tripKey: v.string(), doneSteps: v.array(v.string()) })),
  defaultValue: {},
});

/** Changes with the next plan and with a replaced profile, so each starts a new checklist. */
function getTripKey({ planInstances, iccid }: EsimResponse): string {
  return `${planInstances[0]?.id}/${iccid.slice(-4)}`;
}

export function useArrivalChecklist(esim: EsimResponse) {
  const [checklists, setChecklists] = useStoredValue(arrivalChecklists);
  const tripKey = getTripKey(esim);
  const checklist = checklists[esim.id];
  const doneSteps = checklist?.tripKey === tripKey ? checklist.doneSteps : [];

  function isDone(step: SettingsStep): boolean {
    return doneSteps.includes(step);
  }

  function toggleStep(step: SettingsStep): void {
    const nextSteps = isDone(step)
      ? doneSteps.filter((other) => other !== step)
      : [...doneSteps, step];
    setChecklists({ ...checklists, [esim.id]: { tripKey, doneSteps: nextSteps } });
  }

  return { isDone, toggleStep };
}
