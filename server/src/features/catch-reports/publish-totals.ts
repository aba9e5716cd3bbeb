import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Trx } from '../../db/database.ts';
import type { Job } from '../../jobs/jobs.ts';
import { publishAreas } from '../catalogue/publish-areas.ts';
import { REPORTED_CATCHES } from './reported-catches.ts';

/** A total from fewer anglers could give away one angler's catch or favourite water. */
const MIN_ANGLERS = 5;
const ROUND_TO = 5;
const MONTHS_SHOWN = 12;

/** Works out what is public of each area's finished months, and publishes the areas that changed. */
export async function refreshCatchTotals(trx: Trx, now: Date): Promise<void> {
  const thisMonth = sql`date_trunc('month', ${swedishDay(now)}::date::timestamp)`;
  const { rows } = await sql<{ id: string }>`
    with totals as (
      select r.area_id, to_char(r.date, 'YYYY-MM') as month, c."speciesId" as species_id,
        round(sum(c.count)::numeric / ${sql.lit(ROUND_TO)}) * ${sql.lit(ROUND_TO)} as count
      from ${REPORTED_CATCHES}
      left join users u on u.id = r.user_id
      left join licenses l on l.id = r.license_id and r.user_id is null
      left join orders o on o.id = l.order_id
      where r.date < ${thisMonth} and r.date >= ${thisMonth} - make_interval(months => ${MONTHS_SHOWN})
      group by 1, 2, 3
      having count(distinct coalesce(u.email, o.email)) >= ${MIN_ANGLERS}
    ), public as (
      select a.id, coalesce(
        jsonb_agg(jsonb_build_object('month', month, 'speciesId', species_id, 'count', count) order by month, species_id)
          filter (where month is not null),
        '[]') as totals
      from areas a left join totals on area_id = a.id and a.catch_reporting <> 'off'
      group by a.id
    )
    update areas set catch_totals = public.totals
    from public where areas.id = public.id and areas.catch_totals <> public.totals
    returning areas.id`.execute(trx);

  // In batches, since a statement takes only so many parameters.
  for (let start = 0; start < rows.length; start += 200) {
    await publishAreas(
      trx,
      rows.slice(start, start + 200).map(({ id }) => id),
    );
  }
}

export const publishCatchTotals: Job = {
  name: 'publish-catch-totals',
  schedule: '40 3 * * *',
  run: ({ db, now }) => db.transaction().execute((trx) => refreshCatchTotals(trx, now())),
};
