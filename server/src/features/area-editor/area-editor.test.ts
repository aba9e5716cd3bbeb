import { randomUUID } from 'node:crypto';
import * as api from '@fishing-permits/domain/api/area-editor';
import { getArea } from '@fishing-permits/domain/api/catalogue';
import { type Endpoint, pathOf } from '@fishing-permits/domain/api/endpoint';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { isInside } from '@fishing-permits/domain/geo';
import { expect, test } from 'vitest';
import { createSeller, createUser } from '../../../test/factories.ts';
import { kml, square } from '../../../test/map-files.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { upload } from '../../../test/upload.ts';
import { publishSeller } from '../catalogue/publish-areas.ts';
import { loadGuides } from '../guides/load-guides.ts';

const server = await startServer();
const names = { name: 'Älgsjön', municipality: 'Storfors', county: 'Värmland' };
const texts = {
  ...names,
  description: 'En skogssjö.',
  rules: 'Ett spö.',
  translations: { en: { rules: 'One rod.' } },
  catchReporting: 'required',
} as const;
const dayPermit = { name: 'Dagkort', kind: 'days', durationDays: 1, priceOre: 5000 } as const;

async function openSeller(columns = {}) {
  const seller = await createSeller(server, columns);
  return { ...seller, params: { orgId: seller.orgId, id: seller.areaId } };
}

test('a seller who has only applied prepares an area, which is listed on approval', async () => {
  await loadGuides(server.db);
  const { admin, orgId } = await openSeller({ org: { status: 'applied' } });
  const { id } = await admin.api(api.createArea, { params: { orgId }, body: names });
  const params = { orgId, id };
  await expect(admin.api(api.publishArea, { params })).rejects.toMatchObject({
    code: 'area_incomplete',
    message: 'A published area needs its boundary, description, rules.',
  });

  const file = kml([square([14, 59], 0.03), square([14.005, 59.005], 0.02)]);
  const { shapes } = (await upload(admin, api.importBoundaries, file, { params })).json();
  await admin.api(api.saveBoundary, { params, body: { shapes: [shapes[0].geometry] } });
  await admin.api(api.saveAreaTexts, { params, body: texts });
  const fish = await server.db.selectFrom('species').select('id').executeTakeFirstOrThrow();
  const species = [{ speciesId: fish.id, presence: 'rare' as const }];
  await admin.api(api.saveAreaSpecies, { params, body: { species } });
  const pointsOfInterest = [{ name: 'Rampen', kind: 'launch' as const, lat: 59, lon: 14 }];
  await admin.api(api.savePointsOfInterest, { params, body: { pointsOfInterest } });
  await admin.api(api.createProduct, { params, body: dayPermit });
  expect(await admin.api(api.publishArea, { params })).toMatchObject({
    published: true,
    listed: false,
    missing: [],
  });
  await expect(server.guest.api(getArea, { params })).rejects.toMatchObject({ code: 'not_found' });

  await server.db.transaction().execute(async (trx) => {
    await trx
      .updateTable('organizations')
      .set('status', 'active')
      .where('id', '=', orgId)
      .execute();
    await publishSeller(trx, orgId);
  });
  const area = await server.guest.api(getArea, { params });
  expect(area).toMatchObject({ ...texts, species, pointsOfInterest, products: [dayPermit] });
  expect(isInside(area.boundary, area.center)).toBe(true);
  expect((await admin.api(api.listOwnAreas, { params })).areas).toMatchObject([
    { name: 'Testsjön' },
    { name: 'Älgsjön', listed: true },
  ]);

  await expect(admin.api(api.deleteArea, { params })).rejects.toMatchObject({
    code: 'area_published',
  });
  await admin.api(api.unpublishArea, { params });
  await expect(server.guest.api(getArea, { params })).rejects.toMatchObject({ code: 'not_found' });
  await admin.api(api.deleteArea, { params });
  const events = await server.db
    .selectFrom('auditEvents')
    .select('action')
    .where('actorId', '=', admin.userId)
    .orderBy('id')
    .execute();
  expect(events.map(({ action }) => action)).toEqual([
    'area_created',
    ...Array(4).fill('area_changed'),
    'product_created',
    'area_published',
    'area_unpublished',
    'area_deleted',
  ]);
});

