import type { PhoneInfo } from '@/lib/device/esim-installer';
import { isOsOlderThan, type EsimSupport } from '@/lib/esim-support';

import type { SettingsStep } from '../steps/settings-steps';

export type InstallMethod = 'oneTap' | 'qr' | 'manual';

export type OneTapRestriction = 'noEsim' | 'oldIos' | 'oldAndroid';

export const METHOD_STEPS: Record<InstallMethod, SettingsStep[]> = {
  oneTap: ['confirmInstall', 'nameLine', 'keepNumber'],
  qr: ['openSimSettings', 'addEsim', 'scanCode', 'nameLine', 'keepNumber'],
  manual: ['openSimSettings', 'addEsim', 'enterCode', 'nameLine', 'keepNumber'],
};

/** Returns why this phone cannot open the system's install link, or undefined if it can. */
export function findOneTapRestriction(
  phone: PhoneInfo,
  support: EsimSupport,
): OneTapRestriction | undefined {
  if (support === 'no') {
    return 'noEsim';
  }
  if (phone.platform === 'ios') {
    return isOsOlderThan(phone, 17, 4) ? 'oldIos' : undefined;
  }
  return isOsOlderThan(phone, 10) ? 'oldAndroid' : undefined;
}

/** Manual needs no second screen, so QR is best only when the eSIM goes on another phone. */
export function selectBestMethod(restriction: OneTapRestriction | undefined): InstallMethod {
  if (restriction === undefined) {
    return 'oneTap';
  }
  return restriction === 'noEsim' ? 'qr' : 'manual';
}
