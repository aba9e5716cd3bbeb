import { sql } from 'kysely';
import type { Db } from '../src/db/database.ts';

/** Every row of the database as one text, to search for what must be gone. */
export async function everythingStored(db: Db) {
  const { rows } = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'pgboss') and tablename <> 'deleted_users'`.execute(db);
  const tables = [];
  for (const { name } of rows)
    tables.push((await sql`select * from ${sql.raw(name)}`.execute(db)).rows);
  return JSON.stringify(tables);
}
