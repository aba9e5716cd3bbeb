import {
  arc,
  between,
  bezier,
  brush,
  group,
  lerp,
  mix,
  oval,
  type Point,
  ramp,
  type Random,
  type Range,
  shape,
  spline,
  steps,
  stroke,
  trace,
} from '../svg.ts';
import type { Anatomy, FinPaint, MedianFin, PairedFin } from './anatomy.ts';
import type { Body } from './body.ts';
import { INK, soft } from './effects.ts';

/** A fin as a surface: `across` runs from its first ray to its last, `out` from root to tip. */
export interface Fin extends FinPaint {
  at: (across: number, out: number) => Point;
  rays: number;
  spiny?: true;
}

/** A ray that leaves `root` at `degrees` below the axis and curves towards the tail. */
function ray([x, y]: Point, degrees: number, length: number, out: number): Point {
  const toward = (angle: number, reach: number): Point => [
    x + Math.cos((angle * Math.PI) / 180) * reach,
    y + Math.sin((angle * Math.PI) / 180) * reach,
  ];
  return bezier([x, y], toward(degrees * 1.16, length / 2), toward(degrees, length), out);
}

function evenSpline(values: number[]): (t: number) => number {
  return spline(values.map((value, index) => [index / (values.length - 1), value]));
}

export function medianFin(fin: MedianFin, body: Body, side: 'back' | 'belly'): Fin {
  const { base, angles = [58, 24] } = fin;
  const length = evenSpline(fin.lengths);
  const [level, sign] = side === 'back' ? [0.03, -1] : [0.97, 1];
  return {
    ...fin,
    at: (across, out) =>
      ray(body.at(lerp(base, across), level), sign * lerp(angles, across), length(across), out),
  };
}

export function pairedFin(fin: PairedFin, [x, y]: Point, degrees: number): Fin {
  const { spread = 34, length } = fin;
  const outline = evenSpline(
    fin.rounded ? [0.72, 0.98, 1, 0.88, 0.55] : [0.95, 0.97, 0.8, 0.64, 0.42],
  );
  // A pelvic fin's leading ray is its lowest, and a pectoral fin's is its highest.
  const angle = (across: number): number =>
    degrees + (across - 0.5) * spread * (degrees > 28 ? -1 : 1);
  const width = length * (fin.rounded ? 0.2 : 0.14);
  const root = (across: number): Point =>
    degrees > 28 ? [x + across * width, y - across * 0.4] : [x - across * 0.5, y + across * width];
  return {
    ...fin,
    rays: 11,
    at: (across, out) => ray(root(across), angle(across), length * outline(across), out),
  };
}

export function tailFin({ tail }: Anatomy, body: Body): Fin {
  const [, middle] = body.at(100, 0.5);
  const { fork, length, height } = tail;
  return {
    ...tail,
    rays: 21,
    at: (across, out) => {
      const side = across * 2 - 1;
      const edge = Math.abs(side);
      const notch =
        fork > 0 ? fork * (1 - Math.hypot(edge, 0.09) ** 0.95) - 0.06 : -fork * edge ** 2.4;
      const reach = length * (1 - notch - 0.17 * edge ** 9);
      const root = body.at(98 - edge ** 2 * 4, lerp([0.03, 0.97], across));
      const tip: Point = [100 + reach, middle + (side * height) / 2];
      const [x, y] = between(root, tip, 0.5);
      return bezier(root, [x, y + side * height * (fork > 0 ? 0.055 : 0.13)], tip, out);
    },
  };
}

function patch({ at }: Fin, across: Range, out: Range): string {
  const edge = (reach: number): Point[] => steps(60, (t) => at(lerp(across, t), reach));
  const side = (which: number): Point[] => steps(10, (t) => at(which, lerp(out, t)));
  const around = [...side(across[0]), ...edge(out[1]), ...side(across[1]).reverse()];
  return `${trace([...around, ...edge(out[0]).reverse()])}Z`;
}

