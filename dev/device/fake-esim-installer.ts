import type { EsimInstaller } from '@/lib/device/esim-installer';

import { buildIphone } from '../fixtures/phones';

export interface FakeEsimInstaller extends EsimInstaller {
  /** What `hasEuiccFeature` resolves to. */
  hasEuicc: boolean;
  simSettingsOpenCount: number;
}

/** Set `phone` and `hasEuicc` before the app starts. The default is an iPhone on iOS 18. */
export function createFakeEsimInstaller(): FakeEsimInstaller {
  const installer: FakeEsimInstaller = {
    phone: buildIphone(),
    hasEuicc: true,
    simSettingsOpenCount: 0,
    hasEuiccFeature: async () => installer.hasEuicc,
    async openSimSettings() {
      installer.simSettingsOpenCount += 1;
    },
  };
  return installer;
}
