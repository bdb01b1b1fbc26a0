import {
  findCountryAt,
  findCountryLocation,
  findCoverageBounds,
  type Bounds,
  type Coordinates,
} from '@/lib/country-grid';
import {
  createBoundsProjection,
  createWorldProjection,
  fitCircle,
  unprojectGlobePoint,
  type Circle,
  type Point,
  type Projection,
  type Rectangle,
} from '@/lib/map-projection';

export type DotMapOptions = {
  /** Covered countries, as upper-case ISO 3166-1 alpha-2 codes. */
  isoCodes: readonly string[];
  width: number;
  height: number;
  /**
   * `destination` (default) zooms to the covered countries and keeps them on `focusSide`.
   * `world` fits the world to `width`, where it is about half as tall as it is wide.
   */
  frame?: 'destination' | 'world';
  /** The side that has no text: `right` (default), or `left` in a right-to-left layout. */
  focusSide?: 'left' | 'right';
  /** Height at the top, in points, that has no covered dots. The world map starts below it. */
  topInset?: number;
};

/** Paths of near-zero-length segments, one unit apart, which round line caps turn into dots. */
export type DotPaths = { landPath: string; coveredPath: string };

export type DotMapDrawing = DotPaths & {
  viewBox: string;
  /** Position of a destination that is too small to recognise from its dots. */
  marker?: Point;
  /** Outline of the globe that shows worldwide coverage. */
  globe?: Circle;
};

type Dots = { land: Point[]; covered: Point[]; marker?: Point; globe?: Circle };

/** Side of the square that `buildRegionSilhouette` draws in, in dots. */
export const SILHOUETTE_SIZE = 64;
const SILHOUETTE_PADDING = 11;

const FOCUS_WIDTH_RATIO = 0.48;
const FOCUS_SIDE_PADDING_POINTS = 22;
const FOCUS_VERTICAL_PADDING_POINTS = 12;
const MIN_DOT_SPACING_POINTS = 3;
const MAX_DOT_SPACING_POINTS = 4.4;
const TARGET_ROW_COUNT = 48;
const MIN_RECOGNIZABLE_DOT_COUNT = 20;
const MARKER_CONTEXT_DEGREES = 12;
const MAX_REGION_SPAN_DEGREES = 200;

function listGridPoints({ left, top, right, bottom }: Rectangle): Point[] {
  const points: Point[] = [];
  for (let y = Math.ceil(top); y <= bottom; y++) {
    for (let x = Math.ceil(left); x <= right; x++) points.push({ x, y });
  }
  return points;
}

function containsPoint({ left, top, right, bottom }: Rectangle, { x, y }: Point): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

function isWorldwide(bounds: Bounds): boolean {
  return bounds.east - bounds.west > MAX_REGION_SPAN_DEGREES;
}

function findCenterDots(isoCodes: readonly string[], projection: Projection): Point[] {
  return isoCodes
    .flatMap((isoCode) => findCountryLocation(isoCode)?.center ?? [])
    .map(projection.project)
    .map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
}

/** Samples the land in `canvas`. Only dots inside `focusArea` can be covered. */
function sampleMap(
  isoCodes: readonly string[],
  projection: Projection,
  canvas: Rectangle,
  focusArea: Rectangle,
): Dots {
  const coveredIsoCodes = new Set(isoCodes);
  const unsampledIsoCodes = new Set(isoCodes);
  const dots: Dots = { land: [], covered: [] };
  for (const point of listGridPoints(canvas)) {
    const isoCode = findCountryAt(projection.unproject(point));
    if (!isoCode) continue;
    if (coveredIsoCodes.has(isoCode) && containsPoint(focusArea, point)) {
      dots.covered.push(point);
      unsampledIsoCodes.delete(isoCode);
    } else {
      dots.land.push(point);
    }
  }

  // A country that falls between the sample points still gets one dot.
  const centerDots = findCenterDots([...unsampledIsoCodes], projection);
  dots.covered.push(...centerDots.filter((point) => containsPoint(focusArea, point)));
  return dots;
}

function sampleGlobe(isoCodes: readonly string[], focusArea: Rectangle): Dots {
  const coveredIsoCodes = new Set(isoCodes);
  const globe = fitCircle(focusArea);
  const dots: Dots = { land: [], covered: [], globe };
  for (const point of listGridPoints(focusArea)) {
    const coordinates = unprojectGlobePoint(point, globe);
    const isoCode = coordinates && findCountryAt(coordinates);
    if (!isoCode) continue;
    (coveredIsoCodes.has(isoCode) ? dots.covered : dots.land).push(point);
  }
  return dots;
}

