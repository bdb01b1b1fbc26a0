import fc from 'fast-check';

import { buildActivationString, buildInstallLink, type ActivationDetails } from './activation-code';

const PROPERTY_OPTIONS = { seed: 22, numRuns: 500 };

const DETAILS: ActivationDetails = {
  smdpAddress: 'smdp.example.com',
  activationCode: 'ABC-123',
  smdpOid: null,
  confirmationCodeRequired: false,
};

const validDetails = fc.record<ActivationDetails>({
  smdpAddress: fc.domain(),
  activationCode: fc.stringMatching(/^[A-Za-z0-9-]{0,40}$/),
  smdpOid: fc.option(fc.array(fc.nat(), { minLength: 2 }).map((arcs) => arcs.join('.'))),
  confirmationCodeRequired: fc.boolean(),
});

test.each([
  [{}, 'LPA:1$smdp.example.com$ABC-123'],
  [{ activationCode: '' }, 'LPA:1$smdp.example.com$'],
  [{ smdpOid: '1.3.6.1' }, 'LPA:1$smdp.example.com$ABC-123$1.3.6.1'],
  [{ confirmationCodeRequired: true }, 'LPA:1$smdp.example.com$ABC-123$$1'],
  [
    { smdpOid: '1.3.6.1', confirmationCodeRequired: true },
    'LPA:1$smdp.example.com$ABC-123$1.3.6.1$1',
  ],
  [{ activationCode: '', smdpOid: '1.3.6.1' }, 'LPA:1$smdp.example.com$$1.3.6.1'],
  [{ activationCode: '', confirmationCodeRequired: true }, 'LPA:1$smdp.example.com$$$1'],
])('%j gives %s', (overrides, expected) => {
  expect(buildActivationString({ ...DETAILS, ...overrides })).toBe(expected);
});

test.each([
  { activationCode: 'ABC\n123' },
  { activationCode: 'ABC-123\n' },
  { smdpAddress: 'https://smdp.example.com' },
  { smdpAddress: 'smdp.example.com/path' },
  { smdpAddress: '' },
  { smdpOid: 'one.two' },
])('%j gives no string', (overrides) => {
  expect(buildActivationString({ ...DETAILS, ...overrides })).toBeUndefined();
});

test('any valid details can be read back from their string', () => {
  const property = fc.property(validDetails, (details) => {
    const [prefix, smdpAddress, activationCode, smdpOid, flag] =
      buildActivationString(details)?.split('$') ?? [];

    expect({
      prefix,
      smdpAddress,
      activationCode,
      smdpOid: smdpOid || null,
      confirmationCodeRequired: flag === '1',
    }).toEqual({ prefix: 'LPA:1', ...details });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('the install link carries any valid string unchanged', () => {
  const platforms = fc.constantFrom('ios', 'android');
  const property = fc.property(validDetails, platforms, (details, platform) => {
    const activationString = buildActivationString(details) ?? 'invalid';

    const link = new URL(buildInstallLink(platform, activationString));

    expect([...link.searchParams]).toEqual([['carddata', activationString]]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('a separator or control character in any field gives no string', () => {
  const fields = fc.constantFrom('smdpAddress', 'activationCode', 'smdpOid');
  const characters = fc.constantFrom(...'$&#?%/: \n\r\t\0é');
  const property = fc.property(
    validDetails,
    fields,
    characters,
    fc.nat(40),
    (details, field, character, index) => {
      const text = details[field] ?? '';
      const invalidText = text.slice(0, index) + character + text.slice(index);

      expect(buildActivationString({ ...details, [field]: invalidText })).toBeUndefined();
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
