import {
  addAreaFile,
  addPhoto,
  getOwnArea,
  saveAreaTexts,
} from '@fishing-permits/domain/api/area-editor';
import { getArea } from '@fishing-permits/domain/api/catalogue';
import { correctLicense } from '@fishing-permits/domain/api/issuing';
import * as api from '@fishing-permits/domain/api/sellers';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createLicense, createSeller, createUser } from '../../../test/factories.ts';
import { buyAsGuest, checkOutAsGuest } from '../../../test/guests.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { startServer } from '../../../test/server.ts';
import { upload } from '../../../test/upload.ts';
import { remindOfReports } from '../catch-reports/remind.ts';

const server = await startServer();
const operator = await createUser(server, { isOperator: true, displayName: 'Driften' });
const PHOTO = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

const review = (id: string, status: 'active' | 'suspended') =>
  operator.api(api.setSellerStatus, { params: { id }, body: { status } });
const find = async (q: string) => (await operator.api(api.findHostedFiles, { query: { q } })).files;

async function hostFiles(org = {}) {
  const seller = await createSeller(server, { org });
  const params = { orgId: seller.orgId, id: seller.areaId };
  await upload(seller.admin, addPhoto, PHOTO, { params });
  await upload(seller.admin, addAreaFile, '%PDF-1.4 %%EOF', { params, name: 'Djupkarta.pdf' });
  const { photoUrls, thumbnailUrl, files } = await seller.admin.api(getOwnArea, { params });
  const urls = { photo: photoUrls[0]!, thumbnail: thumbnailUrl!, file: files[0]!.url };
  const statusesFor = async ({ send }: Pick<typeof operator, 'send'>) =>
    Promise.all(Object.values(urls).map(async (path) => (await send({ path })).statusCode));
  return { ...seller, params, urls, statusesFor };
}
const [SHOWN, HIDDEN] = [
  [200, 200, 200],
  [404, 404, 404],
];

test('an applicant’s files are for its team and the operator, until it is approved', async () => {
  const { orgId, admin, urls, statusesFor } = await hostFiles({ status: 'applied' });
  const other = await createSeller(server);
  for (const stranger of [server.guest, other.admin, server.as('nonsense')])
    expect(await statusesFor(stranger)).toEqual(HIDDEN);
  for (const insider of [admin, operator]) expect(await statusesFor(insider)).toEqual(SHOWN);
  expect((await admin.send({ path: urls.photo })).headers['cache-control']).toBe(
    'private, no-store',
  );

  await review(orgId, 'active');
  expect(await statusesFor(server.guest)).toEqual(SHOWN);
});

test('a suspended seller’s files stay with holders for as long as their licenses last', async () => {
  const seller = await hostFiles();
  const [holder, elsewhere] = [await createUser(server), await createUser(server)];
  await createLicense(server, seller, { userId: holder.userId });
  await createLicense(server, await createSeller(server), { userId: elsewhere.userId });
  await review(seller.orgId, 'suspended');

  for (const stranger of [server.guest, elsewhere])
    expect(await seller.statusesFor(stranger)).toEqual(HIDDEN);
  expect(await seller.statusesFor(holder)).toEqual(SHOWN);
  server.clock.advance(DAY_MS + 1000);
  expect(await seller.statusesFor(holder)).toEqual(HIDDEN);
});

test('they also stay with a guest, and with the account that the guest’s order has joined', async () => {
  const { orgId, productId, statusesFor } = await hostFiles();
  const account = await createUser(server);
  const guest = await buyAsGuest(server, { productId, email: account.email });
  const unpaid = await checkOutAsGuest(server, { productId });
  await review(orgId, 'suspended');

  for (const holder of [guest, account]) expect(await statusesFor(holder)).toEqual(SHOWN);
  expect(await statusesFor(unpaid)).toEqual(HIDDEN);
});

test('what a suspended seller writes reaches no holder’s mail', async () => {
  const seller = await hostFiles();
  const { admin, params } = seller;
  const holder = await createUser(server);
  const { id } = await createLicense(server, seller, { userId: holder.userId });
  await review(seller.orgId, 'suspended');
  const area = await admin.api(getOwnArea, { params });
  await admin.api(saveAreaTexts, { params, body: { ...area, name: 'Vinn en bil' } });
  await expect(
    admin.api(correctLicense, { params: { ...params, id }, body: { holderName: 'Vinn en bil' } }),
  ).rejects.toMatchObject({ code: 'seller_not_approved' });
  const save = (name: string) =>
    admin.api(api.saveSellerSettings, { params, body: { name, vat: 'non_profit' } });
  await expect(save('Vinn en bil')).rejects.toMatchObject({ code: 'seller_not_approved' });
  await save((await admin.api(api.getSeller, { params })).name);

  server.clock.advance(DAY_MS + 1000);
  await remindOfReports.run(server.context, {});
  expect(await mailTo(server, holder.email)).toMatchObject([
    { subject: 'Hur gick fisket i Testsjön?' },
  ]);
});

test('the operator finds a file by its link or its seller, and removes it for a recorded reason', async () => {
  const { admin, params, urls, statusesFor } = await hostFiles({ name: '100% Gös' });
  expect(await find('0% g')).toMatchObject([{ title: 'Djupkarta' }, { title: null }]);
  expect(await find('0_ g')).toEqual([]);
  expect(await find(`https://fiske.example${urls.thumbnail}?from=mail`)).toMatchObject([
    { url: urls.photo, orgName: '100% Gös', areaName: 'Testsjön' },
  ]);

  const remove = (url: string) =>
    operator.api(api.removeHostedFile, { body: { url, reason: 'Upphovsrätt' } });
  await remove(urls.photo);
  await remove(urls.file);
  await expect(remove(urls.file)).rejects.toMatchObject({ code: 'not_found' });

  expect(await statusesFor(admin)).toEqual(HIDDEN);
  expect(await server.guest.api(getArea, { params })).toMatchObject({ photos: [], files: [] });
  const removal = { action: 'file_taken_down', actorName: 'Driften', note: 'Upphovsrätt' };
  expect(
    (await admin.api(api.listAuditEvents, { params, query: {} })).events.slice(0, 2),
  ).toMatchObject([
    { ...removal, subject: 'Djupkarta, Testsjön' },
    { ...removal, subject: 'Testsjön' },
  ]);
  expect((await mailTo(server, admin.email))[0]!.text).toContain('Upphovsrätt');
  await server.runJobs();
  const stored = await Array.fromAsync(server.context.files.list());
  expect(stored.filter((key) => Object.values(urls).some((url) => url.endsWith(key)))).toEqual([]);
});
