import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { type Language, localize } from '@fishing-permits/domain/languages';
import type { Line, Receipt } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';
import { drawQrCode } from '../../pdf/draw-qr-code.ts';
import { COLORS, contentWidth, MARGIN, type Pdf } from '../../pdf/render-pdf.ts';
import { permitLines } from './permit-lines.ts';

const QR_SIZE = 220;
const GAP = 16;
const LABEL_WIDTH = 170;

function drawRule(pdf: Pdf): void {
  const y = pdf.y + GAP;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + contentWidth(pdf), y)
    .lineWidth(0.5)
    .stroke(COLORS.rule);
  pdf.x = MARGIN;
  pdf.y = y + GAP;
}

function drawFacts(pdf: Pdf, lines: Line[], width: number): void {
  for (const { label, value } of lines) {
    pdf.font('regular', 9).fillColor(COLORS.secondary).text(label, { width });
    pdf.font('bold', 13).fillColor(COLORS.text).text(value, { width }).moveDown(0.6);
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
  pdf.font('regular', 12).fillColor(COLORS.secondary).text(t('permit'));
  pdf.font('bold', 28).fillColor(COLORS.text).text(area.name);
  pdf.font('regular', 15).text(localize(product, language).name);
  pdf.font('bold', 12).fillColor(COLORS.danger);
  if (license.status === 'revoked') pdf.moveDown(0.5).text(t('revoked'));
  if (isDemo) pdf.moveDown(0.5).text(t('demo'));
  drawRule(pdf);

  const { page, y: top } = pdf;
  const qrLeft = MARGIN + contentWidth(pdf) - QR_SIZE;
  const underQr = { width: QR_SIZE, align: 'center' } as const;
  drawQrCode(pdf, license.qrCode, { x: qrLeft, y: top - GAP / 2, size: QR_SIZE });
  pdf.font('regular', 9).fillColor(COLORS.secondary);
  pdf.text(t('cardNumber'), qrLeft, top + QR_SIZE - GAP / 2, underQr);
  pdf.font('bold', 22).fillColor(COLORS.text).text(formatCardNumber(license.cardNumber), underQr);
  const qrBottom = pdf.y;

  pdf.x = MARGIN;
  pdf.y = top;
  const width = qrLeft - MARGIN - GAP;
  drawFacts(pdf, permitLines(license, language), width);
  pdf.font('regular', 9).fillColor(COLORS.secondary).text(t('carry'), { width });
  if (pdf.page === page) pdf.y = Math.max(pdf.y, qrBottom);
  drawRule(pdf);

  const { rules } = localize(area, language);
  if (!rules) return;
  pdf.font('bold', 12).fillColor(COLORS.text).text(t('rules')).moveDown(0.4);
  pdf.font('regular', 10).text(rules.replaceAll('\t', ' '), { lineGap: 2 });
  drawRule(pdf);
}

/** Follows what was drawn before, but is never split between pages. */
export function drawReceipt(pdf: Pdf, { title, lines, note }: Receipt): void {
  const width = contentWidth(pdf) - LABEL_WIDTH;
  pdf.font('regular', 10);
  const heights = lines.map(({ value }) => pdf.heightOfString(value, { width }) + 2);
  if (pdf.y + heights.reduce((sum, height) => sum + height, 3 * GAP) > pdf.page.maxY())
    pdf.addPage();

  pdf.font('bold', 12).fillColor(COLORS.text).text(title, MARGIN).moveDown(0.4);
  for (const line of lines) {
    const { y } = pdf;
    pdf.font(line === lines.at(-1) ? 'bold' : 'regular', 10);
    pdf.fillColor(COLORS.secondary).text(line.label, MARGIN, y);
    pdf
      .fillColor(COLORS.text)
      .text(line.value, MARGIN + LABEL_WIDTH, y, { width })
      .moveDown(0.15);
  }
  if (note) pdf.font('regular', 9).fillColor(COLORS.secondary).text(note, MARGIN);
  pdf.moveDown();
}
