import { randomUUID } from 'node:crypto';
import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { getSoldLicense } from '@fishing-permits/domain/api/issuing';
import {
  assignRefund,
  cancelPayment,
  confirmPayment,
  recordRepayment,
  refundLicense,
  retryDebt,
} from '@fishing-permits/domain/api/payments';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeller, createUser, createWater } from '../../../test/factories.ts';
import { orderOf } from '../../../test/purchases.ts';
import { StripeFault } from '../../../test/stripe/ledger.ts';
import { expectMoneyAccountedFor } from '../../../test/stripe/money-check.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';

const { server, stripe, post, deliverEvents, sweep } = await startServerOnStripe({
  timeoutMs: 250,
});
const QUOTA = 3;
server.clock.set('2027-06-01T06:00:00Z');
const debts = server.db.selectFrom('debts').selectAll().where('retryAt', 'is not', null);

/** One order, and all that buyer, bank, admin and server can do to it in any order. */
async function createOrder(
  { productId, admin, orgId }: Awaited<ReturnType<typeof createSeller>>,
  others: string[],
) {
  const buyer = await createUser(server);
  const body = orderOf(server, productId, others);
  const known = { orderId: '', paymentId: '', licenseId: '', intentId: 'none' };
  const ask = (endpoint: typeof confirmPayment) => buyer.api(endpoint, { body: known });
  const sold = () => admin.api(getSoldLicense, { params: { orgId, id: known.licenseId } });
  async function refund(pick: number, amountOre?: number) {
    const { orderLines } = await sold();
    const { id } = orderLines[pick % orderLines.length]!;
    await admin.api(refundLicense, { params: { id }, body: { amountOre } });
  }
  const ownItem = (object: string) =>
    stripe.all(object).findLast(({ payment_intent: id }) => id === known.intentId);
  const isPaid = () => stripe.get(known.intentId).status === 'succeeded';
  const account = `acct_${orgId}`;
  const debt = () => ({ orgId, id: known.paymentId });

  return {
    async checkOut() {
      const { sheet, ...ids } = await buyer.api(createCheckout, { body });
      Object.assign(known, ids, sheet && { intentId: sheet.clientSecret.split('_secret')[0] });
    },
    decline: () => stripe.pay(known.intentId, 'pm_card_chargeDeclined'),
    pay: () => stripe.pay(known.intentId),
    payBySwish: () => stripe.pay(known.intentId, 'pm_swish'),
    payLate: () =>
      stripe.get(known.intentId).status === 'canceled' &&
      stripe.capture(stripe.get(known.intentId), 'swish'),
    confirm: () => ask(confirmPayment),
    cancel: () => ask(cancelPayment),
    refundAll: (pick: number) => refund(pick),
    refundPart: (pick: number) => refund(pick, 3333),
    refundInDashboard: () => stripe.refund(known.intentId),
    refundPartInDashboard: () => stripe.refund(known.intentId, { amount: 4001 }),
    async assignRefund(pick: number) {
      const { orderLines, unassignedRefunds } = await sold();
      const licenseIds = [orderLines[pick % orderLines.length]!.id];
      const params = { orgId, id: known.orderId };
      for (const { reference } of unassignedRefunds)
        await admin.api(assignRefund, { params, body: { reference, licenseIds } });
    },
    failRefund: () => ownItem('refund') && stripe.conclude(ownItem('refund')!, 'failed'),
    emptyBalance: () => stripe.shortOfFunds.add(account),
    topUp: () => stripe.topUp(account),
    crashStripe: (pick: number) => stripe.crashes.push(pick % 2 ? 'before' : 'after'),
    retryDebt: () => admin.api(retryDebt, { params: debt() }),
    repayByHand: () =>
      admin.api(recordRepayment, {
        params: debt(),
        body: { requestId: randomUUID(), amountOre: 12_500 },
      }),
    loseDispute: () =>
      isPaid() && !ownItem('dispute') && stripe.conclude(stripe.dispute(known.intentId), 'lost'),
    webhook: (pick: number) =>
      stripe.events.length > 0 && post(stripe.events[pick % stripe.events.length]!),
    sweep,
    wait: () => server.clock.advance(31 * 60_000),
  };
}

