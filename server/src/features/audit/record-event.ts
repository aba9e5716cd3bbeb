import type { Insertable } from 'kysely';
import type { Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

/** Adds to the seller's audit trail, in the same transaction as what it tells of. */
export async function recordEvent(
  trx: Trx,
  event: Insertable<Tables['auditEvents']>,
): Promise<void> {
  await trx.insertInto('auditEvents').values(event).execute();
}
