import type * as api from '@fishing-permits/domain/api/sales';
import { sql } from 'kysely';
import { nextAfter, PAGE_SIZE } from '../../db/paging.ts';
import type { Action } from '../../http/route.ts';
import { isSaleOf, selectSales } from './select-sales.ts';

export const listSales: Action<typeof api.listSales> = async (
  { db, now },
  { params: { orgId }, query, caller },
) => {
  const isChosen = isSaleOf(orgId, query, now());
  const [sales, totals, areas] = await Promise.all([
    selectSales(db, isChosen, query.after).limit(PAGE_SIZE).execute(),
    db
      .selectFrom('licenses')
      .select([
        sql<number>`count(*)`.as('count'),
        sql<number>`coalesce(sum(price_paid_ore - refunded_ore), 0)`.as('sumOre'),
      ])
      .where(isChosen)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('areas')
      .select(['id', 'name'])
      .where('orgId', '=', orgId)
      .orderBy('name')
      .execute(),
  ]);
  const isAdmin = caller.memberships.some(
    (member) => member.orgId === orgId && member.role === 'admin',
  );
  const licenses = isAdmin ? sales : sales.map((sale) => ({ ...sale, holderPhone: null }));
  return { ...totals, licenses, areas, next: nextAfter(sales) };
};
