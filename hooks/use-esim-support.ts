import { useEffect, useState } from 'react';

import { detectEsimSupport, type EsimSupport } from '@/lib/esim-support';

import { useDevice } from './use-device';

/** Whether this phone has an eSIM. The result is a hint, and must never block a purchase. */
export function useEsimSupport(): EsimSupport {
  const { esimInstaller } = useDevice();
  const [hasEuiccFeature, setHasEuiccFeature] = useState<boolean>();

  useEffect(() => {
    if (esimInstaller.phone.platform === 'android') {
      void esimInstaller.hasEuiccFeature().then(setHasEuiccFeature);
    }
  }, [esimInstaller]);

  return detectEsimSupport(esimInstaller.phone, hasEuiccFeature);
}
