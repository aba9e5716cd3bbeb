import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { Language } from '@fishing-permits/domain/languages';

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 48;
export const COLORS = { text: '#111114', secondary: '#48484F', rule: '#CFCFD6', danger: '#A3120F' };

/** PDF's own fonts stop at Western European letters. Inter has Sami, Polish, Greek and Cyrillic too. */
function interFont(weight: string): string {
  return fileURLToPath(
    import.meta.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
  );
}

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
  pdf.registerFont('regular', interFont('400Regular'));
  pdf.registerFont('bold', interFont('700Bold'));
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function contentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}
