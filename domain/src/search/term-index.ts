import SearchableMap from 'minisearch/SearchableMap';

/** A folded term, and the positions of the records that have it. */
export type Entry = [term: string, positions: number[]];

/** The distinct terms of one field, in MiniSearch's radix tree. */
export interface TermIndex {
  has: (word: string) => boolean;
  containing: (word: string) => Entry[];
  startingWith: (word: string) => Entry[];
  /** Terms that are one wrong, missing, extra or swapped letter away. */
  oneTypoFrom: (word: string) => Entry[];
  /** Terms that begin one typo away from a word that is still being typed. */
  startingOneTypoFrom: (word: string) => Entry[];
}

export function createTermIndex(positionsByTerm: ReadonlyMap<string, number[]>): TermIndex {
  const entries = [...positionsByTerm];
  const tree: SearchableMap<number[]> = SearchableMap.from(entries);
  const startingWith = (word: string): Entry[] => [...tree.atPrefix(word)];

  return {
    has: (word) => positionsByTerm.has(word),
    containing: (word) => entries.filter((entry) => entry[0].includes(word)),
    startingWith,
    oneTypoFrom: (word) =>
      // The tree counts a swap as two edits. Allowing any two edits would match far too much, so
      // swaps are tried apart.
      [...tree.fuzzyGet(word, 1).keys(), ...swapsOf(word)].flatMap((term): Entry[] => {
        const positions = positionsByTerm.get(term);
        return positions && term !== word ? [[term, positions]] : [];
      }),
    startingOneTypoFrom: (word) => entries.filter((entry) => startsOneTypoFrom(entry[0], word)),
  };
}

function swapAt(word: string, at: number): string {
  return word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);
}

function swapsOf(word: string): string[] {
  return Array.from({ length: word.length - 1 }, (_, at) => swapAt(word, at));
}

function startsOneTypoFrom(term: string, word: string): boolean {
  // The first letter is assumed to be right, which rules out nearly every term at once.
  if (term[0] !== word[0]) return false;
  let at = 1;
  while (at < word.length && term[at] === word[at]) at += 1;
  const rest = word.slice(at + 1);
  return (
    term.startsWith(rest, at + 1) ||
    term.startsWith(rest, at) ||
    term.startsWith(word.slice(at), at + 1) ||
    term.startsWith(swapAt(word, at))
  );
}
