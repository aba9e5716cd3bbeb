import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import type { Context } from '../src/context.ts';
import { openPglite, openPostgres } from '../src/db/database.ts';
import { createDatabase, isPostgresUrl } from './databases.ts';
import { log, openServer, type TestServer } from './open-server.ts';

export type { TestServer };

/** Races need several connections: `test.runIf(onPostgres)`. */
export const onPostgres = isPostgresUrl(inject('template'));

/** The whole API on a database of its own, for one test file. Call it at the file's top level. */
export async function startServer(overrides: Partial<Context> = {}): Promise<TestServer> {
  const template = inject('template');
  const copy = onPostgres && (await createDatabase(template, new URL(template).pathname.slice(1)));
  const server = await openServer(async (dataDir) => {
    if (copy) return openPostgres(copy.url, log);
    await cp(template, join(dataDir, 'database'), { recursive: true });
    return openPglite(join(dataDir, 'database'));
  }, overrides);
  afterAll(async () => {
    await server.close();
    if (copy) await copy.drop();
  });
  return server;
}
