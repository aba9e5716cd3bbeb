import type * as api from '@fishing-permits/domain/api/sellers';
import { nextAfter, PAGE_SIZE } from '../../db/paging.ts';
import type { Action } from '../../http/route.ts';

export const listAuditEvents: Action<typeof api.listAuditEvents> = async (
  { db },
  { params, query },
) => {
  const events = await db
    .selectFrom('auditEvents as event')
    .leftJoin('users', 'users.id', 'event.actorId')
    .selectAll('event')
    .select('displayName as actorName')
    .where('orgId', '=', params.orgId)
    .where('event.id', '<', query.after ?? Number.MAX_SAFE_INTEGER)
    .orderBy('event.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { events, next: nextAfter(events) };
};
