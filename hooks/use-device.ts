import { createContext, use } from 'react';

import type { DeviceServices } from '@/lib/device/services';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) {
    throw new Error('useDevice must be called inside <App>.');
  }
  return device;
}
