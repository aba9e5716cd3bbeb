import { foldText } from './fold-text.ts';
import { type AreaIndex, indexAreas, type SearchableArea } from './search/area-index.ts';
import { type Match, matchWord, RANK } from './search/match-word.ts';

export type { SearchableArea };

const MIN_QUERY_LETTERS = 2;
/** Anything past these limits is ignored, which bounds the work of one query. */
const MAX_QUERY = { words: 8, letters: 120 };

/**
 * These need not match when the query has other words, as in "Lake Vänern", "gädda i Jämtlands län"
 * or "Hecht bei Krokom".
 */
const FILLER_WORDS = new Set(
  'lake river see sjon kommun lan county i in im vid near nara bei nahe'.split(' '),
);
const MISSING_FILLER_COST = 12 * RANK;

function wordsOf(query: string): string[] {
  return foldText(query.slice(0, MAX_QUERY.letters)).split(' ', MAX_QUERY.words);
}

/** Whether there is enough in a query to search for. */
export function isSearchable(query: string): boolean {
  return wordsOf(query).join('').length >= MIN_QUERY_LETTERS;
}

/**
 * Indexes `areas`, and returns a search that gives those same records, best match first. Every
 * word must match the name, municipality, county or a species. Equal matches keep their order.
 */
export function createAreaSearch<Area extends SearchableArea>(
  areas: readonly Area[],
): (query: string) => Area[] {
  const index = indexAreas(areas);

  return (query) => {
    if (!isSearchable(query)) return [];
    const costs = costsOf(index, wordsOf(query), areas.length);

    // Grouping by cost takes linear time. Sorting every lake that has pike would take longer than a
    // frame.
    const byCost = new Map<number, Area[]>();
    areas.forEach((area, position) => {
      const cost = costs[position] ?? Infinity;
      if (cost === Infinity) return;
      const equals = byCost.get(cost);
      if (equals) equals.push(area);
      else byCost.set(cost, [area]);
    });
    const groups = [...byCost]
      .sort(([a], [b]) => a - b)
      .map(([cost, equals]) => (cost === 0 ? bySpelling(equals, query) : equals));
    return ([] as Area[]).concat(...groups);
  };
}

function costsOf(index: AreaIndex, words: string[], areaCount: number): Float32Array {
  const hasOtherWords = words.some((word) => !FILLER_WORDS.has(word));
  const costs = words
    .map((word) => {
      const unmatched = hasOtherWords && FILLER_WORDS.has(word) ? MISSING_FILLER_COST : Infinity;
      return lower(new Float32Array(areaCount).fill(unmatched), matchWord(index, word));
    })
    .reduce((sums, next) => sums.map((sum, position) => sum + (next[position] ?? Infinity)));
  return words.length > 1 ? lower(costs, matchWord(index, words.join(''), ['names'])) : costs;
}

function lower(costs: Float32Array, matches: Match[]): Float32Array {
  for (const { cost, positions } of matches) {
    for (const position of positions) {
      if (cost < (costs[position] ?? 0)) costs[position] = cost;
    }
  }
  return costs;
}

/**
 * Skärsjön and Skårsjön fold alike, and Vita sjö and Vitasjö nearly. The spelling that was typed
 * comes first, then those with the same spaces, and among equals the commoner.
 */
function bySpelling<Area extends SearchableArea>(namesakes: Area[], query: string): Area[] {
  const spellingOf = (text: string): string => text.normalize('NFC').trim().toLowerCase();
  const groups = new Map<string, Area[]>();
  for (const area of namesakes) {
    const spelling = spellingOf(area.name);
    groups.set(spelling, [...(groups.get(spelling) ?? []), area]);
  }
  const likeness = (spelling: string): number =>
    Number(spelling === spellingOf(query)) + Number(foldText(spelling) === foldText(query));
  return [...groups]
    .sort(([a, ofA], [b, ofB]) => likeness(b) - likeness(a) || ofB.length - ofA.length)
    .flatMap(([, areas]) => areas);
}
