import { fade, HEIGHT, mix, oval, repeat, type Scene, snow, WIDTH } from './scene.ts';

export const FILTERS = `
  <filter id="soft" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="2.4"/></filter>
  <filter id="mist" filterUnits="userSpaceOnUse" x="0" y="0" width="${WIDTH}" height="${HEIGHT}"><feGaussianBlur stdDeviation="40 9"/></filter>
  <filter id="ripple" filterUnits="userSpaceOnUse" x="-40" y="0" width="${WIDTH + 80}" height="${HEIGHT + 40}" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="0.006 0.13" numOctaves="2"/>
    <feColorMatrix values="1 0 0 0 0  0 0 0 0 0.5  0 0 0 0 0  0 0 0 0 1"/>
    <feDisplacementMap in="SourceGraphic" scale="42" xChannelSelector="R" yChannelSelector="G"/>
    <feGaussianBlur stdDeviation="2 1.1"/>
  </filter>`;

/** Something that stands in the water, and the line that it is mirrored in. */
export interface Standing {
  drawing: string;
  waterline: number;
}

function surface({ horizon }: Scene, id: string, colours: string[]): string {
  return `${fade(id, colours)}<rect y="${horizon}" width="${WIDTH}" height="${HEIGHT - horizon}" fill="url(#${id})"/>`;
}

/** `things` are drawn elsewhere, with the ids `thing0`, `thing1` and so on. */
export function openWater(scene: Scene, things: Standing[]): string {
  const { light, horizon, sunX } = scene;
  const { between } = scene.random;
  const mirrored = things.map(
    ({ waterline }, index) =>
      `<use href="#thing${index}" transform="translate(0 ${2 * waterline}) scale(1 -1)"/>`,
  );
  const streak = (x: number, nearness: number, length: number, opacity: number): string =>
    oval(
      [x, horizon + 3 + nearness * (HEIGHT - horizon)],
      [length * (0.35 + nearness), 0.6 + nearness * 1.2],
      light.kind === 'night' ? light.snow : light.glow,
      `opacity="${opacity}"`,
    );
  const windStreaks = repeat(46, () =>
    streak(between(0, WIDTH), between(0, 1) ** 2, between(30, 130), between(0.06, 0.26)),
  );
  const glitter = repeat(light.sunHeight < 1 ? 70 : 0, () => {
    const nearness = between(0, 0.9) ** 1.6;
    const x = sunX + between(-1, 1) * between(0, 1) * (40 + nearness * 130);
    return streak(x, nearness, between(10, 42), between(0.3, 0.85) * (1 - nearness));
  });
  return [
    surface(scene, 'lake', light.sky.toReversed()),
    `<clipPath id="below"><rect y="${horizon}" width="${WIDTH}" height="${HEIGHT}"/></clipPath>`,
    `<g clip-path="url(#below)"><g filter="url(#ripple)">${mirrored.join('')}</g></g>`,
    surface(scene, 'depths', [`${light.haze}38`, `${light.deep}58`, `${light.deep}c0`]),
    windStreaks,
    glitter,
  ].join('');
}

export function ice(scene: Scene): string {
  const { light, horizon, sunX } = scene;
  const { between, pick } = scene.random;
  const drifts = repeat(70, () => {
    const nearness = between(0.1, 1) ** 2;
    const [x, y] = [between(-200, WIDTH), horizon + nearness * (HEIGHT - horizon)];
    const [length, height] = [between(120, 420) * (0.3 + nearness), 2 + nearness * between(6, 20)];
    const colour = pick([snow(scene), snow(scene, 0.62), mix(light.sky[1], light.snow, 0.35)]);
    return `<path d="M${x} ${y}q${length * 0.4} ${-height} ${length} 0q${-length * 0.5} ${-height * 0.2} ${-length} 0" fill="${colour}" opacity=".55"/>`;
  });
  return [
    surface(scene, 'ice', [
      mix(snow(scene), light.sky[3], 0.4),
      snow(scene, 0.22),
      snow(scene, 0.5),
    ]),
    oval([sunX, horizon + 70], [190, 60], light.glow, 'opacity=".14" filter="url(#mist)"'),
    drifts,
  ].join('');
}

export function mist({ random: { between }, light, horizon }: Scene): string {
  const wisps = repeat(5, () =>
    oval(
      [between(0, WIDTH), horizon - between(0, 22)],
      [between(150, 330), between(6, 14)],
      light.sky[3],
      'opacity=".55"',
    ),
  );
  return `<g filter="url(#mist)">${wisps}</g>`;
}
