import { sql } from 'kysely';
import { StartupError } from '../startup-error.ts';
import type { Db, Trx } from './database.ts';

/** Keeps sample data and test payments out of a real database, and the other way round. */
export async function stampMode(db: Db, mode: 'demo' | 'serve'): Promise<void> {
  await db
    .insertInto('installation')
    .values({ mode })
    .onConflict((row) => row.doNothing())
    .execute();
  const stamp = await db.selectFrom('installation').select('mode').executeTakeFirstOrThrow();
  if (stamp.mode !== mode) {
    throw new StartupError(
      `This database was created by "${stamp.mode}", so "${mode}" cannot use it.`,
    );
  }
}

/** An empty schema of this name stands in the database from the start of a restore to its end. */
export const UNFINISHED_RESTORE = 'unfinished_restore';

export async function refuseUnfinishedRestore(db: Db): Promise<void> {
  const { rows } =
    await sql`select from pg_namespace where nspname = ${UNFINISHED_RESTORE}`.execute(db);
  if (rows.length > 0) {
    throw new StartupError(
      'A restore into this database has not finished. If it has stopped, run it again. If it then says that the database is not empty, run "fishing-permits mark-restored".',
    );
  }
}

/** Does `task` once in the database's life, however many instances start together. */
export async function once(db: Db, name: string, task: (trx: Trx) => Promise<void>): Promise<void> {
  await db.transaction().execute(async (trx) => {
    const isFirst = await trx
      .insertInto('completedTasks')
      .values({ name })
      .onConflict((row) => row.doNothing())
      .returning('name')
      .executeTakeFirst();
    if (isFirst) await task(trx);
  });
}
