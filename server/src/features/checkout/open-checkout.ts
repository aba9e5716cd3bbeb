import { randomUUID } from 'node:crypto';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { digestOf } from '../../digest.ts';
import { requireReports } from '../catch-reports/require-reports.ts';
import { findSoldOut, firstUnfit, soldOut } from '../licenses/quota.ts';
import type { LicenseRow } from '../licenses/write-license.ts';
import { type Buyer, isLicenseOf } from '../orders/buyer.ts';
import { makeOrder, type NewLine } from '../orders/make-order.ts';
import { cancelReplacedPayments } from '../payments/cancel-payment.ts';
import type { Sale } from '../payments/sealed-order.ts';
import {
  aboutLine,
  amountOf,
  type CheckedLine,
  checkPurchase,
  type Purchase,
} from './check-purchase.ts';

/** Enough for a family. Free permits cost nothing to take, so nothing else stops a hoarder. */
const MAX_FREE_SHARES = 5;
/** Of one product, for all guests on one network. A share that is paid for no longer counts. */
const MAX_UNPAID_SHARES = 40;

export interface Checkout extends Sale {
  offersSwish: boolean;
}

async function requireFairShare(trx: Trx, buyer: Buyer, license: LicenseRow): Promise<void> {
  const held = await trx
    .selectFrom('licenses')
    .select('id')
    .where('productId', '=', license.productId)
    .where((eb) => eb('orderId', '=', license.orderId).or(isLicenseOf(buyer)))
    .where((eb) => eb('orderId', '<>', license.orderId).or('line', '<=', license.line))
    .where('status', '<>', 'revoked')
    .where('validFrom', '<', license.validTo)
    .where('validTo', '>', license.validFrom)
    .execute();
  if (held.length > MAX_FREE_SHARES) throw aboutLine(license.line, new Refusal('too_many_permits'));
}

async function requireFewUnpaid(
  trx: Trx,
  networkDigest: string,
  productIds: string[],
): Promise<void> {
  const hoarded = await trx
    .selectFrom('licenses')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('productId')
    .where((eb) => eb.and({ networkDigest, status: 'pending' }))
    .where('productId', 'in', productIds)
    .groupBy('productId')
    .having((eb) => eb.fn.countAll(), '>', MAX_UNPAID_SHARES)
    .executeTakeFirst();
  if (hoarded) throw new Refusal('rate_limited');
}

/** Takes the quotas' locks. A buyer holds shares of a product for one unpaid order at a time. */
async function takeShares(trx: Trx, buyer: Buyer, licenses: LicenseRow[]): Promise<void> {
  const unfit = await findSoldOut(trx, licenses);
  const productIds = [...new Set(licenses.map(({ productId }) => productId))];
  const otherHold = await trx
    .selectFrom('licenses')
    .select('id')
    .where(isLicenseOf(buyer))
    .where('status', '=', 'pending')
    .where('productId', 'in', productIds)
    .where('orderId', 'not in', [...new Set(licenses.map(({ orderId }) => orderId))])
    .executeTakeFirst();
  if (otherHold) throw new Refusal('payment_in_progress');
  if (unfit) throw aboutLine(unfit.line, soldOut());
  if (buyer.networkDigest) await requireFewUnpaid(trx, buyer.networkDigest, productIds);
  for (const license of licenses) {
    if (license.pricePaidOre === 0) await requireFairShare(trx, buyer, license);
  }
}

/** Frees the buyer's abandoned shares, and turns latecomers away before they queue for the locks. */
async function makeRoom(
  context: Context,
  buyer: Buyer,
  requestId: string,
  lines: CheckedLine[],
): Promise<void> {
  const offers = new Map(lines.map(({ offer }) => [offer.id, offer]));
  const isOwnHold = sql<boolean>`status = 'pending' and ${isLicenseOf(buyer)}`;
  const unfit = await firstUnfit(context.db, [...offers.values()], lines, isOwnHold);
  if (unfit) throw aboutLine(unfit.line, soldOut());
  await cancelReplacedPayments(context, buyer, { requestId, productIds: [...offers.keys()] });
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
  const dependsOnBuyer = amountOre === 0 || lines.some(({ offer }) => offer.requiresReports);
  if (dependsOnBuyer && !buyer.isConfirmed) throw new Refusal('email_unconfirmed');
  await requireOwedReports(context, buyer, lines);
  const limited = lines.filter(({ offer }) => offer.dailyQuota !== null);
  if (limited.length > 0) await makeRoom(context, buyer, requestId, limited);

  const { orgId, vatRate, payoutAccount, offersSwish } = lines[0].offer;
  const account = amountOre > 0 ? payoutAccount : null;
  const payment = { id: randomUUID(), amountOre, vatRate, account, providerRef: null };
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
    const claims = made.filter(({ line }) => limited.some((each) => each.line === line));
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
