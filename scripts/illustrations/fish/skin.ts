import {
  element,
  group,
  lerp,
  oval,
  type Point,
  ramp,
  type Random,
  shape,
  spline,
  steps,
  stroke,
  trace,
} from '../svg.ts';
import type { Anatomy } from './anatomy.ts';
import type { Body } from './body.ts';
import { INK, soft } from './effects.ts';

const REAR_EDGE = 'M0 -1C.62 -.95 1 -.5 1 0C1 .5 .62 .95 0 1';
const SCALE = `${REAR_EDGE}C0 .5 -.38 .05 -1 0C-.38 -.05 0 -.5 0 -1Z`;

export function paintGround(fish: Anatomy, body: Body): string {
  const bands = steps(48, (level) =>
    shape(body.band([level === 0 ? -0.3 : level, 1.3]), ramp(fish.colours, level)),
  );
  return shape(body.outline, ramp(fish.colours, 0.4)) + group(soft(0.3, 1), ...bands);
}

/** Rows of scales that crowd together where the flank curves away. */
export function paintScales({ scales, head, silver }: Anatomy, body: Body, random: Random): string {
  if (!scales) return '';
  const pitch = (102 - head) / scales.count / 2;
  const painted: string[] = [];
  for (let column = 0, x = head * 0.6; x < 104; column++, x += pitch) {
    const girth = body.depth(x) ** 0.55 * body.depth(40) ** 0.45;
    const rowAngle = (pitch * 3.1) / girth;
    const rows = Math.floor(Math.PI / 2 / rowAngle);
    for (let row = -rows + ((rows + column) % 2); row <= rows; row += 2) {
      const level = 0.5 + Math.sin(row * rowAngle) / 2;
      const height = (Math.cos(row * rowAngle) * rowAngle * body.depth(x)) / 2;
      const [, y] = body.at(x, level);
      const slope = body.at(x + 1, level)[1] - y;
      const glint = random() ** 3 * silver * 0.9 * Math.sin(level * Math.PI);
      painted.push(
        group(
          { transform: `matrix(${pitch} ${slope * pitch} 0 ${height + 0.01} ${x} ${y})` },
          shape(SCALE, 'url(#scale)', {
            'fill-opacity': scales.relief * random([0.6, 1]) * (1.1 - level ** 2 * 0.85),
          }),
          shape(SCALE, '#fffdf2', { 'fill-opacity': glint * 0.6 }),
          stroke(REAR_EDGE, INK, 0.13, { 'stroke-opacity': scales.relief * (0.75 - level * 0.5) }),
        ),
      );
    }
  }
  return group({ mask: 'url(#trunk)' }, ...painted);
}

export function paintLateralLine({ lateralLine, head, scales }: Anatomy, body: Body): string {
  if (!lateralLine) return '';
  const [front, middle, rear] = lateralLine;
  const level = spline([
    [head - 2, front],
    [56, middle],
    [100, rear],
  ]);
  const line = (drop: number): string =>
    trace(
      steps(40, (t): Point => {
        const x = lerp([head - 1, 101], t);
        return [x, body.at(x, level(x))[1] + drop];
      }),
    );
  const pitch = (102 - head) / (scales?.count ?? 90);
  const dashes = { 'stroke-dasharray': `${pitch * 0.5} ${pitch * 0.5}` };
  return (
    stroke(line(0), INK, 0.22, { opacity: 0.42, ...dashes }) +
    stroke(line(0.25), '#ffffff', 0.2, { opacity: 0.35, ...dashes })
  );
}

/** Light from above: a gleam on the shoulder, shade under the flank, and a little mother-of-pearl. */
export function paintLight({ silver, head }: Anatomy, body: Body): string {
  const depth = body.depth(40);
  const spread = depth > 18 ? 1.5 : 0.7;
  const texture = (id: string, opacity: number): string =>
    shape(body.outline, INK, { filter: `url(#${id})`, opacity });
  const gleam = body.band([0.25, 0.33], [head, 86]);
  return [
    texture('clouds', 0.09),
    texture('specks', 0.11),
    oval(body.at(42, 0.55), [14, depth * 0.1], '#f3b8d0', soft(3, silver * 0.3)),
    oval(body.at(68, 0.42), [16, depth * 0.07], '#9fe0e6', soft(1.5, silver * 0.26)),
    shape(body.band([0.74, 0.9], [8, 100]), '#2c2f36', soft(spread, 0.1)),
    shape(body.band([0.24, 0.42], [head - 4, 92]), '#fffbe6', soft(spread, 0.12 + silver * 0.2)),
    element('mask', { id: 'gleam' }, shape(gleam, '#ffffff', soft(spread, 1))),
    group({ mask: 'url(#gleam)' }, texture('glints', 0.85)),
    stroke(body.outline, INK, depth * 0.085, soft(spread, 0.42)),
    stroke(trace(body.contour(0.045, [3, 96])), '#dfeaf0', 0.4, soft(0.3, 0.26)),
  ].join('');
}
