import { addDays, swedishInstant } from '@fishing-permits/domain/swedish-time';
import { type RawBuilder, sql } from 'kysely';

/** The Swedish day that a timestamp column falls on. */
export function swedishDayOf(column: string): RawBuilder<string> {
  return sql`(${sql.ref(column)} at time zone 'Europe/Stockholm')::date`;
}

/** Whether a timestamp column falls on one of these Swedish days. It can use an index. */
export function isDuring(
  column: string,
  { from, to }: { from: string; to: string },
): RawBuilder<boolean> {
  return sql`${sql.ref(column)} >= ${swedishInstant(from)} and ${sql.ref(column)} < ${swedishInstant(addDays(to, 1))}`;
}
