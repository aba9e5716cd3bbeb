import { type Language, localize } from '@fishing-permits/domain/languages';
import { type Line, linesOf } from '@fishing-permits/domain/receipt';
import type { License } from '@fishing-permits/domain/schemas/license';
import { swedishDayAndTime } from '@fishing-permits/domain/swedish-time';

const en = {
  permit: 'Fishing permit',
  fileName: 'permit',
  cardNumber: 'Card number',
  holder: 'Holder',
  companions: 'Also covers',
  validFrom: 'Valid from',
  validTo: 'Valid until',
  condition: 'Only for',
  closed: 'No fishing (day/month)',
  seller: 'Issued by',
  rules: 'Rules when the permit was issued',
  carry: 'Times are Swedish. The permit is personal: show it with an ID when asked.',
  demo: 'Demo permit. It gives no right to fish, and no real money has moved.',
  revoked: 'Revoked. This permit gives no right to fish.',
};

export const PERMIT_WORDS: Record<Language, typeof en> = {
  en,
  sv: {
    permit: 'Fiskekort',
    fileName: 'fiskekort',
    cardNumber: 'Kortnummer',
    holder: 'Innehavare',
    companions: 'Gäller även',
    validFrom: 'Gäller från',
    validTo: 'Gäller till',
    condition: 'Endast för',
    closed: 'Fiskeförbud (dag/månad)',
    seller: 'Utfärdat av',
    rules: 'Regler när kortet utfärdades',
    carry: 'Tiderna är svenska. Kortet är personligt: visa det med legitimation vid kontroll.',
    demo: 'Demokort. Det ger ingen rätt att fiska, och inga riktiga pengar har dragits.',
    revoked: 'Spärrat. Kortet ger ingen rätt att fiska.',
  },
  de: {
    permit: 'Angelkarte',
    fileName: 'angelkarte',
    cardNumber: 'Kartennummer',
    holder: 'Inhaber',
    companions: 'Gilt auch für',
    validFrom: 'Gültig ab',
    validTo: 'Gültig bis',
    condition: 'Nur für',
    closed: 'Angelverbot (Tag/Monat)',
    seller: 'Ausgestellt von',
    rules: 'Regeln bei der Ausstellung',
    carry: 'Es gilt schwedische Zeit. Die Karte ist persönlich: Zeige sie mit einem Ausweis vor.',
    demo: 'Demokarte. Sie berechtigt nicht zum Angeln, und es ist kein echtes Geld geflossen.',
    revoked: 'Gesperrt. Diese Karte berechtigt nicht zum Angeln.',
  },
};

function dayAndMonth(dayOfYear: string): string {
  return `${Number(dayOfYear.slice(3))}/${Number(dayOfYear.slice(0, 2))}`;
}

/** What a permit says, in mail and on paper. */
export function permitLines(license: License, language: Language): Line[] {
  const words = PERMIT_WORDS[language];
  const product = localize(license.snapshot.product, language);
  const closed = product.closedPeriods.map(
    ({ from, to }) => `${dayAndMonth(from)}–${dayAndMonth(to)}`,
  );
  return linesOf([
    [words.holder, license.holderName],
    [words.companions, license.companions.join(', ')],
    [words.validFrom, swedishDayAndTime(license.validFrom)],
    [words.validTo, swedishDayAndTime(license.validTo)],
    [words.closed, closed.join(', ')],
    [words.condition, product.condition],
    [product.question ?? '', license.answer],
    [words.seller, license.snapshot.seller.name],
  ]);
}
