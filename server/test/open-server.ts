import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@fishing-permits/domain/api/client';
import { isErrorCode, Refusal } from '@fishing-permits/domain/api/refusal';
import type { InjectOptions } from 'fastify';
import type { Context } from '../src/context.ts';
import type { Database } from '../src/db/database.ts';
import { createDemoApp, openDemoContext } from '../src/demo/demo-app.ts';
import { allJobs } from '../src/features/all.ts';
import { deriveKeys, newSecrets } from '../src/keys.ts';
import { createLog } from '../src/log.ts';
import { closeContext } from '../src/open-context.ts';
import { TEST_SETTINGS } from './settings.ts';

export const log = createLog(process.env.LOG_LEVEL ?? 'error');

/** Runs as the real clock does, from wherever it was last set. */
function createClock() {
  let shiftMs = 0;
  return {
    now: () => new Date(Date.now() + shiftMs),
    set: (instant: string | Date) => void (shiftMs = new Date(instant).getTime() - Date.now()),
    advance: (ms: number) => void (shiftMs += ms),
  };
}

/** The whole API on a database, with a clock that tests can set. It needs no test runner. */
export async function openServer(
  openDatabase: (dataDir: string) => Promise<Database>,
  overrides: Partial<Context> = {},
) {
  const dataDir = await mkdtemp(join(tmpdir(), 'fishing-permits-test-'));
  const database = await openDatabase(dataDir);
  const clock = createClock();
  const parts = {
    keys: deriveKeys(newSecrets()),
    settings: { ...TEST_SETTINGS },
    log,
    now: clock.now,
  };
  const context: Context = {
    ...(await openDemoContext(database, dataDir, parts)),
    ...overrides,
  };
  const app = await createDemoApp(context);

  async function close() {
    await app.close();
    await closeContext(context);
    await rm(dataDir, { recursive: true });
  }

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

  return { app, context, db: context.db, dataDir, clock, as, guest: as(), runJobs, close };
}

export type TestServer = Awaited<ReturnType<typeof openServer>>;
