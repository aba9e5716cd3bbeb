import type * as api from '@fishing-permits/domain/api/sales';
import { nextAfter, PAGE_SIZE } from '../../db/paging.ts';
import type { Action } from '../../http/route.ts';
import { isSaleOf, selectSales } from './select-sales.ts';
import { totalSales } from './total-sales.ts';

export const listSales: Action<typeof api.listSales> = async (
  { db, now },
  { params: { orgId }, query, caller },
) => {
  const at = now();
  const [sales, totals, areas] = await Promise.all([
    selectSales(db, isSaleOf(orgId, query, at), PAGE_SIZE, query.after).execute(),
    totalSales(db, orgId, query, at),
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
