/** The catalogue as devices get it: finished documents in two feeds, each paged on its own counter. */
import { documentVersion } from '@fishing-permits/domain/documents';
import { sql } from 'kysely';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

export type Feed = Tables['catalogueEntries']['feed'];

/** A null document withdraws the entry. */
interface Entry {
  id: string;
  document: object | null;
}

export function entriesOf(documents: { id: string }[]): Entry[] {
  return documents.map((document) => ({ id: document.id, document }));
}

/** Lets one publisher work at a time, so that each sees what the one before it committed. */
export async function lockCatalogue(trx: Trx): Promise<void> {
  await sql`select advance_sync_counter('catalogue', 0)`.execute(trx);
}

/**
 * Moves the entries that changed to the end of the feed. An entry that was never public is not
 * listed as removed.
 */
export async function writeEntries(
  trx: Trx,
  feed: Feed,
  kind: Tables['catalogueEntries']['kind'],
  entries: Entry[],
): Promise<void> {
  await sql`
    insert into catalogue_entries (feed, id, kind, counter, document, version)
    select ${feed}, given.id, ${kind}, advance_sync_counter(${feed}, 1), given.document,
      ${documentVersion()}
    from jsonb_to_recordset(${json(entries)}) as given (id uuid, document jsonb)
    left join catalogue_entries as known on known.feed = ${feed} and known.id = given.id
    where given.document is distinct from known.document
    on conflict (feed, id) do update
    set counter = excluded.counter, document = excluded.document, version = excluded.version
  `.execute(trx);
}

/** Call it last in a transaction that changed species or articles. */
export async function publishGuides(
  trx: Trx,
  kind: 'species' | 'article',
  entries: Entry[],
): Promise<void> {
  await lockCatalogue(trx);
  await writeEntries(trx, 'catalogue', kind, entries);
}
