import { includedVatOre } from '@fishing-permits/domain/money';
import { expect } from 'vitest';
import type { Db } from '../../src/db/database.ts';
import { expectTotalsToAddUp } from '../daily-totals.ts';
import type { StripeStandIn } from './stand-in.ts';

/**
 * Every öre that Stripe captured belongs to one license, has been returned, or stands as a failed
 * refund or a dispute. Every license with a price was paid for, and the books agree to the öre.
 */
export async function expectMoneyAccountedFor(db: Db, stripe: StripeStandIn) {
  const payments = await db.selectFrom('payments').selectAll().execute();
  const licenses = new Map(
    (await db.selectFrom('licenses').selectAll().where('status', '<>', 'pending').execute()).map(
      (row) => [row.id, row],
    ),
  );
  const returns = Map.groupBy(
    await db.selectFrom('paymentReturns').selectAll().execute(),
    (row) => row.paymentId,
  );
  const rows = Map.groupBy(
    await db.selectFrom('moneyRows').selectAll().where('kind', '<>', 'fee').execute(),
    (row) => row.paymentId,
  );
  const byRef = new Map(payments.map((payment) => [payment.providerRef, payment]));
  const disputes = new Map(
    stripe.all('dispute').map((dispute) => [dispute.payment_intent, dispute]),
  );
  const paidFor = new Set<string>();

  for (const intent of stripe
    .all('payment_intent')
    .filter(({ status }) => status === 'succeeded')) {
    const payment = byRef.get(intent.id)!;
    expect(payment, `a record of ${intent.id}`).toBeDefined();
    const license = licenses.get(payment.licenseId);
    const dispute = disputes.get(intent.id);
    const refundedOre = stripe.refundedOre(intent);
    const hasFailedRefund = returns
      .get(payment.id)
      ?.some(({ kind, status }) => kind === 'refund' && status === 'undone');

    const keptOre =
      intent.amount - refundedOre - (dispute && dispute.status !== 'won' ? dispute.amount : 0);
    const booked = (column: 'amountOre' | 'vatOre') =>
      (rows.get(payment.id) ?? []).reduce((sum, row) => sum + row[column], 0);
    expect([booked('amountOre'), booked('vatOre')], `the books of ${intent.id}`).toEqual([
      keptOre,
      includedVatOre(keptOre, payment.vatRate),
    ]);
    if (!license) {
      expect(
        refundedOre === intent.amount || hasFailedRefund || Boolean(dispute),
        `the return of ${intent.id}`,
      ).toBe(true);
      continue;
    }
    paidFor.add(license.id);
    expect(license).toMatchObject({ pricePaidOre: intent.amount, refundedOre });
    const mustBeRevoked = refundedOre === intent.amount || dispute?.status === 'lost';
    if (!hasFailedRefund) expect(license.status).toBe(mustBeRevoked ? 'revoked' : 'paid');
  }
  expect(
    [...licenses.values()].filter(({ id, pricePaidOre }) => pricePaidOre > 0 && !paidFor.has(id)),
  ).toEqual([]);
  await expectTotalsToAddUp(db);
  return paidFor.size;
}
