import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The demo as it is built, on a free port with data of its own. */
export async function startDemoServer(env: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'fishing-permits-e2e-'));
  const child = spawn(process.execPath, ['bin/fishing-permits.js', 'demo'], {
    cwd: join(import.meta.dirname, '../..'),
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, RATE_LIMITS: 'off', ...env },
    // The server stops when this channel closes, so a killed test run leaves nothing behind.
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    child.stdout!.on('data', (chunk) => {
      output += chunk;
      const address = /running at (\S+)\s/.exec(output)?.[1];
      if (address) resolve(address);
    });
    child.on('exit', () => reject(new Error(`The demo did not start.\n${output}`)));
  });

  async function stop() {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }
  return { url, stop, dataDir, pid: child.pid! };
}
