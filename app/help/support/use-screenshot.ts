import { useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useDevice } from '@/hooks/use-device';
import type { PickedImage } from '@/lib/device/image-picker';

import { findScreenshotError, type FormError } from './validation';

export type Screenshot = ReturnType<typeof useScreenshot>;

/** Picks and removes the draft's picture. A copy is deleted as soon as the draft has no use for it. */
export function useScreenshot(
  image: PickedImage | null,
  onChange: (image: PickedImage | null) => void,
) {
  const { imagePicker } = useDevice();
  const [refusal, setRefusal] = useState<FormError>();

  const picking = useAsyncAction(async () => {
    setRefusal(undefined);
    const pickedImage = await imagePicker.pickImage();
    if (!pickedImage) {
      return;
    }
    const pickedImageError = findScreenshotError(pickedImage);
    if (pickedImageError) {
      imagePicker.deleteImage(pickedImage);
      setRefusal(pickedImageError);
    } else {
      onChange(pickedImage);
    }
  });

  function removeImage(): void {
    if (image) {
      imagePicker.deleteImage(image);
      onChange(null);
    }
  }

  /** Returns undefined without a picture, and null when the system has cleared its file. */
  function readFormPart(): Blob | null | undefined {
    const formPart = image ? imagePicker.getFormPart(image) : undefined;
    if (formPart === null) {
      onChange(null);
      setRefusal('fileMissing');
    }
    return formPart;
  }

  const error: FormError | undefined = picking.error === undefined ? refusal : 'pickerFailed';
  return { image, error, pickImage: picking.run, removeImage, readFormPart };
}
