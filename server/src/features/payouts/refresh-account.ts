import type { Context } from '../../context.ts';
import { type AccountStatus, unlessDisconnected } from '../../providers/payment/provider.ts';
import { recordEvent } from '../audit/record-event.ts';
import { publishSeller } from '../catalogue/publish-areas.ts';

const NOTHING_ALLOWED: AccountStatus = { takesPayments: false, takesSwish: false, paysOut: false };

/** Asks the provider what the seller's account may do, and puts the seller on or off sale. */
export async function refreshAccount(
  { db, payments, now, settings, log }: Context,
  account: string,
): Promise<void> {
  const found = await unlessDisconnected(payments.readAccount(account));
  const status = { ...(found ?? NOTHING_ALLOWED), isDisconnected: !found };
  const seller = await db.transaction().execute(async (trx) => {
    const before = await trx
      .selectFrom('organizations')
      .select(['id', 'name', 'takesPayments'])
      .where('payoutAccount', '=', account)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!before) return null;
    await trx.updateTable('organizations').set(status).where('id', '=', before.id).execute();
    if (before.takesPayments !== status.takesPayments) {
      const event = { orgId: before.id, subject: before.name, happenedAt: now() };
      await recordEvent(trx, { ...event, action: 'payouts_changed' });
      await publishSeller(trx, before.id);
    }
    return before;
  });
  if (!seller || !status.takesPayments) return;

  // A failure here is ignored, because cards work without it and the nightly catch-up tries again.
  await payments
    .registerSite(account, new URL(settings.publicUrl).hostname)
    .catch((err: unknown) =>
      log.warn({ err, orgId: seller.id }, 'the site is not registered for wallets'),
    );
}
