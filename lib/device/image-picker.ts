import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The app's own copy of a picture. It is in the cache directory, which the system may clear. */
export interface PickedImage {
  uri: string;
  mimeType: string;
  byteCount: number;
}

export interface ImagePicker {
  /** Opens the system's picker, which needs no permission. Resolves to null when it is cancelled. */
  pickImage(): Promise<PickedImage | null>;
  /** Returns the value to append to a `FormData`, or null when the copy no longer exists. */
  getFormPart(image: PickedImage): Blob | null;
  deleteImage(image: PickedImage): void;
}

const JPEG_QUALITY = 0.8;

export const phoneImagePicker: ImagePicker = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      quality: JPEG_QUALITY,
    });
    if (!assets?.[0]) {
      return null;
    }
    const { uri, mimeType = 'application/octet-stream' } = assets[0];
    // On Android the asset's `fileSize` is that of the original, not of the compressed copy.
    return { uri, mimeType, byteCount: new File(uri).size };
  },
  getFormPart({ uri, mimeType }) {
    const file = new File(uri);
    // React Native's FormData streams a file from this descriptor, where the standard has a Blob.
    return file.exists ? ({ uri, name: file.name, type: mimeType } as unknown as Blob) : null;
  },
  deleteImage({ uri }) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },
};
