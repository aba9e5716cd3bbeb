import type { Sale, SalesFilter } from '@fishing-permits/domain/api/sales';
import { foldText } from '@fishing-permits/domain/fold-text';
import { addDays, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

type Condition = RawBuilder<boolean>;

/** This is `licenseState` from the domain, written as SQL. A test checks that the two agree. */
function hasStatus(status: SalesFilter['status'], now: Date): Condition {
  const conditions: Record<NonNullable<typeof status>, Condition> = {
    paid: sql`status = 'paid'`,
    revoked: sql`status = 'revoked'`,
    upcoming: sql`status = 'paid' and valid_from > ${now}`,
    active: sql`status = 'paid' and valid_from <= ${now} and valid_to > ${now}`,
    expired: sql`status = 'paid' and valid_to <= ${now}`,
  };
  return status ? conditions[status] : sql`status <> 'pending'`;
}

/** Folding leaves only letters, digits and spaces, so no wildcard gets through. */
function matches(text: string): Condition[] {
  const words = foldText(text).split(' ', 8);
  const digits = words.join('');
  if (digits === '') return [sql`false`];
  if (/^\d{9}$/.test(digits)) return [sql`card_number = ${digits}`];
  if (/^\d+$/.test(digits)) return [sql`card_number like ${`%${digits}%`}`];
  return words.map((word) => sql`holder_search like ${`%${word}%`}`);
}

/** Picks an organization's rows of `licenses`. */
export function isSaleOf(
  orgId: string,
  { from, to, areaId, status, q }: SalesFilter,
  now: Date,
): Condition {
  const conditions = [
    sql`org_id = ${orgId}`,
    hasStatus(status, now),
    ...(from ? [sql`created_at >= ${swedishInstant(from)}`] : []),
    ...(to ? [sql`created_at < ${swedishInstant(addDays(to, 1))}`] : []),
    ...(areaId ? [sql`area_id = ${areaId}`] : []),
    ...(q ? matches(q) : []),
  ];
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** The latest sold first, from just after the license `after`. */
export function selectSales(
  db: Db,
  isChosen: Condition,
  limit: number,
  after?: string,
): SelectQueryBuilder<Tables, 'licenses' | 'snapshots', Sale> {
  // The page is picked from the index alone, since a search may have to skip any number of
  // licenses.
  const page = db
    .selectFrom('licenses')
    .select('id')
    .where(isChosen)
    .where(
      after
        ? sql<boolean>`(created_at, id) < (select created_at, id from licenses where id = ${after})`
        : sql.lit(true),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(limit));
  return db
    .selectFrom('licenses')
    .innerJoin('snapshots', 'snapshots.id', 'licenses.snapshotId')
    .select([
      'licenses.id',
      'cardNumber',
      'orgId',
      'areaId',
      'productId',
      'holderName',
      'holderPhone',
      'validFrom',
      'validTo',
      'status',
      'revision',
      'pricePaidOre',
      'refundedOre',
      'createdAt',
      'areaName',
    ])
    .select(sql<string>`product ->> 'name'`.as('productName'))
    .where('licenses.id', 'in', page)
    .orderBy('createdAt', 'desc')
    .orderBy('licenses.id', 'desc')
    .$narrowType<{ status: Sale['status'] }>();
}
