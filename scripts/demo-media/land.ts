import {
  fade,
  mix,
  repeat,
  type Scene,
  seen,
  shape,
  snow,
  waves,
  WIDTH,
  type XY,
} from './scene.ts';
import type { Tree } from './trees.ts';

const MEADOW = { summer: '#6f9c45', autumn: '#b0873a' };

function across(step: number, height: (x: number) => number): XY[] {
  return Array.from({ length: (WIDTH + 80) / step + 1 }, (_, index) => {
    const x = index * step - 40;
    return [x, height(x)];
  });
}

/** A far range that stands on the horizon, paler at its foot where the haze lies. */
function range(scene: Scene, skyline: XY[], colour: string, id: string): string {
  const foot: XY[] = [
    [WIDTH + 40, scene.horizon + 1],
    [-40, scene.horizon + 1],
  ];
  const footColour = mix(colour, scene.light.sky[3], 0.32);
  return fade(id, [colour, footColour]) + shape([...skyline, ...foot], `url(#${id})`);
}

/** Wooded hills. `treeHeight` roughens their skyline into treetops. */
export function hills(scene: Scene, height: number, depth: number, treeHeight = 0): string {
  const { random, horizon } = scene;
  const roll = waves(random, random.between(800, 1400));
  const skyline = across(4, (x) => {
    const tip = x % 8 ? random.between(0.4, 1) * treeHeight : 0;
    return horizon - height * (0.62 + 0.42 * roll(x)) - tip;
  });
  const woods = scene.season === 'autumn' ? '#55502c' : '#1f4d3a';
  return range(scene, skyline, seen(scene, woods, depth), `hills${Math.round(depth * 100)}`);
}

/** Bare fells, with snow above a ragged line and a shadow on the side away from the sun. */
export function mountains(scene: Scene, height: number, depth: number): string {
  const { random, horizon } = scene;
  const id = `fell${Math.round(depth * 100)}`;
  const peaks = Array.from({ length: 4 }, (_, index) => ({
    x: (index + random.between(0, 1)) * 300,
    top: height * random.between(0.55, 1),
    breadth: random.between(210, 330),
  })).sort((a, b) => b.top - a.top);
  const rock = seen(scene, scene.season === 'autumn' ? '#40304a' : '#233f58', depth);
  const snowShare = { summer: 0.72, autumn: 0.6, winter: 0.16 }[scene.season];

  return repeat(peaks.length, (index) => {
    const { x: peakX, top, breadth } = peaks[index] ?? { x: 0, top: 0, breadth: 1 };
    const [crags, gullies, spur] = [waves(random, 170), waves(random, 105), waves(random, 130)];
    const skyline = across(5, (x) => {
      const rise = Math.exp(-((Math.hypot(x - peakX, 22) / breadth) ** 1.45));
      return horizon - top * rise * (1 + 0.085 * crags(x));
    });
    const snowline = across(
      4,
      (x) => horizon - height * snowShare + 26 * gullies(x) + 14 * crags(x + 50),
    );
    const away = peakX < scene.sunX ? -1 : 1;
    const crest = Array.from({ length: 31 }, (_, step): XY => {
      const down = (step / 30) * (top + 20);
      return [peakX - away * down * 0.3 + spur(down) * down * 0.2, horizon - top - 20 + down];
    });
    const outline = shape([...skyline, [WIDTH + 40, horizon], [-40, horizon]], '#000000');
    return [
      range(scene, skyline, rock, `${id}-${index}`),
      `<clipPath id="${id}-clip${index}">${outline}</clipPath><g clip-path="url(#${id}-clip${index})">`,
      shape(
        [...snowline, [WIDTH + 40, 0], [-40, 0]],
        mix(snow(scene), scene.light.haze, depth * 0.3),
      ),
      fade(
        `${id}-shade`,
        ['60', '48', '00'].map((alpha) => mix(scene.light.haze, scene.light.shadow, 0.5) + alpha),
      ),
      shape(
        [...crest, [peakX + away * 900, horizon], [peakX + away * 900, horizon - top - 20]],
        `url(#${id}-shade)`,
      ),
      '</g>',
    ].join('');
  });
}

export interface Shore {
  /** Where the land is highest, and how far it reaches to each side. */
  x: number;
  reach: number;
  waterline: number;
  height: number;
  depth: number;
  trees: Tree[];
  treeSize: number;
  treeCount: number;
}

/** An island, or a headland when its middle lies at the picture's edge. */
export function shore(scene: Scene, land: Shore): string {
  const { random, season } = scene;
  const { x, reach, waterline, height, depth } = land;
  const bumps = waves(random, reach * 0.8);
  const groundAt = (offset: number): number =>
    waterline - height * (1 - offset ** 2) ** 0.8 * (1 + 0.25 * bumps(offset * reach));
  const ground = Array.from({ length: 61 }, (_, step): XY => [
    x + (step / 30 - 1) * reach,
    groundAt(step / 30 - 1),
  ]);
  const trees = repeat(land.treeCount, (index) => {
    const offset = random.between(-0.84, 0.84);
    const behind = 1 - index / land.treeCount;
    return random.pick(land.trees)(scene, {
      x: x + offset * reach,
      y: groundAt(offset) + 3 + (1 - behind) * land.treeSize * 0.06,
      size: land.treeSize * random.between(0.62, 1.05) * (1 - 0.5 * offset ** 2),
      depth: depth + behind * 0.13,
    });
  });
  const id = `shore${Math.round(x)}-${Math.round(waterline)}`;
  const turf =
    season === 'winter'
      ? [snow(scene, 0.05), snow(scene, 0.4)]
      : [MEADOW[season], '#2c4429'].map((colour) => seen(scene, colour, depth));
  const stones = repeat(reach / 7, () =>
    boulder(
      scene,
      [x + random.between(-1.02, 1.02) * reach, waterline + 1],
      random.between(0.03, 0.11) * land.treeSize,
      depth,
    ),
  );
  return trees + fade(id, turf) + shape(ground, `url(#${id})`) + stones;
}

/** Granite, worn round by the ice. */
export function boulder(scene: Scene, [x, y]: XY, size: number, depth: number): string {
  const { between, pick } = scene.random;
  const stone = pick(['#77706c', '#8a766a', '#5c5f66', '#6b625e']);
  const [width, height] = [size * between(1, 1.6), size * between(0.6, 0.95)];
  const top = x + width * between(-0.35, 0.35);
  const left = `M${x - width} ${y}Q${x - width * 0.85} ${y - height} ${top} ${y - height}`;
  const right = `Q${x + width * 0.8} ${y - height * 0.95} ${x + width} ${y}`;
  const lit =
    scene.season === 'winter'
      ? snow(scene)
      : seen(scene, mix(stone, scene.light.glow, 0.14), depth);
  const shaded =
    scene.season === 'winter' ? snow(scene, 0.7) : seen(scene, mix(stone, '#1c2228', 0.4), depth);
  return [
    `<path d="${left}${right}Z" fill="${shaded}"/>`,
    `<path d="${left}${right}Q${top + width * 0.3} ${y - height * 0.55} ${top - width * 0.2} ${y - height * 0.42}T${x - width} ${y}Z" fill="${lit}"/>`,
  ].join('');
}
