import { getArea, listAreas } from '@fishing-permits/domain/api/catalogue';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { signIn } from '@fishing-permits/domain/api/session';
import { distanceToEdgeMeters, isInBounds, isInside, SWEDEN } from '@fishing-permits/domain/geo';
import { type Area, area as areaSchema } from '@fishing-permits/domain/schemas/area';
import { licenseState } from '@fishing-permits/domain/validity';
import { beforeAll, expect, test } from 'vitest';
import { startServer } from '../../test/server.ts';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './accounts.ts';
import { seedDemo } from './seed.ts';

const { context, db, guest, as } = await startServer();
let areas: Area[];

beforeAll(async () => {
  await seedDemo(context);
  await seedDemo(context);
  const listed = (await guest.api(listAreas, { query: {} })).areas;
  areas = await Promise.all(listed.map(({ id }) => guest.api(getArea, { params: { id } })));
}, 60_000);

test('lists each active seller’s waters once, with pins on the water and stops on the shore', () => {
  expect(areas).toHaveLength(44);
  expect(areas.map(({ name }) => name)).not.toContain('Rottnen');
  for (const area of areas) {
    expect(() => areaSchema.validateSync(area)).not.toThrow();
    expect(area.isSample && isInBounds(SWEDEN, area.center), area.name).toBe(true);
    expect(isInside(area.boundary, area.center), area.name).toBe(true);
    expect(area.pointsOfInterest.map((stop) => distanceToEdgeMeters(area.boundary, stop))).toEqual([
      0, 0, 0, 0,
    ]);
  }
});

test('serves every picture and depth map that an area names', async () => {
  const urls = areas.flatMap(({ photos, files }) => [
    ...photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]),
    ...files.map(({ url }) => url),
  ]);
  for (const url of urls)
    expect((await guest.send({ method: 'HEAD', url })).statusCode, url).toBe(200);
});

test('Vänern sells a plain 24-hour trolling permit for 125 kr, and has a depth map', () => {
  expect(areas.find(({ name }) => name === 'Vänern')).toMatchObject({
    catchReporting: 'optional',
    files: [{ mimeType: 'application/pdf' }],
    products: [
      { durationHours: 24, priceOre: 12_500, dailyQuota: null, question: null, closedPeriods: [] },
      {},
      {},
    ],
  });
});

test('the demo angler starts without licenses', async () => {
  const body = { email: DEMO_ACCOUNTS.angler.email, password: DEMO_PASSWORD };
  const { token } = await guest.api(signIn, { body });
  expect((await as(token).api(listLicenses)).licenses).toEqual([]);
});

test('sample sales are in every state, and their books add up', async () => {
  const licenses = await db.selectFrom('licenses').selectAll().execute();
  const states = licenses.map((row) =>
    licenseState({ ...row, status: row.status as 'paid' }, context.now()),
  );
  expect(new Set(states)).toEqual(new Set(['active', 'upcoming', 'expired', 'revoked']));

  const booked = await db
    .selectFrom('moneyRows')
    .select('amountOre')
    .where('kind', '!=', 'fee')
    .execute();
  const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
  expect(sum(booked.map(({ amountOre }) => amountOre))).toBe(
    sum(licenses.map((row) => row.pricePaidOre - row.refundedOre)),
  );
});

test('at least five anglers have reported in each of the last 18 finished months', async () => {
  const reports = await db.selectFrom('catchReports').selectAll().orderBy('date').execute();
  const months = [...Map.groupBy(reports, ({ date }) => date.slice(0, 7)).values()].slice(0, 18);
  expect(
    months.filter((month) => new Set(month.map(({ userId }) => userId)).size >= 5),
  ).toHaveLength(18);
});
