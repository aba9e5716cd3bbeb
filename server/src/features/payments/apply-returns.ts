import { formatOre, totalOre } from '@fishing-permits/domain/money';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { Return } from '../../providers/payment/provider.ts';
import { recordEvent } from '../audit/record-event.ts';
import { revokeLicense } from '../licenses/write-license.ts';
import type { PaymentRow } from './payment-row.ts';

/** A status only moves forward, so an older answer from the provider cannot undo a newer one. */
const PROGRESS: Return['status'][] = ['pending', 'completed', 'undone'];

type Known = Pick<Return, 'kind' | 'amountOre' | 'status'>;

async function storeReturns(
  trx: Trx,
  { id: paymentId, orgId }: PaymentRow,
  returns: Return[],
): Promise<{ all: Known[]; added: Return[] }> {
  const stored = await trx
    .selectFrom('paymentReturns')
    .selectAll()
    .where('paymentId', '=', paymentId)
    .execute();
  const known = new Map<string, Known>(stored.map((row) => [row.reference, row]));
  const added = returns.filter(({ reference }) => !known.has(reference));

  for (const { reference, kind, amountOre, status, at } of returns) {
    const before = known.get(reference);
    if (before && PROGRESS.indexOf(status) <= PROGRESS.indexOf(before.status)) continue;
    known.set(reference, { kind, amountOre, status });
    await trx
      .insertInto('paymentReturns')
      .values({ reference, paymentId, orgId, kind, amountOre, status, createdAt: at })
      .onConflict((row) => row.column('reference').doUpdateSet({ status }))
      .execute();
  }
  return { all: [...known.values()], added };
}

/**
 * Brings a locked payment's license in line with its refunds and disputes. A full refund or a lost
 * dispute revokes it. A refund that fails afterwards does not bring it back.
 */
export async function applyReturns(
  trx: Trx,
  { now }: Context,
  payment: PaymentRow,
  returns: Return[],
): Promise<void> {
  const { all, added } = await storeReturns(trx, payment, returns);
  if (payment.status !== 'paid') return;

  const refundedOre = totalOre(
    all.filter(({ kind, status }) => kind === 'refund' && status !== 'undone'),
  );
  const { cardNumber } = await trx
    .updateTable('licenses')
    .set({ refundedOre })
    .where('id', '=', payment.licenseId)
    .returning('cardNumber')
    .executeTakeFirstOrThrow();

  const event = { orgId: payment.orgId, subject: cardNumber };
  for (const { amountOre, requestedBy, at } of added.filter(({ kind }) => kind === 'refund')) {
    const actor = await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', requestedBy)
      .executeTakeFirst();
    const refund = { actorId: actor?.id, note: formatOre(amountOre), happenedAt: at };
    await recordEvent(trx, { ...event, ...refund, action: 'license_refunded' });
  }

  if (refundedOre === payment.amountOre) await revokeLicense(trx, payment.licenseId, now());
  const isLost = all.some(({ kind, status }) => kind === 'dispute' && status === 'completed');
  if (isLost && (await revokeLicense(trx, payment.licenseId, now()))) {
    await recordEvent(trx, { ...event, action: 'license_revoked', happenedAt: now() });
  }
}
