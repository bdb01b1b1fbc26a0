import { isReferralLink, parseReferralCode } from './referral-code';

test.each([
  'K7M2QX9T',
  ' k7m2 qx9t\n',
  'K7M2–QX9T',
  'K٧M٢QX٩T',
  'Ｋ７Ｍ２ＱＸ９Ｔ',
  'https://landfall.example/r/K7M2QX9T',
  'https://landfall.example/r/k7m2-qx9t/?utm_source=chat#top',
  'landfall://r/K7M2QX9T',
  "Here's 10% off: https://landfall.example/r/K7M2QX9T. See you there!",
])('finds the code in %j', (text) => {
  expect(parseReferralCode(text)).toBe('K7M2QX9T');
});

test.each(['', 'K7M2QX9', 'K7M2QX9TT', 'K7M2QX0T', 'https://landfall.example/r/K7M2'])(
  'finds no code in %j',
  (text) => {
    expect(parseReferralCode(text)).toBeUndefined();
  },
);

test.each([
  ['https://landfall.example/r/K7M2QX9T', true],
  ['landfall://r/K7M2QX9T', true],
  ['landfall:///r/K7M2QX9T', true],
  ['landfall://refer', false],
  ['https://landfall.example/claim/r/K7M2QX9T', false],
  ['utm_source=google-play&utm_medium=organic', false],
])('isReferralLink(%s) is %s', (url, expected) => {
  expect(isReferralLink(url)).toBe(expected);
});
