import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import * as reports from '@fishing-permits/domain/api/catch-reports';
import * as guests from '@fishing-permits/domain/api/guests';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { readPass } from '@fishing-permits/domain/api/passes';
import { expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { buyAsGuest, checkOutAsGuest, guestCode, reportOn } from '../../../test/guests.ts';
import { latestCode, mailTo } from '../../../test/mailbox.ts';
import { buy, orderOf } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { everythingStored } from '../../../test/stored-text.ts';

const server = await startServer();
const { guest, db } = server;
const seller = await createSeller(server);
const { productId } = seller;

async function erase(email: string) {
  await server.runJobs();
  await guest.api(guests.requestErasureCode, { body: { email } });
  await guest.api(guests.eraseGuest, { body: { email, code: await latestCode(server, email) } });
}

test('erasure needs its own code, ends the tokens and pass links, and leaves only what the books need', async () => {
  const asking = await createWater(server, seller.orgId, {
    product: { question: 'Regnummer', maxCompanions: 1 },
  });
  const personal = { holderPhone: '0709876543', answer: 'XYZ789', companions: ['Följeslagare'] };
  const order = await buyAsGuest(server, { productId: asking.productId, ...personal });
  const { email, license } = order;
  const unpaid = await checkOutAsGuest(server, { productId, email });
  const other = await buyAsGuest(server, { productId });
  const report = reportOn(license);
  await order.api(reports.putCatchReport, report);
  await expect(
    guest.api(guests.eraseGuest, { body: { email, code: await guestCode(server, email) } }),
  ).rejects.toMatchObject({ code: 'wrong_code' });

  await erase(email);

  for (const { api } of [order, unpaid])
    await expect(api(listLicenses)).rejects.toMatchObject({ status: 401, reason: 'order_ended' });
  const token = license.passUrl!.split('/').at(-1)!;
  await expect(guest.api(readPass, { body: { token } })).rejects.toMatchObject({
    code: 'link_spent',
  });
  expect((await other.api(listLicenses)).licenses).toHaveLength(1);
  expect(await mailTo(server, email)).toEqual([]);
  expect(await everythingStored(db)).not.toMatch(
    new RegExp(`${email}|0709876543|XYZ789|Följeslagare`),
  );
  const kept = await db
    .selectFrom('licenses')
    .select(['holderName', 'status', 'pricePaidOre'])
    .where('orderId', 'in', [order.orderId, unpaid.orderId])
    .execute();
  expect(kept).toEqual([{ holderName: 'Åsa Testsson', status: 'paid', pricePaidOre: 12_500 }]);
  expect(
    await db.selectFrom('catchReports').selectAll().where('id', '=', report.params.id).execute(),
  ).toMatchObject([{ licenseId: null, userId: null }]);
});

test('erasing a guest spares the account’s own purchases, and deleting the account erases both', async () => {
  const user = await createUser(server);
  const own = await buy(server, user, { productId });
  await buyAsGuest(server, { productId, email: user.email });
  await erase(user.email);
  expect((await user.api(listLicenses)).licenses).toMatchObject([{ id: own.id }]);

  const order = await buyAsGuest(server, { productId, email: user.email });
  await user.api(deleteAccount);
  await expect(order.api(listLicenses)).rejects.toMatchObject({ reason: 'order_ended' });
  expect(await everythingStored(db)).not.toContain(user.email);
});

test('an export has the joined orders, and no check of another holder, even after a change of name', async () => {
  const user = await createUser(server, { displayName: 'åsa testsson' });
  const order = await buyAsGuest(server, {
    ...orderOf(server, productId, [productId]),
    email: user.email,
  });
  const check = {
    orgId: seller.orgId,
    result: 'valid',
    serverResult: 'valid',
    wasOffline: false,
  } as const;
  for (const { cardNumber, holderName } of order.licenses) {
    const log = { id: randomUUID(), cardNumber, note: `Om ${holderName}`, checkedAt: new Date() };
    await db
      .insertInto('inspectionLogs')
      .values({ ...check, ...log })
      .execute();
  }
  const exported = async () => (await user.send({ url: '/api/me/export' })).json();
  expect(await exported()).toMatchObject({
    orders: [{ id: order.orderId, email: user.email }],
    payments: [{ amountOre: 25_000 }],
    licenses: [{ orderId: order.orderId }, { orderId: order.orderId }],
    checksOfMyLicenses: [{ note: 'Om Åsa Testsson' }],
  });
  await db
    .updateTable('users')
    .set({ displayName: 'Barn 1' })
    .where('id', '=', user.userId)
    .execute();
  expect((await exported()).checksOfMyLicenses).toEqual([]);
});
