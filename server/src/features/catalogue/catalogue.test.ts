import { getArea, listAreas } from '@fishing-permits/domain/api/catalogue';
import { verifyCard } from '@fishing-permits/domain/api/inspection';
import { syncAreaDetails, syncHeads, syncOrg, syncOwn } from '@fishing-permits/domain/api/sync';
import { documentVersion, UPGRADES } from '@fishing-permits/domain/documents';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { createLicense, createSeller } from '../../../test/factories.ts';
import { startServer } from '../../../test/server.ts';
import { publishAreas } from './publish-areas.ts';
import { republishCatalogue } from './republish.ts';

const server = await startServer();
const { db, guest } = server;
const today = documentVersion();
afterEach(() => void UPGRADES.splice(today));

test('an area is found by every name of its species, the Latin one too', async () => {
  const { areaId } = await createSeller(server);
  await db.transaction().execute(async (trx) => {
    const speciesId = trx.selectFrom('species').select('id').where('commonNameSv', '=', 'Gädda');
    await trx.insertInto('areaSpecies').values({ areaId, speciesId, presence: 'rare' }).execute();
    await publishAreas(trx, [areaId]);
  });
  for (const q of ['gädda', 'Hecht', 'Esox lucius']) {
    expect((await guest.api(listAreas, { query: { q } })).areas).toMatchObject([{ id: areaId }]);
  }
});

test('an entry that lacks a new field is upgraded as it is read, and then published anew', async () => {
  const { areaId } = await createSeller(server, { area: { catchReporting: 'required' } });
  await sql`update catalogue_entries set document = document - 'catchReporting'`.execute(db);
  UPGRADES.push({ area: (old) => ({ catchReporting: 'off', ...old }) });
  const { areaDetails: since } = await guest.api(syncHeads);
  expect(await guest.api(getArea, { params: { id: areaId } })).toMatchObject({
    catchReporting: 'off',
  });

  await republishCatalogue(db);
  const page = await guest.api(syncAreaDetails, { query: { since } });
  expect(page.version).toBe(today + 1);
  expect(page.areas.find(({ id }) => id === areaId)?.catchReporting).toBe('required');
  await republishCatalogue(db);
  expect((await guest.api(syncHeads)).areaDetails).toBe(page.counter);
});

test('a snapshot that lacks a new field reaches holder and inspector up to date', async () => {
  const closedPeriods = [{ from: '04-01', to: '04-01' }];
  const seller = await createSeller(server, { product: { name: 'Äldre' } });
  const { inspector, orgId } = seller;
  const { snapshotId, qrCode } = await createLicense(server, seller, { userId: inspector.userId });
  await sql`update snapshots set product = product - 'closedPeriods' where id = ${snapshotId}`.execute(
    db,
  );
  UPGRADES.push({ product: (old) => ({ closedPeriods, ...old }) });

  const product = { name: 'Äldre', closedPeriods };
  expect((await inspector.api(syncOwn)).licenses).toMatchObject([{ snapshot: { product } }]);
  const page = await inspector.api(syncOrg, { params: { orgId }, query: { since: 0 } });
  expect(page.licenses).toMatchObject([{ product }]);
  expect(await inspector.api(verifyCard, { body: { code: qrCode! } })).toMatchObject({
    license: { product },
  });
});
