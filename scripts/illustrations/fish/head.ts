import {
  arc,
  between,
  brush,
  gradient,
  group,
  lerp,
  mix,
  oval,
  type Point,
  ramp,
  shape,
  steps,
  stroke,
  trace,
} from '../svg.ts';
import type { Anatomy } from './anatomy.ts';
import type { Body } from './body.ts';
import { INK, soft } from './effects.ts';

/** The free edge of the gill cover, from the nape to the throat. */
function gillEdge({ head }: Anatomy, { at }: Body): Point[] {
  const widest = at(head, 0.52);
  return [
    ...arc(at(head * 0.83, 0.22), at(head * 1.01, 0.33), widest),
    ...arc(widest, at(head * 0.98, 0.86), at(head * 0.62, 0.99)),
  ];
}

/** The part of the body that has no scales. */
export function headShape(fish: Anatomy, body: Body): string {
  const nape = body.at(fish.head * 0.68, -0.1);
  return `${trace([[-9, -30], nape, ...gillEdge(fish, body), [fish.head * 0.5, 30], [-9, 30]])}Z`;
}

/** A groove with a lit edge in front of it. */
function crease(points: Point[], width: number, opacity: number): string {
  const d = brush(points, (t) => width * Math.sin(t * Math.PI) ** 0.6);
  return (
    shape(d, '#fffbe8', { transform: 'translate(-0.3 -0.12)', ...soft(0.12, opacity * 0.7) }) +
    shape(d, INK, { opacity })
  );
}

export function paintCheek(fish: Anatomy, body: Body): string {
  const { head, eye, silver, mouth } = fish;
  const { at } = body;
  const depth = body.depth(head * 0.8);
  const edge = gillEdge(fish, body);
  const cheekEnd = lerp([eye.at[0] + eye.radius, head], 0.42);
  const jawEnd = at(Math.max(mouth.corner[0], head * 0.3), 0.9);
  const cheek = arc(at(cheekEnd - 0.6, 0.3), at(cheekEnd + head * 0.13, 0.9), jawEnd);
  const hinge = at(cheekEnd + 0.5, 0.38);
  const cover = lerp([cheekEnd, head], 0.52);
  const striations = steps(8, (t) =>
    trace([
      between(hinge, at(head - 1 - t * t * 3, 0.42 + t * 0.36), 0.3),
      at(head - 1 - t * t * 3, 0.42 + t * 0.36),
    ]),
  );
  const throatRays = steps(3, (t) =>
    crease(
      arc(
        at(head * (0.92 - t * 0.07), 0.72 + t * 0.07),
        at(head * 0.74, 0.93 + t * 0.02),
        at(head * 0.38, 0.93 + t * 0.03),
      ),
      0.16,
      0.28,
    ),
  );
  const shine = mix(ramp(fish.colours, 0.6), '#fffdf0', 0.75);
  return [
    stroke(trace(edge), INK, 1, { transform: 'translate(0.6 0.1)', ...soft(0.7, 0.5) }),
    shape(body.band([-0.1, 0.24], [0, head * 0.8]), ramp(fish.colours, 0), soft(0.7, 0.55)),
    oval(at(cover, 0.53), [head * 0.085, depth * 0.17], shine, soft(0.7, 0.25 + silver * 0.55)),
    oval(at(cover, 0.7), [head * 0.07, depth * 0.08], '#e9b877', soft(0.7, 0.3)),
    oval(
      at(cheekEnd - head * 0.14, 0.64),
      [head * 0.12, depth * 0.08],
      shine,
      soft(0.7, 0.2 + silver * 0.45),
    ),
    stroke(trace(cheek), INK, 0.9, soft(0.7, 0.3)),
    stroke(striations.join(''), INK, 0.12, { opacity: 0.14 }),
    crease(cheek, 0.26, 0.42),
    crease(
      edge.map(([x, y]) => [x - head * 0.04, y]),
      0.16,
      0.22,
    ),
    crease(edge, 0.36, 0.68),
    ...throatRays,
  ].join('');
}

