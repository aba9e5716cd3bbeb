import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import type { Database, Db } from '../db/database.ts';
import { UNFINISHED_RESTORE } from '../db/installation.ts';
import { migrate } from '../db/migrate.ts';
import { allJobs } from '../features/all.ts';
import { markRestored as markDatabaseRestored } from '../features/restore/mark-restored.ts';
import { openJobs } from '../jobs/jobs.ts';
import { createLog } from '../log.ts';
import { checkedKey } from '../providers/files/file-store.ts';
import { StartupError } from '../startup-error.ts';
import { readEnvironment } from './environment.ts';
import { reachPostgres, refusePooler, runPostgresTool } from './postgres.ts';
import { openFileStore, storageEnvironment } from './storage.ts';

const DUMP = 'database.dump';
const FILES = 'files';

const ABOUT_KEYS = `The backup holds no secrets. Keep SESSION_SECRETS, HMAC_SECRETS and PROOF_SECRETS safe
elsewhere: without them everyone is signed out, and sales made after the backup cannot be rebuilt.`;
const AFTER_RESTORE = `Everyone is signed out, and sales wait. Start the service with the secrets that it had. It then
rebuilds the later sales and refunds, reopens each seller, and asks the admins to check the rest.
"fishing-permits reconcile" shows what is left, and with --repair it does that work at once.`;

/** Leaves out what extensions bring, since a managed database comes with some. */
async function hasTables(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_class
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and oid not in (select objid from pg_depend where deptype = 'e')`.execute(db);
  return rows.length > 0;
}

async function finishRestore(database: Database): Promise<void> {
  const { db } = database;
  await migrate(db);
  await using open = new AsyncDisposableStack();
  const jobs = await openJobs(database, allJobs, createLog('warn'));
  open.defer(() => jobs.stop());
  await markDatabaseRestored({ db, jobs, now: () => new Date() });
  await db.schema.dropSchema(UNFINISHED_RESTORE).ifExists().execute();
  console.log(AFTER_RESTORE);
}

/**
 * Can run while the service does. The dump gets its final name last, so a folder with that name in
 * it is a whole backup.
 */
export async function backup(folder: string): Promise<void> {
  const env = readEnvironment(storageEnvironment);
  await using db = (await reachPostgres(env.DATABASE_URL)).db;
  await refusePooler(db);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new StartupError(`${folder} is not empty.`);
  await mkdir(join(folder, FILES));

  // The database is copied before the files, because a file is always stored before the row that
  // names it.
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
  const database = await reachPostgres(env.DATABASE_URL);
  await using db = database.db;
  await refusePooler(db);
  if (await hasTables(db)) {
    throw new StartupError(
      'The database is not empty. Restore into a new one, before starting the service on it.',
    );
  }

  await db.schema.createSchema(UNFINISHED_RESTORE).ifNotExists().execute();
  // The files are restored first, so that a restore that fails can simply be run again.
  const files = await openFileStore(env);
  for (const key of await readdir(join(folder, FILES)))
    await files.put(key, await readFile(join(folder, FILES, key)));
  await runPostgresTool('pg_restore', env.DATABASE_URL, [
    '--single-transaction',
    join(folder, DUMP),
  ]);
  console.log(`Restored from ${folder}.\n`);
  await finishRestore(database);
}

export async function markRestored(): Promise<void> {
  const database = await reachPostgres(readEnvironment(storageEnvironment).DATABASE_URL);
  await using db = database.db;
  if (!(await hasTables(db))) throw new StartupError('The database is empty. Check DATABASE_URL.');
  await finishRestore(database);
}
