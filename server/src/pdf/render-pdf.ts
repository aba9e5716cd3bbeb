import { buffer } from 'node:stream/consumers';
import type { Language } from '@fishing-permits/domain/languages';
import type { Document } from './document.ts';

export type Pdf = Document;

export const MARGIN = 48;

/** An A4 document. It has no page until `draw` adds one. */
export async function renderPdf(
  { title, language }: { title: string; language: Language },
  draw: (pdf: Pdf) => void | Promise<void>,
): Promise<Buffer> {
  // Loaded here, so that a server that prints nothing holds neither pdfkit nor a font.
  const { Document } = await import('./document.ts');
  const pdf = new Document({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    lang: language,
    info: { Title: title },
  });
  await draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function contentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}
