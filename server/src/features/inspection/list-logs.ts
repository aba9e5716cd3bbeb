import type * as api from '@fishing-permits/domain/api/inspection';
import { sql } from 'kysely';
import { nextAfter, PAGE_SIZE } from '../../db/paging.ts';
import type { Action } from '../../http/route.ts';

export const listInspectionLogs: Action<typeof api.listInspectionLogs> = async (
  { db },
  { params: { orgId }, query: { after } },
) => {
  const logs = await db
    .selectFrom('inspectionLogs as log')
    .leftJoin('users', 'users.id', 'log.inspectorId')
    .selectAll('log')
    .select('displayName as inspectorName')
    .where('orgId', '=', orgId)
    .$if(after !== undefined, (query) =>
      query.where(
        sql<boolean>`(checked_at, log.id) < (select checked_at, id from inspection_logs where id = ${after})`,
      ),
    )
    .orderBy('checkedAt', 'desc')
    .orderBy('log.id', 'desc')
    .limit(PAGE_SIZE)
    .execute();
  return { logs, next: nextAfter(logs) };
};
