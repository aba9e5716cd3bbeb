import { parse } from 'node:path';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { MAX_BOUNDARY_POINTS } from '@fishing-permits/domain/schemas/boundary';
import type { MapFile } from '@fishing-permits/domain/schemas/area-draft';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { toName } from '../uploads/to-name.ts';
import { closeLines } from './close-lines.ts';
import { toWgs84 } from './coordinate-systems.ts';
import { type Figure, figuresOf, outlineOf } from './figures.ts';
import { isNearSweden } from './near-sweden.ts';
import { readLayers } from './read-layers.ts';
import { merge, pointCount, regionOf, simplify, toBoundary, toGrid } from './region.ts';

/** The limit is for all shapes together, so that a phone can preview them and send any of them back. */
const PREVIEW_POINTS = 30_000;
const LEAST_POINTS = 20;

interface File {
  name: string;
  content: Uint8Array;
}

async function readFigures(file: File): Promise<{ figures: Figure[]; system?: string }[]> {
  try {
    const layers = await readLayers(file.name, file.content);
    return layers.map(({ content, system }) => ({ figures: figuresOf(content), system }));
  } catch (error) {
    // Each parser has errors of its own, and all mean that the file breaks its format.
    throw error instanceof Refusal ? error : new Refusal('file_damaged');
  }
}

function hasOutline(figure: Figure): boolean {
  return outlineOf(figure).length > 0;
}

/** The figures that have an outline and lie near Sweden, in WGS 84. */
function placeInSweden(figures: Figure[], system?: string): Figure[] {
  const corners = figures.flatMap(outlineOf);
  const sample = corners[corners.length >> 1];
  if (!sample) return [];
  const convert = toWgs84(sample, system);
  // A GPS without a fix writes 0, 0.
  const hasFix = ([x, y]: number[]): boolean => x !== 0 || y !== 0;
  return figures
    .map((figure) => ({
      ...figure,
      polygons: figure.polygons.map((rings) => rings.map((ring) => ring.map(convert))),
      lines: figure.lines.map((line) => line.filter(hasFix).map(convert)),
    }))
    .filter((figure) => hasOutline(figure) && outlineOf(figure).every(isNearSweden));
}

function whyNoShapes(given: Figure[], placed: Figure[]): Refusal {
  if (placed.some(({ lines }) => lines.length > 0)) return new Refusal('open_line');
  if (placed.length > 0) return new Refusal('no_shapes');
  if (given.some(hasOutline)) return new Refusal('outside_sweden');
  return new Refusal(given.some(({ points }) => points.length > 0) ? 'only_points' : 'no_shapes');
}

/** Every area that a map file outlines, in the file's order, and a count of what it had to leave out. */
export async function readShapes(file: File): Promise<MapFile> {
  const layers = await readFigures(file);
  const given = layers.flatMap(({ figures }) => figures);
  if (given.flatMap(outlineOf).length > UPLOAD_LIMITS.boundaryPoints)
    throw new Refusal('too_many_shapes');

  const placed = layers.flatMap(({ figures, system }) => placeInSweden(figures, system));
  const { waters, openLines } = closeLines(
    placed.flatMap((owner) => owner.lines.map((line) => ({ owner, path: line.map(toGrid) }))),
  );
  const shapes = placed
    .map((figure) => ({
      name: figure.name ?? toName(parse(file.name).name),
      region: merge([...regionOf(figure.polygons), ...(waters.get(figure) ?? [])]),
    }))
    .filter(({ region }) => region.length > 0);
  if (shapes.length === 0) throw whyNoShapes(given, placed);
  if (shapes.length > UPLOAD_LIMITS.boundaryShapes) throw new Refusal('too_many_shapes');

  const share = PREVIEW_POINTS / pointCount(shapes.flatMap(({ region }) => region));
  const thinned = shapes.flatMap(({ name, region }) => {
    const allowed = Math.max(LEAST_POINTS, pointCount(region) * share);
    const simple = simplify(region, Math.min(MAX_BOUNDARY_POINTS, allowed));
    return simple.length > 0 ? { name, geometry: toBoundary(simple) } : [];
  });
  const outsideSweden = given.filter(hasOutline).length - placed.length;
  return { shapes: thinned, skipped: { outsideSweden, openLines } };
}
