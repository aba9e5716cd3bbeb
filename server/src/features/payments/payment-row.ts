import type { Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { notFound } from '../../http/errors.ts';

export type PaymentRow = Selectable<Tables['payments']>;

const CHECKOUT_MS = 30 * 60_000;

export function hasLapsed({ createdAt }: PaymentRow, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) >= CHECKOUT_MS;
}

/** One transaction in which nobody else can change the payment. */
export function withPayment<Result>(
  { db }: Context,
  paymentId: string,
  change: (trx: Trx, payment: PaymentRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const payment = await trx
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', paymentId)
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
