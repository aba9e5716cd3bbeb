import type { Context } from '../../context.ts';
import { nullableJson } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';
import { findSoldOut } from '../licenses/quota.ts';
import { isErasedSince } from '../orders/erased-addresses.ts';
import { makeOrder, type NewOrder } from '../orders/make-order.ts';
import { paidLines, unsealLines } from './fulfil-payment.ts';
import type { SealedLine, SealedOrder } from './sealed-order.ts';

/** How far the provider's clock may be behind ours. */
const CLOCK_DOUBT_MS = 60_000;

const UNKNOWN = { municipality: '', county: '', description: '', rules: '' };

/** Brings back a line's product, and its area, if a restore lost them. Neither goes on sale. */
async function rebuildProduct(trx: Trx, orgId: string, line: SealedLine): Promise<void> {
  const { areaId, productId: id, timing, pricePaidOre: priceOre, names } = line;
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
 * A lost checkout held its shares of the quotas in the lost database. Once sales have reopened, they
 * may be sold again, so money that was paid after the restore must find free ones.
 */
async function hasLostItsShares(trx: Trx, orgId: string, paidAt: string): Promise<boolean> {
  const { restoredAt, salesWait } = await trx
    .selectFrom('organizations')
    .select(['restoredAt', 'salesWait'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  if (!restoredAt || salesWait) return false;
  return Date.parse(paidAt) > Date.parse(restoredAt) - CLOCK_DOUBT_MS;
}

/** An account that the restore lost leaves its address on the order. */
async function findBuyer(
  context: Context,
  trx: Trx,
  { buyer, payment }: SealedOrder,
): Promise<NewOrder['buyer'] | 'erased'> {
  const { userId, email, name = '', language = 'sv', isConfirmed = false } = buyer;
  const account = await trx
    .selectFrom('users')
    .select(['id as userId', 'email', 'displayName as name', 'language'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (account) return { ...account, isConfirmed: true };
  const deleted = await trx
    .selectFrom('deletedUsers')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (deleted || (email && (await isErasedSince(context, trx, email, payment.createdAt))))
    return 'erased';
  return email ? { userId: null, email, name, language, isConfirmed } : null;
}

/** Makes a lost checkout again from its order, ready to be settled. The seller's row is locked. */
export async function rebuildCheckout(
  trx: Trx,
  context: Context,
  order: SealedOrder,
  { paidAt, ...at }: { account: string; providerRef: string; paidAt: string },
): Promise<void> {
  const { orderId, orgId, createdAt, ...payment } = order.payment;
  for (const line of order.lines) await rebuildProduct(trx, orgId, line);

  const paid = paidLines(order.lines, paidAt);
  // With the days that the checkout held, so that settling it sees any further day that it needs.
  const lines = await unsealLines(trx, paid.length > 0 ? paidLines(order.lines, createdAt) : []);
  // Its holders may be fishing on it, so a sale that cannot be rebuilt is reported, not refunded.
  if (lines.length < paid.length) return;
  const isSoldOut =
    paid.length > 0 &&
    (await hasLostItsShares(trx, orgId, paidAt)) &&
    (await findSoldOut(trx, paid));

  const buyer = await findBuyer(context, trx, order);
  const erased = buyer === 'erased' && { companions: [], answer: null, passEdition: null };
  await makeOrder(trx, context.keys.signer, {
    id: orderId,
    orgId,
    channel: 'online',
    buyer: buyer === 'erased' ? null : buyer,
    createdAt,
    payment: { ...payment, ...at },
    // A payment without pending licenses is refunded when it is settled.
    lines: isSoldOut ? [] : lines.map((line) => ({ ...line, ...erased })),
  });
}
