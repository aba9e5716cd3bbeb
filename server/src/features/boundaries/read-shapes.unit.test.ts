import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  areaHectares,
  cornersOf,
  distanceToEdgeMeters,
  isInside,
} from '@fishing-permits/domain/geo';
import { boundary, polygonsOf } from '@fishing-permits/domain/schemas/boundary';
import { describe, expect, test } from 'vitest';
import { shoreOf } from '../../../test/heavy-files.ts';
import { geoJson, gpx, kml, prj, shp, square, zip } from '../../../test/map-files.ts';
import { joinShapes } from './join-shapes.ts';
import { readShapes } from './read-shapes.ts';

const readAll = (content: string | Uint8Array, name = 'karta') =>
  readShapes({ name, content: Buffer.from(content) });
const read = async (...file: Parameters<typeof readAll>) => (await readAll(...file)).shapes;
const polygon = (...rings: number[][][]) => ({ type: 'Polygon' as const, coordinates: rings });
const swapped = (ring: number[][]) => ring.map((position) => position.toReversed());

const SHORE = square([16, 59], 0.02);
const ISLAND = square([16.005, 59.005], 0.005);
const LAKE = [SHORE, ISLAND];
const LAKE_HECTARES = areaHectares(polygon(...LAKE));

test.for(
  Object.entries({
    GeoJSON: geoJson(LAKE),
    'GeoJSON with latitude first': geoJson(LAKE.map(swapped)),
    'GeoJSON with unclosed rings': geoJson(LAKE.map((ring) => ring.slice(1))),
    'GeoJSON in UTF-16': Buffer.from(`\ufeff${geoJson(LAKE)}`, 'utf16le'),
    KML: kml(LAKE),
    'KML with spaces after its commas': kml(LAKE, ', '),
    'KML in Latin-1': Buffer.from(
      `<?xml version="1.0" encoding="ISO-8859-1"?>${kml(LAKE)}`,
      'latin1',
    ),
    'KMZ made on a Mac': zip({ 'doc.kml': kml(LAKE), '__MACOSX/._doc.kml': '\0\x05' }),
    'GPX with a track for the island': gpx([ISLAND, SHORE]),
    'GPX in pieces that run both ways': gpx([
      SHORE.slice(0, 3),
      ISLAND,
      SHORE.slice(2).toReversed(),
    ]),
    'GPX that stops short of its start': gpx([[...SHORE.slice(0, 4), [16.002, 59]], ISLAND]),
    'GPX that starts without a fix': gpx([[[0, 0], ...SHORE], ISLAND]),
  }),
)('%s gives the lake with its island', async ([, content]) => {
  const { shapes, skipped } = await readAll(content);
  expect(skipped).toEqual({ outsideSweden: 0, openLines: 0 });
  expect(shapes.map(({ name }) => name)).toEqual(['Älgsjön']);
  expect(polygonsOf(shapes[0]!.geometry).map((rings) => rings.length)).toEqual([2]);
  expect(areaHectares(shapes[0]!.geometry)).toBeCloseTo(LAKE_HECTARES, 1);
});

// 59° N 16° E in each system, according to PROJ.
const TM = square([557_450.9, 6_540_481.8], 1000);
const RT90 = square([1_511_198.2, 6_542_054.2], 1000);
const ZONE_1630 = square([121_262.5, 6_542_776.6], 1000);

test.for(
  Object.entries({
    'SWEREF 99 TM': geoJson([TM], 'urn:ogc:def:crs:EPSG::3006'),
    'SWEREF 99 TM, unnamed': geoJson([TM]),
    'SWEREF 99 TM called WGS 84': geoJson([TM], 'urn:ogc:def:crs:OGC:1.3:CRS84'),
    'SWEREF 99 TM with north first': geoJson([swapped(TM)], 'EPSG:3006'),
    'SWEREF 99 14 15': geoJson([square([250_574.4, 6_543_985.8], 1000)], 'EPSG:3012'),
    'SWEREF 99 18 00 with heights': geoJson([square([35_060.4, 6_544_388.9], 1000)], 'EPSG:5850'),
    'RT90, unnamed and north first': geoJson([swapped(RT90)]),
    'RT90 5 gon V': geoJson([square([1_640_479.9, 6_544_607.6], 1000)], 'EPSG:3020'),
    'UTM 34': geoJson([square([212_909.8, 6_550_799.9], 1000)], 'EPSG:32634'),
    'a shapefile in a local zone': zip({
      'Sjö/SJO.SHP': shp([ZONE_1630]),
      'Sjö/sjo.prj': prj('SWEREF99', 16.5, 150_000),
    }),
    'a shapefile in RT90 0 gon': zip({
      'a.shp': shp([square([1_381_908.4, 6_543_853.6], 1000)]),
      'a.prj': prj('RT_1990', 18.058_277_778, 1_500_000),
    }),
    'a shapefile without its .prj': zip({ 'a.shp': shp([RT90]) }),
    'a lone .shp': shp([TM]),
  }),
)('%s lands within a metre', async ([, content]) => {
  const { geometry } = (await read(content))[0]!;
  expect(distanceToEdgeMeters(geometry, { lat: 59, lon: 16 })).toBeLessThanOrEqual(1);
  expect(Math.abs(areaHectares(geometry) - 100)).toBeLessThan(1);
});

