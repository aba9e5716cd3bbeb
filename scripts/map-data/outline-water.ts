import {
  boundsOf,
  cornersOf,
  distanceToAreaMeters,
  distanceToEdgeMeters,
  isInBounds,
  isInside,
  toPoint,
} from '../../domain/src/geo.ts';
import type { Boundary } from '../../domain/src/schemas/boundary.ts';
import type { Point } from '../../domain/src/schemas/fields.ts';
import type { Outline, SampleWater } from '../../server/src/demo/sample-waters.ts';
import { areaKm2, type Ring, smooth } from './rings.ts';

const MAX_MISS_METERS = 1500;
const SIZE_RATIO = { least: 0.7, most: 1.35 };

/** Refuses an outline that is not where the water is known to lie, or not of its known size. */
export function outlineWater(water: SampleWater, waters: Ring[], islands: Ring[]): Outline {
  const basins = [...new Set(water.near.map((spot) => basinAt(spot, waters)))];
  const ratio = basins.reduce((sum, basin) => sum + areaKm2(basin), 0) / water.areaKm2;
  if (ratio < SIZE_RATIO.least || ratio > SIZE_RATIO.most)
    throw new Error(`The outline of ${water.name} has ${ratio.toFixed(2)} times its known size`);

  const parts = basins.map((basin) => {
    const passes = basin.length > 100 ? 1 : 2;
    const shore = smooth(basin, passes);
    const shoreOnly = asBoundary(shore);
    const bounds = boundsOf(cornersOf(shoreOnly));
    const holes = islands.filter((island) =>
      island.map(toPoint).every((at) => isInBounds(bounds, at) && isInside(shoreOnly, at)),
    );
    return [shore, ...holes.map((island) => smooth(island, passes))];
  });
  const [main = []] = parts;
  const mainBasin: Boundary = { type: 'Polygon', coordinates: main };
  const [shore = []] = main;
  return {
    slug: water.slug,
    boundary: parts.length === 1 ? mainBasin : { type: 'MultiPolygon', coordinates: parts },
    center: farthestFromLand(mainBasin),
    shore: [0, 0.27, 0.5, 0.74].map((share) =>
      toPoint(shore[Math.floor(share * shore.length)] ?? []),
    ),
  };
}

function asBoundary(ring: Ring): Boundary {
  return { type: 'Polygon', coordinates: [ring] };
}

function basinAt(spot: Point, waters: Ring[]): Ring {
  const [nearest] = waters
    .map((ring) => ({ ring, meters: distanceToAreaMeters(asBoundary(ring), spot) }))
    .sort((a, b) => a.meters - b.meters);
  if (!nearest || nearest.meters > MAX_MISS_METERS)
    throw new Error(`No water lies at ${spot.lat}, ${spot.lon}`);
  return nearest.ring;
}

function farthestFromLand(basin: Boundary): Point {
  const [west, south, east, north] = boundsOf(cornersOf(basin));
  const steps = Array.from({ length: 30 }, (_, index) => (index + 0.5) / 30);
  const between = (from: number, to: number, share: number): number =>
    Number((from + (to - from) * share).toFixed(4));
  return steps
    .flatMap((x) =>
      steps.map((y) => ({ lat: between(south, north, y), lon: between(west, east, x) })),
    )
    .filter((spot) => isInside(basin, spot))
    .map((spot) => ({ spot, meters: distanceToEdgeMeters(basin, spot) }))
    .reduce((best, next) => (next.meters > best.meters ? next : best)).spot;
}
