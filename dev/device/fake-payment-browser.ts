import type { PaymentBrowser } from '@/lib/device/payment-browser';

export interface FakePaymentBrowser extends PaymentBrowser {
  openedUrls: string[];
  /** Closes the open page, as the user or the provider's redirect does. */
  closePage(): void;
}

export function createFakePaymentBrowser(): FakePaymentBrowser {
  const browser: FakePaymentBrowser = {
    openedUrls: [],
    closePage: () => {},
    open: (paymentUrl) =>
      new Promise((resolve) => {
        browser.openedUrls.push(paymentUrl);
        browser.closePage = resolve;
      }),
  };
  return browser;
}
