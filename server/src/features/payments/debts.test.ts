import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@fishing-permits/domain/api/accounts';
import { exportSie } from '@fishing-permits/domain/api/books';
import {
  listOwnDebts,
  recordRepayment,
  refundLicense,
  retryDebt,
} from '@fishing-permits/domain/api/payments';
import { listReceipts } from '@fishing-permits/domain/api/receipts';
import { DAY_MS, swedishDay } from '@fishing-permits/domain/swedish-time';
import { afterEach, describe, expect, test } from 'vitest';
import { mailTo } from '../../../test/mailbox.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { markRestored } from '../restore/mark-restored.ts';
import { reconcile } from './reconcile.ts';

const { server, stripe, checkOut, buy, connectedSeller, deliverEvents, sweep } =
  await startServerOnStripe();
type Checkout = Awaited<ReturnType<typeof checkOut>>;
type Seller = Awaited<ReturnType<typeof connectedSeller>>;

afterEach(async () => {
  stripe.network.state = 'up';
  await deliverEvents();
  await expectMoneyAccountedFor(server.db, stripe);
});

async function subjectsTo({ email, userId }: Checkout['buyer']) {
  await server.db.updateTable('users').set({ language: 'sv' }).where('id', '=', userId).execute();
  return (await mailTo(server, email)).map(({ subject }) => subject.replaceAll('\u00a0', ' '));
}
const owedTo = async ({ buyer }: Checkout) => (await buyer.api(listOwnDebts)).debts;
const refundedOre = ({ intentId }: Checkout) => stripe.refundedOre(stripe.get(intentId));
const refund = ({ admin }: Seller, { licenseId: id }: Checkout, body = {}) =>
  admin.api(refundLicense, { params: { id }, body });
const failLastRefund = () => stripe.conclude(stripe.all('refund').at(-1)!, 'failed');

async function differencesOf({ intentId }: Checkout) {
  const all = await reconcile(server.context, { since: new Date(0), repair: false });
  return all.filter(({ providerRef }) => providerRef === intentId);
}

async function sweepAfter(ms: number) {
  server.clock.advance(ms);
  await sweep();
}

/** Money that comes for a seller's last permit after somebody else has taken it. */
async function paidTooLate(method: 'card' | 'swish') {
  const seller = await connectedSeller({ product: { dailyQuota: 1 } });
  const late = await checkOut(seller.productId);
  await sweepAfter(31 * 60_000);
  await buy(seller.productId);
  stripe.shortOfFunds.add(seller.account);
  stripe.capture(stripe.get(late.intentId), method);
  await deliverEvents();
  return { seller, late };
}

async function refundedAndFailed(body = {}) {
  const seller = await connectedSeller();
  const sale = await buy(seller.productId);
  await refund(seller, sale, body);
  failLastRefund();
  await deliverEvents();
  return { seller, sale, params: { orgId: seller.orgId, id: sale.paymentId } };
}

