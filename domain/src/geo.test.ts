import { describe, expect, it } from 'vitest';
import {
  boundsOf,
  boundsOverlap,
  cornersOf,
  distanceToAreaMeters,
  distanceToEdgeMeters,
  isInBounds,
  isInside,
} from './geo.ts';
import type { Boundary } from './schemas/boundary.ts';

const square = (west: number, south: number, size: number) => [
  [west, south],
  [west + size, south],
  [west + size, south + size],
  [west, south + size],
  [west, south],
];
// At 60° north a degree is 111.3 km northward and half of that eastward.
const lakeWithIslandAndPond: Boundary = {
  type: 'MultiPolygon',
  coordinates: [[square(15, 59.9, 0.2), square(15.08, 59.98, 0.04)], [square(16, 60, 0.01)]],
};

describe('a boundary with several parts and a hole', () => {
  it.each([
    ['open water', 60, 15.02, true],
    ['the second part', 60.005, 16.005, true],
    ['the island', 60, 15.1, false],
    ['the land between the parts', 60, 15.5, false],
  ])('knows %s', (_, lat, lon, inside) => {
    expect(isInside(lakeWithIslandAndPond, { lat, lon })).toBe(inside);
  });

  it.each([
    ['beside a long edge, far from any corner', 60, 14.999, 56],
    ['south of an edge', 59.899, 15.1, 111],
    ['beyond a corner', 59.899, 14.998, 158],
    ['on the island', 60, 15.081, 56],
    ['on the edge itself', 60, 15, 0],
    ['on a corner', 59.9, 15, 0],
    ['on the water', 60, 15.02, 0],
  ])('measures from %s', (_, lat, lon, meters) => {
    expect(distanceToAreaMeters(lakeWithIslandAndPond, { lat, lon })).toBe(meters);
  });

  it('measures to the shore from the water', () => {
    expect(distanceToEdgeMeters(lakeWithIslandAndPond, { lat: 60, lon: 15.002 })).toBe(111);
  });

  it('copes with a corner that is repeated', () => {
    const ring = square(15, 59.9, 0.2);
    const repeated: Boundary = { type: 'Polygon', coordinates: [[ring[0]!, ...ring]] };
    expect(distanceToAreaMeters(repeated, { lat: 60, lon: 14.999 })).toBe(56);
  });

  it('has bounds around every part', () => {
    const bounds = boundsOf(cornersOf(lakeWithIslandAndPond));
    expect(bounds).toEqual([15, 59.9, 16.01, 60.1]);
    expect(isInBounds(bounds, { lat: 60, lon: 15.5 })).toBe(true);
    expect(isInBounds(bounds, { lat: 15.5, lon: 60 })).toBe(false);
    expect(boundsOverlap(bounds, [15.3, 59, 15.4, 61])).toBe(true);
    expect(boundsOverlap(bounds, [15.3, 60.2, 15.4, 61])).toBe(false);
  });
});
