import { arc, lerp, type Point, type Range, spline, steps, trace } from '../svg.ts';
import { type Anatomy, STATIONS } from './anatomy.ts';

export interface Body {
  outline: string;
  /** The point on the flank at `x` and `level`. */
  at: (x: number, level: number) => Point;
  depth: (x: number) => number;
  /** A line along the body at one level. */
  contour: (level: number, along?: Range) => Point[];
  /** The area between two levels. */
  band: (levels: Range, along?: Range) => string;
  upperLip: Point;
  lowerLip: Point;
}

/** Interpolating over the square root of x makes the snout round. */
function profile([tipX, tipY]: Point, heights: number[]): (x: number) => number {
  const root = (x: number): number => Math.sqrt(Math.max(0, x - tipX));
  const curve = spline([
    [0, tipY],
    [root(tipX + 0.6), lerp([tipY, heights[0] ?? 0], 0.47)],
    ...STATIONS.map((x, index): Point => [root(x), heights[index] ?? 0]),
  ]);
  return (x) => curve(root(x));
}

export function shapeBody(fish: Anatomy): Body {
  const { jut = 0, under, corner } = fish.mouth;
  const upperLip: Point = [0, fish.snout];
  const lowerLip: Point = [-jut, fish.snout + (under ? 0 : 0.35)];
  const above = profile(
    upperLip,
    fish.back.map((height) => -height),
  );
  const below = profile(lowerLip, fish.belly);
  const bend = (x: number): number =>
    (fish.sway ?? 0) * (1 - Math.cos((Math.max(0, x - 12) / 88) * Math.PI * 2.6)) * 0.5;
  const at = (x: number, level: number): Point => [x, lerp([above(x), below(x)], level) + bend(x)];
  const contour = (level: number, along: Range = [-3, 104]): Point[] =>
    steps(110, (t) => at(lerp(along, t ** 1.6), level));
  const tailRoot = arc(at(100, 0), [106, at(100, 0.5)[1]], at(100, 1));
  const gape: Point[] = under ? [] : [[corner[0] * 0.2, lerp([fish.snout, corner[1]], 0.2)]];
  const edge = [
    ...contour(0, [0, 100]),
    ...tailRoot,
    ...contour(1, [-jut, 100]).reverse(),
    ...gape,
  ];
  return {
    outline: `${trace(edge)}Z`,
    at,
    depth: (x) => below(x) - above(x),
    contour,
    band: ([top, bottom], along) =>
      `${trace([...contour(top, along), ...contour(bottom, along).reverse()])}Z`,
    upperLip,
    lowerLip,
  };
}
