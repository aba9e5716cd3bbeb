import { expect, test } from 'vitest';
import { palettes, tones } from './tokens.ts';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const grounds = ['background', 'sheet', 'surface', 'fill'];
const on = (colors, backs, least) =>
  colors.flatMap((color) => backs.map((ground) => [color, ground, least]));

const pairs = [
  ...on(['text', 'secondaryText'], grounds, 7),
  ...on(['accent', 'valid', 'warning', 'danger'], grounds, 4.5),
  ...on(['outline'], ['background', 'surface'], 3),
  ...Object.values(tones).flatMap(({ color, ground }) => [
    [color, ground, 4.5],
    ['text', ground, 7],
    ['accent', ground, 4.5],
  ]),
  ['onAccent', 'accent', 7],
  ['onValid', 'valid', 7],
  ['onWarningFill', 'warningFill', 7],
  ['onDanger', 'danger', 7],
];

test.each(['light', 'dark'])('the %s colours can be read in sunlight', (scheme) => {
  const colors = palettes[scheme];
  const tooFaint = pairs.filter(
    ([color, ground, least]) => contrast(colors[color], colors[ground]) < least,
  );
  expect(tooFaint).toEqual([]);
});
