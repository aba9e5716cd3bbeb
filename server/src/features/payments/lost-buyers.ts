/** A restore can lose an account that had bought a permit. The sale then finds its buyer by address. */
import { sql } from 'kysely';
import type { Trx } from '../../db/database.ts';
import { digestOf } from '../../digest.ts';

/** Gives the account with this address, if there is one, the sales that wait for it. */
export async function returnLostSales(trx: Trx, email: string): Promise<void> {
  // A sign-up and a repair at the same moment would otherwise each miss what the other adds.
  await sql`select pg_advisory_xact_lock(hashtext(${email}))`.execute(trx);
  const buyer = await trx
    .selectFrom('users')
    .select('id as userId')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!buyer) return;

  const waiting = await trx
    .deleteFrom('lostBuyers')
    .where('emailDigest', '=', digestOf(email))
    .returning('paymentId')
    .execute();
  for (const { paymentId } of waiting) {
    const { licenseId } = await trx
      .updateTable('payments')
      .set(buyer)
      .where('id', '=', paymentId)
      .returning('licenseId')
      .executeTakeFirstOrThrow();
    await trx.updateTable('licenses').set(buyer).where('id', '=', licenseId).execute();
  }
}

export async function awaitBuyer(trx: Trx, paymentId: string, email: string): Promise<void> {
  await trx
    .insertInto('lostBuyers')
    .values({ paymentId, emailDigest: digestOf(email) })
    .execute();
  await returnLostSales(trx, email);
}
