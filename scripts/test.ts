/** Every check, the quickest first. Name steps to run only those: `npm test -- lint api`. */
import { spawnSync } from 'node:child_process';

const STEPS: Record<string, string> = {
  format: 'prettier --check --log-level warn .',
  lint: 'npm run --silent lint',
  unused: 'knip',
  tables: 'npm run --silent tables -- --check',
  types: 'npm run --silent typecheck',
  api: 'vitest run',
  screens: 'npm test --silent --workspace client',
  phones: 'npm run --silent export:native --workspace client',
  browser: 'npm run --silent build && node scripts/install-chromium.ts && playwright test',
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS);

for (const name of chosen) {
  const command = STEPS[name];
  if (!command)
    throw new Error(`There is no step "${name}". Choose from ${Object.keys(STEPS).join(', ')}.`);
  console.log(`\n▶ ${name}: ${command}`);
  const startedMs = performance.now();
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  console.log(
    `${status === 0 ? '✔' : '✘'} ${name} (${Math.round((performance.now() - startedMs) / 1000)} s)`,
  );
  if (status !== 0) process.exit(1);
}
