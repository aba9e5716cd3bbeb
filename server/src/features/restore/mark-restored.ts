import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { queueRepairs } from './repair.ts';

/** Ends whatever may have been revoked since the database was saved, and starts the repair. */
export function markRestored({
  db,
  jobs,
  now,
}: Pick<Context, 'db' | 'jobs' | 'now'>): Promise<void> {
  return db.transaction().execute(async (trx) => {
    // Devices keep their permits, sync afresh and send their writes again when the epoch changes.
    await trx
      .updateTable('installation')
      .set({ epoch: sql`gen_random_uuid()` })
      .execute();
    // We cannot know which of these were ended or used after the backup, so all of them go.
    for (const table of ['sessions', 'emailCodes', 'signUps'] as const)
      await trx.deleteFrom(table).execute();
    await trx
      .updateTable('organizations')
      .set((eb) => ({
        restoredAt: now(),
        mustCheckRestore: true,
        repairBegunAt: null,
        repairFrom: eb.fn.coalesce('repairFrom', 'caughtUpAt'),
      }))
      .execute();
    // We cannot know which debts were paid by hand after the backup, so an admin decides about
    // each.
    await trx.updateTable('debts').set({ retryAt: null }).execute();
    await queueRepairs({ db: trx, jobs });
  });
}
