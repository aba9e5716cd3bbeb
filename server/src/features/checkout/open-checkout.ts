import { randomUUID } from 'node:crypto';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Period } from '@fishing-permits/domain/validity';
import type { Context } from '../../context.ts';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { digestOf } from '../../digest.ts';
import { requireReports } from '../catch-reports/require-reports.ts';
import { insertLicense, type LicenseRow } from '../licenses/write-license.ts';
import { cancelOpenPayments } from '../payments/cancel-payment.ts';
import type { PaymentRow } from '../payments/payment-row.ts';
import { checkPurchase, type Purchase } from './check-purchase.ts';
import { isFull, sharesTaken, requireShare, soldOut } from '../licenses/quota.ts';
import type { Offer } from './read-offer.ts';

/** Enough for a family. Free permits cost nothing to take, so nothing else stops a hoarder. */
const MAX_FREE_SHARES = 5;

export interface Checkout {
  payment: PaymentRow;
  license: LicenseRow;
}

async function requireFairShare(trx: Trx, license: LicenseRow): Promise<void> {
  const held = await trx
    .selectFrom('licenses')
    .select('id')
    .where((eb) => eb.and({ userId: license.userId, productId: license.productId }))
    .where('status', '<>', 'revoked')
    .where('validFrom', '<', license.validTo)
    .where('validTo', '>', license.validFrom)
    .execute();
  if (held.length > MAX_FREE_SHARES) throw new Refusal('too_many_permits');
}

/** Frees the buyer's abandoned share, and turns latecomers away before they queue for the lock. */
async function makeRoom(
  context: Context,
  offer: Offer,
  period: Period,
  buyer: { userId: string; requestId: string },
): Promise<void> {
  if (offer.dailyQuota === null) return;
  const taken = await sharesTaken(context.db, offer.id, period, { pendingFor: buyer.userId });
  if (isFull(taken, offer.dailyQuota)) throw soldOut();
  await cancelOpenPayments(context, buyer.userId, {
    productId: offer.id,
    requestId: buyer.requestId,
  });
}

/** Stores the payment and its pending license. Null when another call by the buyer got there first. */
export async function openCheckout(
  context: Context,
  offer: Offer,
  purchase: Purchase,
  userId: string,
): Promise<Checkout | null> {
  const { requestId, startDate, startHour } = purchase;
  const { orgId, areaId, snapshotId, priceOre } = offer;
  const { kind, durationHours, durationDays, season, question } = offer.terms;
  const hasQuota = offer.dailyQuota !== null;
  const createdAt = context.now();
  const period = checkPurchase(offer, purchase, createdAt);
  if (offer.requiresReports) await requireReports(context, userId, areaId);
  await makeRoom(context, offer, period, { userId, requestId });

  return context.db.transaction().execute(async (trx) => {
    const payment = await trx
      .insertInto('payments')
      .values({
        licenseId: randomUUID(),
        orgId,
        userId,
        requestId,
        requestDigest: digestOf(purchase),
        heldProductId: hasQuota ? offer.id : null,
        timing: json({ kind, durationHours, durationDays, season, startDate, startHour }),
        amountOre: priceOre,
        vatRate: offer.vatRate,
        account: priceOre > 0 ? offer.payoutAccount : null,
        status: 'open',
        createdAt,
      })
      .onConflict((row) => row.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!payment) return null;

    const license = await insertLicense(trx, context.keys.signer, {
      id: payment.licenseId,
      userId,
      orgId,
      areaId,
      productId: offer.id,
      snapshotId,
      holderName: purchase.holderName,
      holderPhone: purchase.holderPhone,
      companions: purchase.companions ?? [],
      answer: question && purchase.answer,
      ...period,
      pricePaidOre: priceOre,
      paymentRef: payment.id,
      status: 'pending',
      createdAt,
    });
    if (hasQuota) await requireShare(trx, license);
    if (hasQuota && priceOre === 0) await requireFairShare(trx, license);
    return { payment, license };
  });
}
