import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { Language } from '@fishing-permits/domain/languages';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 48;
export const COLORS = { text: '#111114', secondary: '#48484F', rule: '#CFCFD6', danger: '#A3120F' };

/** PDF's own fonts stop at Western European letters. Inter has Sami, Polish, Greek and Cyrillic too. */
async function openInter(weight: string): Promise<PDFKit.Mixins.PDFFontSource> {
  const { create } = await import('fontkit');
  const font = create(
    await readFile(
      fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`)),
    ),
  );
  // A glyph first met as a part of another is cached without its letter, and could then not be copied as text.
  if ('characterSet' in font)
    for (const letter of font.characterSet) font.glyphForCodePoint(letter);
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- pdfkit takes an opened font, which its types do not say yet
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/** Parsing them is most of the cost of a page, so all documents share them. */
let fonts: Promise<[PDFKit.Mixins.PDFFontSource, PDFKit.Mixins.PDFFontSource]> | undefined;

/** An A4 document with the fonts `regular` and `bold`. It has no page until `draw` adds one. */
export async function renderPdf(
  { title, language }: { title: string; language: Language },
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  const { default: PdfDocument } = await import('pdfkit');
  const pdf = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    lang: language,
    info: { Title: title },
  });
  const [regular, bold] = await (fonts ??= Promise.all([
    openInter('400Regular'),
    openInter('700Bold'),
  ]));
  pdf.registerFont('regular', regular).registerFont('bold', bold);
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function contentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}
