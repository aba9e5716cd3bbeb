import type { Language } from '@fishing-permits/domain/languages';
import type { Receipt } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Context } from '../../context.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import type { Attachment } from '../../providers/mail/mail-provider.ts';
import { drawPermit, drawReceipt } from './draw-permit.ts';

/** A printable page for each permit, followed by the receipts. The first permit names the file. */
export function permitFile(
  { settings }: Context,
  { licenses, receipts }: { licenses: License[]; receipts: Receipt[] },
  language: Language,
): Attachment {
  const t = wordsIn(language, 'permit');
  const cardNumber = licenses[0]?.cardNumber;
  const look = { language, isDemo: settings.mode === 'demo' };
  return {
    fileName: `${t('fileName')}-${cardNumber}.pdf`,
    render: () =>
      renderPdf({ title: `${t('permit')} ${cardNumber}`, language }, (pdf) => {
        for (const license of licenses) drawPermit(pdf, license, look);
        for (const receipt of receipts) drawReceipt(pdf, receipt);
      }),
  };
}
