import { useRequestSignInCodeMutation } from '@/lib/api';

export interface SentCode {
  /** The number in E.164. */
  phone: string;
  /** The time, in milliseconds since the epoch, at which a resend is allowed. */
  resendAt: number;
}

export function useCodeRequest(): (phone: string) => Promise<SentCode> {
  const [requestSignInCode] = useRequestSignInCodeMutation();
  return async (phone) => {
    const result = await requestSignInCode({ signInCodeRequest: { phone } }).unwrap();
    return { phone: result.phone, resendAt: Date.now() + result.resendAfterSeconds * 1000 };
  };
}
