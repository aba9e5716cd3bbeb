import type * as api from '@fishing-permits/domain/api/checkout';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Action } from '../../http/route.ts';
import { authenticateBuyer } from '../../http/session.ts';
import { isOwnedBy } from '../licenses/ownership.ts';
import { sharesTaken } from '../licenses/quota.ts';
import { accountBuyer, isLicenseOf } from '../orders/buyer.ts';
import { readOffer } from '../orders/read-offer.ts';

/** A permit can start a year ahead and last a year more. */
const HORIZON_MS = 2 * 367 * DAY_MS;

export const getAvailability: Action<typeof api.getAvailability> = async (
  context,
  { params, request },
) => {
  const { db, now } = context;
  const { authorization } = request.headers;
  const caller = authorization && (await authenticateBuyer(context, authorization));
  const { dailyQuota, isListed } = await readOffer(db, params.id);
  if (dailyQuota === null || !isListed) return { dailyQuota: null, days: [] };

  const validTo = new Date(now().getTime() + HORIZON_MS).toISOString();
  // The caller's own unpaid share counts as free: it is given up before their next checkout.
  let isOwn = sql<boolean>`false`;
  if (caller) isOwn = 'orderId' in caller ? isOwnedBy(caller) : isLicenseOf(accountBuyer(caller));
  const period = { validFrom: now().toISOString(), validTo };
  const [taken, sold] = await Promise.all([
    sharesTaken(db, params.id, period, sql`status = 'pending' and ${isOwn}`),
    sharesTaken(db, params.id, period, sql`status = 'pending'`),
  ]);
  const days = [...taken.keys()].sort().map((day) => ({
    day,
    placesLeft: Math.max(0, dailyQuota - (taken.get(day) ?? 0)),
    held: Math.max(0, (taken.get(day) ?? 0) - (sold.get(day) ?? 0)),
  }));
  return { dailyQuota, days };
};
