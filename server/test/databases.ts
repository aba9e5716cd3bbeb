import { randomUUID } from 'node:crypto';
import pg from 'pg';

declare module 'vitest' {
  interface ProvidedContext {
    /** A migrated database that each test file copies: a folder for PGlite, an address for Postgres. */
    template: string;
  }
}

export const isPostgresUrl = (location: string) => location.startsWith('postgres');

async function runOn(serverUrl: string, statement: string) {
  const client = new pg.Client(new URL('/postgres', serverUrl).href + new URL(serverUrl).search);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the same server, empty or a copy of `template`. */
export async function createDatabase(serverUrl: string, template = 'template0') {
  const url = new URL(serverUrl);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name} template ${template}`);
  url.pathname = name;
  return { url: url.href, drop: () => runOn(serverUrl, `drop database ${name} with (force)`) };
}
