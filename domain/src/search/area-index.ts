import { foldText } from '../fold-text.ts';
import { createTermIndex, type TermIndex } from './term-index.ts';

export interface SearchableArea {
  id: string;
  name: string;
  municipality: string;
  county?: string;
  /** The names of its species in every language that search should know. */
  speciesNames: readonly string[];
}

export interface AreaIndex {
  /** Whole names without their spaces, so that "Stor sjön" and "Storsjön" are one. */
  names: TermIndex;
  /** The words of names that have several. */
  nameWords: TermIndex;
  /** The words of municipalities, counties and species. */
  tags: TermIndex;
}

function append(lists: Map<string, number[]>, key: string, position: number): void {
  const list = lists.get(key);
  if (list) list.push(position);
  else lists.set(key, [position]);
}

function appendAll(lists: Map<string, number[]>, key: string, positions: number[]): void {
  lists.set(key, lists.get(key)?.concat(positions) ?? positions);
}

export function indexAreas(areas: readonly SearchableArea[]): AreaIndex {
  // Thousands of areas share a few hundred tags, so they are grouped first and folded once each.
  const byName = new Map<string, number[]>();
  const byTag = new Map<string, number[]>();
  areas.forEach(({ name, municipality, county, speciesNames }, position) => {
    append(byName, name, position);
    append(byTag, municipality, position);
    if (county) append(byTag, county, position);
    for (const speciesName of speciesNames) append(byTag, speciesName, position);
  });

  const names = new Map<string, number[]>();
  const nameWords = new Map<string, number[]>();
  const tags = new Map<string, number[]>();
  byName.forEach((positions, name) => {
    const words = foldText(name).split(' ');
    appendAll(names, words.join(''), positions);
    if (words.length > 1) for (const word of words) appendAll(nameWords, word, positions);
  });
  byTag.forEach((positions, tag) => {
    for (const word of foldText(tag).split(' ')) appendAll(tags, word, positions);
  });
  return {
    names: createTermIndex(names),
    nameWords: createTermIndex(nameWords),
    tags: createTermIndex(tags),
  };
}
