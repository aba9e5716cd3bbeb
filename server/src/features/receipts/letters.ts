import { type Language, localize } from '@fishing-permits/domain/languages';
import type { Line, Receipt } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { Settings } from '../../context.ts';
import type { Message } from '../mail/letter.ts';
import { PERMIT_WORDS, permitLines } from './permit-words.ts';

const en = {
  purchased: 'Your fishing permit for',
  show: 'Show it in the app, which needs no coverage, or print the attached PDF.',
  refunded: 'Refund for your fishing permit for',
  onItsWay: 'The money goes back the way you paid. It can take some days to arrive.',
};

const WORDS: Record<Language, typeof en> = {
  en,
  sv: {
    purchased: 'Ditt fiskekort för',
    show: 'Visa det i appen, som inte behöver täckning, eller skriv ut bifogad PDF.',
    refunded: 'Återbetalning av ditt fiskekort för',
    onItsWay: 'Pengarna går tillbaka samma väg som du betalade. Det kan ta några dagar.',
  },
  de: {
    purchased: 'Deine Angelkarte für',
    show: 'Zeige sie in der App, die keinen Empfang braucht, oder drucke das angehängte PDF aus.',
    refunded: 'Erstattung deiner Angelkarte für',
    onItsWay:
      'Das Geld geht auf dem Weg zurück, auf dem du bezahlt hast. Das kann einige Tage dauern.',
  },
};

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
  const words = PERMIT_WORDS[language];
  const { area, product } = license.snapshot;
  return [
    settings.mode === 'demo' ? words.demo : null,
    license.status === 'revoked' ? words.revoked : null,
    linesAsText([
      { label: words.permit, value: `${localize(product, language).name}, ${area.name}` },
      { label: words.cardNumber, value: license.cardNumber },
      ...permitLines(license, language),
    ]),
  ];
}

export function purchaseMessage(purchase: Purchase, receipt: Receipt | undefined): Message {
  const { license, language, settings } = purchase;
  return {
    subject: `${WORDS[language].purchased} ${license.snapshot.area.name}: ${license.cardNumber}`,
    paragraphs: [
      ...aboutThePermit(purchase),
      `${WORDS[language].show}\n${settings.publicUrl}/licenses/${license.id}`,
      PERMIT_WORDS[language].carry,
      receipt ? receiptAsText(receipt) : null,
    ],
  };
}

export function creditNoteMessage(purchase: Purchase, creditNote: Receipt): Message {
  const { license, language } = purchase;
  return {
    subject: `${WORDS[language].refunded} ${license.snapshot.area.name}`,
    paragraphs: [WORDS[language].onItsWay, receiptAsText(creditNote), ...aboutThePermit(purchase)],
  };
}
