import { getArea } from '@fishing-permits/domain/api/catalogue';
import {
  syncAreaDetails,
  syncCatalogue,
  syncHeads,
  syncOrg,
  syncOwn,
} from '@fishing-permits/domain/api/sync';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createLicense, createSeller, createUser } from '../../../test/factories.ts';
import { onPostgres, startServer } from '../../../test/server.ts';
import { publishAreas, publishSeller } from '../catalogue/publish-areas.ts';
import { revokeLicense } from '../licenses/write-license.ts';

const server = await startServer();
const { db, guest } = server;

test('a suspended seller’s area leaves both feeds as a tombstone', async () => {
  const { orgId, areaId } = await createSeller(server);
  const heads = await guest.api(syncHeads);
  expect((await guest.api(syncCatalogue, { query: { since: 0 } })).areas).toContainEqual(
    expect.objectContaining({ id: areaId, lowestPriceOre: 12_500 }),
  );

  await db.transaction().execute(async (trx) => {
    await trx
      .updateTable('organizations')
      .set({ status: 'suspended' })
      .where('id', '=', orgId)
      .execute();
    await publishSeller(trx, orgId);
  });

  const gone = { areas: [], removedIds: [areaId], hasMore: false };
  expect(await guest.api(syncCatalogue, { query: { since: heads.catalogue } })).toMatchObject(gone);
  expect(await guest.api(syncAreaDetails, { query: { since: heads.areaDetails } })).toMatchObject(
    gone,
  );
  await expect(guest.api(getArea, { params: { id: areaId } })).rejects.toMatchObject({
    code: 'not_found',
  });
});

test('a draft, and publishing what has not changed, move no counter', async () => {
  const { areaId } = await createSeller(server);
  const { catalogue, areaDetails } = await guest.api(syncHeads);
  await createSeller(server, { area: { published: false } });
  await db.transaction().execute((trx) => publishAreas(trx, [areaId]));
  expect(await guest.api(syncHeads)).toMatchObject({ catalogue, areaDetails });
});

test('own records change their digest, and never include a pending license or a stranger’s', async () => {
  const seller = await createSeller(server);
  const angler = await createUser(server);
  const before = await angler.api(syncHeads);
  await createLicense(server, seller, { userId: angler.userId, status: 'pending' });
  await createLicense(server, seller, { userId: seller.admin.userId });
  expect((await angler.api(syncHeads)).own).toBe(before.own);

  const { id, qrCode } = await createLicense(server, seller, { userId: angler.userId });
  const own = await angler.api(syncOwn);
  expect(own.licenses).toMatchObject([
    { id, qrCode, snapshot: { area: { rules: 'Högst två spön.' } } },
  ]);
  expect(own.digest).not.toBe(before.own);
  expect((await angler.api(syncHeads)).own).toBe(own.digest);
});

test('an inspector’s feed has what a check needs for 400 days after the end, and no more', async () => {
  const seller = await createSeller(server);
  const endedDaysAgo = (days: number) => ({
    validFrom: '2020-01-01T00:00:00.000Z',
    validTo: new Date(Math.floor(Date.now() / DAY_MS - days) * DAY_MS).toISOString(),
  });
  const recent = await createLicense(server, seller, {
    ...endedDaysAgo(398),
    holderPhone: '0701740605',
  });
  await createLicense(server, seller, endedDaysAgo(401));
  await createLicense(server, seller, { status: 'pending' });
  const pull = (since: number) =>
    seller.inspector.api(syncOrg, { params: seller, query: { since } });

  const page = await pull(0);
  expect(page.licenses.map(({ id }) => id)).toEqual([recent.id]);
  expect(JSON.stringify(page)).not.toMatch(new RegExp(`0701740605|${recent.qrPayload}`));
  expect((await seller.inspector.api(syncHeads)).orgs).toEqual([
    { orgId: seller.orgId, counter: page.counter },
  ]);

  await db.transaction().execute((trx) => revokeLicense(trx, recent.id, server.context.now()));
  expect((await pull(page.counter)).licenses).toMatchObject([{ status: 'revoked', revision: 1 }]);
});

test('a change to a column that is added later reaches inspectors', async () => {
  const seller = await createSeller(server);
  const { id } = await createLicense(server, seller);
  const [{ counter: since }] = (await seller.inspector.api(syncHeads)).orgs;
  await sql`alter table licenses add boat_name text`.execute(db);
  await sql`update licenses set boat_name = 'Gäddan' where id = ${id}`.execute(db);
  const page = await seller.inspector.api(syncOrg, { params: seller, query: { since } });
  expect(page.licenses).toMatchObject([{ id }]);
});

test.runIf(onPostgres)('writers that commit out of order make sync skip nothing', async () => {
  const seller = await createSeller(server);
  const written: string[] = [];
  const writers = Array.from({ length: 8 }, async (_, writer) => {
    for (let turn = 0; turn < 30; turn += 1) {
      await db.transaction().execute(async (trx) => {
        written.push((await createLicense({ ...server, db: trx }, seller)).id);
        await sql`select pg_sleep(${((writer * 7 + turn) % 5) / 500})`.execute(trx);
      });
    }
  });
  const progress = { isWriting: true };
  void Promise.allSettled(writers).then(() => (progress.isWriting = false));

  const seen: string[] = [];
  let since = 0;
  for (let isLast = false; !isLast;) {
    isLast = !progress.isWriting;
    const page = await seller.inspector.api(syncOrg, { params: seller, query: { since } });
    seen.push(...page.licenses.map(({ id }) => id));
    since = page.counter;
  }
  expect(written).toHaveLength(240);
  expect(seen.toSorted()).toEqual(written.toSorted());
});
