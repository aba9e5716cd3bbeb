import { foldText } from './fold-text.ts';
import type { AreaSummary } from './schemas/area.ts';
import type { Species } from './schemas/guides.ts';
import { createAreaSearch } from './search.ts';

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

export function sortedBy<Item, Key extends string | number>(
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

/** The catalogue as both the server and the app list and search it. */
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
