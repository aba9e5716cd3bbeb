import { type Language, localize } from './languages.ts';
import { formatOre, totalOre } from './money.ts';
import { periodWords } from './period-words.ts';
import type { License } from './schemas/license.ts';
import type { Movement, Sale } from './schemas/sale.ts';
import { swedishDay } from './swedish-time.ts';
import { wordsIn } from './words.ts';

export interface Line {
  label: string;
  value: string;
}

/** A receipt or a credit note, as the app, the mail and the PDF all show it. */
export interface Receipt {
  /** The id of its first money row. */
  movementId: number;
  /** A credit note has the number of its receipt, followed by a count. */
  number: string;
  title: string;
  /** First the parties, then one section for each license, and last the sums, ending in the total. */
  sections: Line[][];
  note: string | null;
}

type Sold = License & { sale: Sale };

/** Leaves out the lines that have no value. */
export function linesOf(pairs: [label: string, value: string | null | undefined][]): Line[] {
  return pairs.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function kindOf({ kind, amountOre }: Movement): 'receipt' | 'creditNote' | 'reversal' {
  if (kind === 'sale') return 'receipt';
  return amountOre < 0 ? 'creditNote' : 'reversal';
}

/** The first row of the sale and of each refund, in the order that they were booked. */
function firstMovements(licenses: Sold[]): Movement[] {
  const all = licenses.flatMap(({ sale }) => sale.movements).sort((a, b) => a.id - b.id);
  return all.filter((row) => row === all.find(({ reference }) => reference === row.reference));
}

function receiptFor(
  licenses: [Sold, ...Sold[]],
  first: Movement,
  index: number,
  language: Language,
): Receipt {
  const t = wordsIn(language, 'receipt');
  const { sale, snapshot } = licenses[0];
  const { seller } = snapshot;
  const isSale = first.kind === 'sale';
  const number = isSale ? sale.receiptNumber : `${sale.receiptNumber}-${index}`;
  const rowsOf = (license: Sold): Movement[] =>
    license.sale.movements.filter(({ reference }) => reference === first.reference);
  // A free permit has no money row, but it belongs on the receipt.
  const items = licenses.filter((license) => isSale || rowsOf(license).length > 0);
  const rows = items.flatMap(rowsOf);
  const vatOre = rows.reduce((sum, row) => sum + row.vatOre, 0);
  const ifTaxed = (value: string): string | null => (first.vatRate > 0 ? value : null);

  const parties = linesOf([
    [t('date'), swedishDay(first.bookedAt)],
    [t('corrects'), isSale ? null : sale.receiptNumber],
    [t('seller'), seller.name],
    [t('orgNumber'), seller.orgNumber],
    [t('vatNumber'), ifTaxed(`SE${seller.orgNumber.replace('-', '')}01`)],
    [t('buyer'), sale.buyerName],
    [t('paidWith'), isSale && sale.paidWith ? t(`methods.${sale.paidWith}`) : null],
  ]);
  const services = items.map((license) => {
    const { product, area } = license.snapshot;
    return linesOf([
      [t('service'), `${localize(product, language).name}, ${area.name}`],
      [t('holder'), license.holderName],
      [t('period'), periodWords(license, language).whole],
      [t('amount'), items.length > 1 ? formatOre(totalOre(rowsOf(license))) : null],
    ]);
  });
  const sums = linesOf([
    [t('net'), ifTaxed(formatOre(totalOre(rows) - vatOre))],
    [`${t('vat')} ${first.vatRate} %`, ifTaxed(formatOre(vatOre))],
    [t('total'), formatOre(totalOre(rows))],
  ]);
  return {
    movementId: first.id,
    number,
    title: `${t(`kinds.${kindOf(first)}`)} ${number}`,
    sections: [parties, ...services, sums],
    note: seller.vatExemption && t(`exemptions.${seller.vatExemption}`),
  };
}

/**
 * One receipt for all the licenses of an order, and a credit note for each refund. They hold what
 * mervärdesskattelagen 17 kap. asks of a simplified invoice. An order that cost nothing has none.
 */
export function receiptsOf(licenses: License[], language: Language): Receipt[] {
  const [head, ...rest] = licenses
    .filter((license): license is Sold => Boolean(license.sale))
    .sort((a, b) => a.sale.line - b.sale.line);
  if (!head) return [];
  return firstMovements([head, ...rest]).map((first, index) =>
    receiptFor([head, ...rest], first, index, language),
  );
}
