import { includedVatOre, totalOre } from '@fishing-permits/domain/money';
import { expect } from 'vitest';
import type { Db } from '../../src/db/database.ts';
import { expectTotalsToAddUp } from '../daily-totals.ts';
import type { Item } from './ledger.ts';
import type { StripeStandIn } from './stand-in.ts';

/**
 * Every öre that Stripe captured belongs to one license, has been returned, or stands as a debt
 * or a dispute. Every license with a price was paid for, and the books agree to the öre.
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
  const debts = new Map(
    (await db.selectFrom('debts').selectAll().execute()).map((debt) => [debt.paymentId, debt]),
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
    const ownReturns = returns.get(payment.id) ?? [];
    const hasFailedRefund = ownReturns.some(
      ({ kind, status }) => kind === 'refund' && status === 'undone',
    );
    const waitingOre = stripe.waitingOre(intent);
    const repaidOre = totalOre(ownReturns.filter(({ kind }) => kind === 'repayment'));
    const refundedOre = stripe.refundedOre(intent) - waitingOre + repaidOre;
    const debt = debts.get(payment.id);
    expect(debt?.waitingOre ?? 0, `what waits of ${intent.id}`).toBe(waitingOre);
    const owedOre = (debt?.unsentOre ?? 0) + waitingOre;
    const isLost = dispute?.status === 'lost';

    const disputedOre = (dispute?.balance_transactions ?? []).reduce(
      (sum: number, { amount }: Item) => sum + amount,
      0,
    );
    const keptOre = intent.amount - refundedOre + disputedOre;
    const booked = (column: 'amountOre' | 'vatOre') =>
      (rows.get(payment.id) ?? []).reduce((sum, row) => sum + row[column], 0);
    expect([booked('amountOre'), booked('vatOre')], `the books of ${intent.id}`).toEqual([
      keptOre,
      includedVatOre(keptOre, payment.vatRate),
    ]);
    if (license) {
      paidFor.add(license.id);
      expect(license).toMatchObject({ pricePaidOre: intent.amount, refundedOre });
      const mustBeRevoked = refundedOre + waitingOre === intent.amount || isLost;
      if (mustBeRevoked || !hasFailedRefund)
        expect(license.status).toBe(mustBeRevoked ? 'revoked' : 'paid');
    }
    if (isLost) expect(debt?.unsentOre ?? 0, `the debt of the lost ${intent.id}`).toBe(0);
    else if (license?.status !== 'paid')
      expect(refundedOre + owedOre, `the return of ${intent.id}`).toBe(intent.amount);
  }
  expect(
    [...licenses.values()].filter(({ id, pricePaidOre }) => pricePaidOre > 0 && !paidFor.has(id)),
  ).toEqual([]);
  await expectTotalsToAddUp(db);
  return paidFor.size;
}
