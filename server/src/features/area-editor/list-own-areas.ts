import type * as api from '@fishing-permits/domain/api/area-editor';
import { sql } from 'kysely';
import type { Action } from '../../http/route.ts';

const swedish = new Intl.Collator('sv');

export const listOwnAreas: Action<typeof api.listOwnAreas> = async ({ db }, { params }) => {
  const areas = await db
    .selectFrom('areas')
    .innerJoin('organizations', 'organizations.id', 'areas.orgId')
    .select(['areas.id', 'areas.name', 'municipality', 'published'])
    .select(sql<string | null>`photos -> 0 ->> 'thumbnailUrl'`.as('thumbnailUrl'))
    .select(sql<boolean>`published and active`.as('listed'))
    .where('orgId', '=', params.orgId)
    .execute();
  return { areas: areas.toSorted((a, b) => swedish.compare(a.name, b.name)) };
};
