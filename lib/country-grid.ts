import countryGrid from '@/assets/data/country-grid.json';

export type Coordinates = { longitude: number; latitude: number };

/** In degrees. `east` exceeds 180 when the bounds cross the antimeridian. */
export type Bounds = { west: number; south: number; east: number; north: number };

export type CountryLocation = {
  /** Bounds of the mainland and its nearby islands. */
  bounds: Bounds;
  /** Centre of the largest land mass. */
  center: Coordinates;
};

type Run = { isoCode: string | undefined; endColumn: number };

/** A run is an ISO code, or `-` for water, followed by its cell count in base 36. */
const RUN_PATTERN = /(?:([A-Z]{2})|-)([0-9a-z]+)/g;

const locationsByIsoCode: Partial<Record<string, CountryLocation>> = countryGrid.locations;
const runsByRowIndex = new Map<number, Run[]>();

function decodeRow(rowIndex: number): Run[] {
  let endColumn = 0;
  const encodedRow = countryGrid.rows[rowIndex] ?? '';
  return Array.from(encodedRow.matchAll(RUN_PATTERN), ([, isoCode, cellCount = '']) => {
    endColumn += parseInt(cellCount, 36);
    return { isoCode, endColumn };
  });
}

function getRuns(rowIndex: number): Run[] {
  let runs = runsByRowIndex.get(rowIndex);
  if (!runs) {
    runs = decodeRow(rowIndex);
    runsByRowIndex.set(rowIndex, runs);
  }
  return runs;
}

/** Returns the equivalent of `degrees` in the range [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the ISO code of the country at the coordinates, or undefined for water. */
export function findCountryAt({ longitude, latitude }: Coordinates): string | undefined {
  const rowIndex = Math.floor((countryGrid.northLatitude - latitude) * countryGrid.cellsPerDegree);
  const column = normalizeDegrees(longitude + 180) * countryGrid.cellsPerDegree;
  return getRuns(rowIndex).find((run) => column < run.endColumn)?.isoCode;
}

export function findCountryLocation(isoCode: string): CountryLocation | undefined {
  return locationsByIsoCode[isoCode];
}

/** Returns the narrowest bounds around the countries, or undefined if none is on the grid. */
export function findCoverageBounds(isoCodes: readonly string[]): Bounds | undefined {
  const countryBounds = isoCodes.flatMap((isoCode) => findCountryLocation(isoCode)?.bounds ?? []);
  const south = Math.min(...countryBounds.map((bounds) => bounds.south));
  const north = Math.max(...countryBounds.map((bounds) => bounds.north));

  // Longitude is circular, so any country's west edge can be the west edge of the whole set.
  const candidates = countryBounds.map(({ west }) => {
    const eastOffsets = countryBounds.map(
      (bounds) => normalizeDegrees(bounds.west - west) + bounds.east - bounds.west,
    );
    return { west, south, east: west + Math.max(...eastOffsets), north };
  });
  return candidates.sort((a, b) => a.east - a.west - (b.east - b.west))[0];
}
