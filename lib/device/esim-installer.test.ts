import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { phoneEsimInstaller } from './esim-installer';

jest.mock('expo-device', () => ({
  osVersion: '17.4.1',
  manufacturer: 'Maker',
  modelId: 'Model1,2',
  modelName: 'Model One',
  hasPlatformFeatureAsync: async (name: string) => name === 'android.hardware.telephony.euicc',
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    MANAGE_ALL_SIM_PROFILES_SETTINGS: 'android.settings.MANAGE_ALL_SIM_PROFILES_SETTINGS',
    WIRELESS_SETTINGS: 'android.settings.WIRELESS_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));

test('describes the phone', () => {
  expect(phoneEsimInstaller.phone).toEqual({
    platform: Platform.OS,
    osVersion: '17.4.1',
    manufacturer: 'Maker',
    modelId: 'Model1,2',
    modelName: 'Model One',
  });
});

test("queries Android's eUICC feature", async () => {
  expect(await phoneEsimInstaller.hasEuiccFeature()).toBe(true);
});

test('opens the SIM list', async () => {
  await phoneEsimInstaller.openSimSettings();

  expect(jest.mocked(startActivityAsync).mock.calls).toEqual([
    ['android.settings.MANAGE_ALL_SIM_PROFILES_SETTINGS'],
  ]);
});

test('opens the network settings on a phone without a SIM list', async () => {
  jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No activity found.'));

  await phoneEsimInstaller.openSimSettings();

  expect(startActivityAsync).toHaveBeenLastCalledWith('android.settings.WIRELESS_SETTINGS');
});
