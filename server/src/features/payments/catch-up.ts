/** What webhooks would have told of, for when they never come. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Job } from '../../jobs/jobs.ts';
import { refreshAccount } from '../payouts/refresh-account.ts';
import { NO_ANSWER, reconcileSeller } from './reconcile.ts';

/** Allows for the provider's clock, and for its lists trailing its records. */
const OVERLAP_MS = 3_600_000;

/** Starts where it last finished, so a missed night or a restored backup loses nothing. */
export const catchUpSeller: Job<{ orgId: string }> = {
  name: 'catch-up-seller',
  async run(context, { orgId }) {
    const { db, log } = context;
    const startedAt = context.now();
    const { payoutAccount: account, caughtUpAt } = await db
      .selectFrom('organizations')
      .select(['payoutAccount', 'caughtUpAt'])
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    if (!account) return;

    await refreshAccount(context, account);
    const since = new Date(Date.parse(caughtUpAt) - OVERLAP_MS);
    const found = await reconcileSeller(context, { id: orgId, account }, { since, repair: true });
    if (!found) return;
    for (const { providerRef, isRepaired } of found) {
      log.warn({ orgId, providerRef, isRepaired }, 'the books differed from the provider');
    }
    if (found.some(({ problem }) => problem === NO_ANSWER))
      throw new Refusal('payment_unavailable');
    await db
      .updateTable('organizations')
      .set({ caughtUpAt: startedAt })
      .where('id', '=', orgId)
      .execute();
  },
};

/** One job for each seller, so that each is retried by itself. */
export const catchUp: Job = {
  name: 'catch-up',
  schedule: '10 4 * * *',
  async run({ db, jobs }) {
    const sellers = await db
      .selectFrom('organizations')
      .select('id as orgId')
      .where('payoutAccount', 'is not', null)
      .execute();
    for (const seller of sellers) await jobs.enqueue(db, catchUpSeller, seller);
  },
};
