import { setImmediate } from 'node:timers/promises';
import type * as api from '@fishing-permits/domain/api/issuing';
import { wordsIn } from '@fishing-permits/domain/words';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { selectLicenses } from '../licenses/read-licenses.ts';
import { drawPermit } from '../receipts/draw-permit.ts';
import { inTurn } from '../uploads/heavy-work.ts';

export const printBatch: Action<typeof api.printBatch> = async (
  { db, settings },
  { params, language },
) => {
  const licenses = await selectLicenses(db)
    .innerJoin('issuedLicenses', 'licenseId', 'licenses.id')
    .where((eb) => eb.and({ orgId: params.orgId, batchId: params.id, status: 'paid' }))
    .where('email', 'is', null)
    .orderBy('holderSearch')
    .execute();
  if (licenses.length === 0) throw notFound();

  const t = wordsIn(language, 'permit');
  const content = await inTurn(() =>
    renderPdf({ title: t('permit'), language }, async (pdf) => {
      for (const license of licenses) {
        drawPermit(pdf, license, { language, isDemo: settings.mode === 'demo' });
        // Pausing between pages lets the server answer card checks meanwhile.
        await setImmediate();
      }
    }),
  );
  return { fileName: `${t('fileName')}.pdf`, content };
};
