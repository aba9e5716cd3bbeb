import type * as api from '@fishing-permits/domain/api/books';
import { wordsIn } from '@fishing-permits/domain/words';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { drawQrCode } from '../../pdf/draw-qr-code.ts';
import { COLORS, contentWidth, MARGIN, renderPdf } from '../../pdf/render-pdf.ts';

const QR_SIZE = 380;
const TITLE_POINTS = 60;

/**
 * The poster hangs at the boat ramp, so it has three languages, which is as many as fit. It has no
 * prices, because they change.
 */
export const printPoster: Action<typeof api.printPoster> = async ({ db, settings }, { params }) => {
  const { name, sellerName } = await db
    .selectFrom('areas')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['areas.name', 'organizations.name as sellerName'])
    .where('areas.id', '=', params.id)
    .where('orgId', '=', params.orgId)
    .executeTakeFirstOrThrow(notFound);
  const link = `${settings.publicUrl}/areas/${params.id}`;
  const swedish = wordsIn('sv', 'poster');
  const english = wordsIn('en', 'poster');
  const german = wordsIn('de', 'poster');

  const content = await renderPdf({ title: name, language: 'sv' }, (pdf) => {
    pdf.addPage().fillColor(COLORS.text).font('bold', TITLE_POINTS);
    const centered = { width: contentWidth(pdf), align: 'center' } as const;
    const fitted = Math.max(
      20,
      TITLE_POINTS * Math.min(1, (centered.width - 4) / pdf.widthOfString(name)),
    );
    pdf.fontSize(fitted).text(name, MARGIN, 70, centered);
    pdf.font('bold', 30).text(swedish('buyHere'), MARGIN, 170, centered).moveDown(0.2);
    pdf
      .font('regular', 20)
      .fillColor(COLORS.secondary)
      .text(`${english('buyHere')}\n${german('buyHere')}`, centered);
    drawQrCode(pdf, link, { x: (pdf.page.width - QR_SIZE) / 2, y: 280, size: QR_SIZE });
    pdf
      .font('regular', 13)
      .fillColor(COLORS.text)
      .text([swedish('scan'), english('scan'), german('scan')].join(' · '), MARGIN, 670, centered)
      .moveDown();
    pdf.font('bold', 16).text(sellerName, centered).moveDown(0.4);
    pdf.font('regular', 9).fillColor(COLORS.secondary).text(link, centered);
  });
  return { fileName: `${name}.pdf`, content };
};
