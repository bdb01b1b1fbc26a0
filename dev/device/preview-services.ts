import { TextInput } from 'react-native';

import type { PaymentBrowser } from '@/lib/device/payment-browser';
import type { SecureStorage } from '@/lib/device/secure-storage';
import type { DeviceServices } from '@/lib/device/services';
import type { ShareSheet } from '@/lib/device/share-sheet';

import { createFakeServices, type FakeServices } from './fake-services';

declare global {
  interface Window {
    /** The fakes in use, for the browser's console and for Playwright. */
    fakeServices: FakeServices;
    /** Runs before the app starts, to set the fakes up. */
    configureFakeServices?: (services: FakeServices) => void;
  }
}

const POPUP_POLL_INTERVAL_MS = 200;

const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure/${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure/${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure/${key}`),
};

const popupPaymentBrowser: PaymentBrowser = {
  async open(paymentUrl) {
    const popup = window.open(paymentUrl, 'payment', 'width=420,height=760');
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POPUP_POLL_INTERVAL_MS));
    }
  },
};

function followBrowserConnection(network: FakeServices['network']): void {
  const updateType = () => network.setType(navigator.onLine ? 'wifi' : 'none');
  window.addEventListener('online', updateType);
  window.addEventListener('offline', updateType);
  updateType();
}

function createBrowserShareSheet(recorder: ShareSheet): ShareSheet {
  return {
    async shareText(message) {
      await recorder.shareText(message);
      console.info(`Shared: ${message}`);
    },
    async sharePng(fileName, base64Data) {
      await recorder.sharePng(fileName, base64Data);
      const href = `data:image/png;base64,${base64Data}`;
      Object.assign(document.createElement('a'), { download: fileName, href }).click();
    },
  };
}

/** The fakes, connected to what a browser can offer in place of a phone. */
export function createPreviewServices(): DeviceServices {
  // The bottom sheet's input calls this on blur, and react-native-web has only its former name.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
  const services = createFakeServices();
  services.links.initialUrl = window.location.href;
  followBrowserConnection(services.network);
  window.fakeServices = services;
  window.configureFakeServices?.(services);
  return {
    ...services,
    layoutDirection: {
      async setRightToLeft(isRightToLeft) {
        document.documentElement.dir = isRightToLeft ? 'rtl' : 'ltr';
      },
    },
    links: {
      ...services.links,
      async openUrl(url) {
        await services.links.openUrl(url);
        if (new URL(url).hostname === window.location.hostname) {
          window.open(url);
        }
      },
    },
    paymentBrowser: popupPaymentBrowser,
    secureStorage: browserSecureStorage,
    shareSheet: createBrowserShareSheet(services.shareSheet),
  };
}
