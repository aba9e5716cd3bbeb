import type { Context } from './context.ts';
import type { Database } from './db/database.ts';
import { refuseUnfinishedRestore, stampMode } from './db/installation.ts';
import { migrate } from './db/migrate.ts';
import { allJobs } from './features/all.ts';
import { republishCatalogue } from './features/catalogue/republish.ts';
import { loadGuides } from './features/guides/load-guides.ts';
import { openJobs } from './jobs/jobs.ts';
import { loadCatalogues } from './load-catalogues.ts';

/** Readies a database for either mode. The mode supplies the rest. */
export async function openContext(
  database: Database,
  parts: Omit<Context, 'db' | 'jobs'>,
): Promise<Context> {
  const { db } = database;
  await refuseUnfinishedRestore(db);
  await migrate(db);
  await stampMode(db, parts.settings.mode);
  await loadGuides(db);
  await loadCatalogues();
  await republishCatalogue(db);
  return { ...parts, db, jobs: await openJobs(database, allJobs, parts.log) };
}

export async function closeContext({ jobs, db }: Context): Promise<void> {
  await jobs.stop();
  await db.destroy();
}
