import { type RawBuilder, sql } from 'kysely';
import type { Caller, Guest } from '../../http/session.ts';

export type Owner = Pick<Caller, 'userId' | 'email'> | Guest;

/** Whether a row of `licenses` is the owner's. Every route with the access `buyer` keeps to this. */
export function isOwnedBy(owner: Owner): RawBuilder<boolean> {
  if ('orderId' in owner) return sql`licenses.order_id = ${owner.orderId}`;
  return sql`licenses.user_id = ${owner.userId}`;
}