export function paintMouth({ mouth, colours }: Anatomy, body: Body): string {
  const { corner, under, jawbone, teeth = 0 } = mouth;
  const front = under ? body.at(under, 0.97) : between(body.upperLip, body.lowerLip, 0.4);
  const [midX, midY] = between(front, corner, 0.55);
  const gape = arc(front, [midX, midY - (under ? 0.9 : 0.4)], corner);
  const shifted = (dy: number): Point[] => gape.map(([x, y]) => [x + 0.15, y + dy]);
  const rim = { stroke: INK, 'stroke-width': 0.13, 'stroke-opacity': 0.55 };
  const lowerLip = brush(shifted(0.45), (t) => 0.85 * (1 - t ** 3));
  const upperWidth = (t: number): number =>
    jawbone ? lerp([0.5, jawbone], t) * Math.sqrt(1 - t ** 16) : 0.95 * (1 - t ** 4);
  const upper = gape.map(([x, y], index): Point => [
    x + 0.1,
    y - upperWidth(Math.min(0.8, index / 19)) * 0.42,
  ]);
  const fangs = steps(teeth, (t) => {
    const [x, y] = gape[Math.round(1 + t * 9)] ?? front;
    return `M${x - 0.16} ${y + 0.25}l0.22 -0.85l0.14 0.9Z`;
  });
  return [
    stroke(trace(shifted(1)), INK, 0.6, soft(0.3, 0.3)),
    shape(lowerLip, mix(ramp(colours, 0.75), '#d9b8a0', 0.35), { ...rim, 'stroke-opacity': 0.25 }),
    stroke(trace(gape), '#241310', 0.34),
    shape(brush(upper, upperWidth), mix(ramp(colours, 0.42), '#b9a68a', 0.25), rim),
    stroke(trace(upper.slice(2, 17)), '#fffbe8', 0.25, soft(0.12, 0.45)),
    shape(fangs.join(''), '#f6f1df'),
  ].join('');
}

export function paintEye({ eye }: Anatomy, body: Body): string {
  const { at, radius, iris } = eye;
  const disc = (size: number): Point => [size, size];
  const nostril = body.at(lerp([0, at[0] - radius], 0.68), 0.27);
  return [
    gradient('radial', { id: 'iris', cy: 0.56 }, [
      [0.5, mix(iris, '#fff8d8', 0.55)],
      [0.68, iris],
      [1, mix(iris, INK, 0.6)],
    ]),
    oval(nostril, [radius * 0.2, radius * 0.14], INK, soft(0.12, 0.7)),
    oval(at, disc(radius * 1.3), INK, soft(0.3, 0.32)),
    group(
      { transform: `translate(${at.join(' ')}) scale(${radius})` },
      stroke('M-1.1 .45A1.2 1.2 0 0 0 1.15 .3', '#fffbe8', 0.13, { opacity: 0.4 }),
      oval([0, 0], disc(1), 'url(#iris)', { stroke: INK, 'stroke-width': 0.09 }),
      shape('M-.95 -.3A1 1 0 0 1 .95 -.3Q0 -.95 -.95 -.3', INK, { opacity: 0.4 }),
      oval([-0.04, 0], [0.57, 0.53], '#07090b'),
      oval([-0.22, -0.26], [0.17, 0.12], '#ffffff', { opacity: 0.92 }),
      stroke('M-.1 .38Q.25 .38 .38 .1', '#9fc4d8', 0.08, { opacity: 0.45 }),
    ),
  ].join('');
}

export function paintBarbels({ barbels = [], colours }: Anatomy): string {
  const rim = { stroke: INK, 'stroke-width': 0.1, 'stroke-opacity': 0.7 };
  const painted = barbels.map((curve) =>
    shape(
      brush(arc(...curve), (t) => 0.7 - t * 0.55),
      ramp(colours, 0.65),
      rim,
    ),
  );
  return painted.join('');
}
