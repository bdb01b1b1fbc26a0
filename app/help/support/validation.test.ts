import {
  findMessageError,
  findReplyAddressError,
  findScreenshotError,
  normalizeReplyAddress,
} from './validation';

test.each([
  ' mia7@example.com\n',
  'mailto:mia7@example.com',
  'Mia <mia7@example.com>',
  '\u200fmia٧@example.com',
])('normalises the reply address %j', (text) => {
  expect(normalizeReplyAddress(text)).toBe('mia7@example.com');
});

test.each([
  ['mia@bücher.example', undefined],
  ['  ', 'replyAddressMissing'],
  ['mia@example', 'replyAddressInvalid'],
  ['mia@example.com, tom@example.com', 'replyAddressInvalid'],
])('gives the reply address "%s" the error %s', (text, expected) => {
  expect(findReplyAddressError(text)).toBe(expected);
});

test.each([
  [0, 'messageMissing'],
  [5000, undefined],
  [5001, 'messageTooLong'],
])('gives a message of %i characters between spaces the error %s', (length, expected) => {
  expect(findMessageError(` ${'a'.repeat(length)} `)).toBe(expected);
});

test.each([
  ['image/heic', 10_000_000, undefined],
  ['image/png', 10_000_001, 'tooLarge'],
  ['image/gif', 100, 'unsupportedType'],
])('gives an %s of %i bytes the error %s', (mimeType, byteCount, expected) => {
  expect(findScreenshotError({ uri: 'file:///picture', mimeType, byteCount })).toBe(expected);
});
