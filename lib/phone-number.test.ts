import {
  createEmptyPhoneInput,
  maskPhoneInput,
  parsePhoneInput,
  toInternationalNumber,
} from './phone-number';

test.each([
  ['15123456789', '+4915123456789'],
  ['0151 2345-6789', '+4915123456789'],
  ['(0151) 23456789', '+4915123456789'],
  ['0049 151 23456789', '+4915123456789'],
  ['+49 (0) 151 23456789', '+4915123456789'],
  ['tel:+44-7400-123456', '+447400123456'],
  ['\u202a+1 (201) 555-0123\u202c', '+12015550123'],
  ['٠١٥١٢٣٤٥٦٧٨٩', '+4915123456789'],
  ['＋４４７４００１２３４５６', '+447400123456'],
  ['151+447400123456', '+447400123456'],
  ['+881612345678', '+881612345678'],
])('%s, entered with Germany selected, is sent as %s', (text, expected) => {
  expect(toInternationalNumber(parsePhoneInput(text, 'DE'))).toBe(expected);
});

test('a typed calling code selects its country', () => {
  expect(parsePhoneInput('+44', 'DE')).toEqual({ country: 'GB', number: '' });
});

test('an incomplete calling code stays in the field', () => {
  expect(parsePhoneInput('+4', 'DE')).toEqual({ country: 'DE', number: '+4' });
});

test('a shared calling code keeps the selected country', () => {
  expect(parsePhoneInput('+1', 'CA').country).toBe('CA');
});

test.each([
  ['US', '2015550123', '201 555 0123'],
  ['US', '201', '201'],
  ['GB', '07400123456', '07400 123456'],
] as const)('the %s mask shows %s as %s', (country, number, expected) => {
  expect(maskPhoneInput({ country, number })).toBe(expected);
});

test('a region without phone numbers falls back to a supported country', () => {
  expect(createEmptyPhoneInput('AQ').country).toBe('DE');
});
