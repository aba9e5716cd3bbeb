import type { Position } from 'geojson';
import { getAreaOfPolygon } from 'geolib';
import { toPoint } from '../../domain/src/geo.ts';

export type Ring = Position[];

export function areaKm2(ring: Ring): number {
  return getAreaOfPolygon(ring.map(toPoint)) / 1e6;
}

/** Chaikin's corner cutting. The source snaps to a grid of about a kilometre, which shows as stairs. */
export function smooth(ring: Ring, passes: number): Ring {
  if (passes === 0) return ring.map((corner) => corner.map((value) => Number(value.toFixed(4))));
  const cut = ring.slice(1).flatMap(([lon = 0, lat = 0], index) => {
    const [fromLon = 0, fromLat = 0] = ring[index] ?? [];
    return [0.25, 0.75].map((share) => [
      fromLon + (lon - fromLon) * share,
      fromLat + (lat - fromLat) * share,
    ]);
  });
  return smooth([...cut, ...cut.slice(0, 1)], passes - 1);
}
