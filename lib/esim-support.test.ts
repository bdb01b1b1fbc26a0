import { buildAndroidPhone, buildIphone } from '@/dev/fixtures/phones';

import { detectEsimSupport } from './esim-support';

test.each([
  ['iPhone9,3', 'no'],
  ['iPhone10,6', 'no'],
  ['iPhone11,2', 'yes'],
  ['iPhone15,2', 'yes'],
  ['iPad13,2', 'unknown'],
  [null, 'unknown'],
])('the iOS model %s has eSIM support: %s', (modelId, expected) => {
  expect(detectEsimSupport(buildIphone({ modelId }), undefined)).toBe(expected);
});

test.each([
  ['8.1.0', undefined, 'no'],
  ['9', true, 'yes'],
  ['14', true, 'yes'],
  ['14', false, 'no'],
  ['14', undefined, 'unknown'],
  ['Baklava', true, 'yes'],
])('Android %s with the eUICC feature %s has eSIM support: %s', (osVersion, hasEuicc, expected) => {
  expect(detectEsimSupport(buildAndroidPhone({ osVersion }), hasEuicc)).toBe(expected);
});
