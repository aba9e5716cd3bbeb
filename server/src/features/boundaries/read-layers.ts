/** Opens a map file by its content, whatever its name says. */
import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, type Document } from '@xmldom/xmldom';
import type { GeoJSON } from 'geojson';
import { read as readShapefile } from 'shapefile';
import { isZip, unzip } from '../uploads/unzip.ts';

export interface Layer {
  /** Unchecked, and in the file's own coordinates. */
  content: GeoJSON;
  /** The coordinate system that the file names: an EPSG code, or the WKT of a .prj. */
  system?: string;
}

const MAP_FILE = /\.(shp|kml|gpx|geojson|json)$/i;
const SHAPEFILE_PART = /\.(dbf|prj|cpg|shx)$/i;
const SHP_SIGNATURE = '\0\0\x27\x0a';

function startOf(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, 100));
}

function toText(bytes: Uint8Array): string {
  const declared = /<\?xml[^>]+encoding=["']((?!utf)[\w-]+)/i.exec(startOf(bytes))?.[1];
  return legacyHookDecode(bytes, normalizeEncoding(declared ?? '') ?? 'utf-8').trim();
}

function readGeoJson(text: string): Layer {
  const parsed = JSON.parse(text);
  const content = Array.isArray(parsed) ? { type: 'FeatureCollection', features: parsed } : parsed;
  if (!/^(Feature|Geometry|Multi|Polygon|LineString|Point)/.test(content.type))
    throw new Refusal('not_a_map_file');
  const { name, code } = content.crs?.properties ?? {};
  return { content, system: (name ?? code)?.toString() };
}

function readKml(document: Document): Layer {
  // Google Earth forgives "15.1, 59.2", so people type it.
  for (const element of document.getElementsByTagName('coordinates')) {
    element.textContent = element.textContent?.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',') ?? '';
  }
  const content = kml(document, { skipNullGeometry: true });
  if (content.features.length === 0 && document.getElementsByTagName('NetworkLink').length > 0)
    throw new Refusal('map_file_is_link');
  // A picture laid over the map, or the region of a link, comes out as a polygon too.
  const features = content.features.flatMap(({ geometry, ...feature }) =>
    geometry && !feature.properties?.['@geometry-type'] ? { ...feature, geometry } : [],
  );
  return { content: { ...content, features } };
}

function readText(text: string): Layer {
  if (/^[{[]/.test(text)) return readGeoJson(text);
  const format = /^<[^]*?(?<=<)(kml|gpx)[\s>]/.exec(text.slice(0, 5000))?.[1];
  if (!format) throw new Refusal('not_a_map_file');
  const document = new DOMParser({ onError: () => {} }).parseFromString(text, 'text/xml');
  return format === 'kml' ? readKml(document) : { content: gpx(document) };
}

async function readLayer(
  bytes: Uint8Array,
  sibling: (extension: string) => Uint8Array | undefined = () => undefined,
): Promise<Layer> {
  if (!startOf(bytes).startsWith(SHP_SIGNATURE)) return readText(toText(bytes));
  const [cpg, prj] = [sibling('cpg'), sibling('prj')];
  const encoding = cpg && /utf|65001/i.test(toText(cpg)) ? 'utf-8' : 'windows-1252';
  return {
    content: await readShapefile(bytes, sibling('dbf'), { encoding }),
    system: prj && toText(prj),
  };
}

export async function readLayers(name: string, bytes: Uint8Array): Promise<Layer[]> {
  if (SHAPEFILE_PART.test(name) && !isZip(bytes)) throw new Refusal('shapefile_incomplete');
  if (!isZip(bytes)) return [await readLayer(bytes)];

  const unzipped = unzip(bytes, new RegExp(`${MAP_FILE.source}|${SHAPEFILE_PART.source}`, 'i'));
  const entries = new Map([...unzipped].map(([path, entry]) => [path.toLowerCase(), entry]));
  const maps = [...entries].filter(([path]) => MAP_FILE.test(path));
  // A download often has its metadata beside the map, as plain JSON.
  const surer = maps.filter(([path]) => !path.endsWith('.json'));
  if (maps.length === 0)
    throw new Refusal(entries.size > 0 ? 'shapefile_incomplete' : 'not_a_map_file');
  return Promise.all(
    (surer.length > 0 ? surer : maps).map(([path, entry]) =>
      readLayer(entry, (extension) => entries.get(path.replace(/\w+$/, extension))),
    ),
  );
}
