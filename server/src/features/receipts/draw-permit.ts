import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { type Language, localize } from '@fishing-permits/domain/languages';
import type { Line, Receipt } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';
import { drawQrCode } from '../../pdf/draw-qr-code.ts';
import { contentWidth, MARGIN, type Pdf } from '../../pdf/render-pdf.ts';
import { permitLines } from './permit-lines.ts';

const QR_SIZE = 220;
const GAP = 16;
const LABEL_WIDTH = 170;
const RULE_COLOR = '#CFCFD6';
const SMALL = { size: 9, color: 'secondary' } as const;
const HEADING = { size: 12, bold: true };

function drawRule(pdf: Pdf): void {
  const y = pdf.y + GAP;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + contentWidth(pdf), y)
    .lineWidth(0.5)
    .stroke(RULE_COLOR);
  pdf.x = MARGIN;
  pdf.y = y + GAP;
}

function drawFacts(pdf: Pdf, lines: Line[], width: number): void {
  for (const { label, value } of lines) {
    pdf.print(label, { ...SMALL, width });
    pdf.print(value, { size: 13, bold: true, width }).moveDown(0.6);
  }
}

/** Starts a page, so that many permits can share a document. Long rules run on to further pages. */
export function drawPermit(
  pdf: Pdf,
  license: License,
  { language, isDemo }: { language: Language; isDemo: boolean },
): void {
  const t = wordsIn(language, 'permit');
  const { area, product } = license.snapshot;
  pdf.addPage();
  pdf.print(t('permit'), { size: 12, color: 'secondary' });
  pdf.print(area.name, { size: 28, bold: true });
  pdf.print(localize(product, language).name, { size: 15 });
  const warning = { ...HEADING, color: 'danger' } as const;
  if (license.status === 'revoked') pdf.moveDown(0.4).print(t('revoked'), warning);
  if (isDemo) pdf.moveDown(0.4).print(t('demo'), warning);
  drawRule(pdf);

  const { page, y: top } = pdf;
  const qrLeft = MARGIN + contentWidth(pdf) - QR_SIZE;
  const underQr = { x: qrLeft, width: QR_SIZE, centered: true };
  drawQrCode(pdf, license.qrCode, { x: qrLeft, y: top - GAP / 2, size: QR_SIZE });
  pdf.print(t('cardNumber'), { ...SMALL, ...underQr, y: top + QR_SIZE - GAP / 2 });
  pdf.print(formatCardNumber(license.cardNumber), { size: 22, bold: true, ...underQr });
  const qrBottom = pdf.y;

  pdf.x = MARGIN;
  pdf.y = top;
  const width = qrLeft - MARGIN - GAP;
  drawFacts(pdf, permitLines(license, language), width);
  pdf.print(t('carry'), { ...SMALL, width });
  if (pdf.page === page) pdf.y = Math.max(pdf.y, qrBottom);
  drawRule(pdf);

  const { rules } = localize(area, language);
  if (!rules) return;
  pdf.print(t('rules'), HEADING).moveDown(0.4);
  pdf.print(rules, { size: 10, lineGap: 2 });
  drawRule(pdf);
}

function heightOf(pdf: Pdf, lines: Line[]): number {
  const width = contentWidth(pdf) - LABEL_WIDTH;
  return lines.reduce(
    (sum, { value }) => sum + pdf.printedHeight(value, { size: 10, width }) + 2,
    0,
  );
}

function makeRoom(pdf: Pdf, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

/** Follows what was drawn before. A receipt that is longer than a page is split between sections. */
export function drawReceipt(pdf: Pdf, { title, sections, note }: Receipt): void {
  makeRoom(pdf, heightOf(pdf, sections.flat()) + (sections.length + 3) * GAP);
  pdf.print(title, { ...HEADING, x: MARGIN });
  const total = sections.at(-1)?.at(-1);
  for (const lines of sections) {
    pdf.moveDown(0.4);
    makeRoom(pdf, heightOf(pdf, lines));
    for (const line of lines) {
      const row = { size: 10, bold: line === total, y: pdf.y };
      pdf.print(line.label, { ...row, color: 'secondary', x: MARGIN });
      pdf.print(line.value, { ...row, x: MARGIN + LABEL_WIDTH }).moveDown(0.15);
    }
  }
  if (note) pdf.print(note, { ...SMALL, x: MARGIN });
  pdf.moveDown();
}
