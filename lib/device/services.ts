import type { AppearanceService } from './appearance';
import type { EsimInstaller } from './esim-installer';
import type { ImagePicker } from './image-picker';
import type { LayoutDirectionService } from './layout-direction';
import type { LinkService } from './links';
import type { NetworkMonitor } from './network-monitor';
import type { PaymentBrowser } from './payment-browser';
import type { PushService } from './push-service';
import type { ScreenBrightness } from './screen-brightness';
import type { SecureStorage } from './secure-storage';
import type { ShareSheet } from './share-sheet';

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export interface DeviceServices {
  appearance: AppearanceService;
  esimInstaller: EsimInstaller;
  imagePicker: ImagePicker;
  layoutDirection: LayoutDirectionService;
  links: LinkService;
  network: NetworkMonitor;
  paymentBrowser: PaymentBrowser;
  push: PushService;
  screenBrightness: ScreenBrightness;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
}
