import type { Bounds, CountryLocation } from '@/lib/country-grid';

import { readLandMasses, UNKNOWN_ISO_CODE, unwrapLongitude, type LandMass } from './land-masses';

const CELLS_PER_DEGREE = 8;
const NORTH_LATITUDE = 84;
const SOUTH_LATITUDE = -56;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const ROW_COUNT = (NORTH_LATITUDE - SOUTH_LATITUDE) * CELLS_PER_DEGREE;
const WATER = '-';

/** Below this area, in square degrees, a country keeps its islands that are smaller than a cell. */
const SMALL_COUNTRY_AREA = 1.5;

// A land mass is framed with the largest one of its country if it is comparable in area (both
// halves of Malaysia), or is a sizeable neighbour (Corsica, but neither Alaska nor the Azores).
const COMPARABLE_AREA_RATIO = 0.5;
const NEIGHBOR_AREA_RATIO = 0.01;
const NEIGHBOR_GAP_DEGREES = 3;

/** Margin around a country's bounds, so that its outermost cells are inside the frame. */
const BOUNDS_MARGIN_DEGREES = 0.1;

const getColumn = (longitude: number) => (longitude + 180) * CELLS_PER_DEGREE;
const getRow = (latitude: number) => (NORTH_LATITUDE - latitude) * CELLS_PER_DEGREE;
const getCellIndex = (row: number, column: number) =>
  row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
const roundDegrees = (degrees: number) => Number(degrees.toFixed(2));

/** Scanline fill: assigns each cell whose centre is inside the polygon. */
function fillLandMass(cells: string[], { isoCode, edges }: LandMass): void {
  const crossingsByRow = new Map<number, number[]>();
  for (const [start, end] of edges) {
    const startRow = getRow(start.latitude);
    const endRow = getRow(end.latitude);
    const rowLimit = Math.round(Math.max(startRow, endRow));
    for (let row = Math.round(Math.min(startRow, endRow)); row < rowLimit; row++) {
      const fraction = (row + 0.5 - startRow) / (endRow - startRow);
      const column = getColumn(start.longitude + fraction * (end.longitude - start.longitude));
      crossingsByRow.set(row, [...(crossingsByRow.get(row) ?? []), Math.round(column)]);
    }
  }
  for (const [row, crossings] of crossingsByRow) {
    crossings.sort((a, b) => a - b);
    while (crossings.length > 0) {
      const [startColumn = 0, endColumn = 0] = crossings.splice(0, 2);
      for (let column = startColumn; column < endColumn; column++) {
        cells[getCellIndex(row, column)] = isoCode;
      }
    }
  }
}

function fillCenterCell(cells: string[], { isoCode, center }: LandMass): void {
  const row = Math.floor(getRow(center.latitude));
  cells[getCellIndex(row, Math.floor(getColumn(center.longitude)))] = isoCode;
}

/** Run-length encodes a row, in the format that lib/country-grid.ts decodes. */
function encodeRow(rowCells: string[]): string {
  let encodedRow = '';
  let startColumn = 0;
  rowCells.forEach((cell, column) => {
    if (cell === rowCells[column + 1]) return;
    encodedRow += cell + (column + 1 - startColumn).toString(36);
    startColumn = column + 1;
  });
  return encodedRow;
}

function getGapDegrees(a: Bounds, b: Bounds): number {
  return Math.max(a.west - b.east, b.west - a.east, a.south - b.north, b.south - a.north);
}

function locateCountry(landMasses: LandMass[]): CountryLocation {
  const mainland = landMasses.reduce((a, b) => (b.area > a.area ? b : a));
  const candidates = landMasses
    .filter(({ area }) => area >= mainland.area * NEIGHBOR_AREA_RATIO)
    .map(({ area, bounds, center }) => {
      const shift = unwrapLongitude(center.longitude, mainland.center.longitude) - center.longitude;
      return { area, ...bounds, west: bounds.west + shift, east: bounds.east + shift };
    });

  // Iterating a Set visits the entries added meanwhile, which follows chains of islands.
  const framed = new Set(
    candidates.filter(({ area }) => area >= mainland.area * COMPARABLE_AREA_RATIO),
  );
  for (const member of framed) {
    for (const candidate of candidates) {
      if (getGapDegrees(member, candidate) <= NEIGHBOR_GAP_DEGREES) framed.add(candidate);
    }
  }

  const listSides = (side: keyof Bounds) => [...framed].map((bounds) => bounds[side]);
  return {
    bounds: {
      west: roundDegrees(Math.min(...listSides('west')) - BOUNDS_MARGIN_DEGREES),
      south: roundDegrees(Math.min(...listSides('south')) - BOUNDS_MARGIN_DEGREES),
      east: roundDegrees(Math.max(...listSides('east')) + BOUNDS_MARGIN_DEGREES),
      north: roundDegrees(Math.max(...listSides('north')) + BOUNDS_MARGIN_DEGREES),
    },
    center: {
      longitude: roundDegrees(mainland.center.longitude),
      latitude: roundDegrees(mainland.center.latitude),
    },
  };
}

/** Builds an equirectangular grid of the country at each cell, and each country's location. */
export function buildCountryGrid() {
  const landMasses = readLandMasses();
  const cells = new Array<string>(ROW_COUNT * COLUMN_COUNT).fill(WATER);
  for (const landMass of landMasses) fillLandMass(cells, landMass);

  const locations: Record<string, CountryLocation> = {};
  for (const isoCode of new Set(landMasses.map((landMass) => landMass.isoCode).sort())) {
    if (isoCode === UNKNOWN_ISO_CODE) continue;
    const countryLandMasses = landMasses.filter((landMass) => landMass.isoCode === isoCode);
    locations[isoCode] = locateCountry(countryLandMasses);
    if (countryLandMasses.reduce((sum, { area }) => sum + area, 0) < SMALL_COUNTRY_AREA) {
      for (const landMass of countryLandMasses) fillCenterCell(cells, landMass);
    }
  }

  const rows = Array.from({ length: ROW_COUNT }, (_, row) =>
    encodeRow(cells.slice(row * COLUMN_COUNT, (row + 1) * COLUMN_COUNT)),
  );
  return { cellsPerDegree: CELLS_PER_DEGREE, northLatitude: NORTH_LATITUDE, locations, rows };
}
