import type * as api from '@fishing-permits/domain/api/books';
import { wordsIn } from '@fishing-permits/domain/words';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { drawQrCode } from '../../pdf/draw-qr-code.ts';
import { contentWidth, renderPdf } from '../../pdf/render-pdf.ts';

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
    const bold = { centered: true, bold: true };
    const quiet = { centered: true, color: 'secondary' } as const;
    pdf.addPage();
    const fit = (contentWidth(pdf) - 4) / pdf.printedWidth(name, { ...bold, size: TITLE_POINTS });
    pdf.print(name, { ...bold, size: Math.max(20, TITLE_POINTS * Math.min(1, fit)), y: 70 });
    pdf.print(swedish('buyHere'), { ...bold, size: 30, y: 170 }).moveDown(0.2);
    pdf.print(`${english('buyHere')}\n${german('buyHere')}`, { ...quiet, size: 20 });
    drawQrCode(pdf, link, { x: (pdf.page.width - QR_SIZE) / 2, y: 280, size: QR_SIZE });
    const scan = [swedish('scan'), english('scan'), german('scan')].join(' · ');
    pdf.print(scan, { centered: true, size: 13, y: 670 }).moveDown();
    pdf.print(sellerName, { ...bold, size: 16 }).moveDown(0.4);
    pdf.print(link, { ...quiet, size: 9 });
  });
  return { fileName: `${name}.pdf`, content };
};
