import { lastDay, type Period, permitPeriod } from '@fishing-permits/domain/validity';
import type { Trx } from '../../db/database.ts';
import type { Keys } from '../../keys.ts';
import type { CapturedPayment } from '../../providers/payment/provider.ts';
import { fitsQuota } from '../licenses/quota.ts';
import {
  insertLicense,
  LICENSE_COLUMNS,
  type LicenseRow,
  markPaid,
} from '../licenses/write-license.ts';
import { openOrder, type Order } from './order.ts';
import type { PaymentRow } from './payment-row.ts';

export function paidPeriod({ timing }: Pick<PaymentRow, 'timing'>, paidAt: string): Period | null {
  return timing && permitPeriod(timing, timing, new Date(paidAt));
}

/** Makes the pending license again, under its old card number. Null when the product is gone. */
export async function rebuildPending(
  trx: Trx,
  keys: Keys,
  order: Order,
  { userId, period }: { userId: string | null; period: Period },
): Promise<LicenseRow | null> {
  const { payment, license } = order;
  const terms = await trx
    .selectFrom('currentSnapshots')
    .leftJoin('snapshots as sold', (join) => join.on('sold.id', '=', license.snapshotId))
    .select((eb) => eb.fn.coalesce('sold.id', 'snapshotId').as('snapshotId'))
    .where('productId', '=', license.productId)
    .executeTakeFirst();
  if (!terms) return null;

  const { id: paymentRef, licenseId: id, orgId, amountOre: pricePaidOre, createdAt } = payment;
  const sale = { id, orgId, userId, pricePaidOre, paymentRef, createdAt };
  return insertLicense(
    trx,
    keys.signer,
    { ...license, ...terms, ...sale, ...period, status: 'pending' },
    license.cardNumber,
  );
}

/**
 * Makes the locked payment's license paid, from the moment of payment. False when that is no
 * longer possible: the season is over, the quota is full or the buyer's account is gone.
 */
export async function fulfilPayment(
  trx: Trx,
  keys: Keys,
  payment: PaymentRow,
  { paidAt, sealedOrder }: Pick<CapturedPayment, 'paidAt' | 'sealedOrder'>,
): Promise<boolean> {
  const period = paidPeriod(payment, paidAt);
  if (!period) return false;

  const { userId, licenseId } = payment;
  const isLate = payment.status === 'cancelled';
  const order = isLate && userId ? openOrder(keys, sealedOrder) : null;
  const pending = order
    ? await rebuildPending(trx, keys, order, { userId, period })
    : await trx
        .selectFrom('licenses')
        .select(LICENSE_COLUMNS)
        .where('id', '=', licenseId)
        .executeTakeFirst();
  if (!pending) return false;

  // A payment that ends after midnight can reach a day for which no share was held.
  const license = { ...pending, ...period };
  const needsShare = isLate || lastDay(period) > lastDay(pending);
  if (needsShare && !(await fitsQuota(trx, license))) return false;

  await markPaid(trx, keys.signer, license);
  return true;
}
