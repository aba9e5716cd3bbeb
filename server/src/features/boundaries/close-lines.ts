/** Turns tracks and drawn lines into waters. A GPS pauses, and nobody stops just where they began. */
import { Clipper, type Path64, type Point64, PointInPolygonResult } from 'clipper2-ts';
import { merge, METRE, type Region } from './region.ts';

export interface Line<Owner> {
  owner: Owner;
  path: Path64;
}

const MAX_GAP = 300 * METRE;
/**
 * The largest gap that is closed, as a share of the line's length. With a wider gap, the line
 * follows only one shore.
 */
const MAX_GAP_SHARE = 0.1;

function distance(a?: Point64, b?: Point64): number {
  return a && b ? Math.hypot(a.x - b.x, a.y - b.y) : Infinity;
}

function lengthOf(path: Path64): number {
  return path.slice(1).reduce((sum, point, index) => sum + distance(point, path[index]), 0);
}

const gapOf = (path: Path64): number => distance(path[0], path.at(-1));

function isRing(path: Path64): boolean {
  return gapOf(path) <= Math.min(MAX_GAP, lengthOf(path) * MAX_GAP_SHARE);
}

/** Adds the pieces that carry on from the path's end, and takes them out of `pieces`. */
function extend(start: Path64, pieces: Set<{ path: Path64 }>): Path64 {
  let path = start;
  for (;;) {
    let next: { piece: { path: Path64 }; isReversed: boolean } | undefined;
    let nearest = isRing(path) ? gapOf(path) : MAX_GAP;
    for (const piece of pieces) {
      const toFirst = distance(path.at(-1), piece.path[0]);
      const toLast = distance(path.at(-1), piece.path.at(-1));
      if (Math.min(toFirst, toLast) >= nearest) continue;
      nearest = Math.min(toFirst, toLast);
      next = { piece, isReversed: toLast < toFirst };
    }
    if (!next) return path;
    pieces.delete(next.piece);
    path = path.concat(next.isReversed ? next.piece.path.toReversed() : next.piece.path);
  }
}

function joinPieces<Owner>(lines: Line<Owner>[]): Line<Owner>[] {
  const joined = lines.filter(({ path }) => gapOf(path) === 0);
  const pieces = new Set(lines.filter(({ path }) => gapOf(path) > 0));
  for (const piece of pieces) {
    pieces.delete(piece);
    const path = extend(extend(piece.path, pieces).toReversed(), pieces);
    joined.push({ owner: piece.owner, path });
  }
  return joined;
}

function encloses(outer: Path64, inner: Path64): boolean {
  return inner.every(
    (point) => Clipper.pointInPolygon(point, outer) !== PointInPolygonResult.IsOutside,
  );
}

/**
 * Gives the waters that the lines go round, each under the owner of its outer line. A ring inside
 * another is an island.
 */
export function closeLines<Owner>(lines: Line<Owner>[]): {
  waters: Map<Owner, Region>;
  openLines: number;
} {
  const joined = joinPieces(lines.filter(({ path }) => path.length > 1));
  const openLines = joined.filter(({ path }) => !isRing(path)).length;
  // If the shore itself is not closed, its islands would be taken for lakes.
  const [longest] = joined.toSorted((a, b) => lengthOf(b.path) - lengthOf(a.path));
  if (!longest || !isRing(longest.path)) return { waters: new Map(), openLines };

  const rings = joined
    .filter(({ path }) => isRing(path))
    .map((ring) => ({ ...ring, area: Math.abs(Clipper.area(ring.path)), isWater: true }))
    .toSorted((a, b) => b.area - a.area);
  for (const ring of rings) {
    // A second lap of the same shore is nearly as large as the first, and is not an island.
    const around = rings.findLast(
      (other) => other.area * 0.9 > ring.area && encloses(other.path, ring.path),
    );
    if (around) Object.assign(ring, { owner: around.owner, isWater: !around.isWater });
  }
  const waters = new Map(
    [...Map.groupBy(rings, ({ owner }) => owner)].map(([owner, own]) => [
      owner,
      merge(
        own.map(({ path, isWater }) =>
          Clipper.isPositive(path) === isWater ? path : path.toReversed(),
        ),
      ),
    ]),
  );
  return { waters, openLines };
}
