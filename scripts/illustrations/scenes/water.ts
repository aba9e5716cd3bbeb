/** A lake cut open from the side, 960 by 540, with the surface at `SURFACE`. */
import {
  arc,
  brush,
  element,
  gradient,
  group,
  mix,
  oval,
  type Point,
  type Range,
  seededRandom,
  shape,
  spline,
  steps,
  stroke,
  trace,
} from '../svg.ts';

export const SIZE = { width: 960, height: 540 };
export const SURFACE = 150;

export interface Setting {
  /** Each from top to bottom. */
  sky: [string, string];
  water: [string, string];
  forest: string;
  /** The bottom's y at even steps from left to right. */
  bottom: number[];
  weeds?: Range[];
  reeds?: Range;
}

function rectangle(y: number, height: number, fill: string): string {
  return element('rect', { y, width: SIZE.width, height, fill });
}

function paintShore({ sky, forest }: Setting): string {
  const random = seededRandom(Number.parseInt(forest.slice(1, 4), 16));
  const ridge = (height: number, haze: number): string => {
    const crest = spline(
      steps(7, (t): Point => [t * SIZE.width, SURFACE - random([0.1, 1]) * height]),
    );
    const spruces = steps(170, (t) => {
      const [x, tall] = [t * SIZE.width + random([-3, 3]), random([8, 30]) * (1.1 - haze)];
      return `M${x - tall / 4} ${crest(x) + 3}l${tall / 4} ${-tall}l${tall / 4} ${tall}Z`;
    });
    const land = steps(60, (t): Point => [t * SIZE.width, crest(t * SIZE.width)]);
    const colour = mix(forest, sky[1], haze);
    return shape(`${trace(land)}V${SURFACE}H0Z`, colour) + shape(spruces.join(''), colour);
  };
  return rectangle(0, SURFACE, 'url(#sky)') + ridge(84, 0.78) + ridge(46, 0.55) + ridge(14, 0.25);
}

export function paintSetting(setting: Setting): string {
  const { sky, water, bottom, weeds = [], reeds } = setting;
  const random = seededRandom(bottom.reduce((sum, y) => sum + y));
  const bed = spline(bottom.map((y, index) => [(index / (bottom.length - 1)) * SIZE.width, y]));
  const ground = mix(water[1], '#8a7a52', 0.42);
  const sunbeams = steps(7, (t) =>
    shape(
      `M${t * 900 + random([0, 90])} ${SURFACE}h${random([14, 50])}l-90 380h-80Z`,
      'url(#beam)',
    ),
  );
  const stones = steps(70, () => {
    const [x, r] = [random([0, SIZE.width]), 4 + random() ** 3 * 24];
    const y = bed(x) + random() ** 2 * 70;
    const tone = mix(ground, random() > 0.5 ? '#b8b49c' : '#101c1c', random([0.12, 0.36]));
    return (
      oval([x, y], [r * 1.4, r * 0.85], tone) +
      oval([x, y - r * 0.35], [r, r * 0.4], '#ffffff', { opacity: 0.07 })
    );
  });
  const blades = (patch: Range, top: (x: number) => number, sway: number): string[] =>
    steps(Math.round((patch[1] - patch[0]) / 6), () => {
      const x = random(patch);
      const tip: Point = [x + random([-sway, sway]), top(x)];
      const blade = arc([x, bed(x) + 12], [x + random([-sway, sway]), (bed(x) + tip[1]) / 2], tip);
      return shape(
        brush(blade, (t) => 8 * (1 - t ** 2)),
        mix('#7fa348', water[1], random([0.2, 0.8])),
      );
    });
  const ripples = steps(
    34,
    () => `M${random([0, 940])} ${SURFACE + random([3, 16])}h${random([14, 70])}`,
  );
  const vertical = (id: string, [top, low]: [string, string]): string =>
    gradient('linear', { id, x2: 0, y2: 1 }, [
      [0, top],
      [1, low],
    ]);
  return [
    vertical('sky', sky),
    vertical('water', water),
    gradient('linear', { id: 'beam', x2: 0, y2: 1 }, [
      [0, '#ffffff', 0.13],
      [0.85, '#ffffff', 0],
    ]),
    paintShore(setting),
    rectangle(SURFACE, SIZE.height - SURFACE, 'url(#water)'),
    ...sunbeams,
    stroke(`M0 ${SURFACE}h960${ripples.join('')}`, '#ffffff', 1.6, { opacity: 0.35 }),
    ...weeds.flatMap((patch) => blades(patch, (x) => bed(x) - random([50, 170]), 34)),
    ...(reeds ? blades(reeds, () => random([24, 120]), 22) : []),
    shape(
      `${trace(steps(60, (t): Point => [t * SIZE.width, bed(t * SIZE.width)]))}V540H0Z`,
      ground,
    ),
    group({}, ...stones),
  ].join('');
}
