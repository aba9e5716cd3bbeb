/**
 * Daily quotas. Each pending or paid license holds one share of its product's quota on every Swedish
 * day that it touches. Shares are counted from the licenses each time, so removing, revoking or
 * moving a license frees its share with no further step.
 */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { addDays, swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { daysCovered, lastDay, type Period } from '@fishing-permits/domain/validity';
import { type Expression, sql } from 'kysely';
import type { Db, Trx } from '../../db/database.ts';

/** How many shares are taken on each of the period's days, leaving out the licenses that `except` picks. */
export async function sharesTaken(
  db: Db,
  productId: string,
  { validFrom, validTo }: Period,
  except: Expression<boolean>,
): Promise<Map<string, number>> {
  const [first, last] = [swedishDay(validFrom), lastDay({ validTo })];
  const groups = await db
    .selectFrom('licenses')
    .select(['validFrom', 'validTo', sql<number>`count(*)`.as('licenses')])
    .where('productId', '=', productId)
    .where('validTo', '>', swedishInstant(first).toISOString())
    .where('validFrom', '<', swedishInstant(addDays(last, 1)).toISOString())
    .where('status', '<>', 'revoked')
    .where(sql<boolean>`(${except}) is not true`)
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

type Claim = Period & { id: string; productId: string };

function spanOf(periods: Period[]): Period {
  return periods.reduce((span, { validFrom, validTo }) => ({
    validFrom: validFrom < span.validFrom ? validFrom : span.validFrom,
    validTo: validTo > span.validTo ? validTo : span.validTo,
  }));
}

/** The first of `claims` that finds no share left by the other licenses and the claims before it. */
export async function firstUnfit<Wanted extends Omit<Claim, 'id'>>(
  db: Db,
  quotas: { id: string; dailyQuota: number | null }[],
  claims: Wanted[],
  except: Expression<boolean>,
): Promise<Wanted | undefined> {
  for (const { id, dailyQuota } of quotas) {
    if (dailyQuota === null) continue;
    const own = claims.filter(({ productId }) => productId === id);
    const taken = await sharesTaken(db, id, spanOf(own), except);
    for (const claim of own) {
      for (const day of daysCovered(claim)) {
        const shares = taken.get(day) ?? 0;
        if (shares >= dailyQuota) return claim;
        taken.set(day, shares + 1);
      }
    }
  }
  return undefined;
}

/**
 * The first of these licenses, stored or not, that there is no room for. The answer holds until
 * `trx` ends, since the products stay locked. They are locked by id, so that two orders never
 * wait for each other.
 */
export async function findSoldOut<Wanted extends Claim>(
  trx: Trx,
  claims: Wanted[],
): Promise<Wanted | undefined> {
  const quotas = await trx
    .selectFrom('permitProducts')
    .select(['id', 'dailyQuota'])
    .where('id', 'in', [...new Set(claims.map(({ productId }) => productId))])
    .where('dailyQuota', 'is not', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return firstUnfit(trx, quotas, claims, sql`id = any(${claims.map(({ id }) => id)}::uuid[])`);
}

/** The reason `held` says that unpaid checkouts have the shares, which may therefore come back. */
export function soldOut(reason?: 'held'): Refusal {
  return new Refusal('sold_out', { field: 'startDate', reason });
}

/** After a restore, a quota's count lacks the lost sales until they have been rebuilt. */
export async function isAnyUncounted(db: Db, productIds: string[]): Promise<boolean> {
  const uncounted = await db
    .selectFrom('permitProducts')
    .innerJoin('areas', 'areas.id', 'areaId')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select('orgId')
    .where('permitProducts.id', 'in', productIds)
    .where('salesWait', '=', true)
    .where('dailyQuota', 'is not', null)
    .executeTakeFirst();
  return uncounted !== undefined;
}

/** For the transaction in which the board issues licenses of one product, or moves one's dates. */
export async function requireShares(trx: Trx, productId: string, claims: Claim[]): Promise<void> {
  if (await isAnyUncounted(trx, [productId])) throw new Refusal('sales_wait');
  if (await findSoldOut(trx, claims)) throw soldOut();
}
