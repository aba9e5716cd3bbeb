/**
 * Daily quotas. Each pending or paid license holds one share of its product's quota on every Swedish
 * day that it touches. Shares are counted from the licenses each time, so removing, revoking or
 * moving a license frees its share with no further step.
 */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { daysCovered, lastDay, type Period } from '@fishing-permits/domain/validity';
import { sql } from 'kysely';
import type { Db, Trx } from '../../db/database.ts';

/** Whose shares to leave out of the count. */
interface Except {
  licenseId?: string;
  pendingFor?: string;
}

/** How many shares are taken on each of the period's days. Days with none are left out. */
export async function sharesTaken(
  db: Db,
  productId: string,
  { validFrom, validTo }: Period,
  { licenseId, pendingFor }: Except = {},
): Promise<Map<string, number>> {
  const [first, last] = [swedishDay(validFrom), lastDay({ validTo })];
  const groups = await db
    .selectFrom('licenses')
    .select(['validFrom', 'validTo', sql<number>`count(*)`.as('licenses')])
    .where('productId', '=', productId)
    .where('validTo', '>', swedishInstant(first).toISOString())
    .where('validFrom', '<', swedishInstant(addDays(last, 1)).toISOString())
    .where('status', '<>', 'revoked')
    .where('id', 'is distinct from', licenseId ?? null)
    .where(sql<boolean>`(status = 'pending' and user_id = ${pendingFor ?? null}) is not true`)
    .groupBy(['validFrom', 'validTo'])
    .execute();

  const taken = new Map<string, number>();
  for (const group of groups) {
    for (const day of daysCovered(group)) {
      if (day >= first && day <= last) taken.set(day, (taken.get(day) ?? 0) + group.licenses);
    }
  }
  return taken;
}

export function isFull(taken: Map<string, number>, dailyQuota: number): boolean {
  return [...taken.values()].some((shares) => shares >= dailyQuota);
}

type Claim = Period & { id: string; productId: string };

/**
 * Whether the others leave room for this license, stored or not, over this period. The answer
 * holds until `trx` ends, since the product stays locked.
 */
export async function fitsQuota(trx: Trx, license: Claim): Promise<boolean> {
  const product = await trx
    .selectFrom('permitProducts')
    .select('dailyQuota')
    .where('id', '=', license.productId)
    .where('dailyQuota', 'is not', null)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!product?.dailyQuota) return true;
  const taken = await sharesTaken(trx, license.productId, license, { licenseId: license.id });
  return !isFull(taken, product.dailyQuota);
}

export function soldOut(): Refusal {
  return new Refusal('sold_out', { field: 'startDate' });
}

/** For the transaction that stores a license or moves its dates. */
export async function requireShare(trx: Trx, license: Claim): Promise<void> {
  // After a restore, the count lacks the lost sales until they have been rebuilt.
  const uncounted = await trx
    .selectFrom('permitProducts')
    .innerJoin('areas', 'areas.id', 'areaId')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select('orgId')
    .where((eb) => eb.and({ 'permitProducts.id': license.productId, salesWait: true }))
    .where('dailyQuota', 'is not', null)
    .executeTakeFirst();
  if (uncounted) throw new Refusal('sales_wait');
  if (!(await fitsQuota(trx, license))) throw soldOut();
}