function paintRay(fin: Fin, across: number, colours: string[], random: Random): string {
  const gap = 1 / (fin.rays - 1);
  const line = (offset: (out: number) => number, out: Range): Point[] =>
    steps(10, (t) => fin.at(Math.max(0, Math.min(1, across + offset(t) * gap)), lerp(out, t)));
  const dark = mix(ramp(colours, 0.6), INK, 0.62);
  const light = mix(ramp(colours, 0.5), '#fff6dc', 0.55);
  const tapered = (points: Point[], width: number, colour: string, opacity: number): string =>
    shape(
      brush(points, (t) => width * (1 - t * 0.75)),
      colour,
      { 'fill-opacity': opacity * random([0.7, 1]) },
    );
  const whole = line(() => 0, [0, 1]);
  if (fin.spiny) return tapered(whole, 0.6, dark, 1) + tapered(whole, 0.26, light, 0.9);
  const branch = (sign: number): Point[] => line((t) => sign * t * 0.27, [0.45, 1]);
  return [
    tapered(
      line(() => 0.42, [0.05, 0.92]),
      0.3,
      light,
      0.5,
    ),
    tapered(
      line(() => 0, [0, 0.6]),
      0.36,
      dark,
      0.7,
    ),
    tapered(branch(1), 0.18, dark, 0.7),
    tapered(branch(-1), 0.18, dark, 0.7),
  ].join('');
}

export function paintFin(whole: Fin, finColours: string[], random: Random): string {
  const colours = whole.colours ?? finColours;
  const dip = whole.spiny ? 0.2 : 0.018;
  const scallop = (across: number): number =>
    1 - dip * Math.abs(Math.sin(across * (whole.rays - 1) * Math.PI)) ** 0.7;
  const web: Fin = { ...whole, at: (across, out) => whole.at(across, out * scallop(across)) };
  const outline = patch(web, [0, 1], [0, 1]);
  const { spots, leadingEdge, blotch } = whole;
  const firstRay = steps(12, (out) => whole.at(0, out));
  const nextRay = steps(12, (out) => whole.at(0.09, out * 0.97));
  const spot = (size: number, colour: string): string =>
    oval(
      whole.at(random([0.05, 0.95]), random([0.25, 0.92])),
      [size * random([0.7, 1.3]), size],
      colour,
    );
  const fold = (across: number): string =>
    shape(
      patch(web, [across, across + random([0.04, 0.14])], [0, 1]),
      random() > 0.5 ? INK : '#fff6dc',
      { 'fill-opacity': 0.11 },
    );
  return [
    // A pale ground keeps a dark fin visible on a dark page.
    shape(outline, '#d8d4c4', { opacity: 0.8 }),
    group(
      { opacity: 0.84 },
      ...steps(14, (t) => shape(patch(web, [0, 1], [t * 0.93, 1]), ramp(colours, t))),
    ),
    blotch ? shape(patch(web, [0.72, 0.97], [0.15, 0.88]), blotch, soft(0.3, 0.95)) : '',
    ...steps(Math.ceil(whole.rays / 3), () => fold(random([0, 0.86]))),
    ...steps(whole.rays, (across) => paintRay(whole, across, colours, random)),
    spots
      ? group(
          { filter: 'url(#damp)', opacity: 0.58 },
          ...steps(spots.count, () => spot(spots.size, spots.colour)),
        )
      : '',
    leadingEdge
      ? stroke(trace(nextRay), INK, 0.5, { opacity: 0.55 }) +
        shape(
          brush(firstRay, (t) => 1 - t * 0.55),
          leadingEdge,
        )
      : '',
    stroke(outline, mix(ramp(colours, 1), INK, 0.5), 0.13, { opacity: 0.7 }),
  ].join('');
}

export function paintFinShadow(fin: Fin): string {
  return shape(patch(fin, [0, 1], [0, 0.9]), INK, {
    ...soft(0.7, 0.3),
    transform: 'translate(0.3 0.9)',
  });
}

export function paintAdipose({ adipose, colours }: Anatomy, body: Body): string {
  if (!adipose) return '';
  const [x, y] = body.at(adipose.x, 0.03);
  const d = `M${x} ${y}c2 -1.6 4.6 -3.4 6.2 -2.5c1.1 .9 -.7 2.3 -2.2 4.2Z`;
  const rim = adipose.tip ?? ramp(colours, 0);
  return shape(d, ramp(colours, 0.2), { stroke: rim, 'stroke-width': adipose.tip ? 0.5 : 0.2 });
}

export function paintSpines({ spines = [], finColours }: Anatomy, body: Body): string {
  const painted = spines.map(([x, length]) => {
    const root = body.at(x, length > 0 ? 0.04 : 0.9);
    const tip: Point = [x + Math.abs(length) * 0.5, root[1] - length];
    const web = arc(tip, [tip[0], root[1]], [x + Math.abs(length) * 0.85, root[1]]);
    const spine = brush(arc(root, [x + 0.5, root[1] - length * 0.6], tip), (t) => 1.2 * (1 - t));
    return (
      shape(trace([root, ...web]), ramp(finColours, 1), { opacity: 0.6 }) +
      shape(spine, '#cfc7a0', { stroke: '#4a452c', 'stroke-width': 0.15 })
    );
  });
  return painted.join('');
}
