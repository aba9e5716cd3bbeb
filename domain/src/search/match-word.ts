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
  names: { exact: 0, start: 1, inside: 7, typo: 8 },
  nameWords: { exact: 2, start: 4, inside: 7, typo: 10 },
  tags: { exact: 3, start: 5, inside: 9, typo: 11 },
};
const DROPPED_LETTER_RANK = 6;
/** Among typos a commoner name comes first, up to this many namesakes. */
const COMMON = 8;

/** Shorter words would be found inside, or one letter from, nearly anything. */
const SHORTEST = {
  // The inside of a name's word is the inside of the name, and is found there.
  nameWords: { inside: Infinity, typo: 4 },
  names: { inside: 2, typo: 3 },
  tags: { inside: 4, typo: 4 },
};

/** From this length, a word is more often a whole name less a letter than the inside of another. */
const WHOLE_NAME_LETTERS = 6;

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

function typoMatches(entries: Entry[], field: Field, word: string): Match[] {
  const cost = RANKS[field].typo * RANK;
  if (field === 'tags') return entries.map(([, positions]) => ({ cost, positions }));

  return entries.flatMap(([term, positions]) => {
    // A letter can be dropped in one way and mistyped in 25, so a dropped one explains most.
    const isLikely =
      field === 'names' && term.length === word.length + 1 && word.length >= WHOLE_NAME_LETTERS;
    const firstCost = isLikely ? DROPPED_LETTER_RANK * RANK : cost;
    // One area of each name comes first, or sixty lakes called Långsjön would bury Lyngsjön.
    return [
      {
        cost: firstCost + Math.max(0, COMMON - positions.length),
        positions: positions.slice(0, 1),
      },
      { cost: cost + COMMON, positions },
    ];
  });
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
    forgiving.flatMap((field) => typoMatches(index[field].oneTypoFrom(word), field, word)),
  );
  if (matches.length > 0) return matches;
  return forgiving.flatMap((field) =>
    typoMatches(index[field].startingOneTypoFrom(word), field, word),
  );
}
