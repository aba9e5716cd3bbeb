import DataLoader from 'dataloader';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from './database.ts';
import type { Tables } from './tables.ts';

/**
 * For a hot path: gives the rows of `select` whose `column` is a key, as Postgres writes it. Requests
 * that ask in the same turn of the event loop share one query. Nothing is cached.
 */
export function batchedLookup<From extends keyof Tables, Row extends object>(
  column: string,
  select: (db: Db) => SelectQueryBuilder<Tables, From, Row>,
  keyType: 'uuid' | 'text' = 'uuid',
): (db: Db, key: string) => Promise<Row[]> {
  const keyArray = sql.raw(`${keyType}[]`);

  async function readAll(db: Db, keys: readonly string[]): Promise<Row[][]> {
    const rows = await select(db)
      .where(sql<boolean>`${sql.ref(column)} = any(${keys}::${keyArray})`)
      .select(sql.ref(column).as('lookupKey'))
      .$castTo<Row & { lookupKey?: string }>()
      .execute();
    const byKey = Map.groupBy(rows, ({ lookupKey }) => String(lookupKey));
    for (const row of rows) delete row.lookupKey;
    return keys.map((key) => byKey.get(key) ?? []);
  }

  const loaders = new WeakMap<Db, DataLoader<string, Row[]>>();
  return (db, key) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((keys) => readAll(db, keys), { cache: false, batchScheduleFn: setImmediate });
    loaders.set(db, loader);
    return loader.load(key);
  };
}
