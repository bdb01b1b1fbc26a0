import { normalizeDigits } from './text-input';

// The server's alphabet, which excludes the look-alike characters 0, O, 1, I and L.
const CODE_PATTERN = /^[2-9A-HJKMNP-Z]{8}$/;
const CODE_IN_LINK_PATTERN = /\/R\/([A-Z0-9-]+)/;
const REFERRAL_LINK_PATTERN = /^(https?:\/\/[^/]+|landfall:\/{1,2})\/r\//i;

export function isReferralLink(url: string): boolean {
  return REFERRAL_LINK_PATTERN.test(url);
}

/** Returns the code in a typed code, a link or a pasted message, or undefined if it is malformed. */
export function parseReferralCode(text: string): string | undefined {
  const uppercaseText = normalizeDigits(text.normalize('NFKC')).toUpperCase();
  const codeText = CODE_IN_LINK_PATTERN.exec(uppercaseText)?.[1] ?? uppercaseText;
  const code = codeText.replace(/[^A-Z0-9]/g, '');
  return CODE_PATTERN.test(code) ? code : undefined;
}
