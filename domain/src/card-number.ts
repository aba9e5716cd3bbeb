/** Nine digits, never starting with 0, so that spreadsheets keep them whole. */
export const CARD_NUMBERS = { lowest: 100_000_000, highest: 999_999_999 };

export function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/\B(?=(\d{3})+$)/g, ' ');
}

/** A number however it is spaced, or null when the text is not nine digits. */
export function readCardNumber(typed: string): string | null {
  const digits = typed.normalize('NFKC').replace(/[\s.,\-\u2010-\u2015\p{Cf}]/gu, '');
  return /^\d{9}$/.test(digits) ? digits : null;
}
