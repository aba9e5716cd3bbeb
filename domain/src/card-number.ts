/** A card number has nine digits. It never starts with 0, which a spreadsheet would drop. */
export const CARD_NUMBERS = { lowest: 100_000_000, highest: 999_999_999 };

export function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/\B(?=(\d{3})+$)/g, ' ');
}

/** Reads nine digits, however they are spaced. Gives null for any other text. */
export function readCardNumber(typed: string): string | null {
  const digits = typed.normalize('NFKC').replace(/[\s.,\-\u2010-\u2015\p{Cf}]/gu, '');
  return /^\d{9}$/.test(digits) ? digits : null;
}
