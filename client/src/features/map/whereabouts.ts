import {
  boundsOf,
  cornersOf,
  distanceMeters,
  distanceToEdgeMeters,
  isInside,
} from '@fishing-permits/domain/geo';
import type { Area, AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import type { Pass } from '@fishing-permits/domain/schemas/pass';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { isClosed, licenseState } from '@fishing-permits/domain/validity';

/** The farthest that a shore lies from its area's pin. Vänern's is 105 km. */
export const AREA_REACH_METERS = 120_000;
/** As far as a car park may lie from the water. */
const BESIDE_METERS = 500;
/** Only this many areas, the nearest by their boxes, have every edge measured. */
const SHORTLIST = 12;

export interface Bearing {
  area: Area;
  isOn: boolean;
  edgeMeters: number;
}

export type Cover =
  { kind: 'covered' | 'closed' | 'upcoming'; license: Pass } | { kind: 'notCovered' | 'notSold' };

/** The areas whose pins lie within `meters` of a point, the nearest first. */
export function areasAround(
  areas: readonly AreaSummary[],
  point: Point,
  meters = Infinity,
): AreaSummary[] {
  return areas
    .map((area) => ({ area, away: distanceMeters(point, area.center) }))
    .filter(({ away }) => away <= meters)
    .sort((a, b) => a.away - b.away)
    .map(({ area }) => area);
}

function metersToBox({ boundary }: Area, point: Point): number {
  const [west, south, east, north] = boundsOf(cornersOf(boundary));
  return distanceMeters(point, {
    lat: Math.min(north, Math.max(south, point.lat)),
    lon: Math.min(east, Math.max(west, point.lon)),
  });
}

/** The waters that `position` is on or beside, and the nearest of all. Areas may overlap. */
export function whereabouts(
  areas: readonly Area[],
  position: Point,
): { here: Bearing[]; nearest: Bearing | undefined } {
  const away = ({ isOn, edgeMeters }: Bearing): number => (isOn ? 0 : edgeMeters);
  const bearings = areas
    .map((area) => ({ area, boxMeters: metersToBox(area, position) }))
    .sort((a, b) => a.boxMeters - b.boxMeters)
    .filter(({ boxMeters }, rank) => rank < SHORTLIST || boxMeters <= BESIDE_METERS)
    .map(({ area }) => ({
      area,
      isOn: isInside(area.boundary, position),
      edgeMeters: distanceToEdgeMeters(area.boundary, position),
    }))
    .sort((a, b) => away(a) - away(b));
  return {
    here: bearings.filter((bearing) => away(bearing) <= BESIDE_METERS),
    nearest: bearings[0],
  };
}

/** How well the best of `licenses` covers an angler at `area` right now. */
export function coverAt(area: Area, licenses: readonly Pass[], now: Date): Cover {
  const own = licenses
    .filter(({ areaId }) => areaId === area.id)
    .sort((a, b) => a.validFrom.localeCompare(b.validFrom));
  const active = own.filter((license) => licenseState(license, now) === 'active');
  const open = active
    .filter(({ snapshot }) => !isClosed(snapshot.product.closedPeriods, swedishDay(now)))
    .sort((a, b) => b.validTo.localeCompare(a.validTo));
  const upcoming = own.find((license) => licenseState(license, now) === 'upcoming');
  if (open[0]) return { kind: 'covered', license: open[0] };
  if (active[0]) return { kind: 'closed', license: active[0] };
  if (upcoming) return { kind: 'upcoming', license: upcoming };
  return { kind: area.products.length > 0 ? 'notCovered' : 'notSold' };
}
