import { sql } from 'kysely';
import { expect } from 'vitest';
import type { Db } from '../src/db/database.ts';
import { swedishDayOf } from '../src/db/swedish-day.ts';

/** What the triggers have kept, less the plain sum of the rows, must leave nothing. */
export async function expectTotalsToAddUp(db: Db) {
  const sales = await sql`
    select org_id, day, area_id, status from (
      select org_id, day, area_id, status, count, sum_ore from daily_sales
      union all
      select org_id, ${swedishDayOf('createdAt')}, area_id, status, -1, refunded_ore - price_paid_ore
      from licenses where status <> 'pending'
    ) sides group by 1, 2, 3, 4 having sum(count) <> 0 or sum(sum_ore) <> 0`.execute(db);
  const takings = await sql`
    select org_id, day, product_id from (
      select org_id, day, product_id, ore from daily_takings
      union all
      select m.org_id, ${swedishDayOf('bookedAt')}, product_id, -m.amount_ore
      from money_rows m join licenses l on l.id = license_id
      where kind <> 'fee'
    ) sides group by 1, 2, 3 having sum(ore) <> 0`.execute(db);
  expect([...sales.rows, ...takings.rows], 'days whose totals are wrong').toEqual([]);
}