describe('money that bought no permit', () => {
  test('is owed, by name, while its refund fails, and is tried again until it is paid', async () => {
    const { seller, late } = await paidTooLate('swish');
    expect(await late.confirm()).toEqual({ status: 'declined', reason: 'refund_owed' });
    expect((await seller.payouts()).problems).toMatchObject([
      {
        kind: 'failed_refund',
        amountOre: 12_500,
        holderName: expect.any(String),
        buyerEmail: late.buyer.email,
      },
    ]);
    expect(await owedTo(late)).toMatchObject([{ amountOre: 12_500, sellerName: 'Testsjöns FVOF' }]);
    expect(await differencesOf(late)).toMatchObject([
      { problem: expect.stringContaining('owed'), isRepaired: false },
    ]);

    await sweepAfter(60_000);
    await sweepAfter(DAY_MS);
    expect(stripe.all('refund').filter(({ account }) => account === seller.account)).toHaveLength(
      2,
    );
    expect(await subjectsTo(late.buyer)).toEqual(['Din återbetalning på 125,00 kr är försenad']);
    expect(await subjectsTo(seller.admin)).toEqual([
      'Testsjöns FVOF är skyldig en köpare 125,00 kr',
    ]);

    stripe.topUp(seller.account);
    await sweepAfter(DAY_MS);
    expect([refundedOre(late), await owedTo(late), await differencesOf(late)]).toEqual([
      12_500,
      [],
      [],
    ]);
    expect(await late.confirm()).toEqual({ status: 'declined', reason: 'returned' });
    expect((await subjectsTo(late.buyer))[0]).toBe('125,00 kr är på väg tillbaka till dig');
  });

  test('is owed while a card refund waits for the seller’s balance, and is not sent twice', async () => {
    const { seller, late } = await paidTooLate('card');
    await sweepAfter(DAY_MS);
    expect(await late.confirm()).toMatchObject({ reason: 'refund_owed' });
    expect((await seller.payouts()).problems).toMatchObject([{ kind: 'waiting_refund' }]);
    const repayment = { requestId: randomUUID(), amountOre: 12_500 };
    await expect(
      seller.admin.api(recordRepayment, {
        params: { ...seller, id: late.paymentId },
        body: repayment,
      }),
    ).rejects.toMatchObject({ code: 'refund_changed' });

    stripe.topUp(seller.account);
    await deliverEvents();
    expect(await late.confirm()).toMatchObject({ reason: 'returned' });
    expect([refundedOre(late), (await seller.payouts()).problems]).toEqual([12_500, []]);
  });

  test('is owed again when its refund fails later, even once the buyer’s account is gone', async () => {
    const { seller, late } = await paidTooLate('card');
    stripe.topUp(seller.account);
    await deliverEvents();
    await late.buyer.api(deleteAccount);
    failLastRefund();
    await deliverEvents();
    expect((await seller.payouts()).problems).toMatchObject([
      { holderName: expect.any(String), buyerEmail: null },
    ]);
    await sweepAfter(DAY_MS);
    expect(refundedOre(late)).toBe(12_500);
  });
});

