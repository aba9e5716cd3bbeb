import type { AreaIndex } from './area-index.ts';
import type { Entry, TermIndex } from './term-index.ts';

/** The areas at `positions` answer a word at this cost. The lowest cost is listed first. */
export interface Match {
  cost: number;
  positions: number[];
}

/** Room between two ranks, in which a shorter name comes before a longer. */
export const RANK = 128;

const RANKS = {
  names: { exact: 0, start: 1, inside: 6, typo: 7 },
  nameWords: { exact: 2, start: 4, inside: 6, typo: 9 },
  tags: { exact: 3, start: 5, inside: 8, typo: 10 },
};

/** Shorter words would be found inside, or one letter from, nearly anything. */
const SHORTEST = {
  names: { inside: 2, typo: 3 },
  nameWords: { inside: 2, typo: 4 },
  tags: { inside: 4, typo: 4 },
};

const FIELDS = ['names', 'nameWords', 'tags'] as const;
type Field = (typeof FIELDS)[number];

function literalMatches(terms: TermIndex, field: Field, word: string): Match[] {
  const { exact, start, inside } = RANKS[field];
  const entries =
    word.length < SHORTEST[field].inside ? terms.startingWith(word) : terms.containing(word);
  return entries.map(([term, positions]) => {
    if (term === word) return { cost: exact * RANK, positions };
    const extraLetters = field === 'tags' ? 0 : Math.min(term.length - word.length, RANK - 1);
    return { cost: (term.startsWith(word) ? start : inside) * RANK + extraLetters, positions };
  });
}

function typoMatches(entries: Entry[], field: Field): Match[] {
  const cost = RANKS[field].typo * RANK;
  if (field === 'tags') return entries.map(([, positions]) => ({ cost, positions }));
  // One area of each name comes first, or sixty lakes called Långsjön would bury Lyngsjön.
  return entries.flatMap(([, positions]) => [
    { cost: cost + Math.max(0, 8 - positions.length), positions: positions.slice(0, 1) },
    { cost: cost + 9, positions },
  ]);
}

export function matchWord(
  index: AreaIndex,
  word: string,
  fields: readonly Field[] = FIELDS,
): Match[] {
  const literal = fields.flatMap((field) => literalMatches(index[field], field, word));
  // A word that spells a species or a place is no typo: "mört" does not mean Mora.
  if (index.tags.has(word)) return literal;

  const forgiving = fields.filter((field) => word.length >= SHORTEST[field].typo);
  const matches = literal.concat(
    forgiving.flatMap((field) => typoMatches(index[field].oneTypoFrom(word), field)),
  );
  if (matches.length > 0) return matches;
  return forgiving.flatMap((field) => typoMatches(index[field].startingOneTypoFrom(word), field));
}
