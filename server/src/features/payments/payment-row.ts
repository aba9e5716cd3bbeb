import { CHECKOUT_MINUTES, HOLD_MINUTES } from '@fishing-permits/domain/checkout-time';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../http/errors.ts';
import type { LicenseRow } from '../licenses/write-license.ts';

/** A payment, and whose its order is. */
export type PaymentRow = Selectable<Tables['payments']> &
  Pick<Selectable<Tables['orders']>, 'userId' | 'email'>;

export type Line = Pick<LicenseRow, 'id' | 'cardNumber' | 'holderName' | 'pricePaidOre'>;

/** A payment that bought no permit has no lines. */
export type PaymentAndLines = PaymentRow & { lines: Line[] };

export function selectPayments(
  db: Db,
): SelectQueryBuilder<Tables, 'payments' | 'orders', PaymentRow> {
  return db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'payments.orderId')
    .selectAll('payments')
    .select(['orders.userId', 'orders.email']);
}

export function hasLapsed({ createdAt, holdsShares }: PaymentRow, now: Date): boolean {
  const minutes = holdsShares ? HOLD_MINUTES : CHECKOUT_MINUTES;
  return now.getTime() - Date.parse(createdAt) >= minutes * 60_000;
}

/** One transaction in which nobody else can change the payment or its order. */
export function withPayment<Result>(
  { db }: Context,
  paymentId: string,
  change: (trx: Trx, payment: PaymentRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const payment = await selectPayments(trx)
      .where('payments.id', '=', paymentId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    return change(trx, payment);
  });
}

export async function setStatus(
  trx: Trx,
  payment: PaymentRow,
  status: PaymentRow['status'],
): Promise<PaymentRow> {
  await trx.updateTable('payments').set({ status }).where('id', '=', payment.id).execute();
  return { ...payment, status };
}
