import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createDatabase } from '../../test/databases.ts';
import { createLog } from '../log.ts';
import { openPostgres } from './database.ts';
import { migrate } from './migrate.ts';

test('a migration that fails says why, and leaves nothing behind', async () => {
  const { url, drop } = await createDatabase(inject('template'));
  onTestFinished(drop);
  await using db = openPostgres(url, createLog('silent')).db;
  await sql`create table licenses (id uuid)`.execute(db);

  await expect(migrate(db)).rejects.toThrow('"licenses" already exists');
  expect(await db.introspection.getTables()).toMatchObject([{ name: 'licenses' }]);
});
