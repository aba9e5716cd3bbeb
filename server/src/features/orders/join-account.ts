import { sql } from 'kysely';
import type { Trx } from '../../db/database.ts';

/** Gives the account that has confirmed this address, if there is one, the orders made with it and no account. */
export async function joinAccount(trx: Trx, email: string): Promise<void> {
  // A sign-up and an order at the same moment would otherwise each miss what the other adds.
  await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(trx);
  const buyer = await trx
    .selectFrom('users')
    .select('id as userId')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!buyer) return;

  const joined = await trx
    .updateTable('orders')
    .set({ ...buyer, email: null, requestId: null })
    .where('email', '=', email)
    .returning('id')
    .execute();
  const orderIds = joined.map(({ id }) => id);
  if (orderIds.length > 0)
    await trx.updateTable('licenses').set(buyer).where('orderId', 'in', orderIds).execute();
}
