import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import type { Db } from '../db/database.ts';
import { checkedKey } from '../providers/files/file-store.ts';
import { StartupError } from '../startup-error.ts';
import { readEnvironment } from './environment.ts';
import { reachPostgres, refusePooler, runPostgresTool } from './postgres.ts';
import { openFileStore, storageEnvironment } from './storage.ts';

const DUMP = 'database.dump';
const FILES = 'files';

const ABOUT_KEYS = `The backup holds no secrets. Keep SESSION_SECRETS, HMAC_SECRETS and PROOF_SECRETS safe
elsewhere: without them everyone is signed out, and sales made after the backup cannot be rebuilt.`;
const AFTER_RESTORE = `Start the service with the secrets that it had. Then run "fishing-permits reconcile --repair",
which rebuilds the sales and refunds that were made after the backup.`;

/** Leaves out what extensions bring, since a managed database comes with some. */
async function hasTables(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and oid not in (select objid from pg_depend where deptype = 'e')`.execute(db);
  return rows.length > 0;
}

async function startNewEpoch(db: Db): Promise<void> {
  await db
    .updateTable('installation')
    .set({ epoch: sql`gen_random_uuid()` })
    .execute();
}

/** Safe while the service runs. The dump takes its name last, so a backup that has one is whole. */
export async function backup(folder: string): Promise<void> {
  const env = readEnvironment(storageEnvironment);
  await using db = (await reachPostgres(env.DATABASE_URL)).db;
  await refusePooler(db);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new StartupError(`${folder} is not empty.`);
  await mkdir(join(folder, FILES));

  // The database first: a file is stored before the row that names it.
  const unfinished = join(folder, `${DUMP}.unfinished`);
  await runPostgresTool('pg_dump', env.DATABASE_URL, ['--format', 'custom', '--file', unfinished]);
  const files = await openFileStore(env);
  for await (const key of files.list()) {
    const file = await files.get(key);
    if (file)
      await pipeline(
        file.content,
        createWriteStream(join(folder, FILES, checkedKey(key)), { flush: true }),
      );
  }
  await rename(unfinished, join(folder, DUMP));
  console.log(`Backed up to ${folder}.\n\n${ABOUT_KEYS}`);
}

export async function restore(folder: string): Promise<void> {
  const env = readEnvironment(storageEnvironment);
  if (!existsSync(join(folder, DUMP)))
    throw new StartupError(`${folder} is not a finished backup: it has no ${DUMP}.`);
  await using db = (await reachPostgres(env.DATABASE_URL)).db;
  await refusePooler(db);
  if (await hasTables(db)) {
    throw new StartupError(
      'The database is not empty. Restore into a new one, before starting the service on it.',
    );
  }

  // The files first, so that a restore that fails can simply be run again.
  const files = await openFileStore(env);
  for (const key of await readdir(join(folder, FILES)))
    await files.put(key, await readFile(join(folder, FILES, key)));
  await runPostgresTool('pg_restore', env.DATABASE_URL, [
    '--single-transaction',
    join(folder, DUMP),
  ]);
  await startNewEpoch(db);
  console.log(`Restored from ${folder}.\n\n${AFTER_RESTORE}`);
}

export async function markRestored(): Promise<void> {
  await using db = (await reachPostgres(readEnvironment(storageEnvironment).DATABASE_URL)).db;
  await startNewEpoch(db);
  console.log(`Devices will sync afresh.\n\n${AFTER_RESTORE}`);
}
