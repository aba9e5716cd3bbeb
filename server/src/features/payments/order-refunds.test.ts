import { getBooks, getDashboard } from '@fishing-permits/domain/api/books';
import { getSoldLicense } from '@fishing-permits/domain/api/issuing';
import { assignRefund, refundLicense, retryDebt } from '@fishing-permits/domain/api/payments';
import { getPayouts } from '@fishing-permits/domain/api/payouts';
import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { includedVatOre } from '@fishing-permits/domain/money';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { afterEach, describe, expect, test } from 'vitest';
import { createSeller, createWater } from '../../../test/factories.ts';
import { mailTo } from '../../../test/mailbox.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { reconcile } from './reconcile.ts';

const { server, stripe, checkOut, deliverEvents } = await startServerOnStripe();
/** Neither the VAT nor the platform's fee of these divides evenly. */
const PRICES = [3333, 3333, 3333, 0];

/** A paid order with a line for each of `PRICES`, from a seller of its own. */
async function familyOrder() {
  const { orgId, admin } = await createSeller(server);
  const products = [];
  for (const priceOre of PRICES)
    products.push((await createWater(server, orgId, { product: { priceOre } })).productId);
  const order = await checkOut(products[0]!, products.slice(1));
  stripe.pay(order.intentId);
  const ids = (await order.confirm()).licenses!.map(({ id }) => id);
  const today = swedishDay(server.clock.now());
  return {
    ...order,
    ids,
    admin,
    orgId,
    refund: (line: number, body = {}) =>
      admin.api(refundLicense, { params: { id: ids[line]! }, body }),
    assign: (reference: string, lines: number[]) =>
      admin.api(assignRefund, {
        params: { orgId, id: order.orderId },
        body: { reference, licenseIds: lines.map((line) => ids[line]!) },
      }),
    states: async () =>
      (await order.licenses()).map(({ status, refundedOre }) => `${status} ${refundedOre}`),
    problems: async () => (await admin.api(getPayouts, { params: { orgId } })).problems,
    books: () => admin.api(getBooks, { params: { orgId }, query: { from: today, to: today } }),
    rows: () =>
      server.db
        .selectFrom('moneyRows')
        .selectAll()
        .where('paymentId', '=', order.paymentId)
        .orderBy('id')
        .execute(),
  };
}

afterEach(async () => {
  await deliverEvents();
  await expectMoneyAccountedFor(server.db, stripe);
  expect(await reconcile(server.context, { since: server.clock.now(), repair: false })).toEqual([]);
});

describe('an admin’s refund of one line', () => {
  test('leaves the rest, and the lines’ shares of VAT and fee add up to the whole', async () => {
    const order = await familyOrder();
    expect(await order.books()).toMatchObject({ vatOre: includedVatOre(9999, 25) });
    await order.refund(1);
    expect(await order.states()).toEqual(['paid 0', 'revoked 3333', 'paid 0', 'paid 0']);
    const own = (await order.rows()).filter(({ licenseId }) => licenseId === order.ids[1]);
    expect(own.map(({ vatOre }) => vatOre)).toEqual([666, -666]);

    await order.refund(0, { amountOre: 1111 });
    await order.refund(0);
    await order.refund(2, { amountOre: 1111 });
    await order.refund(2, { amountOre: 1110 });
    await order.refund(2);
    expect(await order.books()).toMatchObject({ saleOre: 9999, refundOre: -9999, vatOre: 0 });
    const fees = (await order.rows()).filter(({ feeTo }) => feeTo === 'platform');
    expect(fees.map(({ amountOre }) => amountOre)).toEqual([-300, 100, 33, 67, 33, 33, 33, 1]);
    expect((await order.states()).at(-1)).toBe('paid 0');
  });

  test('takes no more than that line cost, and no requestId of another line', async () => {
    const order = await familyOrder();
    const requestId = crypto.randomUUID();
    await order.refund(0, { requestId });
    const refusals = [
      [1, { amountOre: 3334 }, 'refund_too_large'],
      [1, { requestId }, 'request_changed'],
      [3, {}, 'nothing_to_refund'],
    ] as const;
    for (const [line, body, code] of refusals)
      await expect(order.refund(line, body)).rejects.toMatchObject({ code });
  });

  test('that fails stays owed when another line is refunded', async () => {
    const order = await familyOrder();
    await order.refund(1);
    stripe.conclude(stripe.all('refund').at(-1)!, 'failed');
    await order.refund(2);
    expect(await order.problems()).toMatchObject([
      { kind: 'failed_refund', amountOre: 3333, holderName: 'Barn 1' },
    ]);
    await order.admin.api(retryDebt, { params: { orgId: order.orgId, id: order.paymentId } });
    expect(await order.states()).toEqual(['paid 0', 'revoked 3333', 'revoked 3333', 'paid 0']);
    expect(await order.problems()).toEqual([]);
  });

  test('finds its line again after a restore', async () => {
    const { orgId, productId } = await createSeller(server);
    const order = await checkOut(productId, [productId, productId]);
    const sold = (await order.licenses()).map(({ id, cardNumber }) => ({ id, cardNumber }));
    await order.lose();
    stripe.pay(order.intentId);
    stripe.refund(order.intentId, { amount: 12_500, metadata: { licenseId: sold[1]!.id } });

    await reconcile(server.context, { since: server.clock.now(), repair: true });
    expect(await order.licenses()).toMatchObject(
      sold.map((line, index) => ({ ...line, orgId, status: index === 1 ? 'revoked' : 'paid' })),
    );
  });
});

