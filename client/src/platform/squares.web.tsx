import type { ReactNode } from 'react';
import type { SquaresProps } from './squares.types';

/** A canvas, because browsers that darken pages by force recolour backgrounds, SVG and icons. */
export function Squares({ rows }: SquaresProps): ReactNode {
  function draw(canvas: HTMLCanvasElement | null): void {
    // The option keeps the pixels off the graphics card, which may lose them while a phone sleeps.
    const context = canvas?.getContext('2d', { willReadFrequently: true });
    if (!context) return;
    rows.forEach((row, y) =>
      row.forEach((isBlack, x) => {
        context.fillStyle = isBlack ? 'black' : 'white';
        context.fillRect(x, y, 1, 1);
      }),
    );
  }
  return (
    <canvas
      ref={draw}
      width={rows.length}
      height={rows.length}
      style={{ width: '100%', imageRendering: 'pixelated', colorScheme: 'only light' }}
    />
  );
}
