import { randomUUID } from 'node:crypto';
import * as reports from '@fishing-permits/domain/api/catch-reports';
import { createCheckout, getAvailability } from '@fishing-permits/domain/api/checkout';
import * as guests from '@fishing-permits/domain/api/guests';
import { listLicenses } from '@fishing-permits/domain/api/licenses';
import { cancelPayment, confirmPayment, refundLicense } from '@fishing-permits/domain/api/payments';
import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { signOut } from '@fishing-permits/domain/api/session';
import { syncHeads } from '@fishing-permits/domain/api/sync';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { afterEach, expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { buyAsGuest, checkOutAsGuest, guestCode, reportOn } from '../../../test/guests.ts';
import { latestCode, mailTo } from '../../../test/mailbox.ts';
import { buy, orderOf, purchaseOf } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';
import { deriveKeys, newSecrets } from '../../keys.ts';
import { remindOfReports } from '../catch-reports/remind.ts';

const server = await startServer();
const { guest, context, db } = server;
const seller = await createSeller(server);
const { productId } = seller;

const newAddress = () => `${randomUUID()}@example.com`;
const water = (columns: Parameters<typeof createWater>[2]) =>
  createWater(server, seller.orgId, columns);

async function mailedLinks(email: string) {
  const [latest] = await mailTo(server, email);
  return latest!.text.match(/http\S+/g)!.map((link) => new URL(link).searchParams);
}

afterEach(() => void (context.settings.rateLimits = false));

test('a guest buys for three in one payment, and gets the same token for a repeated request', async () => {
  const order = await buyAsGuest(server, orderOf(server, productId, [productId, productId]));
  expect(order.licenses).toMatchObject(
    ['Åsa Testsson', 'Barn 1', 'Barn 2'].map((holderName) => ({ holderName, userId: null })),
  );
  server.clock.advance(5000);
  expect(await guest.api(createCheckout, { body: order.body })).toMatchObject({
    orderId: order.orderId,
    orderToken: order.token,
  });
  expect(await mailTo(server, order.email)).toHaveLength(1);
});

test('an order’s token reaches that order, and no other of the same address', async () => {
  const mine = await buyAsGuest(server, { productId });
  const other = await buyAsGuest(server, { productId, email: mine.email });
  const [report, othersReport] = [reportOn(mine.license), reportOn(other.license)];
  await mine.api(reports.putCatchReport, report);
  await other.api(reports.putCatchReport, othersReport);

  expect((await mine.api(listLicenses)).licenses).toEqual(mine.licenses);
  expect((await mine.api(reports.listCatchReports)).reports).toMatchObject([report.params]);
  const statuses = ({ license, paymentId }: typeof mine) =>
    Promise.all(
      [
        { url: `/api/licenses/${license.id}/receipts` },
        { url: `/api/licenses/${license.id}/pdf` },
        { method: 'POST' as const, url: `/api/licenses/${license.id}/replace-link` },
        { method: 'POST' as const, url: '/api/confirm-payment', body: { paymentId } },
        { method: 'POST' as const, url: '/api/cancel-payment', body: { paymentId } },
        {
          method: 'PUT' as const,
          url: `/api/catch-reports/${randomUUID()}`,
          body: reportOn(license).body,
        },
      ].map(async (request) => (await mine.send(request)).statusCode),
    );
  expect(await statuses(mine)).toEqual([200, 200, 200, 200, 200, 200]);
  expect(await statuses(other)).toEqual([404, 404, 404, 404, 404, 404]);
  await mine.api(reports.deleteCatchReport, othersReport);
  expect((await other.api(reports.listCatchReports)).reports).toHaveLength(1);
});

test('a token that is no working session never turns a purchase into a guest’s', async () => {
  const user = await createUser(server);
  await user.api(signOut);
  const { token } = await checkOutAsGuest(server, { productId });
  const body = purchaseOf(server, { productId, email: newAddress() });
  for (const caller of [user, server.as('nonsense'), server.as(token)])
    await expect(caller.api(createCheckout, { body })).rejects.toMatchObject({ status: 401 });
  await expect(
    guest.api(createCheckout, { body: purchaseOf(server, { productId }) }),
  ).rejects.toMatchObject({ status: 401 });
});

test('a checkout with neither a session nor an address gets 401, whatever else its body lacks', async () => {
  const status = async (caller: typeof guest, body: object) =>
    (await caller.send({ method: 'POST', url: '/api/create-checkout', body })).statusCode;
  expect(await status(guest, { productId })).toBe(401);
  expect(await status(server.as('nonsense'), { email: newAddress() })).toBe(401);
  expect(await status(guest, { email: newAddress() })).toBe(400);
  const { paths } = (await guest.send({ url: '/api/openapi.json' })).json();
  expect(paths['/api/create-checkout'].post.security).toEqual([{ session: [] }, {}]);
});

test('a sync tells a guest that a change of secret has given the pass a new link', async () => {
  const order = await buyAsGuest(server, { productId });
  const heads = () => guest.api(syncHeads, { query: { orders: order.orderId } });
  const before = await heads();
  const { keys } = context;
  context.keys = { ...deriveKeys(newSecrets()), session: keys.session };
  const after = await heads();
  context.keys = keys;
  expect(after.guestOrders).not.toEqual(before.guestOrders);
});

test('an order joins the account of its address, now or later, and its guest sees no change', async () => {
  const early = await createUser(server);
  const [joined, waiting] = [
    await buyAsGuest(server, { productId, email: early.email }),
    await buyAsGuest(server, { productId }),
  ];
  const query = { orders: `${joined.orderId},${waiting.orderId}` };
  const { guestOrders } = await guest.api(syncHeads, { query });
  const late = await createUser(server, { email: waiting.email });
  expect(await guest.api(syncHeads, { query })).toMatchObject({ guestOrders });

  for (const [{ api, userId }, order] of [
    [early, joined],
    [late, waiting],
  ] as const) {
    const params = { id: order.license.id };
    expect((await api(listLicenses)).licenses).toEqual([{ ...order.license, userId }]);
    expect((await api(listReceipts, { params, query: {} })).receipts).toHaveLength(1);
    await api(reports.putCatchReport, reportOn(order.license));
    expect((await order.api(listLicenses)).licenses).toEqual([{ ...order.license, userId: null }]);
  }
});

test('a checkout takes the same steps whether or not the address has an account and orders', async () => {
  const user = await createUser(server);
  await buy(server, user, { productId });
  await buyAsGuest(server, { productId, email: user.email });
  async function statementsFor(email: string) {
    const statements: string[] = [];
    context.db = db.withPlugin({
      transformQuery: ({ node }) => (statements.push(node.kind), node),
      transformResult: async ({ result }) => result,
    });
    await checkOutAsGuest(server, { productId, email });
    await guest.api(guests.mailPermitsAgain, { body: { email } });
    context.db = db;
    return statements;
  }
  const forStranger = await statementsFor(newAddress());
  expect(forStranger).toContain('InsertQueryNode');
  expect(await statementsFor(user.email)).toEqual(forStranger);
});

test('an unconfirmed address cancels nobody’s hold, and nobody cancels its hold', async () => {
  const limited = await water({ product: { dailyQuota: 3 } });
  const user = await createUser(server);
  const details = { productId: limited.productId, email: user.email };
  const first = await checkOutAsGuest(server, details);
  const own = await user.api(createCheckout, { body: purchaseOf(server, details) });
  const second = await checkOutAsGuest(server, details);
  for (const [{ api }, { paymentId }] of [
    [first, first],
    [user, own],
    [second, second],
  ] as const)
    expect(await api(confirmPayment, { body: { paymentId } })).toMatchObject({ status: 'pending' });

  const params = { id: limited.productId };
  expect((await guest.api(getAvailability, { params })).days[0]).toMatchObject({ placesLeft: 0 });
  expect((await first.api(getAvailability, { params })).days[0]).toMatchObject({ placesLeft: 1 });
  await first.api(cancelPayment, { body: { paymentId: first.paymentId } });
  expect((await guest.api(getAvailability, { params })).days[0]).toMatchObject({ placesLeft: 1 });
});

test('a free order needs the address’s code, but its repeat does not', async () => {
  const free = await water({ product: { priceOre: 0 } });
  const details = { productId: free.productId, email: newAddress() };
  await expect(checkOutAsGuest(server, details)).rejects.toMatchObject({
    code: 'email_unconfirmed',
  });
  await guest.api(guests.requestErasureCode, { body: { email: details.email } });
  for (const code of [
    await latestCode(server, details.email),
    await guestCode(server, newAddress()),
  ])
    await expect(checkOutAsGuest(server, { ...details, code })).rejects.toMatchObject({
      code: 'wrong_code',
    });

  const order = await buyAsGuest(server, {
    ...details,
    code: await guestCode(server, details.email),
  });
  expect(order.license.status).toBe('paid');
  server.clock.advance(3_600_000);
  for (const code of [order.body.code, undefined]) {
    const repeat = await guest.api(createCheckout, { body: { ...order.body, code } });
    expect(repeat.orderToken).toBe(order.token);
  }
});

test('a report duty follows the confirmed address, between guest and account', async () => {
  const duty = await water({ area: { catchReporting: 'required' } });
  const user = await createUser(server);
  const details = { productId: duty.productId, email: user.email };
  const asGuest = async () =>
    buyAsGuest(server, { ...details, code: await guestCode(server, user.email) });
  const owed = { code: 'report_required' };

  const own = await buy(server, user, details);
  server.clock.advance(2 * DAY_MS);
  await expect(checkOutAsGuest(server, details)).rejects.toMatchObject({
    code: 'email_unconfirmed',
  });
  await expect(asGuest()).rejects.toMatchObject(owed);
  await user.api(reports.putCatchReport, reportOn(own));

  const { license } = await asGuest();
  server.clock.advance(2 * DAY_MS);
  await expect(asGuest()).rejects.toMatchObject(owed);
  await expect(buy(server, user, details)).rejects.toMatchObject(owed);

  await remindOfReports.run(context, {});
  const [link] = await mailedLinks(user.email);
  expect(link!.get('report')).toBe(license.id);
  await server.as(link!.get('token')!).api(reports.putCatchReport, reportOn(license));
  await asGuest();
});

test('a sync tells which orders have changed', async () => {
  const [refunded, same] = [
    await buyAsGuest(server, { productId }),
    await buyAsGuest(server, { productId }),
  ];
  const query = { orders: `${refunded.orderId},${same.orderId}` };
  const before = (await guest.api(syncHeads, { query })).guestOrders;
  await seller.admin.api(refundLicense, { params: refunded.license, body: { amountOre: 100 } });
  const after = (await guest.api(syncHeads, { query })).guestOrders;
  expect(after.map((digest, index) => digest === before[index])).toEqual([false, true]);
  await expect(guest.api(syncHeads, { query: { orders: 'x' } })).rejects.toMatchObject({
    status: 400,
  });
});

test('the permits that are mailed again are the address’s current ones, with links that open them', async () => {
  const quiet = await water({ area: { catchReporting: 'off' } });
  const { email } = await buyAsGuest(server, { productId: quiet.productId });
  server.clock.advance(2 * DAY_MS);
  const current = await buyAsGuest(server, { productId, email });
  await checkOutAsGuest(server, { productId, email });
  await server.runJobs();
  const stranger = newAddress();
  for (const address of [email, stranger])
    expect(await guest.api(guests.mailPermitsAgain, { body: { email: address } })).toEqual({});

  expect((await mailedLinks(email)).map((link) => link.get('token'))).toEqual([current.token]);
  expect(await mailTo(server, stranger)).toEqual([]);
});

const from = (remoteAddress: string, url: string, body: object) =>
  guest.send({ method: 'POST', url, body, remoteAddress }).then(({ statusCode }) => statusCode);

test('many networks cannot flood one address with mail', async () => {
  const { email } = await buyAsGuest(server, { productId });
  context.settings.rateLimits = true;
  for (let network = 1; network <= 30; network++) {
    for (const url of ['/api/guest-codes', '/api/guest-permits/mail'])
      expect(await from(`203.0.113.${network}`, url, { email })).toBe(200);
  }
  await server.runJobs();
  const subjects = await db
    .selectFrom('demoMail')
    .select('subject')
    .where('recipient', '=', email)
    .execute();
  expect(subjects.filter(({ subject }) => subject === 'Dina fiskekort')).toHaveLength(5);
  expect(subjects.length).toBeLessThanOrEqual(1 + 5 + 25);
});

test('a campsite buys on, while one network’s unpaid shares are limited', async () => {
  const { productId: id } = await water({ product: { dailyQuota: 200 } });
  context.settings.rateLimits = true;
  const five = () => orderOf(server, id, [id, id, id, id]);
  for (let family = 0; family < 10; family++) await buyAsGuest(server, five());

  const hoard = (network: string) =>
    from(network, '/api/create-checkout', { ...five(), email: newAddress() });
  for (let order = 0; order < 8; order++) expect(await hoard('203.0.113.1')).toBe(200);
  expect([await hoard('203.0.113.1'), await hoard('203.0.113.2')]).toEqual([429, 200]);
});
