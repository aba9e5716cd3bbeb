/** After a restore, each seller's sales wait until its lost sales have been rebuilt from the provider. */
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Job } from '../../jobs/jobs.ts';
import { mailAdmins } from '../members/mail-admins.ts';
import { findPayment } from '../payments/find-payment.ts';
import type { PaymentRow } from '../payments/payment-row.ts';
import { reconcileSeller } from '../payments/reconcile.ts';
import { settlePayment } from '../payments/settle-payment.ts';
import { restoreLetter } from './letters.ts';

const HOUR_MS = 3_600_000;
/** After this long, keeping a seller's sales closed does more harm than a sale that may be missing. */
const PATIENCE_MS = 6 * HOUR_MS;

export function waitingSellers(db: Db): Promise<{ orgId: string; name: string }[]> {
  return db
    .selectFrom('organizations')
    .select(['id as orgId', 'name'])
    .where('salesWait', '=', true)
    .execute();
}

/** Tells the admins at the first try, since someone whom they removed may be back in their team. */
function begin(context: Context, orgId: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    const seller = await trx
      .updateTable('organizations')
      .set({ repairBegunAt: context.now() })
      .where((eb) => eb.and({ id: orgId, salesWait: true }))
      .where('repairBegunAt', 'is', null)
      .returning('name')
      .executeTakeFirst();
    const link = `${context.settings.publicUrl}/orgs/${orgId}`;
    if (seller) await mailAdmins(context, trx, orgId, restoreLetter(seller.name, link));
  });
}

/**
 * Rejects while the provider may hold a sale that we lack. Gives the payments that we have and could
 * not settle, such as those that need a share of a quota, which cannot be counted yet.
 */
async function rebuildSales(
  context: Context,
  seller: { id: string; account: string },
  from: string,
): Promise<PaymentRow[]> {
  // An hour early, to allow for the provider's clock.
  const since = new Date(Date.parse(from) - HOUR_MS);
  const findings = await reconcileSeller(context, seller, { since, repair: true });
  const unsettled: PaymentRow[] = [];
  for (const { providerRef, problem, isRepaired } of findings ?? []) {
    if (isRepaired) continue;
    const payment = await findPayment(context.db, { account: seller.account, providerRef });
    if (!payment) throw new Error(`Payment ${providerRef} could not be rebuilt: ${problem}`);
    if (payment.status === 'open' || payment.status === 'cancelled') unsettled.push(payment);
  }
  return unsettled;
}

export const repairSeller: Job<{ orgId: string }> = {
  name: 'repair-seller',
  async run(context, { orgId }) {
    const { db, log, now } = context;
    await begin(context, orgId);
    const {
      payoutAccount: account,
      repairFrom,
      repairBegunAt,
    } = await db
      .selectFrom('organizations')
      .select(['payoutAccount', 'repairFrom', 'repairBegunAt'])
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    if (!repairFrom || !repairBegunAt) return;

    let unsettled: PaymentRow[] = [];
    try {
      if (account) unsettled = await rebuildSales(context, { id: orgId, account }, repairFrom);
    } catch (err) {
      if (now().getTime() - Date.parse(repairBegunAt) < PATIENCE_MS) throw err;
      log.error({ err, orgId }, 'sales were reopened although the repair is incomplete');
    }
    await db
      .updateTable('organizations')
      .set({ repairFrom: null })
      .where('id', '=', orgId)
      .execute();
    for (const payment of unsettled) {
      await settlePayment(context, payment).catch((err: unknown) =>
        log.warn({ err, paymentId: payment.id }, 'payment left for the sweep or the catch-up'),
      );
    }
  },
};

export async function queueRepairs({ db, jobs }: Pick<Context, 'db' | 'jobs'>): Promise<void> {
  for (const { orgId } of await waitingSellers(db)) await jobs.enqueue(db, repairSeller, { orgId });
}

/** The queue drops jobs that are old or keep failing, and that must not leave a seller closed. */
export const resumeRepairs: Job = {
  name: 'resume-repairs',
  schedule: '40 * * * *',
  run: queueRepairs,
};
