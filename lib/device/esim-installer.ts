import * as Device from 'expo-device';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

export interface PhoneInfo {
  platform: 'ios' | 'android';
  /** Such as `17.4.1` or `14`. */
  osVersion: string;
  manufacturer: string | null;
  /** Such as `iPhone15,2`. Null on Android. */
  modelId: string | null;
  /** Such as `iPhone 14 Pro`. */
  modelName: string | null;
}

export interface EsimInstaller {
  phone: PhoneInfo;
  /** Android only. On iOS, only a carrier's app can query the eSIM hardware. */
  hasEuiccFeature(): Promise<boolean>;
  /** Android only. Resolves when the user returns from the settings. */
  openSimSettings(): Promise<void>;
}

export const phoneEsimInstaller: EsimInstaller = {
  phone: {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: Device.osVersion ?? '',
    manufacturer: Device.manufacturer,
    modelId: Device.modelId,
    modelName: Device.modelName,
  },
  hasEuiccFeature: () => Device.hasPlatformFeatureAsync('android.hardware.telephony.euicc'),
  async openSimSettings() {
    try {
      await startActivityAsync(ActivityAction.MANAGE_ALL_SIM_PROFILES_SETTINGS);
    } catch {
      // Older versions and some manufacturers have no activity for the SIM list.
      await startActivityAsync(ActivityAction.WIRELESS_SETTINGS);
    }
  },
};
