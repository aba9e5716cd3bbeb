import { encode as encodePng } from 'fast-png';
import { encode } from 'uqr';
import { type Html, html } from './html.ts';

/** At one bit a pixel, a module is one byte wide. */
const MODULE_PIXELS = 8;

/** A bitmap, because browsers that darken pages by force recolour backgrounds and SVG. */
export function qrImage(value: string, label: string): Html {
  const { data: rows, size } = encode(value, { ecc: 'M', border: 4 });
  const lines = rows.flatMap((row) => Array.from({ length: MODULE_PIXELS }, () => row));
  const data = Uint8Array.from(lines.flat(), (isBlack) => (isBlack ? 0 : 0xff));
  const side = size * MODULE_PIXELS;
  const png = encodePng({ width: side, height: side, depth: 1, channels: 1, data });
  const source = `data:image/png;base64,${Buffer.from(png).toString('base64')}`;
  return html`<img class="qr" src="${source}" alt="${label}" width="${side}" height="${side}" />`;
}
