import type { Context } from '../../context.ts';
import { nullableJson } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';
import { fitsQuota } from '../licenses/quota.ts';
import { paidPeriod, rebuildPending } from './fulfil-payment.ts';
import { awaitBuyer } from './lost-buyers.ts';
import type { Order } from './order.ts';

/** How far the provider's clock may be behind ours. */
const CLOCK_DOUBT_MS = 60_000;

const UNKNOWN = { municipality: '', county: '', description: '', rules: '' };

/** Brings back an order's product, and its area, if a restore lost them. Neither goes on sale. */
async function rebuildProduct(trx: Trx, { payment, license, names }: Order): Promise<void> {
  const { orgId, timing, amountOre: priceOre } = payment;
  const { areaId, productId: id } = license;
  if (!timing) return;

  await trx
    .insertInto('areas')
    .values({ id: areaId, orgId, name: names.area, ...UNKNOWN })
    .onConflict((row) => row.doNothing())
    .execute();
  const { kind, durationHours, durationDays, season } = timing;
  const length = { kind, durationHours, durationDays, season: nullableJson(season) };
  const rebuilt = await trx
    .insertInto('permitProducts')
    .values({ id, areaId, name: names.product, ...length, priceOre, active: false })
    .onConflict((row) => row.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (rebuilt) await publishAreas(trx, [areaId]);
}

/**
 * A lost checkout held its share of the quota in the lost database. Once sales have reopened, that
 * share may be sold again, so money that was paid after the restore must find a free one.
 */
async function hasLostItsShare(trx: Trx, orgId: string, paidAt: string): Promise<boolean> {
  const { restoredAt, salesWait } = await trx
    .selectFrom('organizations')
    .select(['restoredAt', 'salesWait'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  if (!restoredAt || salesWait) return false;
  return Date.parse(paidAt) > Date.parse(restoredAt) - CLOCK_DOUBT_MS;
}

/** Makes a lost checkout again from its order, ready to be settled. The seller's row is locked. */
export async function rebuildCheckout(
  trx: Trx,
  { keys }: Context,
  order: Order,
  { paidAt, ...at }: { account: string; providerRef: string; paidAt: string },
): Promise<void> {
  const { payment, license, buyerEmail } = order;
  const buyer = await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', payment.userId)
    .executeTakeFirst();
  const userId = buyer?.id ?? null;
  const period = paidPeriod(payment, paidAt);
  await rebuildProduct(trx, order);

  const isSoldOut =
    period &&
    (await hasLostItsShare(trx, payment.orgId, paidAt)) &&
    !(await fitsQuota(trx, { ...period, id: payment.licenseId, productId: license.productId }));
  // A payment without a pending license is refunded when it is settled.
  if (period && !isSoldOut) {
    const pending = await rebuildPending(trx, keys, order, { userId, period });
    // Its buyer may be fishing on it, so a sale that cannot be rebuilt is reported, not refunded.
    if (!pending) return;
  }
  await trx
    .insertInto('payments')
    .values({ ...payment, ...at, userId, timing: nullableJson(payment.timing), status: 'open' })
    .execute();
  if (!buyer && buyerEmail) await awaitBuyer(trx, payment.id, buyerEmail);
}
