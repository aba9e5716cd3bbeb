import {
  brush,
  element,
  group,
  lerp,
  oval,
  type Point,
  type Random,
  type Range,
  shape,
  steps,
  stroke,
} from '../svg.ts';
import type { Marking } from './anatomy.ts';
import type { Body } from './body.ts';
import { blur, filter, noise, soft } from './effects.ts';

const TRUNK: Range = [24, 100];

/** Up to `count` points that keep their distance, as the spots of a fish do. */
function scatter(count: number, gap: number, pick: () => Point): Point[] {
  const points: Point[] = [];
  for (let tries = 0; points.length < count && tries < count * 30; tries++) {
    const [x, y] = pick();
    if (points.every(([px, py]) => Math.hypot(px - x, py - y) > gap)) points.push([x, y]);
  }
  return points;
}

/** Cuts noise into patches, or into the winding lines between them. */
function patternFilter(id: string, size: number, table: string): string {
  const threshold = element('feFuncA', { type: 'table', tableValues: table });
  return filter(
    id,
    noise(`${0.75 / size} ${1 / size}`, table.endsWith('1') ? 4 : 1, size * 10),
    element('feComponentTransfer', { result: 'pattern' }, threshold),
    element('feComposite', { in: 'SourceGraphic', in2: 'pattern', operator: 'in' }),
    blur(0.1),
  );
}

export function paintMarking(marking: Marking, body: Body, random: Random): string {
  const { colour, levels, along = TRUNK, opacity = 0.85 } = marking;
  const anywhere = (): Point => body.at(random(along), random(levels));
  switch (marking.kind) {
    case 'wash': {
      const middle = body.contour(lerp(levels, 0.5), along);
      const width = (levels[1] - levels[0]) * body.depth(Math.max(8, lerp(along, 0.5)));
      const tapering = brush(middle, (t) => width * (1 - t ** 3 * 0.85));
      return shape(tapering, colour, soft(1.5, opacity));
    }
    case 'bars': {
      const bars = steps(marking.count, (t) => {
        const x = lerp(along, t) + random([-1, 1]);
        const reach: Range = [levels[0], levels[1] * random([0.86, 1.05])];
        const lean = random([-2, 1]);
        const width = marking.width * random([0.8, 1.15]) * (1 - t * 0.3);
        const spine = steps(12, (s) => body.at(x + lean * s * s, lerp(reach, s)));
        return shape(
          brush(spine, (s) => width * (1 - s ** 2.2 * 0.88)),
          colour,
        );
      });
      return group({ filter: 'url(#wet)', opacity }, ...bars);
    }
    case 'spots': {
      const { size, stretch = 1, halo } = marking;
      const spots = scatter(marking.count, size * (2.3 + stretch * 0.7), anywhere).map((at) => {
        const radius = size * random([0.6, 1.15]);
        const ring = halo ? oval(at, [radius * 1.9, radius * 1.9], halo, { opacity: 0.6 }) : '';
        return ring + oval(at, [radius * stretch * random([0.85, 1.15]), radius], colour);
      });
      return group({ filter: 'url(#damp)', opacity }, ...spots);
    }
    case 'crosses': {
      const crosses = scatter(marking.count, marking.size * 4, anywhere).map(([x, y]) => {
        const r = marking.size * random([0.5, 1]);
        const d = `M${x - r} ${y - r}L${x + r} ${y + r}M${x - r} ${y + r}L${x + r} ${y - r}`;
        return stroke(d, colour, r * 0.8);
      });
      return group({ filter: 'url(#damp)', opacity }, ...crosses);
    }
    case 'marbling':
    case 'worms': {
      const id = `${marking.kind}${colour.slice(1)}`;
      const table =
        marking.kind === 'worms'
          ? '0 0 0 0 0 0 0 0 1 0 0 0 0 0 0 0 0'
          : '0 0 0 0 0 0 0 1 1 1 1 1 1 1';
      return (
        patternFilter(id, marking.size, table) +
        group(
          { filter: `url(#${id})` },
          shape(body.band(levels, along), colour, soft(1.5, opacity)),
        )
      );
    }
  }
}