test.for([
  ['not_a_map_file', '%PDF-1.4'],
  ['not_a_map_file', '<html><body>Karta</body></html>'],
  ['not_a_map_file', '{"lakes": []}'],
  ['not_a_map_file', zip({ 'protokoll.docx': 'x' })],
  ['shapefile_incomplete', zip({ 'a.dbf': 'x', 'a.prj': 'x' })],
  ['file_damaged', geoJson(LAKE).slice(0, -20)],
  ['file_damaged', kml(LAKE).slice(0, 200)],
  ['file_damaged', zip({ 'doc.kml': kml(LAKE) }).subarray(0, 100)],
  ['file_damaged', '{"type":"Polygon","coordinates":[[[16,null]]]}'],
  ['file_damaged', geoJson(LAKE).replace('Polygon', 'Poligon')],
  ['archive_too_large', zip({ 'doc.kml': new Uint8Array(50_000_001) })],
  ['map_file_is_link', '<kml><NetworkLink><Link><href>map.kml</href></Link></NetworkLink></kml>'],
  ['no_shapes', '{"type":"FeatureCollection","features":[]}'],
  ['only_points', '<gpx><wpt lat="59" lon="16"/></gpx>'],
  ['open_line', gpx([SHORE.slice(0, 4)])],
  ['open_line', gpx([SHORE.slice(0, 4), ISLAND])],
  ['projection_missing', zip({ 'a.shp': shp([ZONE_1630]) })],
  ['projection_unknown', geoJson([TM], 'EPSG:3067')],
  ['projection_unknown', zip({ 'a.shp': shp([TM]), 'a.prj': 'PROJCS["?"]' })],
  ['outside_sweden', geoJson([square([9.2, 47.6], 0.1)])],
  ['outside_sweden', geoJson([RT90], 'EPSG:3857')],
] as const)('file %# is refused as %s', async ([code, content]) => {
  await expect(read(content)).rejects.toMatchObject({ code });
});

test('what cannot be used beside a lake is counted, so that the seller hears of it', async () => {
  const walk = square([16.1, 59], 0.001).slice(0, 3);
  const { shapes, skipped } = await readAll(gpx([square([9.2, 47.6], 0.1), SHORE, walk]));
  expect(shapes).toHaveLength(1);
  expect(skipped).toEqual({ outsideSweden: 1, openLines: 1 });
});

test('a jagged shore of 40,000 points is thinned for phones and keeps its area', async () => {
  const shore = shoreOf(40_000);
  const { geometry } = (await read(geoJson([shore, ISLAND])))[0]!;
  expect(cornersOf(geometry).length).toBeLessThanOrEqual(2000);
  expect(polygonsOf(geometry)[0]).toHaveLength(2);
  expect(areaHectares(geometry) / areaHectares(polygon(shore, ISLAND))).toBeCloseTo(1, 2);
});

test('neighbouring parcels become one water, with its center off the island', () => {
  const west = polygon(square([16, 59], 0.02), square([16.002, 59.002], 0.016));
  const east = polygon(square([16.020_01, 59], 0.001));
  const { boundary: joined, center } = joinShapes([west, east]);
  expect(polygonsOf(joined).map((rings) => rings.length)).toEqual([2]);
  expect(isInside(joined, center)).toBe(true);
});

const samples = process.env.SAMPLE_DATA && join(process.env.SAMPLE_DATA, 'boundaries');

describe.runIf(samples)('real files', () => {
  /** Sizes from the sources' own records. Every format of a water must give the same center. */
  const TRUTH = {
    morrumsans: {
      hectares: 298.11,
      parts: 1,
      holes: 8,
      center: { lat: 56.326_874, lon: 14.713_395 },
    },
    stor: { hectares: 272.41, parts: 2, holes: 2, center: { lat: 59.480_846, lon: 14.091_317 } },
    torn: { hectares: 802, parts: 2, center: { lat: 56.555_35, lon: 15.534_17 } },
  };

  test.for(samples ? readdirSync(samples) : [])('%s', async (name) => {
    const truth = TRUTH[name.split('-')[0] as keyof typeof TRUTH];
    const shapes = await read(readFileSync(join(samples!, name)), name);
    const joined = joinShapes(shapes.map(({ geometry }) => geometry));
    const parts = polygonsOf(boundary.validateSync(joined.boundary));

    expect(areaHectares(joined.boundary) / truth.hectares).toBeCloseTo(1, 2);
    expect(parts).toHaveLength(truth.parts);
    if ('holes' in truth) expect(parts.flat().length - parts.length).toBe(truth.holes);
    expect(joined.center.lat).toBeCloseTo(truth.center.lat, 4);
    expect(joined.center.lon).toBeCloseTo(truth.center.lon, 4);
  });
});
