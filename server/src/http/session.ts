import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Profile } from '@fishing-permits/domain/schemas/profile';
import { DAY_MS } from '@fishing-permits/domain/swedish-time';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { batchedLookup } from '../db/batched-lookup.ts';
import type { Db } from '../db/database.ts';
import { digestOf } from '../digest.ts';
import { type OrderClaim, readToken, type Session, signSessionToken } from './session-token.ts';

const SESSION_MS = 180 * DAY_MS;

const MEMBERSHIPS = sql<Profile['memberships']>`to_json(array(
  select json_build_object('orgId', org_id, 'orgName', name, 'role', role)
  from org_memberships join organizations on organizations.id = org_id
  where org_memberships.user_id = users.id
  order by name, org_id
))`;

/** The signed-in user, read afresh for each request. */
export interface Caller extends Profile {
  sessionId: string;
}

/** Whoever has the token of an order that was made without an account. */
export interface Guest {
  orderId: string;
}

export async function startSession({ db, keys, now }: Context, userId: string): Promise<string> {
  const expiresAt = new Date(now().getTime() + SESSION_MS);
  const session = await db
    .insertInto('sessions')
    .values({ userId, expiresAt })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return signSessionToken(keys, { ...session, issuedAt: now().getTime() / 1000 });
}

/** The reason decides what a device keeps: nothing of a deleted account, and all after a restore. */
async function whyEnded(db: Db, { userId, issuedAt }: Session): Promise<Refusal> {
  const deleted = await db
    .selectFrom('deletedUsers')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (deleted) return new Refusal('unauthenticated', { reason: 'account_deleted' });

  const restored = await db
    .selectFrom('organizations')
    .select('id')
    .where('restoredAt', '>', new Date(issuedAt * 1000).toISOString())
    .limit(1)
    .executeTakeFirst();
  return new Refusal('unauthenticated', { reason: restored && 'restored' });
}

const findSession = batchedLookup('sessions.id', (db) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['userId', 'email', 'displayName', 'language', 'isOperator', 'createdAt', 'expiresAt'])
    .select(MEMBERSHIPS.as('memberships')),
);

async function openSession({ db, now }: Context, claimed: Session): Promise<Caller> {
  const sessionId = claimed.id;

  const [session] = await findSession(db, sessionId);
  if (!session || session.expiresAt <= now().toISOString()) throw await whyEnded(db, claimed);

  // Sliding at most once a day keeps ordinary requests free of writes.
  const { expiresAt, ...profile } = session;
  const slidTo = new Date(now().getTime() + SESSION_MS);
  if (slidTo.getTime() - Date.parse(expiresAt) > DAY_MS) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: slidTo })
      .where('id', '=', sessionId)
      .execute();
  }
  return { ...profile, sessionId };
}

const findOrder = batchedLookup('id', (db) => db.selectFrom('orders').select('email'));

/** The reason decides what a device keeps: nothing of an erased order, and all of one that a restore lost. */
async function openOrder({ db }: Context, { orderId, emailDigest }: OrderClaim): Promise<Guest> {
  const [order] = await findOrder(db, orderId);
  if (order && digestOf(order.email) === emailDigest) return { orderId };
  throw new Refusal('unauthenticated', { reason: order ? 'order_ended' : 'order_missing' });
}

export async function authenticate(context: Context, authorization?: string): Promise<Caller> {
  const claimed = readToken(context.keys, authorization);
  if (!claimed || 'orderId' in claimed) throw new Refusal('unauthenticated');
  return openSession(context, claimed);
}

export async function authenticateBuyer(
  context: Context,
  authorization?: string,
): Promise<Caller | Guest> {
  const claimed = readToken(context.keys, authorization);
  if (!claimed) throw new Refusal('unauthenticated');
  return 'orderId' in claimed ? openOrder(context, claimed) : openSession(context, claimed);
}
