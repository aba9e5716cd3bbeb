import type { Random } from '../../server/src/demo/sample-random.ts';
import type { Light } from './lights.ts';

export const WIDTH = 1200;
export const HEIGHT = 750;

export type Season = 'summer' | 'autumn' | 'winter';
export type XY = [x: number, y: number];

export interface Scene {
  random: Random;
  light: Light;
  season: Season;
  horizon: number;
  sunX: number;
}

/** Where a thing stands. `depth` runs from 0 at the viewer's feet to 1 where it is lost in haze. */
export interface Spot {
  x: number;
  y: number;
  size: number;
  depth: number;
}

export function mix(from: string, to: string, share: number): string {
  const channel = (colour: string, at: number): number => parseInt(colour.slice(at, at + 2), 16);
  const blend = (at: number): number => channel(from, at) * (1 - share) + channel(to, at) * share;
  return `#${[1, 3, 5].map((at) => Math.round(blend(at)).toString(16).padStart(2, '0')).join('')}`;
}

/** How something of a `colour` looks in the scene's light, through `depth` of air. */
export function seen({ light }: Scene, colour: string, depth: number): string {
  return mix(mix(colour, light.shadow, light.gloom), light.haze, depth);
}

export function snow({ light }: Scene, shade = 0): string {
  return mix(light.snow, mix(light.haze, light.shadow, 0.3), shade);
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: Math.round(count) }, (_, index) => draw(index)).join('');
}

export function shape(points: XY[], fill: string, attributes = ''): string {
  const path = points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');
  return `<path d="M${path}Z" fill="${fill}" ${attributes}/>`;
}

export function oval([x, y]: XY, [rx, ry]: XY, fill: string, attributes = ''): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}" ${attributes}/>`;
}

export function stroke(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Moves a drawing that is 100 units tall and stands on its origin to `spot`. */
export function place({ x, y, size }: Spot, drawing: string, facing = 1): string {
  return `<g transform="translate(${x} ${y}) scale(${(facing * size) / 100} ${size / 100})">${drawing}</g>`;
}

/** Defines `url(#id)`: evenly spaced `colours`, from the top of a shape to its bottom. */
export function fade(id: string, colours: string[]): string {
  const stops = colours.map(
    (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** A wavy line between -1 and 1, with bumps about `wavelength` apart and finer ones on those. */
export function waves({ between }: Random, wavelength: number): (x: number) => number {
  const parts = [1, 2.1, 4.3, 9.7].map((speed) => ({ speed, phase: between(0, 7) }));
  return (x) =>
    parts.reduce(
      (sum, { speed, phase }) =>
        sum + Math.sin((x / wavelength) * speed * 2 * Math.PI + phase) / speed ** 1.35 / 1.5,
      0,
    );
}
