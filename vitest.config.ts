import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';
import { postgresBinDir } from './server/test/postgres-server.ts';

const hasPostgres = Boolean(process.env.TEST_DATABASE_URL ?? postgresBinDir);
if (!hasPostgres) {
  process.emitWarning('SKIPPED: the tests on real Postgres. Install it, or set TEST_DATABASE_URL.');
}

function project(
  name: string,
  test: TestProjectInlineConfiguration['test'],
): TestProjectInlineConfiguration {
  const shared = {
    name,
    setupFiles: 'domain/test/seed.ts',
    isolate: false,
    testTimeout: 90_000,
    hookTimeout: 90_000,
  };
  return { test: { ...shared, ...test } };
}

/** Server tests run on both databases, but for those named `.unit.` (neither) and `.postgres.`. */
const api = { include: ['server/**/*.test.ts'], globalSetup: 'server/test/global-setup.ts' };

export default defineConfig({
  test: {
    projects: [
      project('unit', { include: ['domain/**/*.test.ts', 'server/**/*.unit.test.ts'] }),
      project('pglite', { ...api, exclude: ['**/*.unit.test.ts', '**/*.postgres.test.ts'] }),
      ...(hasPostgres ? [project('postgres', { ...api, exclude: ['**/*.unit.test.ts'] })] : []),
    ],
  },
});
