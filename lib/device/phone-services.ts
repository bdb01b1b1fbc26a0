import { phoneAppearance } from './appearance';
import { phoneEsimInstaller } from './esim-installer';
import { phoneImagePicker } from './image-picker';
import { phoneLayoutDirection } from './layout-direction';
import { phoneLinks } from './links';
import { phoneNetworkMonitor } from './network-monitor';
import { phonePaymentBrowser } from './payment-browser';
import { createPhonePushService } from './push-service';
import { phoneScreenBrightness } from './screen-brightness';
import { phoneSecureStorage } from './secure-storage';
import type { DeviceServices } from './services';
import { deleteSharedFiles, phoneShareSheet } from './share-sheet';

export function createPhoneServices(): DeviceServices {
  deleteSharedFiles();
  return {
    appearance: phoneAppearance,
    esimInstaller: phoneEsimInstaller,
    imagePicker: phoneImagePicker,
    layoutDirection: phoneLayoutDirection,
    links: phoneLinks,
    network: phoneNetworkMonitor,
    paymentBrowser: phonePaymentBrowser,
    push: createPhonePushService(),
    screenBrightness: phoneScreenBrightness,
    secureStorage: phoneSecureStorage,
    shareSheet: phoneShareSheet,
  };
}
