/** Geometry on Sweden's national grid, in whole centimetres, where clipping is exact. */
import { type Boundary, MAX_BOUNDARY_POINTS } from '@fishing-permits/domain/schemas/boundary';
import {
  Clipper,
  ClipType,
  FillRule,
  type Path64,
  type Paths64,
  type Point64,
  type PolyPath64,
  PolyTree64,
} from 'clipper2-ts';
import type { Position } from 'geojson';
import proj4 from 'proj4';
import { SWEREF_99_TM } from './coordinate-systems.ts';

/** Rings that do not cross: shores anticlockwise, islands clockwise. */
export type Region = Paths64;

export const METRE = 100;
/** A part smaller than this is only a sliver between two survey lines. */
const LEAST_AREA = 4 * METRE ** 2;
/**
 * This many points take about 40 kB on each phone. More are kept only if the area would be wrong
 * without them.
 */
const USUAL_POINTS = 2000;
const AREA_TOLERANCE = 0.005;

const grid = proj4('WGS84', SWEREF_99_TM);

export function toGrid(position: Position): Point64 {
  const [x = 0, y = 0] = grid.forward(position);
  return { x: Math.round(x * METRE), y: Math.round(y * METRE) };
}

export function fromGrid({ x, y }: Point64): Position {
  return grid.inverse([x / METRE, y / METRE]).map((degrees) => Number(degrees.toFixed(6)));
}

export function merge(rings: Paths64, fillRule = FillRule.Positive): Region {
  return Clipper.union(rings, fillRule).filter((ring) => Math.abs(Clipper.area(ring)) > LEAST_AREA);
}

/** Polygons may overlap, cross themselves and run either way round. */
export function regionOf(polygons: Position[][][]): Region {
  const onGrid = polygons.map((rings) => rings.map((ring) => ring.map(toGrid)));
  return merge(onGrid.flatMap((rings) => merge(rings, FillRule.EvenOdd)));
}

/** As GeoJSON counts them, with each ring's first point repeated. */
export function pointCount(region: Region): number {
  return region.reduce((sum, ring) => sum + ring.length + 1, 0);
}

function thinned(region: Region, maxPoints: number): Region {
  let result = region;
  for (let tolerance = METRE / 4; pointCount(result) > maxPoints; tolerance *= 1.25) {
    // Thinning can make a shore cross an island. Merging the rings afterwards mends that.
    const rings = Clipper.ramerDouglasPeuckerPaths(region, tolerance).filter(
      (ring) => Math.abs(Clipper.area(ring)) > tolerance ** 2,
    );
    if (pointCount(rings) <= maxPoints) result = merge(rings);
  }
  return result;
}

export function simplify(region: Region, maxPoints = MAX_BOUNDARY_POINTS): Region {
  const light = thinned(region, Math.min(USUAL_POINTS, maxPoints));
  const error = Math.abs(Clipper.areaPaths(light) / Clipper.areaPaths(region) - 1);
  return error > AREA_TOLERANCE ? thinned(region, maxPoints) : light;
}

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

/**
 * Gives each shore followed by its islands, with the largest water first. A pond on an island is a
 * part of its own.
 */
export function partsOf(region: Region): Paths64[] {
  const partsIn = (land: PolyPath64): Paths64[] =>
    childrenOf(land).flatMap((water) => {
      const islands = childrenOf(water);
      return [[water, ...islands].map(({ poly }) => poly ?? []), ...islands.flatMap(partsIn)];
    });
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(ClipType.Union, region, null, tree, FillRule.Positive);
  return partsIn(tree).toSorted((a, b) => Clipper.areaPaths(b) - Clipper.areaPaths(a));
}

export function toBoundary(region: Region): Boundary {
  const toRing = (ring: Path64): Position[] => [...ring, ...ring.slice(0, 1)].map(fromGrid);
  const parts = partsOf(region).map((rings) => rings.map(toRing));
  return parts.length === 1
    ? { type: 'Polygon', coordinates: parts.flat() }
    : { type: 'MultiPolygon', coordinates: parts };
}
