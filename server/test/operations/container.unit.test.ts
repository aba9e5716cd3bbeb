/** What can be checked without a Docker engine. */
import { execSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from './installation.ts';

const dockerfile = readFileSync('Dockerfile', 'utf8');

test('the image gets the locked versions of what the server needs, and no second Node', async () => {
  const cwd = await temporaryFolder();
  for (const file of ['package.json', 'package-lock.json']) copyFileSync(file, join(cwd, file));
  const [install] = /(?<=^RUN )npm pkg .*npm ci --omit=dev/m.exec(dockerfile)!;
  // Under `npm test --silent` it would otherwise print nothing.
  const flags = '--ignore-scripts --dry-run --offline --loglevel=notice';
  const plan = execSync(`${install} ${flags}`, { cwd }).toString();

  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  for (const name of ['fastify', 'pg', 'sharp'])
    expect(plan).toContain(`add ${name} ${packages[`node_modules/${name}`].version}\n`);
  expect(plan).not.toMatch(/^add (node-(linux|bin|win)\S+|expo|vitest) /m);
});

test('Compose repeats the image’s settings where `.env` cannot override them', () => {
  const settings = /(?<=^ENV ).*/m.exec(dockerfile)![0].split(' ');
  const [environment] = /environment:\n( {6}.*\n)+/.exec(readFileSync('compose.yaml', 'utf8'))!;
  for (const setting of settings) expect(environment).toContain(setting.replace('=', ': '));
});
