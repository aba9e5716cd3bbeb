import { add, type Dinero, dinero, SEK, subtract, toDecimal, toSnapshot } from 'dinero.js';

/** The least that a card can be charged. A price is 0 or at least this. */
export const MIN_PRICE_ORE = 300;
export const MAX_PRICE_ORE = 5_000_000;
/** The most that one payment can hold. */
export const MAX_ORDER_ORE = 99_999_999;

export const VAT_RATES = [0, 6, 25] as const;
export type VatRate = (typeof VAT_RATES)[number];

function money(amountOre: number): Dinero<number> {
  return dinero({ amount: amountOre, currency: SEK });
}

export function totalOre(rows: readonly { amountOre: number }[]): number {
  return toSnapshot(rows.reduce((sum, row) => add(sum, money(row.amountOre)), money(0))).amount;
}

export function totalPaidOre(licenses: readonly { pricePaidOre: number }[]): number {
  return totalOre(licenses.map(({ pricePaidOre }) => ({ amountOre: pricePaidOre })));
}

/** What was paid for a license and has not been given back. */
export function unrefundedOre(license: { pricePaidOre: number; refundedOre: number }): number {
  return toSnapshot(subtract(money(license.pricePaidOre), money(license.refundedOre))).amount;
}

/** "125.00", as files and services want it. */
export function oreToDecimal(amountOre: number): string {
  return toDecimal(money(amountOre));
}

/** "1 250,00 kr", in every language. */
export function formatOre(amountOre: number): string {
  const decimal = oreToDecimal(amountOre).replace('.', ',');
  return `${decimal.replace(/\B(?=(\d{3})+,)/g, '\u00a0')} kr`;
}

/** The VAT inside a price that includes it, to the nearest öre. A refund mirrors its sale. */
export function includedVatOre(amountOre: number, vatRate: VatRate): number {
  const vatOre = Math.round((Math.abs(amountOre) * vatRate) / (100 + vatRate));
  return amountOre < 0 ? 0 - vatOre : vatOre;
}
