import { type Language, localize } from '@fishing-permits/domain/languages';
import type { Line, Receipt } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Settings } from '../../context.ts';
import type { Message } from '../mail/letter.ts';
import { permitLines } from './permit-lines.ts';

export interface Purchase {
  licenses: License[];
  language: Language;
  settings: Settings;
}

function linesAsText(lines: Line[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

function receiptAsText({ title, sections, note }: Receipt): Message['paragraphs'] {
  return [title, ...sections.map(linesAsText), note];
}

function areasOf(licenses: License[]): string {
  return [...new Set(licenses.map(({ snapshot }) => snapshot.area.name))].join(', ');
}

function aboutThePermits({ licenses, language, settings }: Purchase): Message['paragraphs'] {
  const t = wordsIn(language, 'permit');
  const permits = licenses.flatMap((license) => {
    const { area, product } = license.snapshot;
    const isRevoked = license.status === 'revoked';
    const facts = linesAsText([
      { label: t('permit'), value: `${localize(product, language).name}, ${area.name}` },
      { label: t('cardNumber'), value: license.cardNumber },
      ...permitLines(license, language),
    ]);
    return [[facts, isRevoked ? t('revoked') : license.passUrl].filter(Boolean).join('\n')];
  });
  return [settings.mode === 'demo' ? t('demo') : null, ...permits];
}

export function purchaseMessage(purchase: Purchase, receipt: Receipt | undefined): Message {
  const { licenses, language } = purchase;
  const t = wordsIn(language, 'mail');
  const count = licenses.length;
  const number = licenses[0]?.cardNumber ?? '';
  return {
    subject: t('purchase.subject', { count, area: areasOf(licenses), number }),
    paragraphs: [
      t('purchase.show', { count }),
      ...aboutThePermits(purchase),
      wordsIn(language, 'permit')('carry'),
      ...(receipt ? receiptAsText(receipt) : []),
    ],
  };
}

/** `purchase` holds only the licenses that were refunded. */
export function creditNoteMessage(purchase: Purchase, creditNote: Receipt): Message {
  const t = wordsIn(purchase.language, 'mail');
  return {
    subject: t('refund.subject', { area: areasOf(purchase.licenses) }),
    paragraphs: [t('refund.onItsWay'), ...receiptAsText(creditNote), ...aboutThePermits(purchase)],
  };
}
