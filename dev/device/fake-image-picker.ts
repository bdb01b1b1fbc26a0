import type { ImagePicker, PickedImage } from '@/lib/device/image-picker';

const SAMPLE_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAABgAAAAYCAIAAABvFaqvAAAAbUlEQVR4Aa3BsQmDUBhG0ZuPv7d/C9jbCZklZLAU7pEB7NIHe/tsEBDeAOI959buDwxBEiRBEiRBEiRBUtv7hSFIgqToPt+d86axcQiSICm6aWxcECRBUnS/9cl5w7xwCJIgKbphXrggSIIkSP5pwwp72gp3DwAAAABJRU5ErkJggg==';

export const SAMPLE_IMAGE: PickedImage = {
  uri: `data:image/png;base64,${SAMPLE_PNG_BASE64}`,
  mimeType: 'image/png',
  byteCount: 420_000,
};

export interface FakeImagePicker extends ImagePicker {
  /** What the user picks next. Null cancels the picker. */
  nextImage: PickedImage | null;
  deletedUris: Set<string>;
}

export function createFakeImagePicker(): FakeImagePicker {
  const picker: FakeImagePicker = {
    nextImage: SAMPLE_IMAGE,
    deletedUris: new Set(),
    async pickImage() {
      picker.deletedUris.delete(picker.nextImage?.uri ?? '');
      return picker.nextImage;
    },
    getFormPart({ uri, mimeType }) {
      const bytes = Uint8Array.from(atob(SAMPLE_PNG_BASE64), (byte) => byte.charCodeAt(0));
      return picker.deletedUris.has(uri) ? null : new Blob([bytes], { type: mimeType });
    },
    deleteImage: ({ uri }) => void picker.deletedUris.add(uri),
  };
  return picker;
}
