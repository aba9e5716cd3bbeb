import { randomUUID } from 'node:crypto';
import * as api from '@fishing-permits/domain/api/books';
import { putCatchReport } from '@fishing-permits/domain/api/catch-reports';
import { putInspectionLog } from '@fishing-permits/domain/api/inspection';
import { refundLicense } from '@fishing-permits/domain/api/payments';
import * as fc from 'fast-check';
import iconv from 'iconv-lite';
import readXlsxFile from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createLicense, createSeller, createUser } from '../../../test/factories.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';

const server = await startServer();
type Seller = Awaited<ReturnType<typeof createSeller>>;
const download = async ({ admin, orgId }: Seller, path: string) =>
  (await admin.send({ path: `/api/orgs/${orgId}/${path}` })).rawPayload;

async function sellAt(instant: string, { productId }: Seller, details = {}) {
  server.clock.set(instant);
  return buy(server, await createUser(server), { productId, ...details });
}

async function readSie(seller: Seller, from: string, to: string) {
  const text = iconv.decode(await download(seller, `books/sie?from=${from}&to=${to}`), 'cp437');
  const vouchers = Array.from(text.matchAll(/^#VER .*\r\n\{\r\n([^]*?)^\}/gm), ([, rows]) =>
    Array.from(rows!.matchAll(/#TRANS (\d{4}) \{\} (-?\d+\.\d\d)\r\n/g), ([, account, amount]) => ({
      account,
      ore: Number(amount!.replace('.', '')),
    })),
  );
  const balance = (accounts: RegExp) =>
    vouchers.flat().reduce((sum, { account, ore }) => sum + (accounts.test(account!) ? ore : 0), 0);
  return { text, vouchers, balance };
}

test('a July refund never changes June, whose file is in code page 437 with the seller’s accounts', async () => {
  server.clock.set('2027-06-30T21:00:00Z');
  const seller = await createSeller(server, { org: { name: 'Ålö "Syd" FVOF\\' } });
  await seller.admin.api(api.saveBookAccounts, {
    params: seller,
    body: { ...api.bookAccounts.cast({}), sales25: '3051' },
  });
  const license = await sellAt('2027-06-30T21:59:00Z', seller);
  const june = (await readSie(seller, '2027-06-01', '2027-06-30')).vouchers;
  server.clock.set('2027-06-30T22:01:00Z');
  await seller.admin.api(refundLicense, { params: license, body: {} });

  const { text, vouchers } = await readSie(seller, '2027-06-01', '2027-06-30');
  expect(vouchers).toEqual(june);
  expect(text).toMatch(
    /^#FLAGGA 0\r\n#PROGRAM .+\r\n#FORMAT PC8\r\n#GEN 20270701\r\n#SIETYP 4\r\n/,
  );
  expect(text).toContain('#FNAMN "Ålö \\"Syd\\" FVOF/"');
  expect(text).toContain(
    '#VER "" "" 20270630 "Sålda fiskekort"\r\n{\r\n   #TRANS 1686 {} 125.00\r\n   #TRANS 3051 {} -100.00\r\n   #TRANS 2611 {} -25.00\r\n}',
  );
  expect(
    await seller.admin.api(api.getBooks, {
      params: seller,
      query: { from: '2027-07-01', to: '2027-07-31' },
    }),
  ).toMatchObject({ saleOre: 0, refundOre: -12_500, vatOre: -2500 });
});

test('vouchers balance, and agree with the money rows to the öre', async () => {
  const vat = fc.constantFrom(
    { vatRate: 25 as const },
    { vatRate: 6 as const },
    { vatRate: 0 as const, vatExemption: 'non_profit' as const },
  );
  const sales = fc.array(
    fc.record({
      day: fc.integer({ min: 10, max: 12 }),
      refundOre: fc.option(fc.integer({ min: 1, max: 300 })),
    }),
    { minLength: 1, maxLength: 5 },
  );
  await fc.assert(
    fc.asyncProperty(
      vat,
      fc.integer({ min: 300, max: 99_999 }),
      sales,
      async (org, priceOre, made) => {
        const seller = await createSeller(server, { org, product: { priceOre } });
        for (const { day, refundOre } of made) {
          const license = await sellAt(`2027-08-${day}T10:00:00Z`, seller);
          if (refundOre)
            await seller.admin.api(refundLicense, {
              params: license,
              body: { amountOre: refundOre },
            });
        }
        const rows = await server.db
          .selectFrom('moneyRows')
          .selectAll()
          .where('orgId', '=', seller.orgId)
          .execute();
        const total = (oreOf: (row: (typeof rows)[number]) => number) =>
          rows.reduce((sum, row) => sum + oreOf(row), 0);
        const { vouchers, balance } = await readSie(seller, '2027-08-01', '2027-08-31');

        expect(vouchers.map((entries) => entries.reduce((sum, { ore }) => sum + ore, 0))).toEqual(
          vouchers.map(() => 0),
        );
        expect([balance(/^1/), balance(/^2/), balance(/^6/)]).toEqual([
          total((row) => row.amountOre),
          total((row) => -row.vatOre),
          total((row) => (row.kind === 'fee' ? -row.amountOre : 0)),
        ]);
      },
    ),
    { numRuns: 12 },
  );
});

