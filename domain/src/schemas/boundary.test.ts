import { expect, test } from 'vitest';
import { boundary, MAX_BOUNDARY_POINTS, polygonsOf } from './boundary.ts';

function ring(points, radius = 0.1) {
  const open = Array.from({ length: points - 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / (points - 1);
    return [15 + radius * Math.cos(angle), 60 + radius * Math.sin(angle)];
  });
  return [...open, open[0]];
}

const polygon = (...coordinates) => ({ type: 'Polygon', coordinates });

test('a lake may have islands and several parts', () => {
  const withIsland = polygon(ring(8), ring(4, 0.01));
  const parts = { type: 'MultiPolygon', coordinates: [withIsland.coordinates, [ring(4)]] };
  expect(polygonsOf(boundary.validateSync(withIsland))).toEqual([withIsland.coordinates]);
  expect(polygonsOf(boundary.validateSync(parts))).toEqual(parts.coordinates);
});

test.each([
  ['text', 'POLYGON((15 60))'],
  ['a line', { type: 'LineString', coordinates: ring(4) }],
  ['no rings', polygon()],
  ['no parts', { type: 'MultiPolygon', coordinates: [] }],
  ['an open ring', polygon(ring(6).slice(1))],
  ['too few points', polygon(ring(3))],
  ['metres in place of degrees', polygon(ring(4, 500_000))],
  ['numbers as text', polygon(ring(4).map((position) => position.map(String)))],
  ['heights', polygon(ring(4).map((position) => [...position, 0]))],
])('%s is no boundary', (_, value) => {
  expect(() => boundary.validateSync(value)).toThrow('must be a GeoJSON Polygon or MultiPolygon');
});

test('the limit on points counts every ring', () => {
  const outer = ring(MAX_BOUNDARY_POINTS - 4);
  expect(boundary.isValidSync(polygon(outer, ring(4, 0.01)))).toBe(true);
  expect(() => boundary.validateSync(polygon(outer, ring(5, 0.01)))).toThrow('at most 5000 points');
});