describe('a refund from Stripe’s dashboard', () => {
  test('of a part revokes nothing, and waits for an admin to assign it', async () => {
    const order = await familyOrder();
    const { admin, orgId, ids } = order;
    const { id: reference } = stripe.refund(order.intentId, { amount: 4000 });
    await deliverEvents();
    await server.runJobs();
    expect(await order.states()).toEqual(['paid 0', 'paid 0', 'paid 0', 'paid 0']);
    expect(await order.books()).toMatchObject({ refundOre: -4000 });
    expect(await order.problems()).toMatchObject([{ kind: 'unassigned_refund', amountOre: 4000 }]);
    expect(await mailTo(server, admin.email)).toMatchObject([
      { text: expect.stringContaining(`/orgs/${orgId}/payouts`) },
    ]);
    expect(await admin.api(getSoldLicense, { params: { orgId, id: ids[3]! } })).toMatchObject({
      orderLines: PRICES.map((leftOre, line) => ({ id: ids[line], leftOre })),
      unassignedRefunds: [{ reference, amountOre: 4000 }],
    });
    await expect(order.refund(0)).rejects.toMatchObject({ code: 'refund_unassigned' });
    await expect(order.assign(reference, [2])).rejects.toMatchObject({ code: 'refund_too_large' });

    await Promise.all([order.assign(reference, [2, 1]), order.assign(reference, [2, 1])]);
    await expect(order.assign(reference, [0, 1])).rejects.toMatchObject({ code: 'refund_changed' });
    expect(await order.states()).toEqual(['paid 0', 'paid 667', 'revoked 3333', 'paid 0']);
    expect([await order.problems(), (await order.books()).refundOre]).toEqual([[], -4000]);
    const { receipts } = await admin.api(listReceipts, { params: { id: ids[2]! }, query: {} });
    expect(
      receipts
        .at(-1)!
        .lines.map(({ value }) => value)
        .join(),
    ).toMatch(/-6,67.*-33,33.*-40,00/);
    const year = server.clock.now().getFullYear();
    const { areas } = await admin.api(getDashboard, { params: { orgId }, query: { year } });
    expect(areas).toMatchObject([{ ore: 5999 }]);
  });

  test('cannot be assigned by another seller, or to another order’s license', async () => {
    const [order, other] = [await familyOrder(), await familyOrder()];
    const { id: reference } = stripe.refund(order.intentId, { amount: 3333 });
    await deliverEvents();
    const body = { reference, licenseIds: [other.ids[0]!] };
    const assign = ({ admin, orgId }: typeof order) =>
      admin.api(assignRefund, { params: { orgId, id: order.orderId }, body });
    await expect(assign(other)).rejects.toMatchObject({ code: 'not_found' });
    await expect(assign(order)).rejects.toMatchObject({ code: 'refund_too_large' });
    expect([...(await order.states()), ...(await other.states())]).not.toContain('revoked 3333');
  });

  test('of all that is left needs no admin, and settles an earlier part too', async () => {
    const order = await familyOrder();
    stripe.refund(order.intentId, { amount: 5000 });
    await deliverEvents();
    stripe.refund(order.intentId);
    await deliverEvents();
    expect(await order.states()).toEqual([...Array(3).fill('revoked 3333'), 'paid 0']);
    expect([await order.problems(), (await order.books()).vatOre]).toEqual([[], 0]);
  });
});

test('a lost dispute revokes the whole order, and takes what was left of each line', async () => {
  const order = await familyOrder();
  await order.refund(0);
  const dispute = stripe.dispute(order.intentId);
  await deliverEvents();
  expect(await order.states()).toEqual(['revoked 3333', 'paid 0', 'paid 0', 'paid 0']);

  stripe.conclude(dispute, 'lost');
  await deliverEvents();
  expect(await order.states()).toEqual(['revoked 3333', ...Array(3).fill('revoked 0')]);
  const rows = await order.rows();
  const keptOf = (id: string) =>
    rows.reduce((sum, row) => sum + (row.licenseId === id ? row.amountOre : 0), 0);
  expect(order.ids.map(keptOf)).toEqual([0, 0, 0, 0]);
});