test('the sales list is exported as filtered, with å, ä and ö, and no text becomes a formula', async () => {
  const seller = await createSeller(server, { product: { priceOre: 12_550 } });
  const holderName = '=1+1;"Åsa" <Öberg>';
  const { cardNumber } = await sellAt('2027-09-01T10:00:00Z', seller, {
    holderName,
    holderPhone: '0701740605',
  });
  await createLicense(server, seller, { holderName: 'Bo Ek' });

  const [headings, row, end] = (await download(seller, 'sales/csv?q=oberg'))
    .toString()
    .split('\r\n');
  expect([headings, end]).toEqual([expect.stringMatching(/^\ufeffKortnummer;Sålt;/), '']);
  expect(row).toBe(
    `${cardNumber};2027-09-01 12:00;"'=1+1;""Åsa"" <Öberg>";070-1740605;Testsjön;Dygnskort;2027-09-01 12:00;2027-09-02 12:00;Aktivt;125,5;0`,
  );
  const [sheet] = await readXlsxFile(await download(seller, 'sales/xlsx?q=oberg'));
  expect(sheet!.data.slice(1).map((cells) => [cells[2], cells[9]])).toEqual([[holderName, 125.5]]);
});

test('catches are exported with no angler named', async () => {
  const seller = await createSeller(server);
  server.clock.set('2027-09-01T10:00:00Z');
  const angler = await createUser(server);
  const { id: licenseId } = await createLicense(server, seller, { userId: angler.userId });
  const { id: speciesId } = await server.db
    .selectFrom('species')
    .select('id')
    .where('commonNameSv', '=', 'Gädda')
    .executeTakeFirstOrThrow();
  const catches = [
    { speciesId, count: 2, released: true, lengthCm: 61.5, weightGrams: null },
    { speciesId, count: 1, released: false, lengthCm: null, weightGrams: 900 },
  ];
  await angler.api(putCatchReport, {
    params: { id: randomUUID() },
    body: { licenseId, date: '2027-09-01', method: 'fly', hoursFished: 2.5, catches },
  });
  expect(
    (await download(seller, 'catches/csv?year=2027')).toString().split('\r\n').slice(1),
  ).toEqual([
    '1;2027-09-01;Testsjön;Fluga;2,5;Gädda;2;2;61,5;',
    '1;2027-09-01;Testsjön;Fluga;;Gädda;1;0;;900',
    '',
  ]);
});

test('the dashboard sets a year under way against last year to the same date', async () => {
  const seller = await createSeller(server);
  for (const instant of ['2026-06-08T10:00:00Z', '2026-09-01T10:00:00Z', '2027-06-13T21:59:00Z'])
    await sellAt(instant, seller);
  const license = await sellAt('2027-06-13T22:01:00Z', seller);
  await seller.admin.api(refundLicense, { params: license, body: { amountOre: 2500 } });
  await seller.inspector.api(putInspectionLog, {
    params: { id: randomUUID() },
    body: {
      orgId: seller.orgId,
      code: license.cardNumber,
      result: 'valid',
      wasOffline: false,
      checkedAt: license.validFrom,
    },
  });

  expect(
    await seller.admin.api(api.getDashboard, { params: seller, query: { year: 2027 } }),
  ).toEqual({
    weeks: [
      { label: '23', ore: 12_500, lastYearOre: 0 },
      { label: '24', ore: 10_000, lastYearOre: 12_500 },
      { label: '36', ore: 0, lastYearOre: 12_500 },
    ],
    products: [{ label: 'Dygnskort, Testsjön', ore: 22_500, lastYearOre: 12_500 }],
    areas: [{ label: 'Testsjön', ore: 22_500, lastYearOre: 12_500 }],
    checksByDay: [{ label: '2027-06-14', count: 1 }],
    checksByInspector: [{ label: 'Test inspector', count: 1 }],
  });
});

test('the days around New Year count in their own year, so that the weeks add up to it', async () => {
  const seller = await createSeller(server);
  // The first is in week 1 of 2026, and the last in week 53 of 2026.
  for (const day of ['2025-12-30', '2026-01-02', '2026-12-30', '2027-01-02'])
    await sellAt(`${day}T10:00:00Z`, seller);
  const weeksOf = async (year: number) =>
    (await seller.admin.api(api.getDashboard, { params: seller, query: { year } })).weeks;

  expect(await weeksOf(2027)).toEqual([
    { label: '1', ore: 12_500, lastYearOre: 12_500 },
    { label: '53', ore: 0, lastYearOre: 12_500 },
  ]);
  expect(await weeksOf(2026)).toEqual([
    { label: '1', ore: 12_500, lastYearOre: 0 },
    { label: '52', ore: 0, lastYearOre: 12_500 },
    { label: '53', ore: 12_500, lastYearOre: 0 },
  ]);
});

test('a poster is one page, and only for the seller’s own area', async () => {
  const [seller, other] = [
    await createSeller(server, { area: { name: 'Långa '.repeat(16) } }),
    await createSeller(server),
  ];
  expect(
    (await download(seller, `areas/${seller.areaId}/poster`)).toString().match(/\/Type \/Page\n/g),
  ).toHaveLength(1);
  expect(JSON.parse(String(await download(other, `areas/${seller.areaId}/poster`)))).toMatchObject({
    code: 'not_found',
  });
});

test.for(['sales/csv', 'sales/xlsx', 'books/sie?from=2027-01-01&to=2027-12-31'])(
  '%s states its size, so that a phone can tell a whole file from half of one',
  async (path) => {
    const { admin, orgId } = await createSeller(server);
    const { statusCode, headers, rawPayload } = await admin.send({
      path: `/api/orgs/${orgId}/${path}`,
    });
    expect([statusCode, headers['x-file-size']]).toEqual([200, String(rawPayload.length)]);
  },
);
