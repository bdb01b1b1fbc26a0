import * as v from 'valibot';

import { vSupportRequestForm } from '@/lib/api/generated/schemas';
import type { PickedImage } from '@/lib/device/image-picker';
import { normalizeDigits } from '@/lib/text-input';
import type helpText from '@/locales/en/help.json';

export type FormError = keyof typeof helpText.form.errors;

// The server enforces these limits. The form repeats them to refuse input before an upload.
export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_SCREENSHOT_MEGABYTES = 10;
const BYTES_PER_MEGABYTE = 1_000_000;
const SCREENSHOT_TYPES = ['image/png', 'image/jpeg', 'image/webp', 'image/heic', 'image/heif'];

// Only the rough shape, because the server decides which addresses are valid.
const ADDRESS_PATTERN = /^[^@\s]+@[^@\s]+\.[^@\s]+$/;

/** Removes what pasting adds: spaces, direction marks, `mailto:` and the name before `<…>`. */
export function normalizeReplyAddress(text: string): string {
  const address = /<(.*)>/.exec(text)?.[1] ?? text;
  return normalizeDigits(address)
    .replace(/[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .trim()
    .replace(/^mailto:/i, '');
}

export function findReplyAddressError(text: string): FormError | undefined {
  const address = normalizeReplyAddress(text);
  if (address === '') {
    return 'replyAddressMissing';
  }
  const isValid =
    v.is(vSupportRequestForm.entries.replyAddress, address) && ADDRESS_PATTERN.test(address);
  return isValid ? undefined : 'replyAddressInvalid';
}

export function findMessageError(text: string): FormError | undefined {
  const message = text.trim();
  if (message === '') {
    return 'messageMissing';
  }
  return message.length > MAX_MESSAGE_LENGTH ? 'messageTooLong' : undefined;
}

export function findScreenshotError({ mimeType, byteCount }: PickedImage): FormError | undefined {
  if (!SCREENSHOT_TYPES.includes(mimeType)) {
    return 'unsupportedType';
  }
  return byteCount > MAX_SCREENSHOT_MEGABYTES * BYTES_PER_MEGABYTE ? 'tooLarge' : undefined;
}
