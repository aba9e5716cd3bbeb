import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, globSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

/** Debian keeps the server's programs off the PATH. */
export const postgresBinDir = [
  ...globSync('/usr/lib/postgresql/*/bin').toSorted().toReversed(),
  ...process.env.PATH!.split(delimiter),
].find((dir) => existsSync(join(dir, 'initdb')));

/** Below the ports that systems hand out, since a connection could take one of those before it is used. */
export async function freePort(): Promise<number> {
  const port = randomInt(11_000, 32_000);
  const server = createServer().listen(port, '127.0.0.1');
  return once(server, 'listening').then(
    () => once(server.close(), 'close').then(() => port),
    freePort,
  );
}

/** Postgres and PgBouncer refuse to run as root. */
export function unprivilegedUser() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** As a managed database does: it takes only TLS, with a certificate that no public authority signed. */
function requireTls(dir: string) {
  const request = 'req -x509 -nodes -newkey rsa:2048 -keyout server.key -out server.crt';
  const names = '-subj /CN=localhost -addext subjectAltName=DNS:localhost';
  execFileSync('openssl', `${request} ${names}`.split(' '), {
    ...unprivilegedUser(),
    cwd: dir,
    stdio: 'ignore',
  });
  writeFileSync(join(dir, 'pg_hba.conf'), 'hostssl all all 127.0.0.1/32 trust');
}

/** A Postgres of our own on loopback, in a temporary folder. */
export async function startPostgres({ durable = false, tls = false } = {}) {
  const dir = mkdtempSync(join(tmpdir(), 'fishing-permits-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(dir, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(postgresBinDir!, program), ['-D', dir, ...args], {
      ...user,
      cwd: dir,
      stdio: 'ignore',
    });

  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${dir} -c max_connections=200 -c fsync=${durable} -c ssl=${tls}`;
  const start = () => run('pg_ctl', 'start', '-l', join(dir, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  if (tls) requireTls(dir);
  start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    certificate: join(dir, 'server.crt'),
    start,
    crash,
    remove() {
      crash();
      rmSync(dir, { recursive: true });
    },
  };
}
