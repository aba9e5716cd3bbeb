/** `fishing-permits serve` for real, but for Stripe: processes, Postgres, SMTP and S3, all on loopback. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createApiClient } from '@fishing-permits/domain/api/client';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { ofetch } from 'ofetch';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, vi } from 'vitest';
import { openRealContext, realEnvironment } from '../../src/cli/real-context.ts';
import { newSecret } from '../../src/keys.ts';
import { freePort, postgresBinDir, startPostgres } from '../postgres-server.ts';
import type { TestServer } from '../server.ts';
import { startStripe } from '../stripe/stand-in.ts';

const MAIN = join(import.meta.dirname, '../../src/cli/main.ts');
const NODE_ENVIRONMENT = {
  PATH: [postgresBinDir, process.env.PATH].join(delimiter),
  // Every start would otherwise compile the whole server again.
  NODE_COMPILE_CACHE: join(import.meta.dirname, '../../../node_modules/.cache/server'),
};
const PATIENCE = { timeout: 60_000, interval: 100 };

export type Environment = Record<string, string>;

export function runCommand(env: Environment, ...args: string[]) {
  return new Promise<{ code: unknown; output: string }>((resolve) => {
    execFile(
      process.execPath,
      [MAIN, ...args],
      { env: { ...NODE_ENVIRONMENT, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

export async function temporaryFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'fishing-permits-operations-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function startInstance(env: Environment, ...nodeFlags: string[]) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, [...nodeFlags, MAIN, 'serve'], {
    env: { ...NODE_ENVIRONMENT, ...env, PORT },
  });
  const exited = once(child, 'exit');
  const output: string[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => output.push(String(chunk)));
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), exited);
  onTestFinished(async () => {
    await stop('SIGKILL');
  });

  await vi.waitFor(
    async () =>
      expect((await fetch(`${url}/api/health`).catch(() => null))?.ok, output.join('')).toBe(true),
    PATIENCE,
  );
  return {
    url,
    PORT,
    pid: child.pid!,
    stop,
    log: () => output.join(''),
    isRunning: () => child.exitCode === null && child.signalCode === null,
  };
}

async function startSmtp() {
  const mail = { isHanging: false, recipients: [] as string[] };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, accept) {
      if (!mail.isHanging) accept();
    },
    onData(stream, { envelope }, done) {
      stream.resume().on('end', () => {
        mail.recipients.push(...envelope.rcptTo.map(({ address }) => address));
        done();
      });
    },
  });
  // A killed instance resets its connections.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { mail, url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}` };
}

/** The services and settings of an installation whose database is still empty. */
export async function startServices(options?: Parameters<typeof startPostgres>[0]) {
  const postgres = await startPostgres(options);
  const [stripe, smtp] = [await startStripe(), await startSmtp()];
  onTestFinished(() => {
    stripe.stop();
    postgres.remove();
  });
  const env: Environment = {
    DATABASE_URL: postgres.url,
    DATA_DIR: await temporaryFolder(),
    PUBLIC_URL: 'https://fiskekort.example',
    SESSION_SECRETS: newSecret(),
    HMAC_SECRETS: newSecret(),
    PROOF_SECRETS: `${newSecret()},${newSecret()}`,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'kort@fiskekort.example',
    STRIPE_SECRET_KEY: stripe.settings.secretKey,
    STRIPE_PUBLISHABLE_KEY: stripe.settings.publishableKey,
    STRIPE_WEBHOOK_SECRET: stripe.settings.webhookSecret,
    STRIPE_API_URL: stripe.settings.apiUrl,
  };
  return { postgres, stripe, mail: smtp.mail, env };
}

/** What the factories need. Its callers take turns among `urls`, and try again as the app does. */
export async function connect(env: Environment, urls: string[]) {
  const context = await openRealContext(
    realEnvironment.validateSync({ ...env, LOG_LEVEL: 'silent' }),
  );
  await context.jobs.stop();
  onTestFinished(() => context.db.destroy());
  let turn = 0;

  async function send(path: string, options: object) {
    for (
      const deadline = Date.now() + PATIENCE.timeout;
      Date.now() < deadline;
      await setTimeout(PATIENCE.interval)
    ) {
      const baseURL = urls[(turn += 1) % urls.length];
      const reply = await ofetch
        .raw(path, {
          ...options,
          baseURL,
          retry: false,
          timeout: 15_000,
          ignoreResponseError: true,
        })
        .catch(() => null);
      if (reply?.ok) return reply._data;
      if (reply && reply.status !== 503 && reply.status !== 429)
        throw new Refusal(reply._data.code, reply._data);
    }
    throw new Error(`No instance answered ${path}`);
  }
  const as = (token?: string) => {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    return {
      token,
      api: createApiClient(({ path, ...request }) => send(path, { ...request, headers })),
    };
  };
  const server = {
    context,
    db: context.db,
    clock: { now: context.now },
    as,
    guest: as(),
  } as unknown as TestServer;
  return { server, send };
}
