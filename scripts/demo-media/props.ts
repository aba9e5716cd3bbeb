import {
  mix,
  oval,
  place,
  repeat,
  type Scene,
  seen,
  shape,
  snow,
  type Spot,
  stroke,
} from './scene.ts';

export type Prop = (scene: Scene, spot: Spot) => string;

function painter(scene: Scene, { depth }: Spot): (path: string, colour: string) => string {
  return (path, colour) => `<path d="${path}" fill="${seen(scene, colour, depth)}"/>`;
}

/** Falu red with white corners. The windows are lit when the day is not. */
export const cottage: Prop = (scene, spot) => {
  const paint = painter(scene, spot);
  const red = mix(seen(scene, '#b0301f', spot.depth), '#a32e1e', 0.3);
  const trim = mix(seen(scene, '#f6f1e6', spot.depth), '#f6f1e6', 0.2);
  const glass = scene.light.kind === 'day' ? '#2c4257' : '#ffd27a';
  const roof = scene.season === 'winter' ? snow(scene) : seen(scene, '#3d3a3e', spot.depth);
  const windows = [-54, 4, 46].map(
    (x) =>
      `<rect x="${x}" y="-40" width="20" height="22" fill="${glass}" stroke="${trim}" stroke-width="3"/>`,
  );
  return place(
    spot,
    paint('M-80 0h164v12h-164zM18 -108h13v30h-13z', '#5b5552') +
      shape(
        [
          [-78, 0],
          [-78, -52],
          [-44, -90],
          [-10, -52],
          [82, -52],
          [82, 0],
        ],
        red,
      ) +
      shape(
        [
          [-10, 0],
          [-10, -52],
          [82, -52],
          [82, 0],
        ],
        '#000000',
        'opacity=".16"',
      ) +
      shape(
        [
          [-44, -93],
          [52, -93],
          [90, -49],
          [-6, -49],
        ],
        roof,
      ) +
      stroke('M-77 0V-52M-10 0V-50M81 0V-48M-83 -47L-44 -92L-6 -49', trim, 4) +
      windows.join(''),
  );
};

export const lighthouse: Prop = (scene, spot) => {
  const paint = painter(scene, spot);
  const white = mix(seen(scene, '#fbf7ee', spot.depth), '#fbf7ee', 0.35);
  const beam =
    scene.light.kind === 'day'
      ? ''
      : oval([0, -83], [17, 17], '#ffe3a0', 'opacity=".6" filter="url(#soft)"');
  return place(
    spot,
    shape(
      [
        [-13, 4],
        [-8, -75],
        [8, -75],
        [13, 4],
      ],
      white,
    ) +
      paint('M-11 -28L-9.8 -47H9.8L11 -28ZM-9 -89L0 -100L9 -89Z', '#c2321f') +
      shape(
        [
          [4, 4],
          [3, -75],
          [8, -75],
          [13, 4],
        ],
        '#000000',
        'opacity=".15"',
      ) +
      beam +
      shape(
        [
          [-6, -77],
          [-6, -89],
          [6, -89],
          [6, -77],
        ],
        '#ffe9ad',
      ) +
      paint('M-12 -78h24v4h-24zM-0.7 -89h1.4v12h-1.4zM-3 4v-13h5v13zM-2 -64h3v6h-3z', '#2b2d33'),
  );
};

function angler(scene: Scene, spot: Spot, rod: string): string {
  const paint = painter(scene, spot);
  const jacket = mix(
    seen(scene, scene.random.pick(['#e2a21f', '#cf4426']), spot.depth),
    '#b8541f',
    0.12,
  );
  return [
    stroke('M-3 -27L19 -28L22 -4', seen(scene, '#27303c', spot.depth), 11),
    `<path d="M-15 -22Q-17 -58 -3 -64Q10 -64 11 -46L10 -24Z" fill="${jacket}"/>`,
    stroke('M0 -55L12 -42L27 -46', mix(jacket, '#000000', 0.15), 7.5),
    oval([1, -71], [7, 8], seen(scene, '#dca886', spot.depth)),
    paint('M-12 -72L-7 -75Q-6 -84 1 -84Q8 -84 9 -76L15 -74Z', '#31402f'),
    stroke(rod, seen(scene, '#1a1c20', spot.depth), 1.5),
  ].join('');
}

