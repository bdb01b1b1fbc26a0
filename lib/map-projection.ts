import { normalizeDegrees, type Bounds, type Coordinates } from '@/lib/country-grid';

export type Point = { x: number; y: number };
export type Rectangle = { left: number; top: number; right: number; bottom: number };
export type Circle = { center: Point; radius: number };

export type Projection = {
  project: (coordinates: Coordinates) => Point;
  unproject: (point: Point) => Coordinates;
};

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The country grid's resolution. A larger scale would only repeat its cells. */
const MAX_DOTS_PER_DEGREE = 8;

/** Puts the edges of the world map in the Bering Strait, so that no continent is split. */
const WORLD_CENTER_LONGITUDE = 11;
const WORLD_NORTH_LATITUDE = 84;
const WORLD_VERTICAL_STRETCH = 1.3;

const GLOBE_CENTER: Coordinates = { longitude: 22, latitude: 22 };

function getCenter({ left, top, right, bottom }: Rectangle): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

/** Maps `origin` to `anchor`, with `scale` in dots per degree. */
function createEquirectangularProjection(
  origin: Coordinates,
  anchor: Point,
  scale: Point,
): Projection {
  return {
    project: ({ longitude, latitude }) => ({
      x: anchor.x + (normalizeDegrees(longitude - origin.longitude + 180) - 180) * scale.x,
      y: anchor.y - (latitude - origin.latitude) * scale.y,
    }),
    unproject: ({ x, y }) => ({
      longitude: origin.longitude + (x - anchor.x) / scale.x,
      latitude: origin.latitude - (y - anchor.y) / scale.y,
    }),
  };
}

/** Fits the world to the width of `area`, aligned with its top edge. */
export function createWorldProjection(area: Rectangle): Projection {
  const dotsPerDegree = (area.right - area.left) / 360;
  return createEquirectangularProjection(
    { longitude: WORLD_CENTER_LONGITUDE, latitude: WORLD_NORTH_LATITUDE },
    { x: getCenter(area).x, y: area.top },
    { x: dotsPerDegree, y: dotsPerDegree * WORLD_VERTICAL_STRETCH },
  );
}

/** Centres `bounds` in `area`, with true proportions at their middle latitude. */
export function createBoundsProjection(bounds: Bounds, area: Rectangle): Projection {
  const origin = {
    longitude: (bounds.west + bounds.east) / 2,
    latitude: (bounds.south + bounds.north) / 2,
  };
  const longitudeRatio = Math.cos(origin.latitude * RADIANS_PER_DEGREE);
  const dotsPerDegree = Math.min(
    (area.right - area.left) / ((bounds.east - bounds.west) * longitudeRatio),
    (area.bottom - area.top) / (bounds.north - bounds.south),
    MAX_DOTS_PER_DEGREE,
  );
  return createEquirectangularProjection(origin, getCenter(area), {
    x: dotsPerDegree * longitudeRatio,
    y: dotsPerDegree,
  });
}

export function fitCircle(area: Rectangle): Circle {
  const radius = Math.min(area.right - area.left, area.bottom - area.top) / 2;
  return { center: getCenter(area), radius };
}

/** Returns the coordinates at `point` on an orthographic globe, if it is on it. */
export function unprojectGlobePoint(
  point: Point,
  { center, radius }: Circle,
): Coordinates | undefined {
  const x = (point.x - center.x) / radius;
  const y = (center.y - point.y) / radius;
  const depthSquared = 1 - x * x - y * y;
  if (depthSquared <= 0) return undefined;

  const z = Math.sqrt(depthSquared);
  const tiltSine = Math.sin(GLOBE_CENTER.latitude * RADIANS_PER_DEGREE);
  const tiltCosine = Math.cos(GLOBE_CENTER.latitude * RADIANS_PER_DEGREE);
  const longitudeOffset = Math.atan2(x, z * tiltCosine - y * tiltSine) / RADIANS_PER_DEGREE;
  return {
    longitude: GLOBE_CENTER.longitude + longitudeOffset,
    latitude: Math.asin(z * tiltSine + y * tiltCosine) / RADIANS_PER_DEGREE,
  };
}
