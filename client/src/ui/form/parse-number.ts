/**
 * Reads a number as people type one: "1 250,50", "1250.5", "125 kr" or "125:-". Gives null for
 * nothing. Whatever else is NaN, which the schema refuses, so that "1.250,50" is never guessed at.
 */
export function parseNumber(text: string): number | null {
  const bare = text.replace(/\s/g, '').replace(/(kr|:-)$/i, '');
  if (bare === '') return null;
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(bare) ? Number(bare.replace(',', '.')) : NaN;
}

/** Kronor as öre. A third decimal is refused, since "1.250" may have meant a thousand and more. */
export function parseOre(text: string): number | null {
  const kronor = parseNumber(text);
  if (kronor === null) return null;
  return /[.,]\d{3}/.test(text) ? NaN : Math.round(kronor * 100);
}
