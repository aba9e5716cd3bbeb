/** Each lure hangs from its own origin and trails to the right. */
import { group, oval, type Point, shape, steps, stroke } from '../svg.ts';

const STEEL = '#dfe5e6';
const WEIGHT = '#9aa4a8';
const OUTLINE = { stroke: '#16242a', 'stroke-width': 1.2 };

export function place(drawing: string, [x, y]: Point, degrees = 0, scale = 1): string {
  return group({ transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})` }, drawing);
}

export function line(d: string): string {
  return stroke(d, '#fdfdf5', 1.7, { opacity: 0.92 });
}

/** The way that a lure has come. */
export function trail(d: string): string {
  return stroke(d, '#ffe9a3', 3, { 'stroke-dasharray': '1 11', opacity: 0.9 });
}

export const hook = stroke('M0 0H20c13 0 13 -16 0 -16h-7l5 3', STEEL, 2.2);
const treble = hook + group({ transform: 'scale(1 -1)' }, hook);
const eye = (at: Point): string => oval(at, [4, 4], '#ffe9a3') + oval(at, [2.2, 2.2], '#101010');
export const shot = oval([0, 0], [4.5, 4.5], WEIGHT, OUTLINE);
export const sinker = shape('M0 0C6 12 13 32 0 34C-13 32 -6 12 0 0', WEIGHT, OUTLINE);
export const baitedHook = hook + stroke('M4 2q8 -9 13 -1t12 -4t12 4t14 -2', '#d9806e', 5.5);

export const softLure =
  shape('M0 0C14 -15 52 -11 84 -2l8 -3c7 5 6 18 0 21l-8 -13C54 8 16 16 0 0', '#e6ee62', OUTLINE) +
  shape('M0 0C14 -15 52 -11 84 -2C54 -4 22 -5 0 0', '#5f8f2c');
export const jig =
  place(hook, [22, -6], 0, 1.15) +
  softLure +
  oval([2, 0], [11, 11], '#ee5a2a', OUTLINE) +
  eye([0, -2]);

export const spinner = [
  stroke('M0 0H64', STEEL, 2),
  place(
    oval([26, 0], [26, 11], '#eab94a', OUTLINE) + oval([24, -3], [17, 3], '#fff3c2'),
    [8, 0],
    -32,
  ),
  ...steps(4, (t) =>
    oval([26 + t * 30, 0], [6, 4 + t * 3], t < 0.9 ? '#c99a3a' : '#dc3a22', OUTLINE),
  ),
  place(treble, [62, 0], 0, 0.85),
].join('');

export const wobbler = [
  place(treble, [92, 0], 8, 0.65),
  place(treble, [40, 10], 55, 0.65),
  stroke('M8 6L-12 24', '#cfe6ee', 4),
  shape('M0 0C14 -20 60 -14 94 0C60 14 16 18 0 0', '#eef0ea', OUTLINE),
  shape('M0 0C14 -20 60 -14 94 0C60 -4 20 -6 0 0', '#2f6fb4'),
  stroke('M14 8q12 5 26 3', '#ee5a2a', 4),
  eye([13, -2]),
].join('');

export const balancedJig = [
  place(treble, [0, 8], 90, 0.55),
  place(hook, [30, 0], 0, 0.8),
  shape('M24 0l24 -9v18Z', '#dc3a22'),
  shape('M-34 0C-20 -13 14 -9 32 0C14 9 -20 13 -34 0', '#e6c94a', OUTLINE),
  stroke('M-10 -8v10M0 -7v9M10 -6v7', '#33501f', 3.5),
  eye([-23, -1]),
].join('');

export const float = [
  stroke('M0 -52V0', '#f0401c', 6),
  stroke('M0 -30v9', '#ffe14a', 6.2),
  stroke('M0 60v34', '#20282a', 3),
  shape('M0 -2C20 6 14 44 0 66C-14 44 -20 6 0 -2', '#e8c48a', OUTLINE),
].join('');

export const dryFly = [
  group({ transform: 'scale(1 -1)' }, hook),
  stroke('M22 -1l24 -8M22 -1l25 -3', '#4a3420', 1.2),
  stroke('M4 0H23', '#a8783a', 5),
  shape('M7 0C-4 -30 20 -36 11 0', '#fffdf0', OUTLINE),
  stroke(steps(7, (t) => `M${t * 14} -13L${14 - t * 14} 9`).join(''), '#5a3a1c', 1.1),
].join('');

export const feeder = [
  ...steps(26, (t, index) =>
    oval([t * 110 - 24, 28 + ((index * 7) % 11)], [3, 2.4], index % 4 ? '#d9b878' : '#ffd83a'),
  ),
  shape('M0 0h58v30H0Z', '#c9a468'),
  stroke(
    `M0 0h58v30H0ZM0 10h58M0 20h58${steps(6, (t) => `M${t * 58} 0v30`).join('')}`,
    '#1f3528',
    2.4,
  ),
].join('');

/** It floats at its origin and heads left, with a rod whose tip is at 190, -96. */
export const boat = [
  stroke('M52 -44Q120 -104 190 -96', '#1c2428', 3),
  shape('M14 -20c-2 -50 36 -50 34 0Z', '#ee6a2a'),
  oval([31, -68], [10, 11], '#e8b896'),
  shape('M20 -70c2 -14 20 -14 22 0l8 2H20Z', '#24384a'),
  stroke('M36 -46l20 0', '#24384a', 7),
  shape('M104 -42h22v24h-8v46l-8 -4v-42h-6Z', '#252d32'),
  shape('M-130 -36Q-20 -22 106 -24V12H-70Q-112 4 -130 -36', '#f2f0e8', OUTLINE),
  stroke('M-127 -32Q-20 -18 104 -20', '#9a3324', 6),
].join('');

/** A landing net, with its hoop around the origin. */
export const net = [
  stroke(
    steps(
      15,
      (t) =>
        `M${t * 520 - 260} 0Q${t * 600 - 300} 170 ${t * 220 - 110} ${176 + Math.sin(t * Math.PI) * 24}`,
    ).join(''),
    '#14242a',
    2,
    { opacity: 0.55 },
  ),
  stroke(
    steps(
      6,
      (t) =>
        `M${-266 + t ** 3 * 130} ${28 + t * 142}Q0 ${70 + t * 160} ${266 - t ** 3 * 130} ${28 + t * 142}`,
    ).join(''),
    '#14242a',
    2,
    { opacity: 0.55 },
  ),
  oval([0, 0], [262, 20], 'none', { stroke: '#8a5a2c', 'stroke-width': 10 }),
  stroke('M262 -2L520 -110', '#8a5a2c', 14),
].join('');

/** A sign on a post, which stands at the origin. It shows a fish and a tick. */
export const sign = [
  stroke('M0 0V-330', '#6a4a2a', 12),
  shape('M-74 -372h148v96H-74Z', '#14509c', { stroke: '#fdfdf5', 'stroke-width': 5 }),
  shape('M-58 -324q30 -30 60 -5l16 -12v34l-16 -12q-30 25 -60 -5', '#fdfdf5'),
  stroke('M30 -324l10 12l20 -26', '#fdfdf5', 7),
].join('');

/** Snow on ice over the whole lake, with a hole and a short rod at the origin. */
export const ice = [
  shape('M-960 -16H-26V38H-960ZM26 -16H960V38H26Z', '#bfe0ee'),
  shape('M-960 -24H-60q24 -22 34 4V2H-960ZM960 -24H60q-24 -22 -34 4V2H960Z', '#ffffff'),
  stroke('M-300 8l14 24l18 -10M180 6l-12 18l20 10M380 10l16 22', '#ffffff', 1.5),
  stroke('M0 -78Q-50 -84 -104 -52', '#1c2428', 3.5),
  stroke('M-104 -52L-146 -30', '#ee5a2a', 12),
  oval([-100, -42], [15, 15], '#24384a'),
  stroke('M0 -78V0', '#44545c', 1.4),
].join('');
