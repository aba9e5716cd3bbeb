import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { issueLicenses } from '@fishing-permits/domain/api/issuing';
import { cancelPayment } from '@fishing-permits/domain/api/payments';
import { MAX_PRICE_ORE } from '@fishing-permits/domain/money';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { buy, orderOf } from '../../../test/purchases.ts';
import { startServer } from '../../../test/server.ts';

const server = await startServer();
const times = (count: number, productId: string) => Array<string>(count).fill(productId);
const licensesOf = (orgId: string) =>
  server.db.selectFrom('licenses').selectAll().where('orgId', '=', orgId).orderBy('line').execute();

async function refusalOf(body: ReturnType<typeof orderOf>) {
  const { api } = await createUser(server);
  return api(createCheckout, { body }).catch((error: unknown) => error);
}

test('a family pays once for permits in several waters, and gets them all in one mail', async () => {
  const { orgId, productId } = await createSeller(server);
  const youth = await createWater(server, orgId, { product: { priceOre: 4000 } });
  const child = await createWater(server, orgId, { product: { priceOre: 0 } });
  const parent = await createUser(server);
  const body = orderOf(server, productId, [youth.productId, child.productId]);

  const { licenses, paymentId, orderId, cardNumber } = await buy(server, parent, body);
  expect(licenses).toMatchObject([
    { orderId, holderName: 'Åsa Testsson', pricePaidOre: 12_500 },
    { orderId, holderName: 'Barn 1', pricePaidOre: 4000, areaId: youth.areaId },
    { orderId, holderName: 'Barn 2', pricePaidOre: 0, status: 'paid' },
  ]);
  expect(await parent.api(createCheckout, { body })).toMatchObject({ orderId, amountOre: 16_500 });
  expect(await parent.api(cancelPayment, { body: { paymentId } })).toMatchObject({ licenses });
  expect(
    await server.db.selectFrom('orders').selectAll().where('orgId', '=', orgId).execute(),
  ).toMatchObject([{ channel: 'online', receiptNumber: cardNumber, buyerName: 'Test Angler' }]);

  await server.runJobs();
  const mails = await mailTo(server, parent.email);
  expect(mails).toHaveLength(1);
  for (const license of licenses)
    expect(mails[0]!.text.replace(/\s/g, '')).toContain(license.cardNumber);
});

test('an order holds 30 lines, and the same requestId cannot hold others', async () => {
  const { productId } = await createSeller(server);
  const buyer = await createUser(server);
  const body = orderOf(server, productId, times(29, productId));
  expect((await buy(server, buyer, body)).licenses).toHaveLength(30);
  await expect(
    buyer.api(createCheckout, { body: { ...body, others: body.others.slice(1) } }),
  ).rejects.toMatchObject({ code: 'request_changed' });
  expect(await refusalOf(orderOf(server, productId, times(30, productId)))).toMatchObject({
    code: 'invalid_input',
    field: 'others',
  });
});

test('one line that cannot be sold stops the whole order, and is named', async () => {
  const { orgId, productId } = await createSeller(server, { product: { dailyQuota: 2 } });
  const free = await createWater(server, orgId, { product: { priceOre: 0, dailyQuota: 20 } });
  const dear = await createWater(server, orgId, { product: { priceOre: MAX_PRICE_ORE } });
  const stranger = await createSeller(server);
  const withSecond = (details: object) => {
    const body = orderOf(server, productId, [free.productId, productId]);
    return { ...body, others: [body.others[0]!, { ...body.others[1]!, ...details }] };
  };

  const cases = [
    [withSecond({ startDate: '2001-01-01' }), 'invalid_input', 'others[1].startDate'],
    [withSecond({ holderName: '' }), 'invalid_input', 'others[1].holderName'],
    [withSecond({ expectedPriceOre: 1 }), 'price_changed', 'others[1].productId'],
    [withSecond({ productId: orgId }), 'not_found', 'others[1].productId'],
    [withSecond({ productId: stranger.productId }), 'invalid_input', 'others[1].productId'],
    [orderOf(server, productId, times(2, productId)), 'sold_out', 'others[1].startDate'],
    [
      orderOf(server, productId, times(6, free.productId)),
      'too_many_permits',
      'others[5].productId',
    ],
    [orderOf(server, productId, times(20, dear.productId)), 'invalid_input', 'others'],
  ] as const;
  for (const [body, code, field] of cases)
    expect(await refusalOf(body)).toMatchObject({ code, field });
  expect(await licensesOf(orgId)).toEqual([]);
});

test('orders that want two quotas in opposite orders neither deadlock nor oversell', async () => {
  const { orgId, productId: a } = await createSeller(server, { product: { dailyQuota: 3 } });
  const { productId: b } = await createWater(server, orgId, { product: { dailyQuota: 3 } });
  const bodies = Array.from({ length: 12 }, (_, n) =>
    n % 2 ? orderOf(server, a, [b]) : orderOf(server, b, [a]),
  );
  const answers = (await Promise.all(bodies.map(refusalOf))) as { code?: string }[];
  expect(answers.flatMap(({ code }) => code ?? [])).toEqual(times(9, 'sold_out'));
  expect(await licensesOf(orgId)).toHaveLength(6);
});

test('a new order takes over the shares of the buyer’s unpaid one', async () => {
  const { orgId, productId } = await createSeller(server, { product: { dailyQuota: 2 } });
  const { api } = await createUser(server);
  await api(createCheckout, { body: orderOf(server, productId, [productId]) });
  const { orderId } = await api(createCheckout, { body: orderOf(server, productId, [productId]) });
  expect(await licensesOf(orgId)).toMatchObject([{ orderId }, { orderId }]);
});

test('the board’s list is one order with no payment, and is not held to 30 lines', async () => {
  const { orgId, productId, admin } = await createSeller(server);
  const holders = Array.from({ length: 40 }, (_, n) => ({ holderName: `Medlem ${n}` }));
  const startDate = swedishDay(server.clock.now());
  await admin.api(issueLicenses, { params: { orgId }, body: { productId, startDate, holders } });

  const orders = server.db.selectFrom('orders').selectAll().where('orgId', '=', orgId);
  const [order, ...others] = await orders.execute();
  expect([order!.channel, others]).toEqual(['board', []]);
  expect(await licensesOf(orgId)).toMatchObject(
    holders.map((holder, line) => ({ ...holder, line, orderId: order!.id, status: 'paid' })),
  );
});
