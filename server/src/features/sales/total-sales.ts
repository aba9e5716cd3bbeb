import type { SalesFilter } from '@fishing-permits/domain/api/sales';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { isSaleOf } from './select-sales.ts';

interface Totals {
  count: number;
  sumOre: number;
}

function fromLicenses(isChosen: RawBuilder<unknown>): RawBuilder<Totals> {
  return sql`select count(*), sum(price_paid_ore - refunded_ore) as sum_ore from licenses where ${isChosen}`;
}

/** Reads a row for each day and area, however many licenses were sold. */
function fromDays(orgId: string, { from, to, areaId, status }: SalesFilter): RawBuilder<Totals> {
  const conditions = [
    sql`org_id = ${orgId}`,
    ...(status ? [sql`status = ${status}`] : []),
    ...(from ? [sql`day >= ${from}`] : []),
    ...(to ? [sql`day <= ${to}`] : []),
    ...(areaId ? [sql`area_id = ${areaId}`] : []),
  ];
  return sql`select count, sum_ore from daily_sales where ${sql.join(conditions, sql` and `)}`;
}

/** Gives rows that add up to the totals. Only a search has to read expired licenses one by one. */
function partsOf(orgId: string, filter: SalesFilter, now: Date): RawBuilder<Totals> {
  const { status, q } = filter;
  if (q || status === 'active' || status === 'upcoming')
    return fromLicenses(isSaleOf(orgId, filter, now));
  if (status !== 'expired') return fromDays(orgId, filter);

  const paid = { ...filter, status: 'paid' as const };
  const unexpired = fromLicenses(sql`${isSaleOf(orgId, paid, now)} and valid_to > ${now}`);
  return sql`${fromDays(orgId, paid)} union all select -count, -sum_ore from (${unexpired}) unexpired`;
}

/** How many licenses a filter picks, and what they brought in net of refunds. */
export async function totalSales(
  db: Db,
  orgId: string,
  filter: SalesFilter,
  now: Date,
): Promise<Totals> {
  return db
    .selectFrom(sql`(${partsOf(orgId, filter, now)})`.as('parts'))
    .select([
      sql<number>`coalesce(sum(count), 0)`.as('count'),
      sql<number>`coalesce(sum(sum_ore), 0)`.as('sumOre'),
    ])
    .executeTakeFirstOrThrow();
}
