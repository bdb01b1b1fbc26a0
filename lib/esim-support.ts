import type { PhoneInfo } from './device/esim-installer';

export type EsimSupport = 'yes' | 'no' | 'unknown';

// The iPhone XS and XR have the model ids `iPhone11,*`.
const FIRST_ESIM_IPHONE_GENERATION = 11;
const FIRST_ESIM_ANDROID_VERSION = 9;

/** True if `osVersion` is below `major.minor`. An unreadable version counts as a current one. */
export function isOsOlderThan({ osVersion }: PhoneInfo, major: number, minor = 0): boolean {
  const [actualMajor = NaN, actualMinor = 0] = osVersion
    .split('.')
    .map((part) => parseInt(part, 10));
  return actualMajor < major || (actualMajor === major && actualMinor < minor);
}

/** `hasEuiccFeature` is Android's own answer, or undefined while there is none. */
export function detectEsimSupport(
  phone: PhoneInfo,
  hasEuiccFeature: boolean | undefined,
): EsimSupport {
  if (phone.platform === 'ios') {
    const generation = phone.modelId?.match(/^iPhone(\d+),/)?.[1];
    if (generation === undefined) {
      return 'unknown';
    }
    return Number(generation) >= FIRST_ESIM_IPHONE_GENERATION ? 'yes' : 'no';
  }
  if (isOsOlderThan(phone, FIRST_ESIM_ANDROID_VERSION)) {
    return 'no';
  }
  if (hasEuiccFeature === undefined) {
    return 'unknown';
  }
  return hasEuiccFeature ? 'yes' : 'no';
}
