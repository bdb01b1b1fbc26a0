import type { ScreenBrightness } from '@/lib/device/screen-brightness';

export interface FakeScreenBrightness extends ScreenBrightness {
  isMaximized: boolean;
}

export function createFakeScreenBrightness(): FakeScreenBrightness {
  const brightness: FakeScreenBrightness = {
    isMaximized: false,
    async maximize() {
      brightness.isMaximized = true;
    },
    async restore() {
      brightness.isMaximized = false;
    },
  };
  return brightness;
}
