import type { AreaIndex } from './area-index.ts';
import type { Entry, TermIndex } from './term-index.ts';

/** The areas at `positions` match a word at this cost. Matches with a lower cost are listed first. */
export interface Match {
  cost: number;
  positions: number[];
}

/** The distance between two ranks. Within it, a shorter name gets a lower cost than a longer one. */
export const RANK = 128;

const RANKS = {
  names: { exact: 0, start: 1, inside: 7, typo: 8 },
  nameWords: { exact: 2, start: 4, inside: 7, typo: 10 },
  tags: { exact: 3, start: 5, inside: 9, typo: 11 },
};
const DROPPED_LETTER_RANK = 6;
/**
 * Among matches with a typo, a name that more areas share comes first. More than this many count
 * the same.
 */
const COMMON = 8;

/** Shorter words would be found inside, or one letter from, nearly anything. */
const SHORTEST = {
  // A match inside one of a name's words is also inside the whole name, so it is found there.
  nameWords: { inside: Infinity, typo: 4 },
  names: { inside: 2, typo: 3 },
  tags: { inside: 4, typo: 4 },
};

/** A word this long is more often a whole name with a letter missing than a part of another name. */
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
    // There is one way to drop a letter and 25 ways to mistype it, so a dropped letter is the
    // likeliest typo.
    const isLikely =
      field === 'names' && term.length === word.length + 1 && word.length >= WHOLE_NAME_LETTERS;
    const firstCost = isLikely ? DROPPED_LETTER_RANK * RANK : cost;
    // One area of each name is listed first. Otherwise sixty lakes called Långsjön would hide
    // Lyngsjön.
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
