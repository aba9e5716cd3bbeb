/** Finds the seller that an upload belongs to, and decides who may fetch it. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { json } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { notFound } from './errors.ts';
import { authenticateBuyer } from './session.ts';

interface Host {
  id: string;
  orgId: string;
  /** Its seller is approved, and not suspended. */
  active: boolean;
}

/** The area that has a photo or a file with this address. */
export function findHost(db: Db, url: string): Promise<Host | undefined> {
  return db
    .selectFrom('areas')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['areas.id', 'orgId', 'active'])
    .where((eb) =>
      eb.or([
        sql<boolean>`photos @> ${json([{ url }])}`,
        sql<boolean>`photos @> ${json([{ thumbnailUrl: url }])}`,
        eb(
          'areas.id',
          '=',
          eb.selectFrom('areaFiles').select('areaId').where('url', '=', url).limit(1),
        ),
      ]),
    )
    .executeTakeFirst();
}

/**
 * The guides' pictures and an approved seller's uploads are public. Those of any other seller are
 * for its team, the operator and holders of a license there. To anyone else they are not found.
 */
export async function requireUploadAccess(
  context: Context,
  url: string,
  authorization: string | undefined,
): Promise<'public' | 'private'> {
  const { db, now } = context;
  const host = await findHost(db, url);
  if (host?.active) return 'public';
  if (!host) {
    await db
      .selectFrom('species')
      .select('id')
      .where('imageUrl', '=', url)
      .unionAll(db.selectFrom('articles').select('id').where('imageUrl', '=', url))
      .executeTakeFirstOrThrow(notFound);
    return 'public';
  }

  const caller = await authenticateBuyer(context, authorization).catch((error: unknown) => {
    throw error instanceof Refusal ? notFound() : error;
  });
  const isInsider =
    'userId' in caller &&
    (caller.isOperator || caller.memberships.some(({ orgId }) => orgId === host.orgId));
  if (isInsider) return 'private';
  await db
    .selectFrom('licenses')
    .innerJoin('orders', 'orders.id', 'orderId')
    .select('licenses.id')
    .where((eb) =>
      'orderId' in caller
        ? eb('orderId', '=', caller.orderId)
        : eb('licenses.userId', '=', caller.userId).or('email', '=', caller.email),
    )
    .where((eb) => eb.and({ areaId: host.id, status: 'paid' }))
    .where('validTo', '>', now().toISOString())
    .executeTakeFirstOrThrow(notFound);
  return 'private';
}
