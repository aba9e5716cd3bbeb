import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import { debtKey, nextTryAt } from './debts.ts';
import type { PaymentRow } from './payment-row.ts';
import { refunding } from './refunding.ts';
import { tellOfDebt } from './tell-of-debt.ts';

/** Reads the provider first, since an earlier try may have gone through without our hearing of it. */
export function payDebt(
  context: Context,
  payment: PaymentRow,
  requestedBy?: string,
): Promise<void> {
  return refunding(context, payment, 'debt', async ({ read, send }) => {
    const returns = await read();
    const debt = await context.db
      .selectFrom('debts')
      .select('unsentOre')
      .where('paymentId', '=', payment.id)
      .executeTakeFirst();
    if (!debt?.unsentOre) return;
    await send({ key: debtKey(returns, debt.unsentOre), amountOre: debt.unsentOre, requestedBy });
  });
}

/** The automatic try. It sets the time of the next one first, so a crash or a refusal loses nothing. */
export async function payDebtIfDue(context: Context, payment: PaymentRow): Promise<void> {
  const { db, log } = context;
  const now = context.now();
  const due = await db
    .selectFrom('debts')
    .select(['paymentId', 'tries'])
    .where('paymentId', '=', payment.id)
    .where('retryAt', '<=', now.toISOString())
    .executeTakeFirst();
  if (!due) return;
  const claimed = await db
    .updateTable('debts')
    .set({ tries: due.tries + 1, retryAt: nextTryAt(due.tries, now) })
    .where((eb) => eb.and(due))
    .returning('paymentId')
    .executeTakeFirst();
  if (!claimed) return;

  try {
    await payDebt(context, payment);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    log.warn({ paymentId: payment.id, code: error.code }, 'money is still owed to a buyer');
    await db.transaction().execute((trx) => tellOfDebt(trx, context, payment));
  }
}
