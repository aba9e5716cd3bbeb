import type * as api from '@fishing-permits/domain/api/catalogue';
import { type CatalogueList, listCatalogue } from '@fishing-permits/domain/catalogue-list';
import type { Db } from '../../db/database.ts';
import type { Action } from '../../http/route.ts';
import { readHead } from './feed-head.ts';
import { selectEntries, sortByKind } from './read-entries.ts';

const lists = new WeakMap<Db, { state: string; list: CatalogueList }>();

/** The list is rebuilt when the catalogue's counter has moved, whichever instance moved it. */
async function currentList(db: Db): Promise<CatalogueList> {
  const { epoch, head } = await readHead(db, 'catalogue');
  const state = `${epoch}:${head}`;
  const known = lists.get(db);
  if (known?.state === state) return known.list;
  const { areas, species } = sortByKind(await selectEntries(db, 'catalogue').execute());
  const list = listCatalogue(areas, species);
  lists.set(db, { state, list });
  return list;
}

export const listAreas: Action<typeof api.listAreas> = async ({ db }, { query }) => {
  const { areas, search } = await currentList(db);
  return { areas: query.q ? search(query.q) : areas };
};
