import type * as api from '@fishing-permits/domain/api/checkout';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Action } from '../../http/route.ts';
import { sharesTaken } from '../licenses/quota.ts';
import { readOffer } from '../orders/read-offer.ts';

/** A permit can start a year ahead and last a year more. */
const HORIZON_MS = 2 * 367 * DAY_MS;

export const getAvailability: Action<typeof api.getAvailability> = async (
  { db, now },
  { params, caller },
) => {
  const { dailyQuota, isListed } = await readOffer(db, params.id);
  if (dailyQuota === null || !isListed) return { dailyQuota: null, days: [] };

  const validTo = new Date(now().getTime() + HORIZON_MS).toISOString();
  // The caller's own unpaid share counts as free: their next checkout takes it over.
  const taken = await sharesTaken(
    db,
    params.id,
    { validFrom: now().toISOString(), validTo },
    sql`status = 'pending' and user_id = ${caller.userId}`,
  );
  const days = [...taken.keys()].sort().map((day) => ({
    day,
    placesLeft: Math.max(0, dailyQuota - (taken.get(day) ?? 0)),
  }));
  return { dailyQuota, days };
};
