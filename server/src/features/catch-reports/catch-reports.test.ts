import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { getArea } from '@fishing-permits/domain/api/catalogue';
import * as api from '@fishing-permits/domain/api/catch-reports';
import { syncOrg } from '@fishing-permits/domain/api/sync';
import { beforeEach, expect, test } from 'vitest';
import { createLicense, createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { publishCatchTotals } from './publish-totals.ts';
import { remindOfReports } from './remind.ts';

const server = await startServer();
const [pike, perch] = (
  await server.db.selectFrom('species').select('id').orderBy('id').execute()
).map(({ id }) => id);
type Seller = Awaited<ReturnType<typeof createSeller>>;

beforeEach(() => server.clock.set('2027-06-10T10:00:00Z'));

/** Holds a license for 10 June at noon to 11 June at noon. */
async function createAngler(seller: Seller) {
  const user = await createUser(server, { language: 'en' });
  const license = await createLicense(server, seller, { userId: user.userId });
  const report = (body = {}, id: string = randomUUID()) =>
    user.api(api.putCatchReport, {
      params: { id },
      body: { licenseId: license.id, date: '2027-06-10', catches: [], ...body },
    });
  return { ...user, license, report };
}

const statistics = (seller: Seller, query = {}) =>
  seller.admin.api(api.getCatchStatistics, { params: seller, query: { year: 2027, ...query } });

test('a report that is sent twice is one row, which can be corrected and deleted, as inspectors see', async () => {
  const seller = await createSeller(server);
  const angler = await createAngler(seller);
  const hasReported = async () =>
    (await seller.inspector.api(syncOrg, { params: seller, query: { since: 0 } })).licenses[0]!
      .hasReported;
  const id = randomUUID();

  await Promise.all([angler.report({}, id), angler.report({}, id)]);
  await angler.report({ catches: [{ speciesId: pike, count: 2, lengthCm: 61.5 }] }, id);
  expect((await angler.api(api.listCatchReports)).reports).toMatchObject([
    { id, catches: [{ count: 2, lengthCm: 61.5, released: false }] },
  ]);
  expect(await hasReported()).toBe(true);

  await angler.api(api.deleteCatchReport, { params: { id } });
  await angler.api(api.deleteCatchReport, { params: { id } });
  expect(await angler.api(api.listCatchReports)).toEqual({ reports: [] });
  expect(await hasReported()).toBe(false);
});

test('a report belongs to the caller’s own license, and to a day that it covers', async () => {
  const seller = await createSeller(server);
  const [angler, stranger] = [await createAngler(seller), await createAngler(seller)];
  const { id } = await angler.report();

  await expect(stranger.report({ licenseId: angler.license.id })).rejects.toMatchObject({
    status: 404,
  });
  await expect(stranger.report({ hoursFished: 1 }, id)).rejects.toMatchObject({ status: 404 });
  await stranger.api(api.deleteCatchReport, { params: { id } });
  for (const date of ['2027-06-09', '2027-06-11', '2027-06-12']) {
    await expect(angler.report({ date })).rejects.toMatchObject({
      code: 'day_not_covered',
      field: 'date',
    });
  }
  await expect(
    angler.report({ catches: [{ speciesId: randomUUID(), count: 1 }] }),
  ).rejects.toMatchObject({ field: 'catches[0].speciesId' });
  expect((await angler.api(api.listCatchReports)).reports).toMatchObject([
    { id, hoursFished: null },
  ]);
  expect(await stranger.api(api.listCatchReports)).toEqual({ reports: [] });
});

test('the seller gets its own sums, which outlast the angler’s account', async () => {
  const [seller, other] = [await createSeller(server), await createSeller(server)];
  const angler = await createAngler(seller);
  await createAngler(seller);
  await angler.report({
    hoursFished: 2.5,
    catches: [{ speciesId: pike, count: 3, lengthCm: 74, released: true }],
  });
  await angler.report({ catches: [{ speciesId: pike, count: 1, lengthCm: 70 }] });
  await (await createAngler(other)).report({ catches: [{ speciesId: perch, count: 9 }] });
  await angler.api(deleteAccount);
  server.clock.set('2027-06-12T00:00:00Z');

  expect(await statistics(seller)).toMatchObject({
    reports: 2,
    hoursFished: 2.5,
    permitsEnded: 2,
    permitsReported: 1,
    months: [{ month: '2027-06', speciesId: pike, count: 4, released: 3, countWithHours: 3 }],
    lengths: [{ speciesId: pike, fromCm: 70, count: 2 }],
  });
  expect(await statistics(seller, { areaId: other.areaId })).toMatchObject({
    reports: 0,
    months: [],
    permitsEnded: 0,
  });
  expect(await statistics(seller, { year: 2026 })).toMatchObject({ reports: 0, permitsEnded: 0 });
  const rows = await server.db
    .selectFrom('catchReports')
    .select(['userId', 'licenseId'])
    .where('areaId', '=', seller.areaId)
    .distinct()
    .execute();
  expect(rows).toEqual([{ userId: null, licenseId: null }]);
});

test('only rounded totals of finished months, from five anglers or more, are public', async () => {
  const seller = await createSeller(server);
  for (const index of [0, 1, 2, 3, 4]) {
    const angler = await createAngler(seller);
    await angler.report({ catches: [{ speciesId: pike, count: index === 0 ? 4 : 2 }] });
    if (index < 4) await angler.report({ catches: [{ speciesId: perch, count: 10 }] });
    if (index < 4) await angler.report({ catches: [{ speciesId: perch, count: 10 }] });
  }
  async function totalsAt(instant: string) {
    server.clock.set(instant);
    await publishCatchTotals.run(server.context, {});
    return (await server.guest.api(getArea, { params: { id: seller.areaId } })).catchTotals;
  }
  expect(await totalsAt('2027-06-30T21:59:00Z')).toEqual([]);
  expect(await totalsAt('2027-06-30T22:00:00Z')).toEqual([
    { month: '2027-06', speciesId: pike, count: 10 },
  ]);
});

test('one reminder is mailed when a permit ends with no report, unless reports are off', async () => {
  const seller = await createSeller(server);
  const [silent, dutiful] = [await createAngler(seller), await createAngler(seller)];
  const unasked = await createAngler(
    await createSeller(server, { area: { catchReporting: 'off' } }),
  );
  await dutiful.report();

  await remindOfReports.run(server.context, {});
  expect(await mailTo(server, silent.email)).toEqual([]);
  server.clock.set('2027-06-11T11:00:00Z');
  await remindOfReports.run(server.context, {});
  await remindOfReports.run(server.context, {});

  expect(await mailTo(server, silent.email)).toMatchObject([
    {
      subject: 'How was the fishing in Testsjön?',
      text: expect.stringContaining(`/licenses/${silent.license.id}/report`),
    },
  ]);
  expect([
    ...(await mailTo(server, dutiful.email)),
    ...(await mailTo(server, unasked.email)),
  ]).toEqual([]);
});

test('a required report is owed before the next purchase there, and "no catch" will do', async () => {
  const seller = await createSeller(server, { area: { catchReporting: 'required' } });
  const angler = await createAngler(seller);
  const { productId } = seller;
  server.clock.set('2027-06-20T10:00:00Z');

  await expect(buy(server, angler, { productId })).rejects.toMatchObject({
    code: 'report_required',
  });
  expect(
    await buy(server, angler, { productId: (await createSeller(server)).productId }),
  ).toMatchObject({ status: 'paid' });
  await angler.report();
  expect(await buy(server, angler, { productId })).toMatchObject({ status: 'paid' });
});
