import type { MultiPolygon, Polygon } from 'geojson';
import { mixed } from 'yup';

export type Boundary = Polygon | MultiPolygon;

export const MAX_BOUNDARY_POINTS = 5000;

function isListOf(
  value: unknown,
  least: number,
  isItem: (item: unknown) => boolean,
): value is unknown[] {
  return Array.isArray(value) && value.length >= least && value.every(isItem);
}

function isPosition(value: unknown): boolean {
  if (!isListOf(value, 2, Number.isFinite) || value.length > 2) return false;
  return Math.abs(Number(value[0])) <= 180 && Math.abs(Number(value[1])) <= 90;
}

function isClosedRing(value: unknown): boolean {
  return isListOf(value, 4, isPosition) && String(value[0]) === String(value.at(-1));
}

function isPolygon(value: unknown): boolean {
  return isListOf(value, 1, isClosedRing);
}

function isBoundary(value: unknown): value is Boundary {
  if (typeof value !== 'object' || !value || !('type' in value && 'coordinates' in value))
    return false;
  if (value.type === 'Polygon') return isPolygon(value.coordinates);
  return value.type === 'MultiPolygon' && isListOf(value.coordinates, 1, isPolygon);
}

/** A boundary's parts, each an outer ring followed by its holes. */
export function polygonsOf(geometry: Boundary): Polygon['coordinates'][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

/** GeoJSON in WGS 84. Checked by hand, since a schema for each point would be a hundred times slower. */
export const boundary = mixed(isBoundary)
  .typeError('${path} must be a GeoJSON Polygon or MultiPolygon')
  .test({
    name: 'points',
    message: `\${path} must have at most ${MAX_BOUNDARY_POINTS} points`,
    skipAbsent: true,
    test: (value) => !value || polygonsOf(value).flat(2).length <= MAX_BOUNDARY_POINTS,
  })
  .required();
