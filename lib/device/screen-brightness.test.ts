import { Platform } from 'react-native';

import { phoneScreenBrightness } from './screen-brightness';

let mockBrightness: number | 'system';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  setBrightnessAsync: async (value: number) => void (mockBrightness = value),
  restoreSystemBrightnessAsync: async () => void (mockBrightness = 'system'),
}));

const RESTORED_BRIGHTNESS = Platform.OS === 'android' ? 'system' : 0.4;

beforeEach(async () => {
  await phoneScreenBrightness.restore();
  mockBrightness = 0.4;
});

test('maximizes the brightness', async () => {
  await phoneScreenBrightness.maximize();

  expect(mockBrightness).toBe(1);
});

test('restores the original brightness after overlapping calls', async () => {
  await Promise.all([
    phoneScreenBrightness.maximize(),
    phoneScreenBrightness.maximize(),
    phoneScreenBrightness.restore(),
  ]);

  expect(mockBrightness).toBe(RESTORED_BRIGHTNESS);
});

test('leaves a brightness that it did not maximize unchanged', async () => {
  await phoneScreenBrightness.restore();

  expect(mockBrightness).toBe(0.4);
});
