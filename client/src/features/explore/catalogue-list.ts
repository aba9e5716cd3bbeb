import { foldText } from '@fishing-permits/domain/fold-text';
import { distanceMeters } from '@fishing-permits/domain/geo';
import type { AreaSummary } from '@fishing-permits/domain/schemas/area';
import type { Point } from '@fishing-permits/domain/schemas/fields';
import type { Species } from '@fishing-permits/domain/schemas/guides';
import { createAreaSearch } from '@fishing-permits/domain/search';

export interface ListedArea extends AreaSummary {
  species: Species[];
  speciesNames: string[];
}

export interface CatalogueList {
  /** In the order of the Swedish alphabet. */
  areas: ListedArea[];
  /** Builds its index at the first call. */
  search: (query: string) => ListedArea[];
}

const AFTER_Z: Record<string, string> = { å: 'zzx', ä: 'zzy', æ: 'zzy', ö: 'zzz', ø: 'zzz' };

/** On Hermes each comparison by `Intl.Collator` is a call to the system, too slow for thousands. */
function alphabeticalKey({ name, municipality }: AreaSummary): string {
  const text = `${name} ${municipality}`.toLowerCase();
  return foldText(text.replace(/[åäæöø]/g, (letter) => AFTER_Z[letter] ?? letter));
}

function sortedBy<Item, Key extends string | number>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Item[] {
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}

function everyNameOf(species: Species): string {
  const { commonNameSv, commonNameEn, commonNameDe, latinName, otherNames } = species;
  return [commonNameSv, commonNameEn, commonNameDe, latinName, ...otherNames].join(' ');
}

export function listCatalogue(summaries: AreaSummary[], allSpecies: Species[]): CatalogueList {
  const known = new Map(allSpecies.map((fish) => [fish.id, { fish, names: everyNameOf(fish) }]));
  const areas = sortedBy(summaries, alphabeticalKey).map((summary) => {
    const held = summary.speciesIds.flatMap((id) => known.get(id) ?? []);
    return {
      ...summary,
      species: held.map(({ fish }) => fish),
      speciesNames: held.map(({ names }) => names),
    };
  });
  let search: CatalogueList['search'] | undefined;
  return { areas, search: (query) => (search ??= createAreaSearch(areas))(query) };
}

export function nearestFirst(areas: ListedArea[], position: Point): ListedArea[] {
  return sortedBy(areas, ({ center }) => distanceMeters(position, center));
}

/** The matches in the order of `ordered`, except that areas named exactly `query` stay first. */
export function reorderMatches(
  matches: ListedArea[],
  ordered: ListedArea[],
  query: string,
): ListedArea[] {
  const name = foldText(query);
  const firstOther = matches.findIndex((area) => foldText(area.name) !== name);
  const split = firstOther < 0 ? matches.length : firstOther;
  return [matches.slice(0, split), matches.slice(split)].flatMap((part) => {
    const members = new Set(part);
    return ordered.filter((area) => members.has(area));
  });
}
