/** Reaching Postgres from a command, with a remedy for each way in which that fails. */
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import type { Logger } from 'pino';
import { type Database, type Db, libpqUrl, openPostgres } from '../db/database.ts';
import { createLog } from '../log.ts';
import { StartupError } from '../startup-error.ts';

const TLS_REMEDY = `End DATABASE_URL with one of these:
  ?sslmode=verify-full&sslrootcert=FILE  checks the server against your provider's CA certificate
  ?sslmode=require                       encrypts, and accepts any certificate
  ?sslmode=disable                       is for a server without TLS`;

function failure(message: string, cause: unknown): StartupError {
  const isAboutTls = /certificate|SSL|encryption/.test(message);
  return new StartupError(isAboutTls ? `${message}\n${TLS_REMEDY}` : message, { cause });
}

export async function reachPostgres(
  url: string,
  log: Logger = createLog('warn'),
): Promise<Database> {
  const database = openPostgres(url, log);
  await sql`select 1`.execute(database.db).catch((cause: unknown) => {
    throw failure(`Cannot reach the database. Check DATABASE_URL. (${String(cause)})`, cause);
  });
  return database;
}

async function serverProcess(db: Db): Promise<number> {
  const query = db.selectNoFrom(sql<number>`pg_backend_pid()`.as('id'));
  return (await query.executeTakeFirstOrThrow()).id;
}

/**
 * Postgres's tools empty their connection's search path. A pooler in transaction mode would hand
 * that connection to the service, which would then find none of its tables. Without such a pooler,
 * each of two connections keeps a server process of its own.
 */
export async function refusePooler(db: Db): Promise<void> {
  const [a, b, bAgain, aAgain] = await db
    .connection()
    .execute((first) =>
      db
        .connection()
        .execute((second) => Array.fromAsync([first, second, second, first], serverProcess)),
    );
  if (a === b || a !== aAgain || b !== bAgain) {
    throw new StartupError(
      'DATABASE_URL leads to a pooler in transaction mode. Give this command the address of Postgres itself.',
    );
  }
}

export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  args: string[],
): Promise<void> {
  // Other users of the machine can read a command line, so the password goes by the environment.
  const url = new URL(libpqUrl(databaseUrl));
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  // Only its owner may comment on an extension, and on a managed database that is the provider.
  const portable = ['--no-owner', '--no-privileges', '--no-comments'];
  try {
    await promisify(execFile)(tool, [...portable, '--dbname', url.href, ...args], { env });
  } catch (cause) {
    const said = cause instanceof Error && 'stderr' in cause && cause.stderr;
    throw failure(
      typeof said === 'string' && said
        ? said
        : `Install ${tool}, in the Postgres server's version or later.`,
      cause,
    );
  }
}
