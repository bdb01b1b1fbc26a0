import { useState } from 'react';

import { useDevice } from '@/hooks/use-device';
import type { PhoneInfo } from '@/lib/device/esim-installer';

export const PHONE_FAMILIES = ['iphone', 'pixel', 'samsung'] as const;

/** Phones that share their settings menus. `pixel` stands for every other Android phone too. */
export type PhoneFamily = (typeof PHONE_FAMILIES)[number];

export function detectPhoneFamily({ platform, manufacturer }: PhoneInfo): PhoneFamily {
  if (platform === 'ios') {
    return 'iphone';
  }
  return manufacturer?.toLowerCase() === 'samsung' ? 'samsung' : 'pixel';
}

/** The family whose steps a screen shows, preset to this phone's. */
export function usePhoneFamily(): [PhoneFamily, (family: PhoneFamily) => void] {
  const { phone } = useDevice().esimInstaller;
  return useState(detectPhoneFamily(phone));
}
