import { LIGHTS } from './lights.ts';
import { fade, mix, oval, repeat, type Scene, seen, stroke, waves, WIDTH } from './scene.ts';

export function sky(scene: Scene): string {
  const { light, horizon } = scene;
  const weather = light.kind === 'day' ? heapedClouds : streakedClouds;
  return [
    fade('sky', light.sky),
    `<rect x="-40" width="${WIDTH + 80}" height="${horizon + 2}" fill="url(#sky)"/>`,
    light.kind === 'night' ? stars(scene) : '',
    light === LIGHTS.aurora ? aurora(scene) : sunOrMoon(scene) + weather(scene),
  ].join('');
}

function sunOrMoon({ light, horizon, sunX }: Scene): string {
  const y = horizon * (1 - light.sunHeight);
  const [radius, reach] = light.kind === 'night' ? [19, 150] : [33, 430];
  const stops = [
    [0, 0.9],
    [0.14, 0.5],
    [0.45, 0.16],
    [1, 0],
  ].map(
    ([offset, opacity]) =>
      `<stop offset="${offset}" stop-color="${light.glow}" stop-opacity="${opacity}"/>`,
  );
  return [
    `<radialGradient id="glow">${stops.join('')}</radialGradient>`,
    oval([sunX, y], [reach, reach], 'url(#glow)'),
    oval([sunX, y], [radius, radius], mix(light.glow, '#ffffff', 0.65)),
  ].join('');
}

function stars({ random: { between }, horizon }: Scene): string {
  return repeat(130, () => {
    const [height, radius] = [between(0, 1) ** 1.7, between(0.6, 1.5)];
    const opacity = `opacity="${(1 - height) * between(0.3, 0.95)}"`;
    return oval([between(0, WIDTH), height * horizon * 0.8], [radius, radius], '#ffffff', opacity);
  });
}

function aurora({ random, light, horizon }: Scene): string {
  const curtains = repeat(3, (curtain) => {
    const [hem, rays, strength] = [waves(random, 1000), waves(random, 130), waves(random, 800)];
    return repeat(WIDTH / 4, (ray) => {
      const x = ray * 4;
      const height = 170 + 45 * rays(x) - curtain * 30;
      const bottom = horizon * (0.38 + curtain * 0.12) + 85 * hem(x);
      const opacity = Math.max(0, 0.42 + 0.5 * strength(x) + 0.12 * rays(x));
      return `<rect x="${x}" y="${bottom - height}" width="4" height="${height}" fill="url(#ray)" opacity="${opacity}"/>`;
    });
  });
  const ray = [
    '#a45de800',
    '#9a6ae830',
    '#4fc8c050',
    '#4fe0b080',
    `${light.glow}c0`,
    '#c9ffd9',
    `${light.glow}00`,
  ];
  return `${fade('ray', ray)}<g filter="url(#soft)">${curtains}</g>`;
}

function heapedClouds({ random: { between }, light, horizon }: Scene): string {
  const clouds = repeat(6, (index) => {
    const size = 190 - index * 24;
    const x = ((index * 0.382 + between(0, 0.2)) % 1) * WIDTH * 1.1;
    const base = horizon * (0.34 + index * 0.085);
    const puffs = repeat(34, () => {
      const offset = between(-1, 1);
      const radius = size * between(0.09, 0.22) * (1.15 - Math.abs(offset) * 0.8);
      const lift = between(0, 0.42) * size * (1 - Math.abs(offset)) ** 1.4;
      return oval([x + offset * size, base - lift], [radius * 1.35, radius], '#ffffff');
    });
    const box = `x="${x - size * 1.3}" y="${base - size * 0.7}" width="${size * 2.6}" height="${size * 0.72}"`;
    return `<clipPath id="cloud${index}">${puffs}</clipPath><rect ${box} fill="url(#cloud)" clip-path="url(#cloud${index})" opacity="${0.95 - index * 0.07}"/>`;
  });
  return (
    fade('cloud', [light.cloud, light.cloud, light.cloud, mix(light.cloud, light.sky[1], 0.5)]) +
    clouds
  );
}

function streakedClouds({ random: { between }, light, horizon }: Scene): string {
  const banks = repeat(7, () => {
    const [x, height] = [between(0, WIDTH), between(0.12, 0.72)];
    const colour = mix(light.cloud, light.sky[1], Math.max(0, 0.55 - height));
    return repeat(7, () =>
      oval(
        [x + between(-130, 130), height * horizon + between(-16, 16)],
        [between(60, 190), between(2, 9) * (1.2 - height)],
        colour,
        `opacity="${between(0.25, 0.6)}"`,
      ),
    );
  });
  return `<g filter="url(#soft)">${banks}</g>`;
}

export function birds(scene: Scene): string {
  const { between } = scene.random;
  const [x, y] = [between(350, 800), between(110, 190)];
  return repeat(between(3, 6), (index) => {
    const [span, lift] = [between(7, 12), between(-1, 5)];
    const start = `M${x + index * 34 + between(-10, 10)} ${y + between(-28, 28)}`;
    const wings = `q${span * 0.6} -4 ${span} ${lift}q${span * 0.4} ${-lift - 4} ${span} ${-lift}`;
    return stroke(start + wings, seen(scene, '#1c2630', 0.25), 1.8);
  });
}
