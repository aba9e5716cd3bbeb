import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@fishing-permits/domain/api/client';
import { isErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import type { InjectOptions } from 'fastify';
import { afterAll, inject } from 'vitest';
import type { Context } from '../src/context.ts';
import { openPglite, openPostgres } from '../src/db/database.ts';
import { createDemoApp, openDemoContext } from '../src/demo/demo-app.ts';
import { allJobs } from '../src/features/all.ts';
import { deriveKeys, newSecrets } from '../src/keys.ts';
import { createLog } from '../src/log.ts';
import { closeContext } from '../src/open-context.ts';
import { createDatabase, isPostgresUrl } from './databases.ts';
import { TEST_SETTINGS } from './settings.ts';

const log = createLog(process.env.LOG_LEVEL ?? 'error');

/** Races need several connections: `test.runIf(onPostgres)`. */
export const onPostgres = isPostgresUrl(inject('template'));

async function copyTemplate(dataDir: string) {
  const template = inject('template');
  if (!onPostgres) {
    await cp(template, join(dataDir, 'database'), { recursive: true });
    return { database: await openPglite(join(dataDir, 'database')) };
  }
  const copy = await createDatabase(template, new URL(template).pathname.slice(1));
  return { ...copy, database: openPostgres(copy.url, log) };
}

/** Runs as the real clock does, from wherever it was last set. */
function createClock() {
  let shiftMs = 0;
  return {
    now: () => new Date(Date.now() + shiftMs),
    set: (instant: string | Date) => void (shiftMs = new Date(instant).getTime() - Date.now()),
    advance: (ms: number) => void (shiftMs += ms),
  };
}

/** The whole API on a database of its own, for one test file. Call it at the file's top level. */
export async function startServer(overrides: Partial<Context> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'fishing-permits-test-'));
  const copy = await copyTemplate(dataDir);
  const clock = createClock();
  const parts = {
    keys: deriveKeys(newSecrets()),
    settings: { ...TEST_SETTINGS },
    log,
    now: clock.now,
  };
  const context: Context = {
    ...(await openDemoContext(copy.database, dataDir, parts)),
    ...overrides,
  };
  const app = await createDemoApp(context);

  afterAll(async () => {
    await app.close();
    await closeContext(context);
    if ('drop' in copy) await copy.drop();
    await rm(dataDir, { recursive: true });
  });

  /** A caller: `api` is typed and rejects with a `Refusal`, and `send` makes any request at all. */
  function as(token?: string) {
    const send = (options: InjectOptions) =>
      app.inject({
        ...options,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...options.headers },
      });
    const api = createApiClient(async ({ method, path, query = {}, body }) => {
      const given = Object.entries(query).filter(([, value]) => value !== undefined);
      const response = await send({
        method,
        path,
        query: Object.fromEntries(given) as Record<string, string>,
        body,
      });
      const json = response.json();
      if (response.statusCode === 200) return json;
      throw isErrorCode(json.code) ? new Refusal(json.code, json) : new Error(response.body);
    });
    return { token, send, api };
  }

  /** Runs what is queued. To run a scheduled job, call its `run`. */
  async function runJobs() {
    for (const job of allJobs) await context.jobs.runWaiting(context, job);
  }

  return { app, context, db: context.db, dataDir, clock, as, guest: as(), runJobs };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
