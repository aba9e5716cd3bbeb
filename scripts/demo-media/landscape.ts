import { seededRandom } from '../../server/src/demo/sample-random.ts';
import type { SampleWater } from '../../server/src/demo/sample-waters.ts';
import { boulder, hills, mountains, type Shore, shore } from './land.ts';
import { LIGHTS } from './lights.ts';
import {
  cottage,
  iceAngler,
  lighthouse,
  type Prop,
  reeds,
  rowingBoat,
  waterLilies,
} from './props.ts';
import { HEIGHT, repeat, type Scene, type Season, WIDTH } from './scene.ts';
import { birds, sky } from './sky.ts';
import { birch, pine, spruce, type Tree } from './trees.ts';
import { FILTERS, ice, mist, openWater, type Standing } from './water.ts';

export type Mood = [keyof typeof LIGHTS, Season];

interface Region {
  distance: (scene: Scene) => string;
  trees: Tree[];
  /** How thickly the trees stand. */
  woods: number;
  building: Prop;
  foreground: (scene: Scene, x: number) => string;
}

function reedBed(scene: Scene, x: number): string {
  const spot = { x, y: HEIGHT + 10, size: 290, depth: 0 };
  const lilies = { x: (x + 600) / 2, y: HEIGHT - 95, size: 190, depth: 0.05 };
  return (scene.season === 'summer' ? waterLilies(scene, lilies) : '') + reeds(scene, spot);
}

function rocksWith(tree?: Tree): Region['foreground'] {
  return (scene, x) => {
    const inward = x < 600 ? 1 : -1;
    const { between } = scene.random;
    const rocks = repeat(6, (index) =>
      boulder(
        scene,
        [x + inward * (index * 84 + between(-40, 0)), HEIGHT + 2],
        (135 - index * 22) * between(0.85, 1.1),
        0,
      ),
    );
    return (
      (tree?.(scene, { x: x + inward * 30, y: HEIGHT - 20, size: between(560, 680), depth: 0 }) ??
        '') + rocks
    );
  };
}

const REGIONS: Record<SampleWater['scenery'], Region> = {
  'inland-sea': {
    distance: (scene) => hills(scene, 26, 0.85),
    trees: [pine],
    woods: 0.16,
    building: lighthouse,
    foreground: rocksWith(pine),
  },
  farmland: {
    distance: (scene) => hills(scene, 58, 0.85) + hills(scene, 24, 0.58, 3),
    trees: [birch],
    woods: 0.6,
    building: cottage,
    foreground: reedBed,
  },
  forest: {
    distance: (scene) =>
      hills(scene, 105, 0.88) + hills(scene, 66, 0.7, 6) + hills(scene, 26, 0.5, 14),
    trees: [spruce, spruce, pine, birch],
    woods: 1,
    building: cottage,
    foreground: (scene, x) => scene.random.pick([reedBed, rocksWith(pine)])(scene, x),
  },
  highland: {
    distance: (scene) =>
      hills(scene, 190, 0.95) +
      hills(scene, 135, 0.8) +
      hills(scene, 80, 0.64, 4) +
      hills(scene, 30, 0.48, 9),
    trees: [spruce, spruce, birch],
    woods: 1,
    building: cottage,
    foreground: (scene, x) => scene.random.pick([reedBed, rocksWith(), rocksWith(birch)])(scene, x),
  },
  mountain: {
    distance: (scene) =>
      mountains(scene, 290, 0.68) + hills(scene, 72, 0.55) + hills(scene, 22, 0.42, 4),
    trees: [birch, birch, spruce],
    woods: 0.3,
    building: cottage,
    foreground: rocksWith(),
  },
  river: {
    distance: (scene) => hills(scene, 130, 0.88) + hills(scene, 70, 0.7, 5),
    trees: [spruce, birch, spruce],
    woods: 1.1,
    building: cottage,
    foreground: rocksWith(),
  },
};

/** A river's banks close in from both sides. A lake has an island before its headland. */
function middleShores(
  scene: Scene,
  scenery: SampleWater['scenery'],
  side: number,
): Omit<Shore, 'trees'>[] {
  const { horizon, random } = scene;
  if (scenery === 'river')
    return [
      {
        x: 600 + side * 560,
        reach: 560,
        waterline: horizon + 10,
        height: 34,
        depth: 0.48,
        treeSize: 58,
        treeCount: 130,
      },
      {
        x: 600 - side * 640,
        reach: 560,
        waterline: horizon + 32,
        height: 42,
        depth: 0.28,
        treeSize: 112,
        treeCount: 90,
      },
    ];
  return [
    {
      x: 600 - side * random.between(120, 330),
      reach: random.between(80, 150),
      waterline: horizon + 18,
      height: 10,
      depth: 0.32,
      treeSize: 64,
      treeCount: 26,
    },
  ];
}

/** An SVG of what such a water might look like. It portrays no real view. */
export function landscape(
  scenery: SampleWater['scenery'],
  [light, season]: Mood,
  seed: string,
): string {
  const random = seededRandom(seed);
  const { between, chance } = random;
  const region = REGIONS[scenery];
  const side = random.pick([-1, 1]);
  const horizon = Math.round(between(385, 470));
  const scene: Scene = {
    random,
    light: LIGHTS[light],
    season,
    horizon,
    sunX: 600 - side * between(0, 230),
  };
  const wooded = (land: Omit<Shore, 'trees'>): Standing => ({
    drawing: shore(scene, {
      ...land,
      trees: region.trees,
      treeCount: land.treeCount * region.woods,
    }),
    waterline: land.waterline,
  });
  const standing = (prop: Prop, spot: Parameters<Prop>[1], waterline = spot.y): Standing => ({
    drawing: prop(scene, spot),
    waterline,
  });

  const waterline = horizon + between(58, 82);
  const reach = between(400, 500);
  const headland = {
    x: 600 + side * 570,
    reach,
    waterline,
    height: 38,
    depth: 0.08,
    treeSize: scenery === 'mountain' ? 105 : between(170, 220),
    treeCount: 64,
  };
  const building = {
    x: headland.x - side * reach * 0.68,
    y: waterline - 16,
    size: region.building === lighthouse ? 150 : 46,
    depth: 0.06,
  };
  const fisher = {
    x: 600 - side * between(-40, 130),
    y: horizon + between(150, 185),
    size: between(58, 72),
    depth: 0.03,
  };
  const things: Standing[] = [
    {
      drawing: sky(scene) + region.distance(scene) + (light === 'noon' ? '' : mist(scene)),
      waterline: horizon,
    },
    ...middleShores(scene, scenery, side).map(wooded),
    wooded(headland),
    ...(scenery === 'inland-sea' || chance(0.7)
      ? [standing(region.building, building, waterline)]
      : []),
    ...(chance(0.75) ? [standing(season === 'winter' ? iceAngler : rowingBoat, fisher)] : []),
  ];
  const [far, ...near] = things.map(({ drawing }, index) => `<g id="thing${index}">${drawing}</g>`);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${FILTERS}`,
    far,
    season === 'winter' ? ice(scene) : openWater(scene, things),
    ...near,
    scene.light.kind !== 'night' && season !== 'winter' ? birds(scene) : '',
    chance(0.8) ? region.foreground(scene, 600 - side * 540) : '',
    '</svg>',
  ].join('');
}
