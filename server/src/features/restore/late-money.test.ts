import { createCheckout } from '@fishing-permits/domain/api/checkout';
import { listOwnDebts, refundLicense, retryDebt } from '@fishing-permits/domain/api/payments';
import { addDays, DAY_MS, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createMember, createUser } from '../../../test/factories.ts';
import { orderOf } from '../../../test/purchases.ts';
import { startServerOnStripe } from '../../../test/stripe/server.ts';
import { markRestored } from './mark-restored.ts';

const { server, stripe, checkOut, followCheckout, buy, connectedSeller, deliverEvents, sweep } =
  await startServerOnStripe();
const { context, clock, db } = server;
const MINUTE_MS = 60_000;
type Checkout = Awaited<ReturnType<typeof checkOut>>;

const refundedOre = ({ intentId }: Checkout) => stripe.refundedOre(stripe.get(intentId));

async function restore() {
  stripe.events.length = 0;
  clock.advance(2 * MINUTE_MS);
  await markRestored(context);
}

async function sweepAfter(ms: number) {
  clock.advance(ms);
  await sweep();
}

test('a debt that the repair finds waits for an admin, who may have paid it since the backup', async () => {
  const { orgId, admin, productId } = await connectedSeller();
  const sale = await buy(productId);
  await admin.api(refundLicense, { params: { id: sale.licenseId }, body: {} });
  stripe.conclude(stripe.all('refund').at(-1)!, 'failed');
  await restore();
  await server.runJobs();
  await sweepAfter(DAY_MS);
  expect(refundedOre(sale)).toBe(0);

  const { api } = await createMember(server, orgId, 'admin');
  await api(retryDebt, { params: { orgId, id: sale.paymentId } });
  expect(refundedOre(sale)).toBe(12_500);
});

test('a lost payment that bought no permit is rebuilt as a debt, and not as a sale', async () => {
  const { productId, account } = await connectedSeller({ product: { dailyQuota: 1 } });
  const late = await checkOut(productId);
  await sweepAfter(31 * MINUTE_MS);
  await buy(productId);
  stripe.shortOfFunds.add(account);
  stripe.capture(stripe.get(late.intentId), 'swish');
  await deliverEvents();
  expect((await late.buyer.api(listOwnDebts)).debts).toHaveLength(1);
  await sql`alter table money_rows disable trigger only_added`.execute(db);
  for (const table of ['debts', 'paymentReturns', 'moneyRows'] as const)
    await db.deleteFrom(table).where('paymentId', '=', late.paymentId).execute();
  await late.lose();

  stripe.topUp(account);
  await restore();
  await server.runJobs();
  await sweepAfter(DAY_MS);
  expect([await late.license(), refundedOre(late)]).toEqual([undefined, 0]);
  expect(
    await db.selectFrom('debts').selectAll().where('paymentId', '=', late.paymentId).execute(),
  ).toMatchObject([{ unsentOre: 12_500, retryAt: null }]);
});

test.each([
  ['in the backup', 1, undefined],
  ['in the backup', 2, 'paid'],
  ['lost', 1, undefined],
  ['lost', 2, 'paid'],
])(
  'a checkout that was %s and is paid across midnight counts the lost sales against a quota of %i',
  async (kind, dailyQuota, status) => {
    const { productId } = await connectedSeller({ product: { dailyQuota } });
    const tomorrow = addDays(swedishDay(clock.now()), 1);
    clock.advance(swedishInstant(tomorrow).getTime() - clock.now().getTime() - MINUTE_MS);
    const late = await checkOut(productId);
    const buyer = await createUser(server);
    const body = { ...orderOf(server, productId, []), startDate: addDays(tomorrow, 1) };
    const lost = followCheckout(buyer, await buyer.api(createCheckout, { body }));
    stripe.pay(lost.intentId);
    await lost.lose();
    if (kind === 'lost') await late.lose();

    await restore();
    stripe.pay(late.intentId);
    await deliverEvents().catch(() => 'Stripe would send it again');
    await server.runJobs();
    expect((await lost.license())?.status).toBe('paid');
    expect((await late.license())?.status).toBe(status);
    expect(refundedOre(late)).toBe(status ? 0 : 12_500);
  },
);
