import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Position } from 'geojson';
import proj4 from 'proj4';
import { isNearSweden } from './near-sweden.ts';

export const SWEREF_99_TM = '+proj=utm +zone=33 +ellps=GRS80';

/** Central meridians, in the order of their EPSG codes. */
const SWEREF_ZONES = [12, 13.5, 15, 16.5, 18, 14.25, 15.75, 17.25, 18.75, 20.25, 21.75, 23.25];
const RT90_ZONES = [0, 1, 2, 3, 4, 5].map((zone) => 11.308_277_778 + zone * 2.25);

const sweref = (meridian: number): string =>
  `+proj=tmerc +lon_0=${meridian} +x_0=150000 +ellps=GRS80`;
/** Without the shift from its own datum (EPSG:1896), RT90 lands some 200 metres off. */
const rt90 = (meridian: number): string =>
  `+proj=tmerc +lon_0=${meridian} +x_0=1500000 +ellps=bessel +towgs84=414.1,41.3,603.1,-0.855,2.141,-7.023,0`;
const RT90 = rt90(15.808_277_778);

function numbered(firstCode: number, systems: string[]): [number, string][] {
  return systems.map((system, index) => [firstCode + index, system]);
}

const SWEREF_SYSTEMS = [SWEREF_99_TM, ...SWEREF_ZONES.map(sweref)];
const BY_EPSG_CODE = new Map([
  ...numbered(3006, SWEREF_SYSTEMS),
  // The same with heights, as Lantmäteriet delivers them.
  ...numbered(5845, SWEREF_SYSTEMS),
  ...numbered(3019, RT90_ZONES.map(rt90)),
  ...numbered(3845, RT90_ZONES.map(rt90)),
  [2400, RT90],
  [3857, 'EPSG:3857'],
  ...[25_832, 32_632].flatMap((code) =>
    numbered(
      code,
      [32, 33, 34, 35].map((zone) => `+proj=utm +zone=${zone} +ellps=GRS80`),
    ),
  ),
]);

function fromWkt(wkt: string): string | undefined {
  try {
    const parsed = new proj4.Proj(wkt);
    const meridian = 'long0' in parsed ? (Number(parsed.long0) * 180) / Math.PI : 0;
    // A .prj names RT90's datum, but seldom says how it is shifted.
    return /bessel/i.test(wkt) ? rt90(meridian) : wkt;
  } catch {
    return undefined;
  }
}

function declaredSystem(declared: string): string {
  const system = declared.includes('[')
    ? fromWkt(declared)
    : BY_EPSG_CODE.get(Number(/\d+$/.exec(declared)?.[0]));
  if (system) return system;
  const message = `The coordinate system is not supported: ${declared.slice(0, 80)}`;
  throw new Refusal('projection_unknown', { message });
}

/** Sweden's two national grids can be told apart by their eastings. Its local zones cannot. */
function guessedSystem([x = 0, y = 0]: Position): string {
  const [easting, northing] = [Math.min(x, y), Math.max(x, y)];
  if (northing > 6_100_000 && northing < 7_700_000) {
    if (easting > 255_000 && easting < 950_000) return SWEREF_99_TM;
    if (easting > 1_200_000 && easting < 1_900_000) return RT90;
  }
  throw new Refusal('projection_missing');
}

/** Files often name WGS 84 by default, so degrees and metres are told apart by the numbers. */
function systemOf(sample: Position, declared = ''): string {
  if (sample.slice(0, 2).every((value) => Math.abs(value) <= 360)) return 'WGS84';
  const namesGrid = !/^$|^GEOG|CRS:?84$|\b(4326|4619|4258)$/i.test(declared);
  return namesGrid ? declaredSystem(declared) : guessedSystem(sample);
}

/**
 * Turns a file's positions into WGS 84. Swedish surveyors and most people write north first, and
 * only one of the two orders can land in Sweden, so `sample` settles which the file has.
 */
export function toWgs84(sample: Position, declared?: string): (position: Position) => Position {
  const { forward } = proj4(systemOf(sample, declared), 'WGS84');
  const asWritten = ([x = 0, y = 0]: Position): Position => forward([x, y]);
  const swapped = ([y = 0, x = 0]: Position): Position => forward([x, y]);
  return isNearSweden(swapped(sample)) && !isNearSweden(asWritten(sample)) ? swapped : asWritten;
}
