import * as api from '@fishing-permits/domain/api/catch-reports';
import { swedishInstant } from '@fishing-permits/domain/swedish-time';
import { type RawBuilder, sql } from 'kysely';
import type { Action } from '../../http/route.ts';
import { REPORTED_CATCHES } from './reported-catches.ts';

type Statistics = api.CatchStatistics;

/** Picks a seller's reports, which the query names `r`. */
export function reportsOf(orgId: string, { year, areaId }: api.CatchFilter): RawBuilder<boolean> {
  return sql`
    r.area_id in (select id from areas where org_id = ${orgId} and id = coalesce(${areaId ?? null}, id))
    and r.date between ${`${year}-01-01`} and ${`${year}-12-31`}`;
}

export const getCatchStatistics: Action<typeof api.getCatchStatistics> = async (
  { db, now },
  { params: { orgId }, query },
) => {
  const chosen = reportsOf(orgId, query);
  const lengthClass = sql.lit(api.LENGTH_CLASS_CM);

  const [org, areas, effort, permits, months, lengths] = await Promise.all([
    db
      .selectFrom('organizations')
      .select('isSample')
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('areas')
      .select(['id', 'name'])
      .where('orgId', '=', orgId)
      .orderBy('name')
      .execute(),
    db
      .selectFrom('catchReports as r')
      .select([
        sql<number>`count(*)`.as('reports'),
        sql<number>`coalesce(sum(hours_fished), 0)`.as('hoursFished'),
      ])
      .where(chosen)
      .executeTakeFirstOrThrow(),
    db
      .selectFrom('licenses')
      .select([
        sql<number>`count(*)`.as('permitsEnded'),
        sql<number>`count(*) filter (where has_reported)`.as('permitsReported'),
      ])
      .where((eb) => eb.and({ orgId, areaId: query.areaId, status: 'paid' }))
      .where('validTo', '>', swedishInstant(`${query.year}-01-01`).toISOString())
      .where('validTo', '<=', swedishInstant(`${query.year + 1}-01-01`).toISOString())
      .where('validTo', '<=', now().toISOString())
      .executeTakeFirstOrThrow(),
    sql<Statistics['months'][number]>`
      select to_char(r.date, 'YYYY-MM') as month, c."speciesId", sum(c.count) as count,
        coalesce(sum(c.count) filter (where c.released), 0) as released,
        coalesce(sum(c.count) filter (where r.hours_fished is not null), 0) as count_with_hours
      from ${REPORTED_CATCHES} where ${chosen} group by 1, 2 order by 1, 2`.execute(db),
    // A catch gives one length, so it counts once however many fish it holds.
    sql<Statistics['lengths'][number]>`
      select c."speciesId", floor(c."lengthCm" / ${lengthClass}) * ${lengthClass} as from_cm, count(*)
      from ${REPORTED_CATCHES} where ${chosen} and c."lengthCm" is not null group by 1, 2 order by 1, 2`.execute(
      db,
    ),
  ]);
  return { ...org, areas, ...effort, ...permits, months: months.rows, lengths: lengths.rows };
};
