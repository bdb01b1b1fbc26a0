import type { ScreenBrightness } from '@/lib/device/screen-brightness';

export function createFakeScreenBrightness(): ScreenBrightness {
  return {};
}
