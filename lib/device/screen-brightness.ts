import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

export interface ScreenBrightness {
  maximize(): Promise<void>;
  /** Undoes `maximize`. Does nothing when the brightness is not maximized. */
  restore(): Promise<void>;
}

let originalBrightness: number | undefined;
let lastChange = Promise.resolve();

/** Runs changes in order. Otherwise a second `maximize` could save the maximum as the original. */
function enqueueChange(change: () => Promise<void>): Promise<void> {
  lastChange = lastChange
    .then(change)
    .catch((error: unknown) => console.warn('Changing the screen brightness failed.', error));
  return lastChange;
}

export const phoneScreenBrightness: ScreenBrightness = {
  maximize: () =>
    enqueueChange(async () => {
      originalBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(1);
    }),
  restore: () =>
    enqueueChange(async () => {
      if (originalBrightness === undefined) {
        return;
      }
      // On Android, any fixed value would keep adaptive brightness off for the app's window.
      await (Platform.OS === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(originalBrightness));
      originalBrightness = undefined;
    }),
};
