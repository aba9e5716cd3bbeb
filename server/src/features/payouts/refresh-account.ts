import type { Context } from '../../context.ts';
import { recordEvent } from '../audit/record-event.ts';
import { publishSeller } from '../catalogue/publish-areas.ts';

/** Asks the provider whether the seller may take payments, and puts it on or off sale. */
export async function refreshAccount(
  { db, payments, now }: Context,
  account: string,
): Promise<void> {
  const takesPayments = await payments.takesPayments(account);
  await db.transaction().execute(async (trx) => {
    const seller = await trx
      .updateTable('organizations')
      .set({ takesPayments })
      .where('payoutAccount', '=', account)
      .where('takesPayments', '<>', takesPayments)
      .returning(['id', 'name'])
      .executeTakeFirst();
    if (!seller) return;
    const event = { orgId: seller.id, subject: seller.name, happenedAt: now() };
    await recordEvent(trx, { ...event, action: 'payouts_changed' });
    await publishSeller(trx, seller.id);
  });
}
