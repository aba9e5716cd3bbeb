import type { Position } from 'geojson';
import { getAreaOfPolygon, getDistance, isPointInPolygon } from 'geolib';
import { type Boundary, polygonsOf } from './schemas/boundary.ts';
import type { Point } from './schemas/fields.ts';

/** In degrees, in GeoJSON's order. Nothing here crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const SWEDEN: Bounds = [10.9, 55.3, 24.2, 69.1];

export function toPoint([lon = 0, lat = 0]: Position): Point {
  return { lat, lon };
}

export function distanceMeters(from: Point, to: Point): number {
  return getDistance(from, to);
}

/** Every corner of a boundary, those of its holes included. */
export function cornersOf(boundary: Boundary): Point[] {
  return polygonsOf(boundary).flat(2).map(toPoint);
}

/** The smallest box around at least one point. */
export function boundsOf(points: readonly Point[]): Bounds {
  return points.reduce<Bounds>(
    ([west, south, east, north], { lat, lon }) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function isInBounds([west, south, east, north]: Bounds, { lat, lon }: Point): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** A point on an island, which is a hole in the boundary, is outside. */
export function isInside(boundary: Boundary, point: Point): boolean {
  const encloses = (ring: Position[]): boolean => isPointInPolygon(point, ring.map(toPoint));
  return polygonsOf(boundary).some(
    ([outer = [], ...holes]) => encloses(outer) && !holes.some(encloses),
  );
}

/** Metres to the nearest edge, from either side of it. */
export function distanceToEdgeMeters(boundary: Boundary, point: Point): number {
  let nearest = Infinity;
  for (const ring of polygonsOf(boundary).flat()) {
    ring.map(toPoint).reduce((start, end) => {
      nearest = Math.min(nearest, distanceMeters(point, nearestOnSegment(start, end, point)));
      return end;
    });
  }
  return nearest;
}

/** Metres to the water: 0 for a point inside the boundary. */
export function distanceToAreaMeters(boundary: Boundary, point: Point): number {
  return isInside(boundary, point) ? 0 : distanceToEdgeMeters(boundary, point);
}

/**
 * Treats the earth as flat around `point`. Spherical formulas lose their precision on a triangle
 * this thin.
 */
function nearestOnSegment(start: Point, end: Point, point: Point): Point {
  const lonWeight = Math.cos((point.lat * Math.PI) / 180) ** 2;
  const [dLon, dLat] = [end.lon - start.lon, end.lat - start.lat];
  const along = (point.lon - start.lon) * dLon * lonWeight + (point.lat - start.lat) * dLat;
  const share = Math.min(1, Math.max(0, along / (dLon ** 2 * lonWeight + dLat ** 2) || 0));
  return { lat: start.lat + share * dLat, lon: start.lon + share * dLon };
}

/** The water's surface, without its islands. */
export function areaHectares(boundary: Boundary): number {
  const squareMeters = polygonsOf(boundary).flatMap((rings) =>
    rings.map((ring, index) => getAreaOfPolygon(ring.map(toPoint)) * (index === 0 ? 1 : -1)),
  );
  return squareMeters.reduce((sum, part) => sum + part, 0) / 10_000;
}
