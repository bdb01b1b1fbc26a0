import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useLocalEsim } from '@/hooks/use-local-esim';
import { useStoredValue } from '@/hooks/use-stored-value';
import type { EsimResponse } from '@/lib/api';
import { playSuccessHaptic } from '@/lib/haptics';
import { createPendingInstallation, pendingInstallations } from '@/lib/store/pending-installations';

/** Moves on to the arrival steps once `esim` becomes installed, by the user or the supplier. */
export function useInstallation(esim: EsimResponse) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [installations, setInstallations] = useStoredValue(pendingInstallations);
  const isInstalled = esim.installedAt !== null;
  const isAwaitingInstallationRef = useRef(false);
  const markAsLocal = useEffectEvent(useLocalEsim(esim.id).markAsLocal);

  useEffect(() => {
    if (!isInstalled) {
      isAwaitingInstallationRef.current = true;
      markAsLocal();
    } else if (isAwaitingInstallationRef.current && isFocused) {
      isAwaitingInstallationRef.current = false;
      playSuccessHaptic();
      navigation.dispatch(StackActions.popTo('Arrival', { esimId: esim.id }));
    }
  }, [esim.id, isFocused, isInstalled, navigation]);

  /** Takes effect at once, online or not. `useInstallationSync` tells the server. */
  function completeInstallation(): void {
    if (isInstalled) {
      navigation.dispatch(StackActions.popTo('Arrival', { esimId: esim.id }));
      return;
    }
    const others = installations.filter(({ esimId }) => esimId !== esim.id);
    setInstallations([...others, createPendingInstallation(esim)]);
  }

  return { isInstalled, completeInstallation };
}
