import type { EsimInstaller } from '@/lib/device/esim-installer';

export function createFakeEsimInstaller(): EsimInstaller {
  return {};
}
