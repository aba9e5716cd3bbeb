import type * as api from '@fishing-permits/domain/api/catalogue';
import type { AreaSummary } from '@fishing-permits/domain/schemas/area';
import { createAreaSearch } from '@fishing-permits/domain/search';
import type { Db } from '../../db/database.ts';
import type { Action } from '../../http/route.ts';
import { readHead } from './feed-head.ts';
import { selectEntries, sortByKind } from './read-entries.ts';

interface AreaIndex {
  areas: AreaSummary[];
  search: (query: string) => AreaSummary[];
}

const swedishOrder = new Intl.Collator('sv');
const indexes = new WeakMap<Db, { version: string; index: AreaIndex }>();

async function buildIndex(db: Db): Promise<AreaIndex> {
  const { areas, species } = sortByKind(await selectEntries(db, 'catalogue').execute());
  const namesOf = new Map(
    species.map((fish) => [
      fish.id,
      [fish.commonNameSv, fish.commonNameEn, fish.commonNameDe, ...fish.otherNames],
    ]),
  );
  areas.sort((a, b) => swedishOrder.compare(a.name, b.name));
  return {
    areas,
    search: createAreaSearch(
      areas.map((area) => ({
        ...area,
        speciesNames: area.speciesIds.flatMap((id) => namesOf.get(id) ?? []),
      })),
    ),
  };
}

/** Rebuilt when the catalogue's counter has moved, whichever instance moved it. */
async function currentIndex(db: Db): Promise<AreaIndex> {
  const { epoch, head } = await readHead(db, 'catalogue');
  const version = `${epoch}:${head}`;
  const known = indexes.get(db);
  if (known?.version === version) return known.index;
  const index = await buildIndex(db);
  indexes.set(db, { version, index });
  return index;
}

export const listAreas: Action<typeof api.listAreas> = async ({ db }, { query }) => {
  const { areas, search } = await currentIndex(db);
  return { areas: query.q ? search(query.q) : areas };
};
