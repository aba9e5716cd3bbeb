import { syncAreaDetails, syncCatalogue } from '@fishing-permits/domain/api/sync';
import type { DocumentKind } from '@fishing-permits/domain/documents';
import { apiAs } from '../http/send';
import { catalogue, type Copy, details } from '../store/collections';
import type { Table } from '../store/table';
import { areas, areaSummaries, articles, copiesOf, species } from '../store/tables';
import { pullFeed } from './pull-feed';
import { catalogueCheckpoint, type Contact, detailsCheckpoint } from './sync-state';

// Without a session, so that a shared cache may answer.
const guestApi = apiAs(null, { isBulk: true });

type Page = Pick<Contact, 'epoch' | 'version'> & { removedIds: string[] };

function rowsOf(page: Page, kind: DocumentKind, values: { id: string }[]): Copy[] {
  return copiesOf(values, page.epoch, page.version).map((copy) => ({ ...copy, kind }));
}

/** A row is removed by its id, whatever its kind. */
function removalsIn(page: Page): Copy[] {
  const removed = page.removedIds.map((id) => ({ id }));
  return rowsOf(page, 'area', removed).map((row) => ({ ...row, _deleted: true }));
}

/** What a whole pass in a new epoch did not bring again is gone from the server. */
async function removeLeftovers(tables: Table<Copy>[], epoch: string): Promise<void> {
  for (const table of tables) {
    // Two ranges of the index, where `$ne` would read every row.
    await table.removeWhere({ epoch: { $lt: epoch } });
    await table.removeWhere({ epoch: { $gt: epoch } });
  }
}

export function pullCatalogue(contact: Contact): Promise<void> {
  return pullFeed({
    name: 'catalogue',
    collection: catalogue,
    head: { ...contact, counter: contact.catalogue },
    checkpoint: catalogueCheckpoint,
    async fetchPage(query) {
      const page = await guestApi(syncCatalogue, { query });
      const rows = [
        ...rowsOf(page, 'areaSummary', page.areas),
        ...rowsOf(page, 'species', page.species),
        ...rowsOf(page, 'article', page.articles),
        ...removalsIn(page),
      ];
      return { ...page, rows };
    },
    afterFirstPass: () => removeLeftovers([areaSummaries, species, articles], contact.epoch),
  });
}

export function pullAreaDetails(contact: Contact): Promise<void> {
  return pullFeed({
    name: 'details',
    collection: details,
    head: { ...contact, counter: contact.areaDetails },
    checkpoint: detailsCheckpoint,
    async fetchPage(query) {
      const page = await guestApi(syncAreaDetails, { query });
      return { ...page, rows: [...rowsOf(page, 'area', page.areas), ...removalsIn(page)] };
    },
    afterFirstPass: () => removeLeftovers([areas], contact.epoch),
  });
}
