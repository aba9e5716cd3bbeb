import type { Font } from 'fontkit';
import PdfDocument from 'pdfkit';
import { createFontPicker, INTER } from './fonts.ts';
import { type Run, typeset } from './typeset.ts';

const COLORS = { text: '#111114', secondary: '#48484F', danger: '#A3120F' };

interface TextStyle {
  size: number;
  bold?: boolean;
  color?: keyof typeof COLORS;
  /** The text starts where the last one ended, unless these say otherwise. */
  x?: number;
  y?: number;
  /** To the right margin by default. */
  width?: number;
  centered?: boolean;
  lineGap?: number;
}

/** In font sizes. Other scripts reach further up and down than Inter does. */
const LATIN_LINE = { height: 1.21, baseline: 0.97 };
const TALL_LINE = { height: 1.55, baseline: 1.1 };

/** Draw all text with `print`. pdfkit's own `text` shows most of the world's scripts as boxes. */
export class Document extends PdfDocument {
  readonly #pickFonts = createFontPicker();
  readonly #fontNames = new Map<Font, string>();

  /** Wraps the text, goes on to new pages as needed, and leaves the position below it. */
  print(text: string, style: TextStyle): this {
    const { size, color = 'text', x = this.x, centered, lineGap = 0 } = style;
    const width = style.width ?? this.page.width - this.page.margins.right - x;
    let { y = this.y } = style;
    for (const runs of this.#typeset(text, style, width)) {
      const line = lineOf(runs);
      if (y + line.height * size > this.page.maxY()) y = this.addPage().y;
      let left = centered ? x + (width - this.#widthOf(runs, size)) / 2 : x;
      for (const run of runs) {
        this.#use(run.font, size)
          .fillColor(COLORS[color])
          .text(run.text, left, y + line.baseline * size, {
            lineBreak: false,
            baseline: 'alphabetic',
          });
        left += this.#widthOf([run], size);
      }
      y += line.height * size + lineGap;
    }
    [this.x, this.y] = [x, y];
    // `moveDown` counts in lines of the current font.
    return this.#use(INTER.regular, size);
  }

  printedHeight(text: string, style: TextStyle & { width: number }): number {
    return this.#typeset(text, style, style.width).reduce(
      (sum, runs) => sum + lineOf(runs).height * style.size + (style.lineGap ?? 0),
      0,
    );
  }

  /** On one line. */
  printedWidth(text: string, style: TextStyle): number {
    return this.#widthOf(this.#typeset(text, style, Infinity).flat(), style.size);
  }

  #typeset(text: string, { size, bold = false }: TextStyle, width: number): Run[][] {
    const fontFor = this.#pickFonts(text, bold);
    return typeset(text, { fontFor, width, widthOf: (runs) => this.#widthOf(runs, size) });
  }

  #widthOf(runs: Run[], size: number): number {
    return runs.reduce((sum, { font, text }) => sum + this.#use(font, size).widthOfString(text), 0);
  }

  #use(font: Font, size: number): this {
    const name = this.#fontNames.get(font) ?? `font-${this.#fontNames.size}`;
    this.#fontNames.set(font, name);
    // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- pdfkit takes an opened font, which its types do not say yet
    return this.registerFont(name, font as unknown as PDFKit.Mixins.PDFFontSource).font(name, size);
  }
}

function lineOf(runs: Run[]): typeof LATIN_LINE {
  return runs.every(({ font }) => Object.values(INTER).includes(font)) ? LATIN_LINE : TALL_LINE;
}
