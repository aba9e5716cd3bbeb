import { includedVatOre, totalOre } from '@fishing-permits/domain/money';
import { expect } from 'vitest';
import type { Db } from '../../src/db/database.ts';
import { expectTotalsToAddUp } from '../daily-totals.ts';
import type { Item } from './ledger.ts';
import type { StripeStandIn } from './stand-in.ts';

function sum<Column extends string>(rows: Record<Column, number>[], column: Column) {
  return rows.reduce((total, row) => total + row[column], 0);
}

/**
 * Every öre that Stripe captured belongs to one whole order, has been returned, or stands as a debt
 * or a dispute. Every license with a price was paid for, and the books agree to the öre.
 */
export async function expectMoneyAccountedFor(db: Db, stripe: StripeStandIn) {
  const payments = await db.selectFrom('payments').selectAll().execute();
  const licenses = await db
    .selectFrom('licenses')
    .selectAll()
    .where('status', '<>', 'pending')
    .execute();
  const orders = Map.groupBy(licenses, ({ orderId }) => orderId);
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
    const lines = orders.get(payment.orderId) ?? [];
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
      (total: number, { amount }: Item) => total + amount,
      0,
    );
    const keptOre = intent.amount - refundedOre + disputedOre;
    const booked = rows.get(payment.id) ?? [];
    expect(totalOre(booked), `the books of ${intent.id}`).toBe(keptOre);
    // Each line that is partly given back rounds by itself.
    const isWhole = lines.length < 2 || keptOre === 0 || keptOre === intent.amount;
    const vatGapOre = sum(booked, 'vatOre') - includedVatOre(keptOre, payment.vatRate);
    expect(Math.abs(vatGapOre), `the VAT of ${intent.id}`).toBeLessThanOrEqual(
      isWhole ? 0 : lines.length,
    );

    if (lines.length > 0) {
      paidFor.add(payment.orderId);
      expect(sum(lines, 'pricePaidOre'), `the price of ${intent.id}`).toBe(intent.amount);
      const unassigned = booked.filter(({ kind, licenseId }) => kind === 'refund' && !licenseId);
      expect(sum(lines, 'refundedOre') - totalOre(unassigned)).toBe(refundedOre);
    }
    for (const line of lines.filter(({ pricePaidOre }) => pricePaidOre > 0)) {
      const own = booked.filter(
        ({ kind, licenseId }) => kind !== 'dispute' && licenseId === line.id,
      );
      expect(totalOre(own), 'the books of a line').toBe(line.pricePaidOre - line.refundedOre);
      const isAllBack = refundedOre + waitingOre === intent.amount;
      const mustBeRevoked = line.refundedOre === line.pricePaidOre || isAllBack || isLost;
      if (mustBeRevoked) expect(line.status).toBe('revoked');
      else if (!hasFailedRefund && waitingOre === 0) expect(line.status).toBe('paid');
    }
    const revoked = lines.filter(({ status }) => status === 'revoked');
    if (isLost) expect(debt?.unsentOre ?? 0, `the debt of the lost ${intent.id}`).toBe(0);
    else if (revoked.length === lines.length)
      expect(refundedOre + owedOre, `the return of ${intent.id}`).toBe(intent.amount);
    else
      expect(sum(revoked, 'refundedOre') + owedOre).toBeGreaterThanOrEqual(
        sum(revoked, 'pricePaidOre'),
      );
  }
  expect(
    licenses.filter(({ orderId, pricePaidOre }) => pricePaidOre > 0 && !paidFor.has(orderId)),
  ).toEqual([]);
  await expectTotalsToAddUp(db);
  return paidFor.size;
}
