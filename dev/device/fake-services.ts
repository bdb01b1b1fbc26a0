import type { DeviceServices } from '@/lib/device/services';

import { createFakeEsimInstaller } from './fake-esim-installer';
import { createFakeImagePicker } from './fake-image-picker';
import { createFakeLinks } from './fake-links';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createFakePaymentBrowser } from './fake-payment-browser';
import { createFakePushService } from './fake-push-service';
import { createFakeScreenBrightness } from './fake-screen-brightness';
import { createFakeSecureStorage } from './fake-secure-storage';
import { createFakeShareSheet } from './fake-share-sheet';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Services that keep their state in memory and record their calls. */
export function createFakeServices() {
  return {
    appearance: { setPreference: () => {} },
    esimInstaller: createFakeEsimInstaller(),
    imagePicker: createFakeImagePicker(),
    layoutDirection: { setRightToLeft: async () => {} },
    links: createFakeLinks(),
    network: createFakeNetworkMonitor(),
    paymentBrowser: createFakePaymentBrowser(),
    push: createFakePushService(),
    screenBrightness: createFakeScreenBrightness(),
    secureStorage: createFakeSecureStorage(),
    shareSheet: createFakeShareSheet(),
  } satisfies DeviceServices;
}
