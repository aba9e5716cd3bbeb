import { Refusal } from '@fishing-permits/domain/api/refusal';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { digestOf } from '../digest.ts';

export interface RateLimit {
  name: string;
  tries: number;
  perMinutes: number;
}

/** Counts one try by `subject`, over all instances, and gives the count. The subject is stored as a digest. */
async function addTry(
  { db, settings, now }: Context,
  limit: RateLimit,
  subject: string,
): Promise<number> {
  if (!settings.rateLimits) return 0;
  const resetsAt = new Date(now().getTime() + limit.perMinutes * 60_000);
  const hasReset = sql`rate_counters.resets_at <= ${now()}`;
  const { count } = await db
    .insertInto('rateCounters')
    .values({ key: digestOf([limit.name, subject]), count: 1, resetsAt })
    .onConflict((row) =>
      row.column('key').doUpdateSet({
        count: sql`case when ${hasReset} then 1 else rate_counters.count + 1 end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else rate_counters.resets_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

/** Refuses a try past the limit. Call it outside transactions, so that a failed try counts too. */
export async function countTry(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<number> {
  const count = await addTry(context, limit, subject);
  if (count > limit.tries) throw new Refusal('rate_limited');
  return count;
}

/** Counts a try, for a limit past which the request is handled in another way rather than refused. */
export async function isWithinLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  return (await addTry(context, limit, subject)) <= limit.tries;
}

export async function forgetTries(
  { db, settings }: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (!settings.rateLimits) return;
  await db
    .deleteFrom('rateCounters')
    .where('key', '=', digestOf([limit.name, subject]))
    .execute();
}
