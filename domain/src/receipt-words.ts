import type { Language } from './languages.ts';

const en = {
  receipt: 'Receipt',
  creditNote: 'Credit note',
  reversal: 'Reversed credit note',
  date: 'Date',
  corrects: 'Refers to receipt',
  seller: 'Seller',
  orgNumber: 'Organization number',
  vatNumber: 'VAT number',
  service: 'Fishing permit',
  net: 'Excluding VAT',
  vat: 'VAT',
  total: 'Total',
  non_profit: 'Exempt from VAT as a non-profit association (mervärdesskattelagen 4 kap. 6 §).',
  small_turnover: 'Exempt from VAT because of low turnover (mervärdesskattelagen 18 kap. 4 §).',
};

export const RECEIPT_WORDS: Record<Language, typeof en> = {
  en,
  sv: {
    receipt: 'Kvitto',
    creditNote: 'Kreditnota',
    reversal: 'Återförd kreditnota',
    date: 'Datum',
    corrects: 'Avser kvitto',
    seller: 'Säljare',
    orgNumber: 'Organisationsnummer',
    vatNumber: 'Momsregistreringsnummer',
    service: 'Fiskekort',
    net: 'Exklusive moms',
    vat: 'Moms',
    total: 'Totalt',
    non_profit: 'Momsfritt, ideell förening (mervärdesskattelagen 4 kap. 6 §).',
    small_turnover:
      'Undantaget från moms på grund av låg omsättning (mervärdesskattelagen 18 kap. 4 §).',
  },
  de: {
    receipt: 'Quittung',
    creditNote: 'Gutschrift',
    reversal: 'Stornierte Gutschrift',
    date: 'Datum',
    corrects: 'Bezieht sich auf Quittung',
    seller: 'Verkäufer',
    orgNumber: 'Organisationsnummer',
    vatNumber: 'USt-IdNr.',
    service: 'Angelkarte',
    net: 'Ohne MwSt.',
    vat: 'MwSt.',
    total: 'Gesamt',
    non_profit:
      'Als gemeinnütziger Verein von der MwSt. befreit (mervärdesskattelagen 4 kap. 6 §).',
    small_turnover:
      'Wegen geringen Umsatzes von der MwSt. befreit (mervärdesskattelagen 18 kap. 4 §).',
  },
};
