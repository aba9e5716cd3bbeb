import { execFile } from 'node:child_process';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { type Db, openPostgres } from '../db/database.ts';
import { createLog } from '../log.ts';
import { checkedKey } from '../providers/files/file-store.ts';
import { StartupError } from '../startup-error.ts';
import { readEnvironment } from './environment.ts';
import { openFileStore, storageEnvironment } from './storage.ts';

const DUMP = 'database.dump';
const FILES = 'files';

const ABOUT_KEYS = `The backup holds no secrets. Keep SESSION_SECRETS, HMAC_SECRETS and PROOF_SECRETS safe
elsewhere: without them everyone is signed out, and sales made after the backup cannot be rebuilt.`;
const AFTER_RESTORE = `Start the service with the secrets that it had. Then run "fishing-permits reconcile --repair",
which rebuilds the sales and refunds that were made after the backup.`;

async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
): Promise<void> {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const url = new URL(databaseUrl);
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  try {
    await promisify(execFile)(
      tool,
      ['--no-owner', '--no-privileges', '--dbname', url.href, ...args],
      { env },
    );
  } catch (cause) {
    const said = cause instanceof Error && 'stderr' in cause && cause.stderr;
    throw new StartupError(
      typeof said === 'string' && said
        ? said
        : `Install ${tool}, in the Postgres server's version or later.`,
      { cause },
    );
  }
}

function openDb(databaseUrl: string): Db {
  return openPostgres(databaseUrl, createLog('warn')).db;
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
  await using db = openDb(env.DATABASE_URL);
  if ((await db.introspection.getTables()).length > 0) {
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
  await using db = openDb(readEnvironment(storageEnvironment).DATABASE_URL);
  await startNewEpoch(db);
  console.log(`Devices will sync afresh.\n\n${AFTER_RESTORE}`);
}
