import { listSales } from '@fishing-permits/domain/api/sales';
import { addDays, swedishDay } from '@fishing-permits/domain/swedish-time';
import { licenseState } from '@fishing-permits/domain/validity';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLicense, createSeller, createWater } from '../../../test/factories.ts';
import { startServer } from '../../../test/server.ts';
import { revokeLicense } from '../licenses/write-license.ts';

const server = await startServer();
server.clock.set('2027-06-10T12:00:00Z');
const seller = await createSeller(server);
const other = await createSeller(server);
const list = (query = {}, who = seller.admin) => who.api(listSales, { params: seller, query });
const namesFor = async (query: object) =>
  (await list(query)).licenses.map(({ holderName }) => holderName);

const sell = (holderName: string, day: string, columns = {}) =>
  createLicense(server, seller, {
    holderName,
    pricePaidOre: 10_000,
    createdAt: `${day}T22:30:00Z`,
    validFrom: `${day}T23:00:00Z`,
    validTo: `${day}T23:59:00Z`,
    ...columns,
  });
const expired = await sell('Åsa Öberg', '2027-05-31', {
  holderPhone: '0701740605',
  refundedOre: 2500,
});
await sell('Bjørn 100% Lax', '2027-06-01', { validTo: '2027-07-01T00:00:00Z' });
await sell('Čáhppes Oberg', '2027-06-02', {
  validFrom: '2027-08-01T00:00:00Z',
  validTo: '2027-08-02T00:00:00Z',
});
const revoked = await sell('Dag Ek', '2027-06-03', { refundedOre: 10_000 });
await server.db
  .transaction()
  .execute((trx) => revokeLicense(trx, revoked.id, server.context.now()));
await sell('Obetald Öberg', '2027-06-04', { status: 'pending' });
await createLicense(server, other, { holderName: 'Annans Öberg' });

test('the sum is net of refunds, and leaves out pending licenses and other sellers', async () => {
  expect(await list()).toMatchObject({ count: 4, sumOre: 27_500, next: null });
  expect(await list({ areaId: other.areaId })).toMatchObject({ count: 0, sumOre: 0, licenses: [] });
});

test('only admins see phone numbers', async () => {
  const query = { q: expired.cardNumber };
  expect((await list(query)).licenses).toMatchObject([{ holderPhone: '0701740605' }]);
  expect((await list(query, seller.inspector)).licenses).toMatchObject([{ holderPhone: null }]);
});

test.for(['active', 'upcoming', 'expired', 'revoked'])(
  'the filter %s agrees with the badge',
  async (status) => {
    const { licenses } = await list({ status });
    expect(licenses.map((license) => licenseState(license, server.clock.now()))).toEqual([status]);
  },
);

test('dates are Swedish days of sale, both ends included', async () => {
  expect(await namesFor({ from: '2027-06-01', to: '2027-06-02' })).toEqual([
    'Bjørn 100% Lax',
    'Åsa Öberg',
  ]);
});

test('search takes names in any order, case or spelling, and numbers however spaced', async () => {
  expect(await namesFor({ q: 'OBERG' })).toEqual(['Čáhppes Oberg', 'Åsa Öberg']);
  expect(await namesFor({ q: 'lax björn' })).toEqual(['Bjørn 100% Lax']);
  expect(await namesFor({ q: '%' })).toEqual([]);
  expect(await namesFor({ q: expired.cardNumber.slice(0, 8).replace(/\d{3}/g, '$& ') })).toEqual([
    'Åsa Öberg',
  ]);
});

test('pages hold every license once, also those sold in the same instant', async () => {
  const busy = await createSeller(server);
  for (let sold = 0; sold < 60; sold += 1)
    await createLicense(server, busy, { createdAt: '2027-06-01T10:00:00Z' });
  const first = await busy.admin.api(listSales, { params: busy, query: {} });
  const second = await busy.admin.api(listSales, { params: busy, query: { after: first.next! } });
  expect(new Set([...first.licenses, ...second.licenses].map(({ id }) => id)).size).toBe(60);
  expect([second.licenses.length, second.next, second.count]).toEqual([10, null, 60]);
});

test('a card number that is taken is drawn again', async () => {
  const first = await createLicense(server, other);
  const second = await createLicense(server, other, { cardNumber: first.cardNumber });
  expect(second.cardNumber).toMatch(/^[1-9]\d{8}$/);
  expect(second.cardNumber).not.toBe(first.cardNumber);
  expect(second.qrPayload.split('.')[0]).toBe(second.cardNumber);
});

test('the totals of any filter are the plain sum, through refunds, revocations and a clock change', async () => {
  const busy = await createSeller(server);
  const waters = [busy, { ...busy, ...(await createWater(server, busy.orgId)) }];
  const HOUR_MS = 3_600_000;
  const hoursFromNow = (hours: number) =>
    new Date(server.clock.now().getTime() + hours * HOUR_MS).toISOString();
  for (let n = 0; n < 60; n += 1) {
    const { id } = await createLicense(server, waters[n % 2]!, {
      pricePaidOre: 1000 + n,
      createdAt: new Date(Date.parse('2027-03-26T22:00:00Z') + n * HOUR_MS),
      validFrom: hoursFromNow((n % 7) - 4),
      validTo: hoursFromNow((n % 7) - 2),
    });
    await server.db.transaction().execute(async (trx) => {
      if (n % 3 === 0)
        await trx.updateTable('licenses').set({ refundedOre: n }).where('id', '=', id).execute();
      if (n % 5 === 0) await revokeLicense(trx, id, server.context.now());
    });
  }
  const sold = await server.db
    .selectFrom('licenses')
    .selectAll()
    .where('orgId', '=', busy.orgId)
    .$narrowType<{ status: 'paid' | 'revoked' }>()
    .execute();

  const day = fc.nat(4).map((days) => addDays('2027-03-26', days));
  const filter = fc.record(
    {
      from: day,
      to: day,
      areaId: fc.constantFrom(...waters.map(({ areaId }) => areaId)),
      status: fc.constantFrom('active', 'upcoming', 'expired', 'revoked', 'paid'),
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(filter, async (query) => {
      const chosen = sold.filter(
        (license) =>
          swedishDay(license.createdAt) >= (query.from ?? '') &&
          swedishDay(license.createdAt) <= (query.to ?? '9') &&
          [undefined, license.areaId].includes(query.areaId) &&
          [undefined, license.status, licenseState(license, server.clock.now())].includes(
            query.status,
          ),
      );
      expect(await busy.admin.api(listSales, { params: busy, query })).toMatchObject({
        count: chosen.length,
        sumOre: chosen.reduce((sum, sale) => sum + sale.pricePaidOre - sale.refundedOre, 0),
      });
    }),
  );
});

test('the name that grows most when it is folded still fits the index', async () => {
  const holderName = '\ufdfa'.repeat(100);
  await createLicense(server, other, { holderName });
  expect(await other.admin.api(listSales, { params: other, query: { q: '\ufdfa' } })).toMatchObject(
    {
      licenses: [{ holderName }],
    },
  );
});
