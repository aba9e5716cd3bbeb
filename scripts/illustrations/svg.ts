/** Geometry, colour and markup shared by every picture. */
export type Point = readonly [x: number, y: number];
export type Range = readonly [from: number, to: number];
export type Attributes = Record<string, string | number | undefined>;

export function element(name: string, attributes: Attributes, ...children: string[]): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`);
  return `<${name}${written.join('')}>${children.join('')}</${name}>`;
}

export function group(attributes: Attributes, ...children: string[]): string {
  return element('g', attributes, ...children);
}

export function document(viewBox: number[], ...children: string[]): string {
  const root = { xmlns: 'http://www.w3.org/2000/svg', viewBox: viewBox.join(' ') };
  return element('svg', root, ...children);
}

export function trace(points: readonly Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function shape(d: string, fill: string, more: Attributes = {}): string {
  return element('path', { d, fill, ...more });
}

export function stroke(d: string, colour: string, width: number, more: Attributes = {}): string {
  const rounded = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return shape(d, 'none', { stroke: colour, 'stroke-width': width, ...rounded, ...more });
}

export function oval(
  [cx, cy]: Point,
  [rx, ry]: Range,
  fill: string,
  more: Attributes = {},
): string {
  return element('ellipse', { cx, cy, rx, ry, fill, ...more });
}

export type Stop = readonly [offset: number, colour: string, opacity?: number];

export function gradient(kind: 'linear' | 'radial', attributes: Attributes, stops: Stop[]): string {
  const written = stops.map(([offset, colour, opacity]) =>
    element('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity }),
  );
  return element(`${kind}Gradient`, attributes, ...written);
}

export function lerp([from, to]: Range, t: number): number {
  return from + (to - from) * t;
}

export function between(a: Point, b: Point, t: number): Point {
  return [lerp([a[0], b[0]], t), lerp([a[1], b[1]], t)];
}

/** `make` at `count` even steps from 0 to 1, both included. */
export function steps<Item>(count: number, make: (t: number, index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => make(index / Math.max(1, count - 1), index));
}

export function bezier(from: Point, control: Point, to: Point, t: number): Point {
  return between(between(from, control, t), between(control, to, t), t);
}

export function arc(from: Point, control: Point, to: Point): Point[] {
  return steps(20, (t) => bezier(from, control, to, t));
}

/** A smooth function through points that are sorted by x. It is level beyond both ends. */
export function spline(points: readonly Point[]): (x: number) => number {
  const at = (index: number): Point =>
    points[Math.max(0, Math.min(points.length - 1, index))] ?? [0, 0];
  const slope = (index: number): number =>
    (at(index + 1)[1] - at(index - 1)[1]) / (at(index + 1)[0] - at(index - 1)[0]);
  return (x) => {
    const index = points.findLastIndex(([start]) => start <= x);
    const [[x0, y0], [x1, y1]] = [at(index), at(index + 1)];
    if (x0 === x1) return y0;
    const t = (x - x0) / (x1 - x0);
    const bulge = (x1 - x0) * t * (1 - t) * (slope(index) * (1 - t) - slope(index + 1) * t);
    return lerp([y0, y1], t * t * (3 - 2 * t)) + bulge;
  };
}

/** A brush stroke along `points` whose full width at each `t` is `width(t)`. */
export function brush(points: readonly Point[], width: (t: number) => number): string {
  const side = (sign: number): Point[] =>
    points.map((point, index) => {
      const [before, after] = [points[index - 1] ?? point, points[index + 1] ?? point];
      const angle = Math.atan2(after[1] - before[1], after[0] - before[0]);
      const reach = (sign * width(index / (points.length - 1))) / 2;
      return [point[0] - Math.sin(angle) * reach, point[1] + Math.cos(angle) * reach];
    });
  return `${trace([...side(1), ...side(-1).reverse()])}Z`;
}

export function mix(from: string, to: string, t: number): string {
  const channel = (at: number): string => {
    const read = (colour: string): number => Number.parseInt(colour.slice(at, at + 2), 16);
    return Math.round(lerp([read(from), read(to)], t))
      .toString(16)
      .padStart(2, '0');
  };
  return `#${[1, 3, 5].map(channel).join('')}`;
}

/** The colour at `t` on a scale of evenly spaced colours. */
export function ramp(colours: readonly string[], t: number): string {
  const position = Math.max(0, Math.min(1, t)) * (colours.length - 1);
  const from = colours[Math.floor(position)] ?? '#000000';
  return mix(from, colours[Math.ceil(position)] ?? from, position % 1);
}

export type Random = (range?: Range) => number;

/** Seeded, so that drawing again gives the same pictures. */
export function seededRandom(seed: number): Random {
  let state = seed * 7919 + 104_729;
  return (range = [0, 1]) => {
    state = (state * 48_271) % 2_147_483_647;
    return lerp(range, state / 2_147_483_647);
  };
}