test('a change that would spoil an area is refused by its field', async () => {
  const { admin, params } = await openSeller();
  const abroad = { type: 'Polygon', coordinates: [square([9, 47], 1)] };
  const swapped = { name: 'Rampen', kind: 'launch', lat: 14, lon: 59 };
  const unknown = { speciesId: randomUUID(), presence: 'rare' };
  const allYear = [{ from: '07-01', to: '06-30' }];
  const before = await admin.api(api.getOwnArea, { params });

  for (const [endpoint, body, refusal] of [
    [api.saveAreaTexts, { ...texts, rules: ' ' }, { code: 'area_incomplete', field: 'rules' }],
    [api.saveBoundary, { shapes: [abroad] }, { code: 'outside_sweden' }],
    [api.savePointsOfInterest, { pointsOfInterest: [swapped] }, { code: 'outside_sweden' }],
    [api.saveAreaSpecies, { species: [unknown] }, { field: 'species[0].speciesId' }],
    [api.createProduct, { ...dayPermit, priceOre: 299 }, { field: 'priceOre', reason: 'price' }],
    [api.createProduct, { ...dayPermit, kind: 'hours' }, { field: 'durationHours' }],
    [api.createProduct, { ...dayPermit, kind: 'season' }, { field: 'season' }],
    [api.createProduct, { ...dayPermit, closedPeriods: allYear }, { reason: 'alwaysClosed' }],
  ] as const) {
    const path = pathOf(endpoint, params);
    expect((await admin.send({ method: endpoint.method, path, body })).json()).toMatchObject(
      refusal,
    );
  }
  expect(await admin.api(api.getOwnArea, { params })).toEqual(before);
});

test('every kind of product that sellers offer can be made', async () => {
  const { admin, params } = await openSeller();
  const products = [
    { name: 'Vecka', kind: 'hours', durationHours: 168, buyerChoosesHour: true, priceOre: 20_000 },
    { ...dayPermit, dailyQuota: 8, closedPeriods: [{ from: '10-01', to: '11-30' }] },
    { name: 'År', kind: 'season', season: { from: '01-01', to: '12-31' }, priceOre: 25_000 },
    { ...dayPermit, condition: 'Under 16 år', priceOre: 0 },
    {
      ...dayPermit,
      maxCompanions: 4,
      question: 'Bil?',
      translations: { de: { question: 'Auto?' } },
    },
  ] as const;
  for (const body of products) await admin.api(api.createProduct, { params, body });
  expect((await server.guest.api(getArea, { params })).products.slice(1)).toMatchObject(products);
});

test('changing or retiring a product never changes a sold license', async () => {
  const { admin, params, productId } = await openSeller();
  const angler = await createUser(server);
  await buy(server, angler, { productId });
  const sold = await angler.api(listLicenses);

  const ofProduct = { ...params, partId: productId };
  // The length of its former kind is dropped.
  const body = { ...dayPermit, durationHours: 24 };
  await admin.api(api.saveProduct, { params: ofProduct, body });
  await admin.api(api.saveAreaTexts, { params, body: texts });
  expect(await buy(server, await createUser(server), { productId })).toMatchObject({
    pricePaidOre: 5000,
  });

  const retired = await admin.api(api.saveProduct, {
    params: ofProduct,
    body: { ...body, active: false },
  });
  expect(retired).toMatchObject({ products: [], retiredProducts: [{ durationHours: null }] });
  await expect(buy(server, angler, { productId })).rejects.toHaveProperty('code');
  await admin.api(api.unpublishArea, { params });
  await expect(admin.api(api.deleteArea, { params })).rejects.toMatchObject({
    code: 'area_has_licenses',
  });
  expect(await angler.api(listLicenses)).toEqual(sold);
});

test('nobody but the seller’s admin reaches its areas, under any path', async () => {
  const [own, other] = [await openSeller(), await openSeller()];
  const pdf = '%PDF-1.4 %%EOF';
  const { files } = (await upload(other.admin, api.addAreaFile, pdf, other)).json();
  const ramp = { name: 'Rampen', kind: 'launch', lat: 59, lon: 15 } as const;
  const ofPlace = { ...other.params, partId: other.productId };
  const before = await other.admin.api(api.savePointOfInterest, { params: ofPlace, body: ramp });
  const body = {
    ...texts,
    ...dayPermit,
    title: 'Karta',
    shapes: [before.boundary],
    species: [],
    pointsOfInterest: [],
    photos: [],
    isFirst: true,
  };

  for (const endpoint of Object.values<Endpoint>(api)) {
    const partId = endpoint.path.includes('/files') ? files[0].id : other.productId;
    const codeFor = async ({ send }: typeof own.admin, params: object) => {
      const path = pathOf(endpoint, { partId, ...params });
      const given = endpoint.body && (endpoint === api.savePointOfInterest ? ramp : body);
      return (
        await send({ method: endpoint.method, path, query: { url: 'x' }, body: given })
      ).json().code;
    };
    expect(await codeFor(own.admin, other.params)).toBe('not_a_member');
    expect(await codeFor(other.inspector, other.params)).toBe('not_an_admin');
    if (endpoint.path.includes(':id'))
      expect(await codeFor(own.admin, { orgId: own.orgId, id: other.areaId })).toBe('not_found');
    if (endpoint.path.includes(':partId'))
      expect(await codeFor(own.admin, own.params)).toBe('not_found');
  }
  expect(await other.admin.api(api.getOwnArea, other)).toEqual(before);
});
