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
