import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { GeoJSON, GeoJsonProperties, Geometry, Position } from 'geojson';
import { toName } from '../uploads/to-name.ts';

/** One feature of a map file, with its geometry sorted by kind. */
export interface Figure {
  name: string | undefined;
  polygons: Position[][][];
  lines: Position[][];
  points: Position[];
}

const NAME_KEYS = [
  /^(name|namn)$/i,
  /nam[en]/i,
  /^(?!_|.*(style|stroke|fill|icon|desc|type|id$))/i,
];

/** Uses a field called name, or else the first field that holds words, such as a parcel's `trakt`. */
function nameIn(properties: GeoJsonProperties): string | undefined {
  const words = Object.entries(properties ?? {}).filter(
    ([, value]) => typeof value === 'string' && /\p{L}\p{M}?\p{L}/u.test(value),
  );
  const [found] = NAME_KEYS.flatMap((pattern) => words.filter(([key]) => pattern.test(key)));
  return found && toName(found[1]);
}

function partsOf(geometry: Geometry | null): Geometry[] {
  if (geometry?.type === 'GeometryCollection') return geometry.geometries.flatMap(partsOf);
  return geometry ? [geometry] : [];
}

function figureOf(geometry: Geometry | null, name?: string): Figure {
  const figure: Figure = { name, polygons: [], lines: [], points: [] };
  for (const part of partsOf(geometry)) {
    if (!/^(Multi)?(Polygon|LineString|Point)$/.test(part.type))
      throw new Refusal('file_damaged', { message: 'A geometry has no known type.' });
    if (part.type === 'Polygon') figure.polygons.push(part.coordinates);
    if (part.type === 'MultiPolygon') figure.polygons = figure.polygons.concat(part.coordinates);
    if (part.type === 'LineString') figure.lines.push(part.coordinates);
    if (part.type === 'MultiLineString') figure.lines = figure.lines.concat(part.coordinates);
    if (part.type === 'Point') figure.points.push(part.coordinates);
    if (part.type === 'MultiPoint') figure.points = figure.points.concat(part.coordinates);
  }
  if (!outlineOf(figure).every(([x, y]) => Number.isFinite(x) && Number.isFinite(y)))
    throw new Refusal('file_damaged', { message: 'A coordinate is not a number.' });
  return figure;
}

export function figuresOf(content: GeoJSON): Figure[] {
  if (content.type === 'FeatureCollection') return content.features.flatMap(figuresOf);
  if (content.type === 'Feature') return [figureOf(content.geometry, nameIn(content.properties))];
  return [figureOf(content)];
}

/** Every corner of a figure's polygons and lines. */
export function outlineOf({ polygons, lines }: Figure): Position[] {
  return [...polygons.flat(2), ...lines.flat()];
}
