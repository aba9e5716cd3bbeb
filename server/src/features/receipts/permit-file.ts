import type { Language } from '@fishing-permits/domain/languages';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Context } from '../../context.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import type { Attachment } from '../../providers/mail/mail-provider.ts';
import { drawPermit, drawReceipt } from './draw-permit.ts';
import { readReceipts } from './read-receipts.ts';

/** The printable permit, followed by its receipt and credit notes. */
export function permitFile(
  { db, settings }: Context,
  license: License,
  language: Language,
): Attachment {
  const t = wordsIn(language, 'permit');
  return {
    fileName: `${t('fileName')}-${license.cardNumber}.pdf`,
    async render() {
      const receipts = await readReceipts(db, license, language);
      return renderPdf({ title: `${t('permit')} ${license.cardNumber}`, language }, (pdf) => {
        drawPermit(pdf, license, { language, isDemo: settings.mode === 'demo' });
        for (const receipt of receipts) drawReceipt(pdf, receipt);
      });
    },
  };
}
