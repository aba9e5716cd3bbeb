/**
 * A debt is money that a buyer should have got back and has not: a payment that bought no permit,
 * or a refund that the provider accepted and has not paid. Its row lasts until it is paid.
 */
import { NO_LINE, type Shares, sumOfShares } from '@fishing-permits/domain/shares';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import type { Context } from '../../context.ts';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import type { CapturedPayment, Return } from '../../providers/payment/provider.ts';
import { readLines } from '../licenses/write-license.ts';
import type { PaymentAndLines, PaymentRow } from './payment-row.ts';
import { acceptedOre, isWaiting, lostDisputesOre, sharesOf, type StoredReturn } from './returns.ts';
import { openOrder } from './sealed-order.ts';
import { tellOfDebt, tellOfReturn } from './tell-of-debt.ts';

const FIRST_PAUSE_MS = 10 * 60_000;
/** A card that keeps sending refunds back is closed, and the buyer must be paid another way. */
const MAX_FAILED_REFUNDS = 3;

/** The pause doubles after each try, up to a day. */
export function nextTryAt(tries: number, now: Date): Date {
  return new Date(now.getTime() + Math.min(FIRST_PAUSE_MS * 2 ** tries, DAY_MS));
}

/** Each failed refund gives the next try a new key, while two tries at once share one. */
export function debtKey(earlier: Return[], unsentOre: number): string {
  return `debt-${earlier.length}-${unsentOre}`;
}

/** Whether we once sent this money back since it bought no permit. No other debt precedes all refunds. */
export function wasTurnedDown({
  returns,
  amountOre,
}: Pick<CapturedPayment, 'returns' | 'amountOre'>): boolean {
  return returns.some(({ key }) => key === debtKey([], amountOre));
}

/** For a locked payment that bought no permit. All of it is owed, and is due at once. */
export async function oweEverything(
  trx: Trx,
  { keys, now }: Context,
  payment: PaymentRow,
  { amountOre, sealedOrder }: { amountOre: number; sealedOrder: string | null },
): Promise<void> {
  const [line = openOrder(keys, sealedOrder)?.lines[0]] = await readLines(trx, payment.orderId);
  await trx
    .insertInto('debts')
    .values({
      paymentId: payment.id,
      // The name outlives the buyer's account, so that the seller always knows whom it owes.
      holderName: line?.holderName,
      owed: json<Shares>({ [NO_LINE]: amountOre }),
      unsentOre: amountOre,
      retryAt: now(),
      createdAt: now(),
    })
    .execute();
}

/** What has been promised for each line, and is not on its way. */
export async function readOwed(trx: Trx, paymentId: string): Promise<Shares> {
  const debt = await trx
    .selectFrom('debts')
    .select('owed')
    .where('paymentId', '=', paymentId)
    .executeTakeFirst();
  return debt?.owed ?? {};
}

async function endDebt(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  returns: StoredReturn[],
): Promise<void> {
  const ended = await trx
    .deleteFrom('debts')
    .where('paymentId', '=', payment.id)
    .returning('paymentId')
    .executeTakeFirst();
  // A license's refund has its credit note, and a repayment has a mail of its own.
  const isAllByProvider =
    lostDisputesOre(returns) === 0 && returns.every(({ kind }) => kind !== 'repayment');
  if (ended && payment.status !== 'paid' && isAllByProvider)
    await tellOfReturn(trx, context, payment, {
      news: 'returned',
      amountOre: acceptedOre(returns),
    });
}

/** A restore may have lost the record that an admin made up for such a refund by hand. */
async function isAnyFromBeforeRestore(
  trx: Trx,
  orgId: string,
  failed: StoredReturn[],
): Promise<boolean> {
  const { restoredAt } = await trx
    .selectFrom('organizations')
    .select('restoredAt')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  return failed.some(({ createdAt }) => restoredAt && createdAt < restoredAt);
}

interface Standing {
  returns: StoredReturn[];
  owed: Shares;
  sealedOrder: string | null;
}

/** Opens, changes or ends a locked payment's debt as its returns change. True while money is owed. */
export async function updateDebt(
  trx: Trx,
  context: Context,
  payment: PaymentAndLines,
  { returns, owed, sealedOrder }: Standing,
): Promise<boolean> {
  const keptOre = payment.status === 'paid' ? payment.amountOre - acceptedOre(returns) : Infinity;
  const unsentOre = Math.max(0, Math.min(sumOfShares(owed), keptOre) - lostDisputesOre(returns));
  const waiting = sharesOf(returns.filter(isWaiting));
  const waitingOre = sumOfShares(waiting);
  if (unsentOre + waitingOre === 0) {
    await endDebt(trx, context, payment, returns);
    return false;
  }

  const line = payment.lines.find(({ id }) => id in owed || id in waiting) ?? payment.lines[0];
  const { holderName } = line ?? openOrder(context.keys, sealedOrder)?.lines[0] ?? {};
  const failed = returns.filter(({ kind, status }) => kind === 'refund' && status === 'undone');
  const tries = failed.length;
  const debt = {
    owed: json(owed),
    unsentOre,
    waitingOre,
    licenseId: line?.id,
    holderName,
    ...((await isAnyFromBeforeRestore(trx, payment.orgId, failed)) && { retryAt: null }),
  };
  await trx
    .insertInto('debts')
    .values({
      paymentId: payment.id,
      tries,
      retryAt: tries < MAX_FAILED_REFUNDS ? nextTryAt(tries, context.now()) : null,
      createdAt: context.now(),
      ...debt,
    })
    .onConflict((row) => row.column('paymentId').doUpdateSet(debt))
    .execute();
  await tellOfDebt(trx, context, payment);
  return true;
}
