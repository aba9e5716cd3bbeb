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
  for (const [row, cells] of data.entries()) {
    for (const [column, isDark] of cells.entries()) if (isDark) pdf.rect(column, row, 1, 1);
  }
  pdf.fill('black').restore();
}
