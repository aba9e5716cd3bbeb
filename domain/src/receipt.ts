import { type Language, localize } from './languages.ts';
import { formatOre, type VatRate } from './money.ts';
import type { License } from './schemas/license.ts';
import { swedishDay } from './swedish-time.ts';
import { wordsIn } from './words.ts';

/** A money row that the buyer took part in. A refund is negative, and positive if it later failed. */
export interface Movement {
  id: number;
  kind: 'sale' | 'refund';
  amountOre: number;
  vatOre: number;
  vatRate: VatRate;
  bookedAt: string;
}

export interface Line {
  label: string;
  value: string;
}

/** A receipt as the app, the mail and the PDF all show it. The total is the last line. */
export interface Receipt {
  movementId: number;
  /**
   * The card number, which on a credit note is followed by a count. A restored database gives the
   * same number.
   */
  number: string;
  title: string;
  lines: Line[];
  note: string | null;
}

/** Leaves out the lines that have no value. */
export function linesOf(pairs: [label: string, value: string | null | undefined][]): Line[] {
  return pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function kindOf({ kind, amountOre }: Movement): 'receipt' | 'creditNote' | 'reversal' {
  if (kind === 'sale') return 'receipt';
  return amountOre < 0 ? 'creditNote' : 'reversal';
}

/**
 * A simplified invoice for the sale and a credit note for each refund, with what mervärdesskattelagen
 * 17 kap. asks for: the date, the seller, the service, and the VAT or the reason that there is none.
 * `movements` are in the order that they were booked.
 */
export function receiptsOf(
  { cardNumber, snapshot }: Pick<License, 'cardNumber' | 'snapshot'>,
  movements: Movement[],
  language: Language,
): Receipt[] {
  const t = wordsIn(language, 'receipt');
  const { seller, area, product } = snapshot;

  return movements.map((movement, index) => {
    const isSale = movement.kind === 'sale';
    const number = isSale ? cardNumber : `${cardNumber}-${index}`;
    const { id, amountOre, vatOre, vatRate, bookedAt } = movement;
    const ifTaxed = (value: string): string | null => (vatRate > 0 ? value : null);
    return {
      movementId: id,
      number,
      title: `${t(`kinds.${kindOf(movement)}`)} ${number}`,
      lines: linesOf([
        [t('date'), swedishDay(bookedAt)],
        [t('corrects'), isSale ? null : cardNumber],
        [t('seller'), seller.name],
        [t('orgNumber'), seller.orgNumber],
        [t('vatNumber'), ifTaxed(`SE${seller.orgNumber.replace('-', '')}01`)],
        [t('service'), `${localize(product, language).name}, ${area.name}`],
        [t('net'), ifTaxed(formatOre(amountOre - vatOre))],
        [`${t('vat')} ${vatRate} %`, ifTaxed(formatOre(vatOre))],
        [t('total'), formatOre(amountOre)],
      ]),
      note: seller.vatExemption && t(`exemptions.${seller.vatExemption}`),
    };
  });
}