describe('an admin’s refund', () => {
  test('that fails at once is refused, changes nothing and tells the buyer nothing', async () => {
    const seller = await connectedSeller();
    const sale = await buy(seller.productId, 'pm_swish');
    const body = { requestId: randomUUID() };
    stripe.shortOfFunds.add(seller.account);
    await expect(refund(seller, sale, body)).rejects.toMatchObject({
      status: 409,
      code: 'refund_failed',
    });
    await expect(refund(seller, sale, body)).rejects.toMatchObject({ code: 'refund_failed' });
    await deliverEvents();

    expect(await sale.license()).toMatchObject({ status: 'paid', refundedOre: 0 });
    expect(await subjectsTo(sale.buyer)).toHaveLength(1);
    const { receipts } = await sale.buyer.api(listReceipts, {
      params: { id: sale.licenseId },
      query: {},
    });
    expect([receipts.length, await differencesOf(sale)]).toEqual([1, []]);

    stripe.topUp(seller.account);
    expect(await refund(seller, sale)).toMatchObject({ status: 'revoked', refundedOre: 12_500 });
  });

  test('that waits for the balance says so, and gets its credit note when it is sent', async () => {
    const seller = await connectedSeller();
    const sale = await buy(seller.productId);
    stripe.shortOfFunds.add(seller.account);
    expect(await refund(seller, sale)).toEqual({
      status: 'revoked',
      refundedOre: 0,
      isWaiting: true,
    });
    expect((await subjectsTo(sale.buyer)).join()).not.toContain('Återbetalning av');

    stripe.topUp(seller.account);
    await deliverEvents();
    expect((await subjectsTo(sale.buyer)).join()).toContain('Återbetalning av');
    expect([(await sale.license())!.refundedOre, await owedTo(sale)]).toEqual([12_500, []]);
  });

  test('that fails later leaves the license revoked, and the money owed until an admin tries again', async () => {
    const { seller, sale, params } = await refundedAndFailed();
    expect(await sale.license()).toMatchObject({ status: 'revoked', refundedOre: 0 });
    expect(await owedTo(sale)).toMatchObject([{ amountOre: 12_500, licenseId: sale.licenseId }]);
    expect(await subjectsTo(sale.buyer)).toContain('Din återbetalning på 125,00 kr är försenad');

    const stranger = await connectedSeller();
    await expect(
      stranger.admin.api(retryDebt, { params: { ...params, orgId: stranger.orgId } }),
    ).rejects.toMatchObject({ status: 404 });
    await Promise.all([1, 2].map(() => seller.admin.api(retryDebt, { params })));
    expect([refundedOre(sale), await owedTo(sale)]).toEqual([12_500, []]);
  });

  test('that keeps failing at the bank is left to the admins after three times', async () => {
    const { seller, sale } = await refundedAndFailed({ amountOre: 2000 });
    for (const _ of [2, 3]) {
      await sweepAfter(DAY_MS);
      expect(refundedOre(sale)).toBe(2000);
      failLastRefund();
      await deliverEvents();
    }
    await sweepAfter(DAY_MS);
    expect([refundedOre(sale), (await sale.license())!.status]).toEqual([0, 'paid']);
    expect((await seller.payouts()).problems).toMatchObject([{ amountOre: 2000, retryAt: null }]);
  });

  test('that is paid back another way is booked against the bank, once, and never sent again', async () => {
    const { seller, sale, params } = await refundedAndFailed();
    const record = (body: object) =>
      seller.admin.api(recordRepayment, {
        params,
        body: { requestId: sale.paymentId, amountOre: 12_500, ...body },
      });
    await expect(record({ amountOre: 2000 })).rejects.toMatchObject({ code: 'refund_changed' });
    await record({});
    await record({});
    await expect(record({ requestId: randomUUID() })).rejects.toMatchObject({
      code: 'refund_changed',
    });
    await sweepAfter(DAY_MS);
    await refund(seller, sale);

    expect([refundedOre(sale), await owedTo(sale), await differencesOf(sale)]).toEqual([0, [], []]);
    expect((await sale.license())!.refundedOre).toBe(12_500);
    expect(await subjectsTo(sale.buyer)).toContain('Testsjöns FVOF har betalat tillbaka 125,00 kr');
    const query = { from: '2020-01-01', to: swedishDay(server.clock.now()) };
    const path = `/api${exportSie.path.replace(':orgId', seller.orgId)}`;
    expect((await seller.admin.send({ method: 'GET', path, query })).body).toContain(
      '#TRANS 1930 {} -125.00',
    );
  });

  test('cannot be repeated with another amount under the same requestId', async () => {
    const seller = await connectedSeller();
    const sale = await buy(seller.productId);
    const requestId = randomUUID();
    await refund(seller, sale, { requestId, amountOre: 2000 });
    for (const amountOre of [12_500, 1000, null]) {
      await expect(refund(seller, sale, { requestId, amountOre })).rejects.toMatchObject({
        status: 409,
        code: 'request_changed',
      });
    }
    expect(
      await refund(seller, sale, { requestId, amountOre: 2000, expectedLeftOre: 12_500 }),
    ).toMatchObject({ refundedOre: 2000 });
  });

  test('from a stale page, or from two pages at once, never revokes by surprise', async () => {
    const seller = await connectedSeller();
    const [stale, raced] = [await buy(seller.productId), await buy(seller.productId)];
    const half = (sale: Checkout) =>
      refund(seller, sale, { requestId: randomUUID(), amountOre: 6250, expectedLeftOre: 12_500 });
    stripe.refund(stale.intentId, { amount: 6250 });
    await expect(half(stale)).rejects.toMatchObject({ status: 409, code: 'refund_changed' });
    await Promise.allSettled([half(raced), half(raced)]);
    for (const sale of [stale, raced])
      expect(await sale.license()).toMatchObject({ status: 'paid', refundedOre: 6250 });
  });
});

test('after a restore a debt waits for an admin, who may have paid it since the backup', async () => {
  const { sale } = await refundedAndFailed();
  await markRestored(server.context);
  await sweepAfter(DAY_MS);
  expect([refundedOre(sale), (await differencesOf(sale)).length]).toEqual([0, 1]);
});
