/** How a checkout takes its shares of daily quotas, and why one buyer cannot take them all. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { overlaps } from '@fishing-permits/domain/purchase';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import { findSoldOut, firstUnfit, soldOut } from '../licenses/quota.ts';
import type { LicenseRow } from '../licenses/write-license.ts';
import { type Buyer, isLicenseOf } from '../orders/buyer.ts';
import { cancelReplacedPayments } from '../payments/cancel-payment.ts';
import { aboutLine, type CheckedLine } from './check-purchase.ts';

/** Free permits cost nothing to take, so a buyer gets as many as a family needs for a long weekend. */
const MAX_FREE = { atOnce: 5, unexpired: 15 };
/** Of one product, for all guests on one network. A share that is paid for no longer counts. */
const MAX_UNPAID_SHARES = 40;
/** At one seller in a day. Without it, a hold could be renewed every ten minutes for ever. */
const MAX_ABANDONED_HOLDS = 20;

type Claim = LicenseRow & { dailyQuota: number; createdAt: string };

async function requireFairShare(trx: Trx, buyer: Buyer, claim: Claim): Promise<void> {
  const held = await trx
    .selectFrom('licenses')
    .select(['validFrom', 'validTo'])
    .where('productId', '=', claim.productId)
    .where((eb) => eb('orderId', '=', claim.orderId).or(isLicenseOf(buyer)))
    .where((eb) => eb('orderId', '<>', claim.orderId).or('line', '<=', claim.line))
    .where('status', '<>', 'revoked')
    .where('validTo', '>', claim.createdAt)
    .execute();
  const atOnce = held.filter((license) => overlaps(license, claim));
  // One share is always left for someone else, unless there is only one.
  const maxAtOnce = Math.min(MAX_FREE.atOnce, Math.max(1, claim.dailyQuota - 1));
  if (atOnce.length > maxAtOnce || held.length > MAX_FREE.unexpired)
    throw aboutLine(claim.line, new Refusal('too_many_permits'));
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

async function requireFewAbandoned(db: Db, buyer: Buyer, orgId: string, now: Date): Promise<void> {
  const { userId, networkDigest } = buyer;
  const { count } = await db
    .selectFrom('payments')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select(sql<number>`count(*)`.as('count'))
    .where(sql<boolean>`holds_shares and status = 'cancelled'`)
    .where('payments.orgId', '=', orgId)
    .where('payments.createdAt', '>', new Date(now.getTime() - DAY_MS).toISOString())
    .where((eb) => eb.and(userId ? { userId } : { networkDigest }))
    .executeTakeFirstOrThrow();
  if (count >= MAX_ABANDONED_HOLDS) throw new Refusal('too_many_holds');
}

/** Frees the buyer's abandoned shares, and turns latecomers away before they queue for the locks. */
export async function makeRoom(
  context: Context,
  buyer: Buyer,
  { requestId, orgId }: { requestId: string; orgId: string },
  lines: CheckedLine[],
): Promise<void> {
  const { db, now } = context;
  const offers = [...new Map(lines.map(({ offer }) => [offer.id, offer])).values()];
  const isOwnHold = sql<boolean>`status = 'pending' and ${isLicenseOf(buyer)}`;
  const unfit = await firstUnfit(db, offers, lines, isOwnHold);
  if (unfit) {
    const isSold = await firstUnfit(db, offers, lines, sql`status = 'pending'`);
    throw aboutLine(unfit.line, soldOut(isSold ? undefined : 'held'));
  }
  await requireFewAbandoned(db, buyer, orgId, now());
  const productIds = offers.map(({ id }) => id);
  await cancelReplacedPayments(context, buyer, { requestId, productIds });
}

/** Takes the quotas' locks. A buyer holds shares of a product for one unpaid order at a time. */
export async function takeShares(trx: Trx, buyer: Buyer, claims: Claim[]): Promise<void> {
  const unfit = await findSoldOut(trx, claims);
  const productIds = [...new Set(claims.map(({ productId }) => productId))];
  const otherHold = await trx
    .selectFrom('licenses')
    .select('id')
    .where(isLicenseOf(buyer))
    .where('status', '=', 'pending')
    .where('productId', 'in', productIds)
    .where('orderId', 'not in', [...new Set(claims.map(({ orderId }) => orderId))])
    .executeTakeFirst();
  if (otherHold) throw new Refusal('payment_in_progress');
  // There was room a moment ago, so the share went to a checkout that has only just opened.
  if (unfit) throw aboutLine(unfit.line, soldOut('held'));
  if (buyer.networkDigest) await requireFewUnpaid(trx, buyer.networkDigest, productIds);
  for (const claim of claims) {
    if (claim.pricePaidOre === 0) await requireFairShare(trx, buyer, claim);
  }
}