/** Zooms out from a marker at `center`, so that the surrounding coasts show where it is. */
function sampleMarkerMap(center: Coordinates, canvas: Rectangle, focusArea: Rectangle): Dots {
  const bounds = {
    west: center.longitude - MARKER_CONTEXT_DEGREES,
    south: center.latitude - MARKER_CONTEXT_DEGREES,
    east: center.longitude + MARKER_CONTEXT_DEGREES,
    north: center.latitude + MARKER_CONTEXT_DEGREES,
  };
  const projection = createBoundsProjection(bounds, focusArea);
  return { ...sampleMap([], projection, canvas, focusArea), marker: projection.project(center) };
}

function sampleDestination(
  isoCodes: readonly string[],
  canvas: Rectangle,
  focusArea: Rectangle,
): Dots {
  const bounds = findCoverageBounds(isoCodes);
  if (!bounds || isWorldwide(bounds)) return sampleGlobe(isoCodes, focusArea);

  const dots = sampleMap(isoCodes, createBoundsProjection(bounds, focusArea), canvas, focusArea);
  const [location, ...otherLocations] = isoCodes.flatMap((code) => findCountryLocation(code) ?? []);
  const isRecognizable = dots.covered.length >= MIN_RECOGNIZABLE_DOT_COUNT;
  if (isRecognizable || !location || otherLocations.length > 0) return dots;
  return sampleMarkerMap(location.center, canvas, focusArea);
}

function buildPaths({ land, covered }: Dots): DotPaths {
  const buildPath = (points: Point[]) => points.map(({ x, y }) => `M${x} ${y}h.01`).join('');
  return { landPath: buildPath(land), coveredPath: buildPath(covered) };
}

/** A short box gets finer dots, so that a country keeps a recognisable shape. */
function getDotSpacing(height: number): number {
  const spacing = height / TARGET_ROW_COUNT;
  return Math.min(Math.max(spacing, MIN_DOT_SPACING_POINTS), MAX_DOT_SPACING_POINTS);
}

export function buildDotMap(options: DotMapOptions): DotMapDrawing {
  const { isoCodes, width, height, frame, focusSide = 'right', topInset = 0 } = options;
  const spacing = frame === 'world' ? MAX_DOT_SPACING_POINTS : getDotSpacing(height);
  const canvas = { left: 0, top: 0, right: width / spacing, bottom: height / spacing };
  const viewBox = `0 0 ${canvas.right} ${canvas.bottom}`;

  if (frame === 'world') {
    const mapArea = { ...canvas, top: topInset / spacing };
    const dots = sampleMap(isoCodes, createWorldProjection(mapArea), mapArea, mapArea);
    return { viewBox, ...buildPaths(dots) };
  }

  const focusWidth = width * FOCUS_WIDTH_RATIO - FOCUS_SIDE_PADDING_POINTS;
  const focusLeft =
    focusSide === 'left' ? FOCUS_SIDE_PADDING_POINTS : width * (1 - FOCUS_WIDTH_RATIO);
  const dots = sampleDestination(isoCodes, canvas, {
    left: focusLeft / spacing,
    top: (topInset + FOCUS_VERTICAL_PADDING_POINTS) / spacing,
    right: (focusLeft + focusWidth) / spacing,
    bottom: (height - FOCUS_VERTICAL_PADDING_POINTS) / spacing,
  });
  return { viewBox, marker: dots.marker, globe: dots.globe, ...buildPaths(dots) };
}

/** Frames a region for an icon. Returns undefined if `isoCodes` are unknown or span the world. */
export function buildRegionSilhouette(isoCodes: readonly string[]): DotPaths | undefined {
  const bounds = findCoverageBounds(isoCodes);
  if (!bounds || isWorldwide(bounds)) return undefined;

  const canvas = { left: 0, top: 0, right: SILHOUETTE_SIZE, bottom: SILHOUETTE_SIZE };
  const projection = createBoundsProjection(bounds, {
    left: SILHOUETTE_PADDING,
    top: SILHOUETTE_PADDING,
    right: SILHOUETTE_SIZE - SILHOUETTE_PADDING,
    bottom: SILHOUETTE_SIZE - SILHOUETTE_PADDING,
  });
  return buildPaths(sampleMap(isoCodes, projection, canvas, canvas));
}
