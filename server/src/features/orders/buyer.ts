import type { Language } from '@fishing-permits/domain/languages';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/session.ts';

export interface Buyer {
  userId: string | null;
  email: string;
  name: string;
  language: Language;
  /** Whether the buyer has shown that the address is theirs. Only then does it tell who they are. */
  isConfirmed: boolean;
  /** Stands in for a guest, whose address anyone can make up, when unpaid shares are counted. */
  networkDigest?: string;
}

export function accountBuyer({ userId, email, displayName, language }: Caller): Buyer {
  return { userId, email, name: displayName, language, isConfirmed: true };
}

/** Picks the rows of `orders` that were made under this account, or with no account under this address. */
export function isOrderOf({ userId, email }: Pick<Buyer, 'userId' | 'email'>): RawBuilder<boolean> {
  return userId ? sql`orders.user_id = ${userId}` : sql`orders.email = ${email}`;
}

/** Picks the rows of `licenses` that are known to be this buyer's, bought signed in or not. */
export function isLicenseOf({ userId, email, isConfirmed }: Buyer): RawBuilder<boolean> {
  if (!isConfirmed) return sql`false`;
  const account = userId ?? sql`(select id from users where email = ${email})`;
  const orders = sql`array(select id from orders where email = ${email} and is_confirmed)`;
  return sql`(licenses.user_id = ${account} or licenses.order_id = any(${orders}))`;
}

/** Where mail about an order goes. Nowhere once its buyer has been erased. */
export function readRecipient(
  db: Db,
  orderId: string,
): Promise<{ to: string; language: Language } | undefined> {
  const to = sql<string>`coalesce(users.email, orders.email)`;
  return db
    .selectFrom('orders')
    .leftJoin('users', 'users.id', 'userId')
    .select((eb) => [
      to.as('to'),
      eb.fn.coalesce('users.language', 'orders.language').as('language'),
    ])
    .where('orders.id', '=', orderId)
    .where(to, 'is not', null)
    .executeTakeFirst();
}