export const rowingBoat: Prop = (scene, spot) => {
  const paint = painter(scene, spot);
  const hull = scene.random.pick(['#f1ece0', '#9a5a2b', '#2e6a58']);
  return place(
    spot,
    angler(scene, spot, 'M18 -40Q80 -112 150 -116') +
      stroke('M150 -116Q160 -50 184 0', `${scene.light.glow}90`, 0.8) +
      paint('M-104 -33Q-20 -17 78 -26L70 0H-78Q-97 -10 -104 -33Z', hull) +
      stroke('M-98 -21Q-20 -9 74 -17M-89 -10Q-20 -3 72 -8', '#00000030', 1.2) +
      stroke('M-104 -33Q-20 -17 78 -26M-18 -25L-62 1', seen(scene, '#5a3520', spot.depth), 3.4),
    spot.x > 600 ? -1 : 1,
  );
};

export const iceAngler: Prop = (scene, spot) =>
  place(
    spot,
    oval([10, 0], [84, 6], snow(scene, 0.5)) +
      oval([58, 0], [12, 3], scene.light.deep) +
      painter(scene, spot)('M-17 -23h25v23h-25z', '#7a4b2a') +
      angler(scene, spot, 'M24 -45L58 -50') +
      stroke('M58 -50V0', scene.light.shadow, 0.5) +
      stroke(
        'M-52 0V-52h-9v-14h9v-8M-57 -6l10 -5l-10 -5l10 -5l-10 -5l10 -5',
        seen(scene, '#1f5fa8', spot.depth),
        2.4,
      ),
    spot.x > 600 ? -1 : 1,
  );

export const reeds: Prop = (scene, { x, y, size, depth }) => {
  const { between, pick, chance } = scene.random;
  const colours =
    scene.season === 'summer'
      ? ['#33602f', '#567f35', '#1f4429']
      : ['#a67c36', '#7b5a2a', '#c9a04e'];
  return repeat(80, () => {
    const offset = between(-1, 1) * between(0.3, 1);
    const [foot, height] = [
      x + offset * size,
      size * between(0.45, 1) * (1 - 0.6 * Math.abs(offset)),
    ];
    const [tipX, tipY] = [foot + between(-0.1, 0.24) * height, y - height];
    const colour = seen(scene, pick(colours), depth);
    const blade = `<path d="M${foot - 2.4} ${y}Q${foot} ${y - height * 0.6} ${tipX} ${tipY}Q${foot + 3} ${y - height * 0.6} ${foot + 2.4} ${y}Z" fill="${colour}"/>`;
    const head = `M${tipX} ${tipY + 3}l${(foot - tipX) * 0.22} ${height * 0.09}`;
    return blade + (chance(0.2) ? stroke(head, seen(scene, '#4a2d1a', depth), 6) : '');
  });
};

export const waterLilies: Prop = (scene, { x, y, size, depth }) => {
  const { between, pick, chance } = scene.random;
  return repeat(16, (index) => {
    const [padX, padY, radius] = [x + between(-1, 1) * size, y + index * 5, 15 + index * 0.9];
    const pad = `<path d="M${padX} ${padY}l${radius} -1a${radius} ${radius * 0.27} 0 1 0 -3 4z" fill="${seen(scene, pick(['#4c8a45', '#6aa04c', '#3a7340']), depth)}"/>`;
    const flower = `<path d="M${padX - 4} ${padY}l-8 -7l7 1l-1 -7l4 4l2 -7l2 7l4 -4l-1 7l7 -1l-8 7z" fill="${snow(scene)}"/>`;
    return pad + (chance(0.2) ? flower : '');
  });
};