const COMMON = ['checkOut', 'pay', 'payBySwish', 'confirm', 'webhook'] as const;
const RARE = [
  'decline',
  'payLate',
  'payLate',
  'cancel',
  'refundAll',
  'refundAll',
  'refundPart',
  'refundInDashboard',
  'refundPartInDashboard',
  'assignRefund',
  'assignRefund',
  'failRefund',
  'failRefund',
  'emptyBalance',
  'topUp',
  'crashStripe',
  'retryDebt',
  'repayByHand',
  'loseDispute',
  'sweep',
  'wait',
] as const;
const step = fc.record({
  act: fc.constantFrom(...COMMON, ...COMMON, ...RARE),
  order: fc.nat(2),
  pick: fc.nat(),
});
const network = fc.oneof(
  { weight: 10, arbitrary: fc.constant('up' as const) },
  fc.constantFrom('failing' as const, 'hanging' as const, 'losing_replies' as const),
);
/** The steps of a moment happen at once. */
const moment = fc.record({ network, steps: fc.array(step, { minLength: 2, maxLength: 6 }) });

async function attempt(act: () => unknown) {
  try {
    await act();
  } catch (error) {
    const isExpected =
      error instanceof StripeFault || (error instanceof Refusal && error.code !== 'internal');
    if (!isExpected) throw error;
  }
}

test('whatever repeats, fails or comes late, no money lacks its order and no license its money', async () => {
  let [sold, runsWithDebts] = [0, 0];
  await fc.assert(
    fc.asyncProperty(
      fc.record({ hasQuota: fc.boolean(), isShortOfFunds: fc.boolean() }),
      fc.array(moment, { minLength: 8, maxLength: 16 }),
      async ({ hasQuota, isShortOfFunds }, moments) => {
        const seller = await createSeller(server, {
          org: { vatRate: 6 },
          product: { dailyQuota: hasQuota ? QUOTA : null },
        });
        if (isShortOfFunds) stripe.shortOfFunds.add(`acct_${seller.orgId}`);
        const { productId: youth } = await createWater(server, seller.orgId, {
          product: { priceOre: 4001 },
        });
        const others = [[], [youth], [youth, seller.productId]];
        const orders = await Promise.all(others.map((lines) => createOrder(seller, lines)));
        await Promise.all([...orders, ...orders].map((order) => attempt(() => order.checkOut())));
        for (const { network: state, steps } of moments) {
          stripe.network.state = state;
          await Promise.all(
            steps.map(({ act, order, pick }) => attempt(() => orders[order]![act](pick))),
          );
        }

        stripe.network.state = 'up';
        stripe.crashes.length = 0;
        server.clock.advance(31 * 60_000);
        await deliverEvents();
        await sweep();
        await deliverEvents();
        sold = await expectMoneyAccountedFor(server.db, stripe);
        if ((await debts.execute()).length > 0) runsWithDebts += 1;

        // With money in the account, every debt is paid, unless it is left to an admin.
        stripe.topUp(`acct_${seller.orgId}`);
        server.clock.advance(DAY_MS);
        await sweep();
        await deliverEvents();
        await expectMoneyAccountedFor(server.db, stripe);
        expect(await debts.execute()).toEqual([]);
        const licenses = await server.db
          .selectFrom('licenses')
          .select('status')
          .where('productId', '=', seller.productId)
          .execute();
        expect(licenses.filter(({ status }) => status === 'pending')).toEqual([]);
        expect(licenses.filter(({ status }) => status === 'paid').length).toBeLessThanOrEqual(
          hasQuota ? QUOTA : 4,
        );
        server.clock.set('2027-06-01T06:00:00Z');
      },
    ),
    { numRuns: Number(process.env.MODEL_RUNS ?? 12), endOnFailure: true },
  );
  expect(sold).toBeGreaterThan(5);
  expect(runsWithDebts).toBeGreaterThan(0);
}, 900_000);
