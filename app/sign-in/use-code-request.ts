import { useRequestSignInCodeMutation, type RequestSignInCodeApiResponse } from '@/lib/api';

export interface SentCode {
  /** The number in E.164. */
  phone: string;
  /** The time, in milliseconds since the epoch, at which a resend is allowed. */
  resendAt: number;
}

/**
 * Returns the function that sends a code to `phone`. Until a resend is allowed, it returns the code
 * that either sign-in screen last sent to that number, and makes no request.
 */
export function useCodeRequest(): (phone: string) => Promise<SentCode> {
  const [requestSignInCode, { data: lastResponse, fulfilledTimeStamp = 0 }] =
    useRequestSignInCodeMutation({ fixedCacheKey: 'signInCode' });
  return async (phone) => {
    const lastCode = lastResponse && toSentCode(lastResponse, fulfilledTimeStamp);
    if (lastCode?.phone === phone && lastCode.resendAt > Date.now()) {
      return lastCode;
    }
    const response = await requestSignInCode({ signInCodeRequest: { phone } }).unwrap();
    return toSentCode(response, Date.now());
  };
}

function toSentCode(response: RequestSignInCodeApiResponse, sentAt: number): SentCode {
  return { phone: response.phone, resendAt: sentAt + response.resendAfterSeconds * 1000 };
}
