import { Refusal } from '@fishing-permits/domain/api/refusal';
import { toPoint } from '@fishing-permits/domain/geo';
import type { Area } from '@fishing-permits/domain/schemas/area';
import { type Boundary, polygonsOf } from '@fishing-permits/domain/schemas/boundary';
import { Clipper, EndType, JoinType } from 'clipper2-ts';
import polylabel from 'polylabel';
import { isNearSweden } from './near-sweden.ts';
import {
  fromGrid,
  merge,
  METRE,
  partsOf,
  type Region,
  regionOf,
  simplify,
  toBoundary,
} from './region.ts';

/** Neighbouring parcels seldom meet exactly. Growing and shrinking closes the cracks between them. */
function withoutCracks(region: Region): Region {
  const grow = (rings: Region, by: number): Region =>
    Clipper.inflatePaths(rings, by, JoinType.Miter, EndType.Polygon, 10);
  return merge(grow(grow(region, METRE), -METRE));
}

/** One boundary from drawn or imported shapes, with its center on the widest water of its largest part. */
export function joinShapes(shapes: Boundary[]): Pick<Area, 'boundary' | 'center'> {
  const polygons = shapes.flatMap(polygonsOf);
  if (!polygons.flat(2).every(isNearSweden)) throw new Refusal('outside_sweden');

  const whole = regionOf(polygons);
  const region = simplify(shapes.length > 1 ? withoutCracks(whole) : whole);
  const [largest] = partsOf(region);
  if (!largest) throw new Refusal('no_shapes');

  const rings = largest.map((ring) => ring.map(({ x, y }): [number, number] => [x, y]));
  const [x, y] = polylabel(rings, METRE);
  return { boundary: toBoundary(region), center: toPoint(fromGrid({ x, y })) };
}
