import { verifyCard } from '@fishing-permits/domain/api/inspection';
import * as api from '@fishing-permits/domain/api/issuing';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { listSales } from '@fishing-permits/domain/api/sales';
import { listAuditEvents } from '@fishing-permits/domain/api/sellers';
import { expect, test } from 'vitest';
import { createSeller, createUser } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { buy } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { upload } from '../../../test/upload.ts';

const server = await startServer();
server.clock.set('2027-06-10T10:00:00Z');

async function createBoard(columns = {}) {
  const seller = await createSeller(server, columns);
  const { orgId, productId, admin, inspector } = seller;
  return {
    ...seller,
    issue: (holders: { holderName: string; email?: string }[], startDate = '2027-06-10') =>
      admin.api(api.issueLicenses, { params: { orgId }, body: { productId, startDate, holders } }),
    read: (id: string) => admin.api(api.getSoldLicense, { params: { orgId, id } }),
    verify: (code: string) => inspector.api(verifyCard, { body: { code } }),
    sold: async () => (await admin.api(listSales, { params: { orgId }, query: {} })).count,
  };
}

async function claimBy(email: string) {
  const token = /claim\/(\S+)/.exec((await mailTo(server, email))[0]!.text)![1]!;
  const user = await createUser(server);
  const claim = () => user.api(api.claimLicense, { body: { token } });
  expect(await claim(), 'as after a lost reply').toEqual(await claim());
  return (await user.api(listLicenses)).licenses;
}

test('a list that comes twice is issued once, mailed or printed, and passes inspection', async () => {
  const board = await createBoard();
  const file = await upload(
    board.admin,
    api.readMemberList,
    'Namn;E-post\nÅsa Öberg;familj@example.com\nBo Ek;\n',
    { params: { orgId: board.orgId } },
  );
  const { holders } = file.json();
  const batches = await Promise.all([board.issue(holders), board.issue(holders)]);
  const [batch, repeat] = batches.toSorted((a, b) => a.skipped - b.skipped);
  expect([batch, repeat, await board.sold()]).toMatchObject([
    { mailed: 1, skipped: 0 },
    { licenseIds: [], skipped: 2 },
    2,
  ]);

  const [claimed] = await claimBy('familj@example.com');
  expect(await board.verify(claimed!.qrCode)).toMatchObject({
    result: 'valid',
    license: { holderName: 'Åsa Öberg' },
  });
  await expect(claimBy('familj@example.com')).rejects.toMatchObject({ code: 'link_spent' });
  const pdf = await board.admin.send({
    path: `/api/orgs/${board.orgId}/batches/${repeat!.batchId}/pdf`,
  });
  expect(pdf.body.match(/\/Type \/Page\n/g)).toHaveLength(1);
});

test('a permit for tomorrow is no repeat of today’s, though they overlap', async () => {
  const board = await createBoard();
  for (const day of ['2027-06-10', '2027-06-11', '2027-06-11'])
    await board.issue([{ holderName: 'Bo Ek' }], day);
  expect(await board.sold()).toBe(2);
});

test('a list that does not fit the quota issues and mails nothing', async () => {
  const board = await createBoard({ product: { dailyQuota: 1 } });
  await expect(
    board.issue([{ holderName: 'Ett', email: 'ett@example.com' }, { holderName: 'Två' }]),
  ).rejects.toMatchObject({ code: 'sold_out' });
  expect([await board.sold(), await mailTo(server, 'ett@example.com')]).toEqual([0, []]);
});

test('reissuing after a mistyped address revokes the first card and its link', async () => {
  const board = await createBoard();
  const { licenseIds } = await board.issue([{ holderName: 'Bo Ek', email: 'fel@example.com' }]);
  const first = await board.read(licenseIds[0]!);
  await server.runJobs();
  const second = await board.admin.api(api.reissueLicense, {
    params: first,
    body: { email: 'ratt@example.com' },
  });

  expect([
    (await board.verify(first.qrCode)).result,
    (await board.verify(second.qrCode)).result,
  ]).toEqual(['revoked', 'valid']);
  expect(await board.issue([{ holderName: 'Bo Ek', email: 'fel@example.com' }])).toMatchObject({
    skipped: 1,
  });
  await expect(claimBy('fel@example.com')).rejects.toMatchObject({ code: 'link_spent' });
  expect(await claimBy('ratt@example.com')).toMatchObject([
    { cardNumber: second.cardNumber, validTo: first.validTo },
  ]);
});

test('a name and a future start can be corrected, and the old code then shows the new facts', async () => {
  const board = await createBoard({ product: { buyerChoosesHour: true } });
  const bought = await buy(server, await createUser(server), {
    productId: board.productId,
    startDate: '2027-10-01',
    startHour: 18,
  });
  const correct = (body: object) => board.admin.api(api.correctLicense, { params: bought, body });

  await correct({ holderName: 'Rätt Namn', startDate: '2027-11-05' });
  expect((await board.verify(bought.qrCode)).license).toMatchObject({
    holderName: 'Rätt Namn',
    validFrom: '2027-11-05T17:00:00.000Z',
    revision: 1,
  });
  await expect(correct({ startDate: '2027-06-09' })).rejects.toMatchObject({ field: 'startDate' });
  await expect(
    board.admin.api(api.reissueLicense, { params: bought, body: {} }),
  ).rejects.toMatchObject({ code: 'not_issued_by_board' });

  const running = await buy(server, await createUser(server), { productId: board.productId });
  await expect(
    board.admin.api(api.correctLicense, { params: running, body: { startDate: '2027-07-01' } }),
  ).rejects.toMatchObject({ code: 'start_is_fixed' });
});

test('revoking keeps the money, and its reason is in the audit trail', async () => {
  const board = await createBoard();
  const bought = await buy(server, await createUser(server), { productId: board.productId });
  expect(
    await board.admin.api(api.revokeSoldLicense, { params: bought, body: { reason: 'Nätfiske' } }),
  ).toMatchObject({ status: 'revoked', refundedOre: 0 });
  expect(
    (await board.admin.api(listAuditEvents, { params: board, query: {} })).events,
  ).toMatchObject([{ action: 'license_revoked', subject: bought.cardNumber, note: 'Nätfiske' }]);
});

test('another seller, or one that has only applied, issues and changes nothing', async () => {
  const [board, other, applicant] = [
    await createBoard(),
    await createBoard(),
    await createBoard({ org: { status: 'applied' } }),
  ];
  const { batchId, licenseIds } = await board.issue([{ holderName: 'Bo Ek' }]);
  const params = { orgId: other.orgId, id: licenseIds[0]! };
  const attempts = [
    () => other.read(params.id),
    () => other.admin.api(api.revokeSoldLicense, { params, body: { reason: 'x' } }),
    () => other.admin.api(api.printBatch, { params: { ...params, id: batchId } }),
    () =>
      other.admin.api(api.issueLicenses, {
        params,
        body: {
          productId: board.productId,
          startDate: '2027-06-10',
          holders: [{ holderName: 'X' }],
        },
      }),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 404 });
  await expect(applicant.issue([{ holderName: 'Bo Ek' }])).rejects.toMatchObject({
    code: 'seller_not_approved',
  });
});
