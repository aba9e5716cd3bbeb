import { syncAreaDetails, syncCatalogue } from '@fishing-permits/domain/api/sync';
import { apiAs } from '../http/send';
import type { Table } from '../store/table';
import { areas, areaSummaries, articles, type Copy, copiesOf, species } from '../store/tables';
import { followFeed } from './follow-feed';
import { catalogueCheckpoint, type Contact, detailsCheckpoint } from './sync-state';

// Without a session, so that a shared cache may answer.
const guestApi = apiAs(null, { isBulk: true });

/** What a whole pass in a new epoch did not bring again is gone from the server. */
async function removeLeftovers(table: Table<Copy<unknown>>, epoch: string): Promise<void> {
  // Two ranges of the index, where `$ne` would read every row.
  await table.removeWhere({ epoch: { $lt: epoch } });
  await table.removeWhere({ epoch: { $gt: epoch } });
}

export async function pullCatalogue({ epoch, catalogue }: Contact): Promise<void> {
  await followFeed({
    head: { epoch, counter: catalogue },
    checkpoint: await catalogueCheckpoint.read(),
    fetchPage: (query) => guestApi(syncCatalogue, { query }),
    async storePage(page, checkpoint, endsFirstPass) {
      await Promise.all([
        areaSummaries.put(copiesOf(page.areas, epoch)),
        species.put(copiesOf(page.species, epoch)),
        articles.put(copiesOf(page.articles, epoch)),
      ]);
      for (const table of [areaSummaries, species, articles]) {
        await table.remove(page.removedIds);
        if (endsFirstPass) await removeLeftovers(table, epoch);
      }
      await catalogueCheckpoint.set(checkpoint);
    },
  });
}

export async function pullAreaDetails({ epoch, areaDetails }: Contact): Promise<void> {
  await followFeed({
    head: { epoch, counter: areaDetails },
    checkpoint: await detailsCheckpoint.read(),
    fetchPage: (query) => guestApi(syncAreaDetails, { query }),
    async storePage(page, checkpoint, endsFirstPass) {
      await areas.put(copiesOf(page.areas, epoch));
      await areas.remove(page.removedIds);
      if (endsFirstPass) await removeLeftovers(areas, epoch);
      await detailsCheckpoint.set(checkpoint);
    },
  });
}
