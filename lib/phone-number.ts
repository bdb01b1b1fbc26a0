import {
  AsYouType,
  getCountryCallingCode,
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min';
import metadata from 'libphonenumber-js/min/metadata';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { formatWithMask } from 'react-native-mask-input';

import { isolateLeftToRight } from './bidi';
import { extractDigits, normalizeDigits } from './text-input';

// E.164 allows 15 digits. A longer number stays visible, so that it is refused rather than cut.
const MAX_INPUT_DIGITS = 20;
const FALLBACK_COUNTRY = 'DE';

/** The state of a phone number field. */
export interface PhoneInput {
  country: CountryCode;
  /** The digits after the calling code, or `+` and the digits of an incomplete calling code. */
  number: string;
}

export function createEmptyPhoneInput(regionCode: string | null | undefined): PhoneInput {
  const country = regionCode && isSupportedCountry(regionCode) ? regionCode : FALLBACK_COUNTRY;
  return { country, number: '' };
}

/** Returns the digits after `+` or `00`, or undefined when `text` is a national number. */
function findInternationalDigits(text: string): string | undefined {
  const normalizedText = normalizeDigits(text).replace(/＋/g, '+');
  if (normalizedText.includes('+')) {
    return extractDigits(normalizedText.slice(normalizedText.lastIndexOf('+')));
  }
  const digits = extractDigits(normalizedText);
  return digits.startsWith('00') ? digits.slice(2) : undefined;
}

/** Reads typed or pasted `text`. An international number in it also sets the country. */
export function parsePhoneInput(text: string, currentCountry: CountryCode): PhoneInput {
  const internationalDigits = findInternationalDigits(text)?.slice(0, MAX_INPUT_DIGITS);
  if (internationalDigits === undefined) {
    return { country: currentCountry, number: extractDigits(text).slice(0, MAX_INPUT_DIGITS) };
  }
  const parser = new AsYouType();
  parser.input(`+${internationalDigits}`);
  const callingCode = parser.getCallingCode() ?? '';
  const candidates = metadata.country_calling_codes[callingCode] ?? [];
  const country =
    parser.getCountry() ?? (candidates.includes(currentCountry) ? currentCountry : candidates[0]);
  return country
    ? { country, number: internationalDigits.slice(callingCode.length) }
    : { country: currentCountry, number: `+${internationalDigits}` };
}

/** Returns an example mobile number without its calling code, such as `1512 3456789`. */
export function getExampleMobileNumber(country: CountryCode): string {
  const example = getExampleNumber(country, mobileExamples)?.formatInternational() ?? '';
  return example.replace(/^\+\d+ /, '');
}

/** Groups the digits as the country's mobile numbers are grouped. */
export function maskPhoneInput({ country, number }: PhoneInput): string {
  if (number.startsWith('+')) {
    return number;
  }
  const example = getExampleMobileNumber(country);
  const trunkPrefix = number.startsWith('0') && !example.startsWith('0') ? '0' : '';
  const template = `${trunkPrefix}${example}${'0'.repeat(MAX_INPUT_DIGITS)}`;
  const mask = Array.from(template, (character) => (character === ' ' ? ' ' : /\d/));
  return formatWithMask({ text: number, mask }).masked;
}

/** Returns the number to send to the server, which decides whether it is valid. */
export function toInternationalNumber({ country, number }: PhoneInput): string {
  if (number.startsWith('+')) {
    return number;
  }
  const parsedNumber = parsePhoneNumberFromString(number, country)?.number;
  return parsedNumber ?? `+${getCountryCallingCode(country)}${number}`;
}

/** Formats an E.164 number for display. */
export function formatPhoneNumber(phone: string): string {
  const text = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return isolateLeftToRight(text.replace(/ /g, '\u00a0'));
}
