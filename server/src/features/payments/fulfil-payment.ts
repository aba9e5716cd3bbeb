import { Refusal } from '@fishing-permits/domain/api/refusal';
import { lastDay, type Period, permitPeriod } from '@fishing-permits/domain/validity';
import type { Trx } from '../../db/database.ts';
import type { Keys } from '../../keys.ts';
import type { CapturedPayment } from '../../providers/payment/provider.ts';
import { findSoldOut, isAnyUncounted } from '../licenses/quota.ts';
import { type LicenseRow, markPaid, readLines } from '../licenses/write-license.ts';
import { addLines, type NewLine } from '../orders/make-order.ts';
import type { PaymentRow } from './payment-row.ts';
import { openOrder, type SealedLine } from './sealed-order.ts';

/** The lines with the periods that this moment of payment gives them. None if one has nothing left to cover. */
export function paidLines<Line extends Pick<LicenseRow, 'timing'>>(
  lines: Line[],
  paidAt: string,
): (Line & Period)[] {
  const paid = lines.flatMap((line) => {
    const period = line.timing && permitPeriod(line.timing, line.timing, new Date(paidAt));
    return period ? [{ ...line, ...period }] : [];
  });
  return paid.length === lines.length ? paid : [];
}

/** Sealed lines, ready to be stored again under their old card numbers. None if a product is gone. */
export async function unsealLines(trx: Trx, lines: (SealedLine & Period)[]): Promise<NewLine[]> {
  const unsealed: NewLine[] = [];
  for (const { names: _, ...line } of lines) {
    const terms = await trx
      .selectFrom('currentSnapshots')
      .leftJoin('snapshots as sold', (join) => join.on('sold.id', '=', line.snapshotId))
      .select((eb) => eb.fn.coalesce('sold.id', 'snapshotId').as('snapshotId'))
      .where('productId', '=', line.productId)
      .executeTakeFirst();
    if (!terms) return [];
    unsealed.push({ ...line, ...terms });
  }
  return unsealed;
}

type Money = Pick<CapturedPayment, 'paidAt' | 'sealedOrder'>;

/** Makes a cancelled order's pending licenses again, if it still has a buyer and can be made whole. */
async function reopen(
  trx: Trx,
  keys: Keys,
  { id: paymentRef, orderId, orgId, userId, email, createdAt }: PaymentRow,
  { paidAt, sealedOrder }: Money,
): Promise<LicenseRow[]> {
  const order = openOrder(keys, sealedOrder);
  if (order?.payment.id !== paymentRef || order.isAbridged || !(userId ?? email)) return [];
  const lines = await unsealLines(trx, paidLines(order.lines, paidAt));
  return addLines(trx, keys.signer, { orderId, orgId, userId, paymentRef, createdAt }, lines);
}

/** Refuses while a repair is under way. The app and the provider then ask again, as after an outage. */
async function hasRoomFor(trx: Trx, licenses: LicenseRow[]): Promise<boolean> {
  const productIds = licenses.map(({ productId }) => productId);
  if (await isAnyUncounted(trx, productIds)) throw new Refusal('payment_unavailable');
  return !(await findSoldOut(trx, licenses));
}

/**
 * Makes all of the locked payment's licenses paid, from the moment of payment, and gives them. Gives
 * none when that is no longer possible: a season is over, a quota is full or the buyer is gone.
 */
export async function fulfilPayment(
  trx: Trx,
  keys: Keys,
  payment: PaymentRow,
  money: Money,
): Promise<LicenseRow[]> {
  const isLate = payment.status === 'cancelled';
  const pending = await (isLate
    ? reopen(trx, keys, payment, money)
    : readLines(trx, payment.orderId));
  const licenses = paidLines(pending, money.paidAt);
  if (licenses.length === 0) return [];

  // A payment that ends after midnight can reach a day for which no share was held.
  const heldUntil = pending.map(lastDay);
  const unheld = licenses.filter((each) => isLate || lastDay(each) !== heldUntil[each.line]);
  if (unheld.length > 0 && !(await hasRoomFor(trx, unheld))) return [];

  await markPaid(trx, keys.signer, licenses);
  return licenses;
}
