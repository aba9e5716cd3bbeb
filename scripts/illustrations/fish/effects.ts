import { type Attributes, element, gradient } from '../svg.ts';

export const INK = '#17150f';
const BLURS = [0.12, 0.3, 0.7, 1.5, 3] as const;
const WHOLE_FISH = { filterUnits: 'userSpaceOnUse', x: -15, y: -55, width: 155, height: 110 };

export function filter(id: string, ...primitives: string[]): string {
  const settings = { id, ...WHOLE_FISH, 'color-interpolation-filters': 'sRGB' };
  return element('filter', settings, ...primitives);
}

export function noise(frequency: number | string, octaves: number, seed = 1): string {
  const settings = { baseFrequency: frequency, numOctaves: octaves, seed };
  return element('feTurbulence', { type: 'fractalNoise', ...settings });
}

export function blur(stdDeviation: number): string {
  return element('feGaussianBlur', { stdDeviation });
}

export function soft(radius: (typeof BLURS)[number], opacity: number): Attributes {
  return { filter: `url(#blur${BLURS.indexOf(radius)})`, opacity };
}

/** Makes edges wander and bleed, as wet paint does. */
function wet(id: string, wander: number, bleed: number): string {
  const channels = { xChannelSelector: 'R', yChannelSelector: 'G' };
  const displace = element('feDisplacementMap', {
    in: 'SourceGraphic',
    scale: wander,
    ...channels,
  });
  return filter(id, noise(0.55, 3), displace, blur(bleed));
}

/** Black or white specks of pigment. */
function grain(id: string, frequency: number, shade: 0 | 1): string {
  const values = `0 0 0 0 ${shade} 0 0 0 0 ${shade} 0 0 0 0 ${shade} 0 0 0 3 -1.4`;
  return filter(id, noise(frequency, 4, 3 + shade), element('feColorMatrix', { values }));
}

export const EFFECTS = [
  ...BLURS.map((radius, index) => filter(`blur${index}`, blur(radius))),
  wet('wet', 3.4, 0.38),
  wet('damp', 1.1, 0.11),
  grain('specks', 2.2, 0),
  grain('clouds', 0.22, 0),
  grain('glints', 1.1, 1),
  gradient('linear', { id: 'scale' }, [
    [0, INK, 0.75],
    [0.42, INK, 0.08],
    [0.6, '#fffbe8', 0.12],
    [0.88, '#fffbe8', 0.55],
    [1, '#fffbe8', 0.2],
  ]),
].join('');
