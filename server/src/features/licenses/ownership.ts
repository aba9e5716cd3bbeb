/**
 * An account owns the orders made under it, and those made with its address and no account. Nothing
 * is written when an order joins, so its guest can never tell that the account exists.
 */
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Guest } from '../../http/session.ts';
import { signOrderToken } from '../../http/session-token.ts';

/** Whoever has confirmed an address, with their account if they have signed in to one. */
export interface AddressOwner {
  userId: string | null;
  email: string;
}

export type Owner = AddressOwner | Guest;

/** Picks the owner's rows of `orders`. */
export function ownsOrder(owner: Owner): RawBuilder<boolean> {
  if ('orderId' in owner) return sql`orders.id = ${owner.orderId}`;
  return sql`(orders.user_id = ${owner.userId} or orders.email = ${owner.email})`;
}

/** The same for an order that has been read. */
export function isOwnOrder(
  owner: Owner,
  order: { orderId: string; userId: string | null; email: string | null },
): boolean {
  if ('orderId' in owner) return order.orderId === owner.orderId;
  return order.userId ? order.userId === owner.userId : order.email === owner.email;
}

/** Picks the owner's rows of `licenses`. Every route with the access `buyer` keeps to these. */
export function isOwnedBy(owner: Owner): RawBuilder<boolean> {
  if ('orderId' in owner) return sql`licenses.order_id = ${owner.orderId}`;
  // With an array, Postgres can use an index for each side.
  const joined = sql`array(select id from orders where email = ${owner.email})`;
  return sql`(licenses.user_id = ${owner.userId} or licenses.order_id = any(${joined}))`;
}

/** Brings a guest's order onto the device that opens it, so it goes only to the order's address. */
export function orderLink({ keys, settings }: Context, orderId: string, email: string): string {
  return `${settings.publicUrl}/guest/open?token=${signOrderToken(keys, orderId, email)}`;
}
