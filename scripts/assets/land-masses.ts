import { readFileSync } from 'node:fs';

import type { Position } from 'geojson';
import { numericToAlpha2 } from 'i18n-iso-countries';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Bounds, Coordinates } from '@/lib/country-grid';

export type Edge = [start: Coordinates, end: Coordinates];

/** One polygon of a country. Its longitudes are continuous, so they can exceed 180. */
export type LandMass = {
  isoCode: string;
  /** Edges of the outer ring and of every hole. */
  edges: Edge[];
  bounds: Bounds;
  center: Coordinates;
  /** In square degrees at the equator. */
  area: number;
};

type CountryTopology = Topology<{ countries: GeometryCollection<{ name: string }> }>;

/** CLDR's code for an unknown region. */
export const UNKNOWN_ISO_CODE = 'ZZ';

/** Natural Earth features that have no ISO numeric code. */
const ISO_CODES_BY_FEATURE_NAME: Partial<Record<string, string>> = {
  Akrotiri: 'CY',
  Baikonur: 'KZ',
  'Cyprus U.N. Buffer Zone': 'CY',
  Dhekelia: 'CY',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
};

/** Polygons whose ISO 3166 code differs from that of the Natural Earth feature that holds them. */
const TERRITORIES = [
  { isoCode: 'AC', parent: 'SH', west: -15, south: -9, east: -14, north: -7 },
  { isoCode: 'BQ', parent: 'NL', west: -69, south: 11, east: -62, north: 18 },
  { isoCode: 'BV', parent: 'NO', west: 3, south: -55, east: 4, north: -54 },
  { isoCode: 'CC', parent: UNKNOWN_ISO_CODE, west: 96, south: -13, east: 98, north: -11 },
  { isoCode: 'CX', parent: UNKNOWN_ISO_CODE, west: 105, south: -11, east: 106, north: -10 },
  { isoCode: 'GF', parent: 'FR', west: -55, south: 2, east: -51, north: 6 },
  { isoCode: 'GP', parent: 'FR', west: -62, south: 15.5, east: -60, north: 17 },
  { isoCode: 'MQ', parent: 'FR', west: -62, south: 14, east: -60, north: 15 },
  { isoCode: 'RE', parent: 'FR', west: 55, south: -22, east: 56, north: -20 },
  { isoCode: 'SJ', parent: 'NO', west: 10, south: 74, east: 35, north: 81 },
  { isoCode: 'TA', parent: 'SH', west: -13, south: -41, east: -9, north: -36 },
  { isoCode: 'TK', parent: 'NZ', west: -173, south: -10, east: -171, north: -8 },
  { isoCode: 'UA', parent: 'RU', west: 32, south: 44, east: 36.5, north: 46.5 },
  { isoCode: 'YT', parent: 'FR', west: 44, south: -14, east: 46, north: -12 },
];

/** Returns the equivalent of `longitude` that is nearest to `referenceLongitude`. */
export function unwrapLongitude(longitude: number, referenceLongitude: number): number {
  return longitude - 360 * Math.round((longitude - referenceLongitude) / 360);
}

function listEdges(ring: Position[], referenceLongitude: number): Edge[] {
  const edges: Edge[] = [];
  let previous: Coordinates | undefined;
  for (const [longitude = 0, latitude = 0] of ring) {
    const current = { longitude: unwrapLongitude(longitude, referenceLongitude), latitude };
    if (previous) edges.push([previous, current]);
    previous = current;
  }
  return edges;
}

function findTerritory(isoCode: string, { longitude, latitude }: Coordinates): string | undefined {
  return TERRITORIES.find(
    ({ parent, west, south, east, north }) =>
      parent === isoCode &&
      longitude > west &&
      longitude < east &&
      latitude > south &&
      latitude < north,
  )?.isoCode;
}

function createLandMass(isoCode: string, rings: Position[][]): LandMass {
  // No polygon spans more than 180 degrees, so any vertex is a valid reference for the others.
  const referenceLongitude = rings[0]?.[0]?.[0] ?? 0;
  const edges = rings.flatMap((ring) => listEdges(ring, referenceLongitude));
  const longitudes = edges.map(([start]) => start.longitude);
  const latitudes = edges.map(([start]) => start.latitude);
  const bounds = {
    west: Math.min(...longitudes),
    south: Math.min(...latitudes),
    east: Math.max(...longitudes),
    north: Math.max(...latitudes),
  };
  const center = {
    longitude: (bounds.west + bounds.east) / 2,
    latitude: (bounds.south + bounds.north) / 2,
  };
  const shoelaceSum = edges.reduce(
    (sum, [start, end]) => sum + start.longitude * end.latitude - end.longitude * start.latitude,
    0,
  );
  const area = (Math.abs(shoelaceSum) / 2) * Math.cos((center.latitude * Math.PI) / 180);
  return { isoCode: findTerritory(isoCode, center) ?? isoCode, edges, bounds, center, area };
}

/** Reads every Natural Earth 1:10m polygon outside Antarctica. */
export function readLandMasses(): LandMass[] {
  const filePath = require.resolve('world-atlas/countries-10m.json');
  const topology: CountryTopology = JSON.parse(readFileSync(filePath, 'utf8'));
  const { features } = feature(topology, topology.objects.countries);
  return features.flatMap(({ id, properties, geometry }) => {
    const isoCode =
      (id ? numericToAlpha2(id) : ISO_CODES_BY_FEATURE_NAME[properties.name]) ?? UNKNOWN_ISO_CODE;
    if (isoCode === 'AQ') return [];
    if (geometry.type === 'Polygon') return [createLandMass(isoCode, geometry.coordinates)];
    if (geometry.type === 'MultiPolygon') {
      return geometry.coordinates.map((rings) => createLandMass(isoCode, rings));
    }
    throw new Error(`Feature ${properties.name} has unsupported geometry ${geometry.type}`);
  });
}
