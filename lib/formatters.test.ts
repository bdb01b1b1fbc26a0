import i18next from 'i18next';

import { offsetNow, NOW } from '@/dev/fixtures/time';

import { createFormatters } from './formatters';
import { initializeI18n } from './i18n';

initializeI18n();
const formatters = createFormatters('en', i18next.t);

test.each([
  [1800, '€18.00'],
  [-200, '−€2.00'],
  [123_456, '€1,234.56'],
])('%i cents are %s', (cents, expected) => {
  expect(formatters.formatMoney(cents)).toBe(expected);
});

test.each([
  [0, '0\u00a0MB'],
  [999, '999\u00a0MB'],
  [1000, '1\u00a0GB'],
  [1899, '1.8\u00a0GB'],
  [10_000, '10\u00a0GB'],
])('%i megabytes are %s', (megabytes, expected) => {
  expect(formatters.formatData(megabytes)).toBe(expected);
});

test.each([
  ['2027-04-14T18:20:00Z', '14 Apr'],
  ['2026-12-31T18:20:00Z', '31 Dec 2026'],
])('the date %s is %s', (timestamp, expected) => {
  expect(formatters.formatDate(timestamp)).toBe(expected);
});

test.each([
  [0, 'just now'],
  [3, 'just now'],
  [-120, '2 hours ago'],
])('a time %i minutes from now is %s', (minutes, expected) => {
  expect(formatters.formatTimeAgo(offsetNow({ minutes }), NOW)).toBe(expected);
});

test("a region that the app has no name for keeps the supplier's name", () => {
  const region = { id: 'nordics', type: 'regional' as const, name: 'Nordics', isoCodes: ['SE'] };

  expect(formatters.getDestinationName(region)).toBe('Nordics');
});

describe('in Arabic', () => {
  const arabicFormatters = createFormatters('ar', i18next.getFixedT('ar'));

  test('two hours ago takes the genitive dual', () => {
    expect(arabicFormatters.formatTimeAgo(NOW - 7_200_000, NOW)).toBe('منذ ساعتين');
  });

  test('a date and time have Western digits and the Arabic comma', () => {
    expect(arabicFormatters.formatDateTime('2027-04-14T18:20:00Z')).toBe('14 أبريل، 18:20');
  });
});
