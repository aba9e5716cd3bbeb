/** A browser draws these by itself, and the first page does without an SVG library. */
export const Svg = 'svg';
export const Path = 'path';
