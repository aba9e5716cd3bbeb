/** What a provider of managed Postgres puts in the way: its own certificate, extensions and a pooler. */
import { join } from 'node:path';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { openPostgres } from '../../src/db/database.ts';
import { createLog } from '../../src/log.ts';
import { createDatabase } from '../databases.ts';
import { createSeller, createUser } from '../factories.ts';
import { postgresBinDir } from '../postgres-server.ts';
import { payAtStripe } from './buy.ts';
import {
  connect,
  runCommand,
  startInstance,
  startServices,
  temporaryFolder,
} from './installation.ts';
import { pgbouncerProgram, startPgbouncer } from './pgbouncer.ts';

const open = (url: string) => openPostgres(url, createLog('silent')).db;
const newFolder = async () => join(await temporaryFolder(), 'backup');
const refusal = (words: string) => ({ code: 1, output: expect.stringContaining(words) });

async function expectToSellMailAndCheck(
  { env, stripe, mail }: Awaited<ReturnType<typeof startServices>>,
  urls: string[],
) {
  const { server } = await connect(env, urls);
  const [{ productId, inspector }, buyer] = [await createSeller(server), await createUser(server)];
  const { qrCode: code } = await (await payAtStripe(server, stripe, buyer, productId))();
  expect(await inspector.api(verifyCard, { body: { code } })).toMatchObject({ result: 'valid' });
  await vi.waitFor(() => expect(mail.recipients).toEqual([buyer.email]), 30_000);
}

test.runIf(postgresBinDir)(
  'sslmode=require serves, backs up and restores on a database with its own certificate',
  async () => {
    const services = await startServices({ tls: true });
    const { env, postgres } = services;
    env.DATABASE_URL = `${postgres.url}?sslmode=require`;
    await expectToSellMailAndCheck(services, [(await startInstance(env)).url]);

    // The `pg` driver's own words for the same thing, which Postgres's tools do not know.
    const folder = await newFolder();
    const unverified = `${postgres.url}?sslmode=no-verify&uselibpqcompat=true`;
    expect((await runCommand({ DATABASE_URL: unverified }, 'backup', folder)).code).toBe(0);

    const { url } = await createDatabase(`${env.DATABASE_URL}&uselibpqcompat=true`);
    await using fresh = open(url);
    await sql`create extension pg_stat_statements; create extension pg_trgm; create user customer;
      alter database ${sql.id(new URL(url).pathname.slice(1))} owner to customer`.execute(fresh);
    const asCustomer = { ...env, DATABASE_URL: url.replace('postgres@', 'customer@') };
    const restored = await runCommand(asCustomer, 'restore', folder);
    expect(restored).toMatchObject({ code: 0 });
    expect(await fresh.selectFrom('licenses').select('id').execute()).toHaveLength(1);
  },
);

test.runIf(postgresBinDir)('a TLS setting that cannot work stops with the remedy', async () => {
  const { env, postgres } = await startServices({ tls: true });
  const verified = `${postgres.url.replace('127.0.0.1', 'localhost')}?sslmode=verify-full`;
  const remedy = refusal('sslmode=verify-full&sslrootcert=');
  const trusting = { ...env, DATABASE_URL: `${verified}&sslrootcert=${postgres.certificate}` };
  const folder = await newFolder();
  expect(await runCommand(trusting, 'backup', folder)).toMatchObject({ code: 0 });

  expect(await runCommand(env, 'serve')).toMatchObject(remedy);
  for (const command of [['serve'], ['backup', await newFolder()], ['restore', folder]])
    expect(await runCommand({ ...env, DATABASE_URL: verified }, ...command)).toMatchObject(remedy);
});

test.runIf(postgresBinDir && pgbouncerProgram)(
  'two instances migrate, sell, mail and check cards behind PgBouncer in transaction mode',
  async () => {
    const services = await startServices();
    const { env, postgres } = services;
    env.DATABASE_URL = await startPgbouncer(postgres.url);
    const instances = await Promise.all([startInstance(env), startInstance(env)]);

    // pg_dump would leave an empty search path on a connection that the service gets next.
    expect(await runCommand(env, 'backup', await newFolder())).toMatchObject(refusal('pooler'));
    await expectToSellMailAndCheck(
      services,
      instances.map(({ url }) => url),
    );

    // A lock that stays on one of PgBouncer's connections would stop the next start.
    await using db = open(postgres.url);
    const locks = sql`select from pg_locks join pg_stat_activity using (pid)
      where locktype = 'advisory' and state = 'idle'`;
    expect((await locks.execute(db)).rows).toEqual([]);
  },
);
