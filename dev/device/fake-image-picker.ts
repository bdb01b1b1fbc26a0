import type { ImagePicker } from '@/lib/device/image-picker';

export function createFakeImagePicker(): ImagePicker {
  return {};
}
