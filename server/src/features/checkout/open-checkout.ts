import { randomUUID } from 'node:crypto';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Context } from '../../context.ts';
import { digestOf } from '../../digest.ts';
import { requireReports } from '../catch-reports/require-reports.ts';
import type { Buyer } from '../orders/buyer.ts';
import { makeOrder, type NewLine } from '../orders/make-order.ts';
import type { Sale } from '../payments/sealed-order.ts';
import {
  aboutLine,
  amountOf,
  type CheckedLine,
  checkPurchase,
  type Purchase,
} from './check-purchase.ts';
import { makeRoom, takeShares } from './take-shares.ts';

export interface Checkout extends Sale {
  offersSwish: boolean;
}

/** A report duty follows the buyer, and so does the limit on free permits that have a quota. */
function dependsOnBuyer({ offer }: CheckedLine): boolean {
  return offer.requiresReports || (offer.priceOre === 0 && offer.dailyQuota !== null);
}

async function requireOwedReports(
  context: Context,
  buyer: Buyer,
  lines: CheckedLine[],
): Promise<void> {
  const asked = new Set<string>();
  for (const { offer, line } of lines) {
    if (!offer.requiresReports || asked.has(offer.areaId)) continue;
    asked.add(offer.areaId);
    await requireReports(context, buyer, offer.areaId).catch((error: unknown) => {
      throw aboutLine(line, error);
    });
  }
}

function toNewLine({ offer, startDate, startHour, ...wanted }: CheckedLine): NewLine {
  const { kind, durationHours, durationDays, season, question } = offer.terms;
  return {
    areaId: offer.areaId,
    productId: offer.id,
    snapshotId: offer.snapshotId,
    holderName: wanted.holderName,
    holderPhone: wanted.holderPhone,
    companions: wanted.companions ?? [],
    answer: question && wanted.answer,
    validFrom: wanted.validFrom,
    validTo: wanted.validTo,
    pricePaidOre: offer.priceOre,
    timing: { kind, durationHours, durationDays, season, startDate, startHour },
  };
}

/** Stores the order, its payment and its pending licenses. Null when its request has been seen before. */
export async function openCheckout(
  context: Context,
  purchase: Purchase,
  buyer: Buyer,
): Promise<Checkout | null> {
  const { requestId } = purchase;
  const now = context.now();
  const lines = await checkPurchase(context.db, purchase, now);
  const amountOre = amountOf(lines);
  const mustConfirm = amountOre === 0 || lines.some(dependsOnBuyer);
  if (mustConfirm && !buyer.isConfirmed) throw new Refusal('email_unconfirmed');
  await requireOwedReports(context, buyer, lines);
  const { orgId, vatRate, payoutAccount, offersSwish } = lines[0].offer;
  const limited = lines.filter(({ offer }) => offer.dailyQuota !== null);
  const holdsShares = limited.length > 0;
  if (holdsShares) await makeRoom(context, buyer, { requestId, orgId }, limited);

  const account = amountOre > 0 ? payoutAccount : null;
  const payment = { id: randomUUID(), amountOre, vatRate, account, providerRef: null, holdsShares };
  const [orderId, createdAt] = [randomUUID(), now.toISOString()];
  const licenses = await context.db.transaction().execute(async (trx) => {
    const made = await makeOrder(trx, context.keys.signer, {
      id: orderId,
      orgId,
      channel: 'online',
      buyer,
      requestId,
      requestDigest: digestOf(purchase),
      createdAt,
      payment,
      lines: lines.map(toNewLine),
    });
    const claims = made.flatMap((license) => {
      const dailyQuota = lines[license.line]?.offer.dailyQuota;
      return dailyQuota ? [{ ...license, dailyQuota, createdAt }] : [];
    });
    if (claims.length > 0) await takeShares(trx, buyer, claims);
    return made;
  });
  if (licenses.length === 0) return null;

  const names = lines.map(({ offer }) => ({ area: offer.areaName, product: offer.terms.name }));
  return {
    payment: { ...payment, orderId, orgId, createdAt },
    buyer,
    licenses,
    names,
    offersSwish,
  };
}
