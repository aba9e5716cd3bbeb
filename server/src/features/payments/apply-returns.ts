import { formatOre } from '@fishing-permits/domain/money';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Return } from '../../providers/payment/provider.ts';
import { recordEvent } from '../audit/record-event.ts';
import { revokeLicense } from '../licenses/write-license.ts';
import { updateDebt } from './debts.ts';
import { bookReturns } from './money-rows.ts';
import { type PaymentRow, setStatus } from './payment-row.ts';
import {
  acceptedOre,
  isAccepted,
  lostDisputesOre,
  readReturns,
  type StoredReturn,
  waitingOre,
} from './returns.ts';

/** A status only moves forward, so an older answer from the provider cannot undo a newer one. */
const PROGRESS: Return['status'][] = ['waiting', 'pending', 'completed', 'undone'];

/** Gives those of `returns` that are not out of date. */
async function storeReturns(
  trx: Trx,
  { id: paymentId, orgId }: PaymentRow,
  returns: Return[],
  { before, now }: { before: StoredReturn[]; now: Date },
): Promise<Return[]> {
  const current: Return[] = [];
  for (const told of returns) {
    const { reference, kind, amountOre, status, at } = told;
    const known = before.find((row) => row.reference === reference);
    const steps = PROGRESS.indexOf(status) - (known ? PROGRESS.indexOf(known.status) : -1);
    if (steps < 0) continue;
    // A refund that had to wait is booked on the day that it is sent.
    current.push(known?.status === 'waiting' ? { ...told, at: now.toISOString() } : told);
    if (steps === 0) continue;
    await trx
      .insertInto('paymentReturns')
      .values({ reference, paymentId, orgId, kind, amountOre, status, createdAt: at })
      .onConflict((row) => row.column('reference').doUpdateSet({ status }))
      .execute();
  }
  return current;
}

/** A full refund or a lost dispute revokes the license. A refund that fails later does not restore it. */
async function updateLicense(
  trx: Trx,
  { orgId, licenseId, amountOre: paidOre }: PaymentRow,
  { after, added, now }: { after: StoredReturn[]; added: Return[]; now: Date },
): Promise<void> {
  const { cardNumber } = await trx
    .updateTable('licenses')
    .set({ refundedOre: Math.min(paidOre, acceptedOre(after) - waitingOre(after)) })
    .where('id', '=', licenseId)
    .returning('cardNumber')
    .executeTakeFirstOrThrow();

  const event = { orgId, subject: cardNumber };
  for (const { amountOre, requestedBy, at } of added.filter(({ kind }) => kind === 'refund')) {
    const actor = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', requestedBy)
      .executeTakeFirst();
    const refund = { actorId: actor?.id, note: formatOre(amountOre), happenedAt: at };
    await recordEvent(trx, { ...event, ...refund, action: 'license_refunded' });
  }

  if (acceptedOre(after) >= paidOre) await revokeLicense(trx, licenseId, now);
  if (lostDisputesOre(after) > 0 && (await revokeLicense(trx, licenseId, now))) {
    await recordEvent(trx, { ...event, action: 'license_revoked', happenedAt: now });
  }
}

/** Brings a locked payment's books, license and debt in line with its refunds and disputes. */
export async function applyReturns(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  { returns, sealedOrder }: { returns: Return[]; sealedOrder: string | null },
): Promise<PaymentRow> {
  const now = context.now();
  const before = await readReturns(trx, payment.id);
  const current = await storeReturns(trx, payment, returns, { before, now });
  const after = await readReturns(trx, payment.id);
  await bookReturns(trx, context, payment, current);
  const isOwed = await updateDebt(trx, context, payment, { before, after, sealedOrder });

  if (payment.status !== 'paid') {
    const isUnderWay =
      isOwed || after.some((made) => isAccepted(made) && made.status === 'pending');
    return setStatus(trx, payment, isUnderWay ? 'returning' : 'returned');
  }
  const added = current.filter(
    (made) => isAccepted(made) && !before.some(({ reference }) => reference === made.reference),
  );
  await updateLicense(trx, payment, { after, added, now });
  return payment;
}
