import { extractDigits, normalizeSearchText } from './text-input';

test.each([
  ['012 345', '012345'],
  ['٠١٢٣٤٥', '012345'],
  ['۰۱۲۳۴۵', '012345'],
  ['０１２３４５', '012345'],
])('the digits of %s are %s', (text, expected) => {
  expect(extractDigits(text)).toBe(expected);
});

test.each([
  ['  TÜRKİYE ', 'turkiye'],
  ['Côte d’Ivoire', 'cote divoire'],
  ['U.S.A.', 'usa'],
  ['Guinea-Bissau', 'guinea bissau'],
  ['Großbritannien', 'grossbritannien'],
  ['ألمانيا', 'المانيا'],
])('%s is searched as %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
