import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { type Database, openPglite, openPostgres } from '../src/db/database.ts';
import { migrate } from '../src/db/migrate.ts';
import { openJobs } from '../src/jobs/jobs.ts';
import { createLog } from '../src/log.ts';
import { createDatabase } from './databases.ts';
import { startPostgres } from './postgres-server.ts';

const log = createLog('error');

async function prepare(database: Database) {
  await migrate(database.db);
  await (await openJobs(database, [], log)).stop();
  await database.db.destroy();
}

export default async function setup(project: TestProject) {
  if (project.name === 'pglite') {
    const dir = await mkdtemp(join(tmpdir(), 'fishing-permits-template-'));
    await prepare(await openPglite(dir));
    project.provide('template', dir);
    return () => rm(dir, { recursive: true });
  }

  const server = process.env.TEST_DATABASE_URL ? undefined : await startPostgres();
  const template = await createDatabase(server?.url ?? process.env.TEST_DATABASE_URL!);
  await prepare(openPostgres(template.url, log));
  project.provide('template', template.url);
  return async () => (server ? server.remove() : template.drop());
}
