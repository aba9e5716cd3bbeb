import { formatOre } from '@fishing-permits/domain/money';
import { beyond, NO_LINE, oreOf } from '@fishing-permits/domain/shares';
import type { Context } from '../../context.ts';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import type { Return } from '../../providers/payment/provider.ts';
import { recordEvent } from '../audit/record-event.ts';
import { revokeLicense } from '../licenses/write-license.ts';
import { readOwed, updateDebt } from './debts.ts';
import { bookReturns } from './money-rows.ts';
import { type PaymentAndLines, type PaymentRow, setStatus } from './payment-row.ts';
import {
  isAccepted,
  isUnassigned,
  isWaiting,
  lostDisputesOre,
  readReturns,
  sharesOf,
  type StoredReturn,
} from './returns.ts';
import { type NamedReturn, shareReturns } from './share-returns.ts';
import { askToAssign } from './tell-of-debt.ts';

/** A status only moves forward, so an older answer from the provider cannot undo a newer one. */
const PROGRESS: Return['status'][] = ['waiting', 'pending', 'completed', 'undone'];

type KnownReturn = NamedReturn & Pick<Return, 'at' | 'requestedBy' | 'regainedOre'>;

/** What is stored, brought up to date with what we have been told. */
function merge(
  { id: paymentId, orgId }: PaymentRow,
  before: StoredReturn[],
  told: Return[],
  now: Date,
): KnownReturn[] {
  const known = new Map<string, KnownReturn>(
    before.map((row) => [
      row.reference,
      { ...row, at: row.createdAt, requestedBy: null, licenseIds: [] },
    ]),
  );
  for (const made of told) {
    const old = known.get(made.reference);
    if (old && PROGRESS.indexOf(made.status) < PROGRESS.indexOf(old.status)) continue;
    // A refund that had to wait is booked on the day that it is sent.
    const at = old && isWaiting(old) ? now.toISOString() : made.at;
    const stored = old ?? { paymentId, orgId, shares: {}, createdAt: made.at };
    known.set(made.reference, { ...stored, ...made, at });
  }
  return [...known.values()];
}

async function storeReturns(trx: Trx, returns: StoredReturn[]): Promise<void> {
  const rows = returns.map((made) => {
    const { reference, paymentId, orgId, kind, amountOre, status, shares, createdAt } = made;
    return {
      reference,
      paymentId,
      orgId,
      kind,
      amountOre,
      status,
      shares: json(shares),
      createdAt,
    };
  });
  await trx
    .insertInto('paymentReturns')
    .values(rows)
    .onConflict((row) =>
      row.column('reference').doUpdateSet((eb) => ({
        status: eb.ref('excluded.status'),
        shares: eb.ref('excluded.shares'),
      })),
    )
    .execute();
}

/** Puts each line's new share of a refund in the audit trail. */
async function recordRefunds(
  trx: Trx,
  { orgId, lines }: PaymentAndLines,
  { before, after }: { before: StoredReturn[]; after: KnownReturn[] },
): Promise<void> {
  for (const made of after.filter((each) => each.kind === 'refund' && isAccepted(each))) {
    const old = before.find(({ reference }) => reference === made.reference);
    const added = beyond(made.shares, old?.shares ?? {});
    for (const { id, cardNumber } of lines.filter((line) => line.id in added)) {
      const actor = await trx
        .selectFrom('users')
        .select('id')
        .where('id', '=', made.requestedBy)
        .executeTakeFirst();
      await recordEvent(trx, {
        orgId,
        actorId: actor?.id,
        action: 'license_refunded',
        subject: cardNumber,
        note: formatOre(oreOf(added, id)),
        happenedAt: made.at,
      });
    }
  }
}

/**
 * A license that is refunded in full is revoked, and a lost dispute revokes the whole order. A
 * refund that fails later restores nothing.
 */
async function updateLicenses(
  trx: Trx,
  { orgId, lines }: PaymentAndLines,
  returns: StoredReturn[],
  now: Date,
): Promise<void> {
  const accepted = sharesOf(returns.filter(isAccepted));
  const sent = beyond(accepted, sharesOf(returns.filter(isWaiting)));
  for (const { id, cardNumber: subject, pricePaidOre } of lines) {
    const refundedOre = Math.min(pricePaidOre, oreOf(sent, id));
    await trx
      .updateTable('licenses')
      .set({ refundedOre })
      .where('id', '=', id)
      .where('refundedOre', '<>', refundedOre)
      .execute();
    if (pricePaidOre > 0 && oreOf(accepted, id) >= pricePaidOre) await revokeLicense(trx, id, now);
    if (lostDisputesOre(returns) > 0 && (await revokeLicense(trx, id, now)))
      await recordEvent(trx, { orgId, subject, action: 'license_revoked', happenedAt: now });
  }
}

/** Brings a locked payment's books, licenses and debt in line with its refunds and disputes. */
export async function applyReturns(
  trx: Trx,
  context: Context,
  payment: PaymentAndLines,
  { returns, sealedOrder }: { returns: Return[]; sealedOrder: string | null },
): Promise<PaymentRow> {
  const now = context.now();
  const before = await readReturns(trx, payment.id);
  const { returns: after, owed } = shareReturns(
    payment.lines,
    merge(payment, before, returns, now),
    { returns: before, owed: await readOwed(trx, payment.id) },
  );
  await storeReturns(trx, after);
  await bookReturns(trx, context, payment, after);
  const isOwed = await updateDebt(trx, context, payment, { returns: after, owed, sealedOrder });

  if (payment.status !== 'paid') {
    const isUnderWay =
      isOwed || after.some((made) => isAccepted(made) && made.status === 'pending');
    return setStatus(trx, payment, isUnderWay ? 'returning' : 'returned');
  }
  await recordRefunds(trx, payment, { before, after });
  await updateLicenses(trx, payment, after, now);
  for (const made of after.filter(isUnassigned)) {
    const isNew = !before.some(({ reference }) => reference === made.reference);
    if (isNew) await askToAssign(trx, context, payment, oreOf(made.shares, NO_LINE));
  }
  return payment;
}
