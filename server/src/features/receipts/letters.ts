import { type Language, localize } from '@fishing-permits/domain/languages';
import type { Line, Receipt } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { wordsIn } from '@fishing-permits/domain/words';
import type { Settings } from '../../context.ts';
import type { Message } from '../mail/letter.ts';
import { permitLines } from './permit-lines.ts';

export interface Purchase {
  license: License;
  language: Language;
  settings: Settings;
}

function linesAsText(lines: Line[]): string {
  return lines.map(({ label, value }) => `${label}: ${value}`).join('\n');
}

function receiptAsText({ title, lines, note }: Receipt): string {
  return [title, linesAsText(lines), note].filter(Boolean).join('\n');
}

function aboutThePermit({ license, language, settings }: Purchase): Message['paragraphs'] {
  const t = wordsIn(language, 'permit');
  const { area, product } = license.snapshot;
  return [
    settings.mode === 'demo' ? t('demo') : null,
    license.status === 'revoked' ? t('revoked') : null,
    linesAsText([
      { label: t('permit'), value: `${localize(product, language).name}, ${area.name}` },
      { label: t('cardNumber'), value: license.cardNumber },
      ...permitLines(license, language),
    ]),
  ];
}

export function purchaseMessage(purchase: Purchase, receipt: Receipt | undefined): Message {
  const { license, language, settings } = purchase;
  const t = wordsIn(language, 'mail');
  const area = license.snapshot.area.name;
  return {
    subject: t('purchase.subject', { area, number: license.cardNumber }),
    paragraphs: [
      ...aboutThePermit(purchase),
      `${t('purchase.show')}\n${settings.publicUrl}/licenses/${license.id}`,
      wordsIn(language, 'permit')('carry'),
      receipt ? receiptAsText(receipt) : null,
    ],
  };
}

export function creditNoteMessage(purchase: Purchase, creditNote: Receipt): Message {
  const { license, language } = purchase;
  const t = wordsIn(language, 'mail');
  return {
    subject: t('refund.subject', { area: license.snapshot.area.name }),
    paragraphs: [t('refund.onItsWay'), receiptAsText(creditNote), ...aboutThePermit(purchase)],
  };
}
