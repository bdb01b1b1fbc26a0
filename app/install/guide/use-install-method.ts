import { useState } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useEsimSupport } from '@/hooks/use-esim-support';
import type { EsimResponse } from '@/lib/api';

import { findOneTapRestriction, selectBestMethod, type InstallMethod } from './install-methods';

const OWN_METHODS: InstallMethod[] = ['oneTap', 'qr', 'manual'];
// One-tap would use up the companion's single-use code on the buyer's phone.
const COMPANION_METHODS: InstallMethod[] = ['qr', 'manual'];

/** The methods on offer, and the selected one: the best for this phone until the user chooses. */
export function useInstallMethod(esim: EsimResponse) {
  const { phone } = useDevice().esimInstaller;
  const support = useEsimSupport();
  // Whoever opens the guide for an installed eSIM has come for its details.
  const [chosenMethod, setMethod] = useState<InstallMethod | undefined>(
    esim.installedAt ? 'manual' : undefined,
  );
  if (esim.companion) {
    return { methods: COMPANION_METHODS, method: chosenMethod ?? 'qr', setMethod };
  }
  const restriction = findOneTapRestriction(phone, support);
  const method = chosenMethod ?? selectBestMethod(restriction);
  return { methods: OWN_METHODS, method, setMethod, restriction };
}
