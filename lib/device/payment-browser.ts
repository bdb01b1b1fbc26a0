import { openAuthSessionAsync } from 'expo-web-browser';

const PAYMENT_RETURN_URL = 'landfall://payment-return';

export interface PaymentBrowser {
  /** Shows the hosted payment page, and resolves when it closes. Only the server knows the result. */
  open(paymentUrl: string): Promise<void>;
}

export const phonePaymentBrowser: PaymentBrowser = {
  async open(paymentUrl) {
    // An ephemeral session shares no cookies, so iOS shows no "wants to sign in" dialog.
    await openAuthSessionAsync(paymentUrl, PAYMENT_RETURN_URL, { preferEphemeralSession: true });
  },
};
