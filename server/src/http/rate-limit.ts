import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { digestOf } from '../digest.ts';

export interface RateLimit {
  name: string;
  tries: number;
  perMinutes: number;
}

/**
 * Counts one try by `subject`, shared between instances, and refuses it past the limit. The subject
 * is stored as a digest. Call it outside transactions, so that a failed try counts too.
 */
export async function countTry(
  { db, settings, now }: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (!settings.rateLimits) return;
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
  if (count > limit.tries) throw new Refusal('rate_limited');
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

/** The caller's IPv4 address, or the /64 within which an IPv6 caller picks addresses freely. */
export function networkOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
