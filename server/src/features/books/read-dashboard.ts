import type * as api from '@fishing-permits/domain/api/books';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import { isDuring, swedishDayOf } from '../../db/swedish-day.ts';
import type { Action } from '../../http/route.ts';

type Compared = api.Dashboard['weeks'];
type Counted = api.Dashboard['checksByDay'];

interface DaySales {
  day: string;
  week: number;
  area: string;
  product: string;
  ore: number;
}

/** Days that fall in another year's week join the nearest in their own, so that weeks add up to years. */
const WEEK = sql`case extract(isoyear from day) - extract(year from day)
  when -1 then 1 when 1 then 52 else extract(week from day) end`;

/** `sales` must be from `year` and the year before it. */
function compare(sales: DaySales[], year: number, labelOf: (row: DaySales) => string): Compared {
  const totals = new Map<string, Compared[number]>();
  for (const row of sales) {
    const label = labelOf(row);
    const total = totals.get(label) ?? { label, ore: 0, lastYearOre: 0 };
    total[row.day.startsWith(String(year)) ? 'ore' : 'lastYearOre'] += row.ore;
    totals.set(label, total);
  }
  return [...totals.values()];
}

export const getDashboard: Action<typeof api.getDashboard> = async (
  { db, now },
  { params: { orgId }, query: { year } },
) => {
  const bothYears = { from: `${year - 1}-01-01`, to: `${year}-12-31` };
  const checks = sql`inspection_logs left join users on users.id = inspector_id
    where org_id = ${orgId} and ${isDuring('checkedAt', { from: `${year}-01-01`, to: `${year}-12-31` })}`;

  const [{ rows: sales }, byDay, byInspector] = await Promise.all([
    sql<DaySales>`
      select day, ${WEEK} as week, a.name as area, p.name as product, ore
      from daily_takings t
      join permit_products p on p.id = product_id
      join areas a on a.id = p.area_id
      where t.org_id = ${orgId} and day between ${bothYears.from} and ${bothYears.to}`.execute(db),
    sql<
      Counted[number]
    >`select ${swedishDayOf('checkedAt')} as label, count(*) from ${checks} group by 1 order by 1 desc`.execute(
      db,
    ),
    sql<
      Counted[number]
    >`select coalesce(display_name, '') as label, count(*) from ${checks} group by 1 order by 2 desc, 1`.execute(
      db,
    ),
  ]);

  const today = swedishDay(now());
  const lastDate = today.startsWith(String(year)) ? today.slice(5) : '12-31';
  const toDate = sales.filter(({ day }) => day.slice(5) <= lastDate);
  const largestFirst = (totals: Compared): Compared =>
    totals.sort((a, b) => b.ore - a.ore || b.lastYearOre - a.lastYearOre);
  return {
    weeks: compare(sales, year, ({ week }) => String(week)).sort(
      (a, b) => Number(a.label) - Number(b.label),
    ),
    products: largestFirst(compare(toDate, year, ({ product, area }) => `${product}, ${area}`)),
    areas: largestFirst(compare(toDate, year, ({ area }) => area)),
    checksByDay: byDay.rows,
    checksByInspector: byInspector.rows,
  };
};
