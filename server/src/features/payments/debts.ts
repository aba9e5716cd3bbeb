/**
 * A debt is money that a buyer should have got back and has not: a payment that bought no permit,
 * or a refund that the provider accepted and has not paid. Its row lasts until it is paid.
 */
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { openOrder } from './order.ts';
import type { PaymentRow } from './payment-row.ts';
import { acceptedOre, lostDisputesOre, type StoredReturn, waitingOre } from './returns.ts';
import { tellOfDebt, tellOfReturn } from './tell-of-debt.ts';

const FIRST_PAUSE_MS = 10 * 60_000;
/** A card that keeps sending refunds back is closed, and the buyer must be paid another way. */
const MAX_FAILED_REFUNDS = 3;

/** The pause doubles after each try, up to a day. */
export function nextTryAt(tries: number, now: Date): Date {
  return new Date(now.getTime() + Math.min(FIRST_PAUSE_MS * 2 ** tries, DAY_MS));
}

/** The name outlives the buyer's account, so that the seller always knows whom it owes. */
async function holderNameOf(
  trx: Trx,
  { keys }: Context,
  { licenseId }: PaymentRow,
  sealedOrder: string | null,
): Promise<string | undefined> {
  const license = await trx
    .selectFrom('licenses')
    .select('holderName')
    .where('id', '=', licenseId)
    .executeTakeFirst();
  return (license ?? openOrder(keys, sealedOrder)?.license)?.holderName;
}

/** For a locked payment that bought no permit. All of it is owed, and is due at once. */
export async function oweEverything(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  { amountOre, sealedOrder }: { amountOre: number; sealedOrder: string | null },
): Promise<void> {
  await trx
    .insertInto('debts')
    .values({
      paymentId: payment.id,
      holderName: await holderNameOf(trx, context, payment, sealedOrder),
      promisedOre: amountOre,
      unsentOre: amountOre,
      retryAt: context.now(),
      createdAt: context.now(),
    })
    .execute();
}

interface Change {
  before: StoredReturn[];
  after: StoredReturn[];
  sealedOrder: string | null;
}

/** Opens, changes or ends a locked payment's debt as its returns change. True while money is owed. */
export async function updateDebt(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  { before, after, sealedOrder }: Change,
): Promise<boolean> {
  const paymentId = payment.id;
  const debt = await trx
    .selectFrom('debts')
    .select('promisedOre')
    .where('paymentId', '=', paymentId)
    .executeTakeFirst();
  // What was once accepted stays promised. A refund that failed before we saw it promised nothing.
  const promisedOre = Math.max(debt?.promisedOre ?? 0, acceptedOre(before), acceptedOre(after));
  const unsentOre = Math.max(0, promisedOre - acceptedOre(after) - lostDisputesOre(after));
  const amounts = { promisedOre, unsentOre, waitingOre: waitingOre(after) };

  if (unsentOre + amounts.waitingOre === 0) {
    if (!debt) return false;
    await trx.deleteFrom('debts').where('paymentId', '=', paymentId).execute();
    // A license's refund has its credit note, and a repayment has a mail of its own.
    const isAllByProvider =
      acceptedOre(after.filter(({ kind }) => kind === 'refund')) >= promisedOre;
    if (payment.status !== 'paid' && isAllByProvider)
      await tellOfReturn(trx, context, payment, { news: 'returned', amountOre: promisedOre });
    return false;
  }

  const tries = after.filter(({ kind, status }) => kind === 'refund' && status === 'undone').length;
  await trx
    .insertInto('debts')
    .values({
      ...amounts,
      paymentId,
      holderName: await holderNameOf(trx, context, payment, sealedOrder),
      tries,
      retryAt: tries < MAX_FAILED_REFUNDS ? nextTryAt(tries, context.now()) : null,
      createdAt: context.now(),
    })
    .onConflict((row) => row.column('paymentId').doUpdateSet(amounts))
    .execute();
  await tellOfDebt(trx, context, payment);
  return true;
}
