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
  type XY,
} from './scene.ts';

export type Tree = (scene: Scene, spot: Spot) => string;

const LEAVES = {
  summer: ['#4f8a3a', '#699f40', '#3f7a3c'],
  autumn: ['#e8a825', '#dd7f22', '#efc23c', '#c4501f'],
};

export const spruce: Tree = (scene, spot) => {
  const { between, pick } = scene.random;
  const colour = seen(scene, pick(['#17402f', '#1d4a34', '#25553a']), spot.depth);
  const tiers = Math.round(Math.min(20, 5 + spot.size / 14));
  const breadth = between(15, 21);
  const boughs = repeat(tiers, (index) => {
    const share = 1 - index / tiers;
    const [y, drop] = [-98 + share * 92, 190 / tiers];
    const reach = (): number => breadth * share * between(0.78, 1.18) + 1;
    const [left, right, top] = [-reach(), reach(), Math.max(-102, y - drop)];
    const bough: XY[] = [
      [0, top],
      [right * 0.5, y - drop * 0.35],
      [right, y],
      [right * 0.55, y - 1],
      [right * 0.4, y + 1],
      [0, y - 1],
      [left * 0.45, y + 1],
      [left * 0.6, y - 1],
      [left, y],
      [left * 0.5, y - drop * 0.35],
    ];
    const cap: XY[] = [
      [0, top],
      [right * 0.85, y - drop * 0.12],
      [0, y - drop * 0.38],
      [left * 0.85, y - drop * 0.12],
    ];
    const laden = scene.season === 'winter' ? shape(cap, snow(scene, between(0.1, 0.5))) : '';
    return shape(bough, colour) + laden;
  });
  return place(spot, stroke('M0 2V-60', colour, 2) + boughs);
};

export const pine: Tree = (scene, spot) => {
  const { between } = scene.random;
  const lean = between(-9, 9);
  const bark = seen(scene, '#6b3f26', spot.depth);
  const needles = seen(scene, '#1b4331', spot.depth);
  const lit = scene.season === 'winter' ? snow(scene, 0.2) : seen(scene, '#3f7042', spot.depth);
  const crown = repeat(9, (index) => {
    const y = -50 - index * 5.8;
    const trunkX = (lean * -y) / 100;
    const x = trunkX + (index % 2 ? 1 : -1) * between(0.6, 1) * (23 - index * 2.6);
    const tufts = (colour: string, lift: number): string =>
      repeat(Math.min(34, spot.size / 9), () => {
        const offset = between(-1, 1);
        const radius = between(1, 1.9) + 110 / spot.size;
        const at: XY = [x + offset * 8.5, y - lift - between(0, 3.4) * (1 - offset ** 2)];
        return oval(at, [radius * 1.5, radius * 0.62], colour);
      });
    return (
      stroke(`M${trunkX} ${y + 7}Q${x} ${y + 5} ${x} ${y}`, bark, 0.8) +
      tufts(lit, 1.3) +
      tufts(needles, 0)
    );
  });
  const trunk = `<path d="M-2 3Q${lean * 0.3 - 1.4} -50 ${lean} -97Q${lean * 0.3 + 1.6} -50 2 3Z" fill="${bark}"/>`;
  return place(spot, trunk + crown);
};

export const birch: Tree = (scene, spot) => {
  if (scene.season === 'winter') return spruce(scene, spot);
  const { between, pick } = scene.random;
  const leaf = pick(LEAVES[scene.season]);
  const lean = between(-6, 6);
  const foliage = (colour: string, count: number, lift: number): string =>
    repeat(count * Math.min(5, 0.4 + spot.size / 90), () => {
      const height = between(0.02, 1);
      const radius = between(0.6, 1.3) * Math.max(1.5, 5.4 - spot.size / 50);
      const x = lean * height + between(-1, 1) * 21 * Math.sin(Math.PI * height ** 0.75) ** 0.7;
      return oval(
        [x, -26 - height * 70 - lift],
        [radius, radius * 1.15],
        seen(scene, colour, spot.depth),
      );
    });
  return place(
    spot,
    foliage(mix(leaf, '#1d3320', 0.35), 60, 0) +
      stroke(
        `M0 2Q0 -40 ${lean} -80M0 -30l9 -20M0 -42l-8 -17`,
        seen(scene, '#ece8dc', spot.depth),
        1.5,
      ) +
      foliage(leaf, 46, 2) +
      foliage(mix(leaf, '#fff3a8', 0.28), 18, 5),
  );
};
