import { encode } from 'uqr';
import type { Pdf } from './render-pdf.ts';

/** As one filled path, so that it is sharp at any size and has no seams. `size` includes the margin. */
export function drawQrCode(
  pdf: Pdf,
  text: string,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const { data, size: modules } = encode(text, { ecc: 'M', border: 4 });
  pdf
    .save()
    .translate(x, y)
    .scale(size / modules);
  pdf.rect(0, 0, modules, modules).fill('white');
  // PDF's own rectangle operators, added at once: thousands of `rect` calls take ten times as long.
  const squares = data.flatMap((cells, row) =>
    cells.flatMap((isDark, column) => (isDark ? `${column} ${row} 1 1 re` : [])),
  );
  pdf.addContent(squares.join('\n'));
  pdf.fill('black').restore();
}
