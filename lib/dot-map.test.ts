import countryNames from '@/assets/data/country-names.json';
import { findCountryLocation } from '@/lib/country-grid';
import { buildDotMap, buildRegionSilhouette, type DotMapOptions } from '@/lib/dot-map';

const WIDTH = 400;

/** Builds a header-sized map, and returns its dots in points. */
function buildHeaderMap(options: Partial<DotMapOptions>) {
  const drawing = buildDotMap({ isoCodes: [], width: WIDTH, height: 240, ...options });
  const spacing = WIDTH / Number(drawing.viewBox.split(' ')[2]);
  const parseDots = (path: string) =>
    Array.from(path.matchAll(/M(\d+) (\d+)/g), ([, x, y]) => ({
      x: Number(x) * spacing,
      y: Number(y) * spacing,
    }));
  return {
    land: parseDots(drawing.landPath),
    covered: parseDots(drawing.coveredPath),
    marker: drawing.marker,
  };
}

describe('destination frame', () => {
  test.each([
    ['a country', ['JP']],
    ['a country with land outside its frame', ['US']],
    ['a region', ['ES', 'FR', 'DE', 'PL']],
    ['worldwide coverage', ['US', 'BR', 'DE', 'IN', 'AU']],
  ])('keeps the covered dots of %s clear of text on the left', (_, isoCodes) => {
    const { covered } = buildHeaderMap({ isoCodes });

    expect(covered.length).toBeGreaterThan(20);
    expect(covered.filter(({ x }) => x < 208)).toEqual([]);
  });

  test('keeps covered dots clear of text on the right when focusSide is left', () => {
    const { covered } = buildHeaderMap({ isoCodes: ['JP'], focusSide: 'left' });

    expect(covered.length).toBeGreaterThan(20);
    expect(covered.filter(({ x }) => x > 192)).toEqual([]);
  });

  test('does not mirror the geography when focusSide is left', () => {
    const { covered } = buildHeaderMap({ isoCodes: ['JP'], focusSide: 'left' });

    const [hokkaido, kyushu] = [covered.at(0), covered.at(-1)];
    expect(hokkaido?.x).toBeGreaterThan(130);
    expect(kyushu?.x).toBeLessThan(70);
  });

  test('keeps covered dots below topInset', () => {
    const { covered } = buildHeaderMap({ isoCodes: ['CL'], topInset: 60 });

    expect(covered.length).toBeGreaterThan(20);
    expect(covered.filter(({ y }) => y < 60)).toEqual([]);
  });

  test('continues the land behind the text', () => {
    const { land } = buildHeaderMap({ isoCodes: ['JP'] });

    expect(land.filter(({ x }) => x < 100).length).toBeGreaterThan(500);
  });

  test.each(['FR', 'US', 'NO', 'PT'])('zooms to the mainland of %s', (isoCode) => {
    expect(buildHeaderMap({ isoCodes: [isoCode] }).covered.length).toBeGreaterThan(200);
  });

  test.each([[['FJ']], [['RU']], [['NZ']], [['NZ', 'FJ', 'WS']]])(
    'zooms to %j across the antimeridian',
    (isoCodes) => {
      expect(buildHeaderMap({ isoCodes }).covered.length).toBeGreaterThan(40);
    },
  );

  test.each(['SG', 'MT', 'VA'])('marks %s, which is too small for its dots', (isoCode) => {
    expect(buildHeaderMap({ isoCodes: [isoCode] }).marker).toBeDefined();
  });

  test('does not mark a country with a recognisable shape', () => {
    expect(buildHeaderMap({ isoCodes: ['CH'] }).marker).toBeUndefined();
  });

  test('draws an uncovered globe for an unknown code', () => {
    const { land, covered } = buildHeaderMap({ isoCodes: ['XX'] });

    expect(covered).toEqual([]);
    expect(land.length).toBeGreaterThan(400);
  });
});

describe('world frame', () => {
  test('draws only land when no country is covered', () => {
    const { land, covered } = buildHeaderMap({ frame: 'world' });

    expect(covered).toEqual([]);
    expect(land.length).toBeGreaterThan(1000);
  });

  test('gives one dot to a country that is smaller than a dot', () => {
    expect(buildHeaderMap({ frame: 'world', isoCodes: ['SG'] }).covered).toHaveLength(1);
  });
});

describe('region silhouette', () => {
  test('draws the covered countries of a region', () => {
    expect(buildRegionSilhouette(['AL', 'RS', 'ME'])?.coveredPath).toMatch(/^(M\d+ \d+h\.01)+$/);
  });

  test.each([[[]], [['US', 'BR', 'DE', 'IN', 'AU']]])('is undefined for %j', (isoCodes) => {
    expect(buildRegionSilhouette(isoCodes)).toBeUndefined();
  });
});

test('locates every named country except Antarctica', () => {
  const isoCodes = Object.keys(countryNames.en);

  expect(isoCodes.filter((isoCode) => !findCountryLocation(isoCode))).toEqual(['AQ']);
});
