/**
 * Runs every check, or the named ones: `npm test -- lint api`. Steps run side by side, and each
 * one's output is shown whole when it ends.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
// Written here once, so that no step reads the file while another writes it.
import './type-words.ts';

/** With half of the cores for each test runner, this fills the machine and starves no test. */
const STEPS_AT_ONCE = 3;

/** The two longest start first, and the quick ones run beside them, so mistakes show early. */
const STEPS = {
  browser: 'npm run -s build && node scripts/install-chromium.ts && playwright test --workers=50%',
  screens: 'npm test -s -w client -- --maxWorkers=50%',
  types: 'npm run -s typecheck',
  lint: 'npm run -s lint',
  unused: 'knip',
  tables: 'npm run -s tables -- --check',
  format: 'prettier --check --cache --log-level warn .',
  api: 'vitest run --maxWorkers=50%',
  phones: 'npm run -s export:native -w client',
};

/** What `npm run check` has time for: unit tests, and access, selling and checking on PGlite. */
const CORE = [
  'vitest run --maxWorkers=50% --project unit --project pglite',
  'domain/ .unit. features/access checkout/ settle-payment inspection/ sync/',
  '--exclude "**/{migrations,operations}/**"',
].join(' ');

const COMMANDS: Record<string, string> = { ...STEPS, core: CORE };

function stepNamed(name: string): { name: string; command: string } {
  const command = COMMANDS[name];
  if (command) return { name, command };
  throw new Error(`There is no step "${name}". Choose from ${Object.keys(COMMANDS).join(', ')}.`);
}

const steps = (process.argv.length > 2 ? process.argv.slice(2) : Object.keys(STEPS)).map(stepNamed);
const failed: string[] = [];

await pLimit(STEPS_AT_ONCE).map(steps, async ({ name, command }) => {
  console.log(`… ${name} has started`);
  const startedMs = performance.now();
  const child = spawn(command, { shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => output.push(chunk));
  }
  const [status] = await once(child, 'close');

  if (status !== 0) failed.push(name);
  const seconds = Math.round((performance.now() - startedMs) / 1000);
  console.log(`\n▶ ${name}: ${command}\n${Buffer.concat(output).toString().trim()}`);
  console.log(`${status === 0 ? '✔' : '✘'} ${name} (${seconds} s)\n`);
});

console.log(failed.length > 0 ? `✘ Failed: ${failed.join(', ')}` : '✔ Every step passed');
process.exitCode = failed.length > 0 ? 1 : 0;
