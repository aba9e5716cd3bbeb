import { spawn } from 'node:child_process';
import { chmodSync, existsSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { freePort, unprivilegedUser } from '../postgres-server.ts';
import { temporaryFolder } from './installation.ts';

export const pgbouncerProgram = ['/usr/sbin', ...process.env.PATH!.split(delimiter)]
  .map((dir) => join(dir, 'pgbouncer'))
  .find((path) => existsSync(path));

if (!pgbouncerProgram) process.emitWarning('SKIPPED: the test behind PgBouncer. Install it.');

/** PgBouncer in transaction mode, taking turns among its connections. Gives its address. */
export async function startPgbouncer(postgresUrl: string): Promise<string> {
  const url = new URL(postgresUrl);
  const [folder, port] = [await temporaryFolder(), await freePort()];
  chmodSync(folder, 0o755);
  writeFileSync(
    join(folder, 'pgbouncer.ini'),
    `[databases]
* = host=${url.hostname} port=${url.port} user=${url.username}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = transaction
server_round_robin = 1
`,
  );
  const options = { ...unprivilegedUser(), cwd: folder, stdio: 'ignore' } as const;
  const child = spawn(pgbouncerProgram!, ['pgbouncer.ini'], options);
  onTestFinished(() => void child.kill('SIGKILL'));

  url.port = String(port);
  const pool = new pg.Pool({ connectionString: url.href });
  // Opens several connections to Postgres, so that no client keeps one by luck.
  const openSeveral = () => Promise.all([1, 2, 3].map(() => pool.query('select pg_sleep(0.1)')));
  await vi.waitFor(openSeveral, 30_000).finally(() => pool.end());
  return url.href;
}
