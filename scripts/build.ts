/** Builds what `fishing-permits` runs. Progress goes to stderr, which keeps `npm pack --json` clean. */
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { build } from 'esbuild';
import packageJson from '../package.json' with { type: 'json' };

const WEB_APP_SOURCES = [
  'package-lock.json',
  'domain/src/**',
  'domain/locales/*.json',
  'client/*.{js,ts,json}',
  'client/{src,assets,public,scripts}/**',
];
const WEB_APP_STAMP = 'client/dist/.sources';

/** Node will not run TypeScript from inside node_modules, so an installed server must be a bundle. */
async function buildServer(): Promise<void> {
  const entries = ['server/src/cli/main.ts', ...globSync('server/src/**/*.worker.ts')];
  rmSync('server/dist', { recursive: true, force: true });
  await build({
    entryPoints: entries.map((path) => ({ in: path, out: basename(path, '.ts') })),
    outdir: 'server/dist',
    external: Object.keys(packageJson.dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node24',
  });
}

function buildWebAppIfStale(): void {
  const hash = createHash('sha256');
  for (const path of globSync(WEB_APP_SOURCES, { exclude: ['**/*.test.*'] }).toSorted()) {
    if (statSync(path).isFile()) hash.update(path).update(readFileSync(path));
  }
  const sources = hash.digest('hex');
  if (existsSync(WEB_APP_STAMP) && readFileSync(WEB_APP_STAMP, 'utf8') === sources) return;

  console.error('Building the web app. This takes a minute or two …');
  execSync('npm run --silent build', { cwd: 'client', stdio: ['ignore', 2, 2] });
  writeFileSync(WEB_APP_STAMP, sources);
}

await buildServer();
buildWebAppIfStale();
