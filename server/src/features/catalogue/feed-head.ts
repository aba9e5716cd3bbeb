import type { Db } from '../../db/database.ts';

/**
 * A scope is a catalogue feed or an organization's id. Every change up to the head that this gives
 * has been committed.
 */
export async function readHead(db: Db, scope: string): Promise<{ epoch: string; head: number }> {
  const { epoch, value } = await db
    .selectFrom('installation')
    .leftJoin('syncCounters', (join) => join.on('scope', '=', scope))
    .select(['epoch', 'value'])
    .executeTakeFirstOrThrow();
  return { epoch, head: value ?? 0 };
}
