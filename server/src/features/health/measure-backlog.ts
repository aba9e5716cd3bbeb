import type { Context } from '../../context.ts';
import { receiptJobs } from '../receipts/mail-jobs.ts';

/** Work that is not finished, by its kind, over all instances. */
export async function measureBacklog({ db, jobs }: Context): Promise<Record<string, number>> {
  const counted = db.fn.countAll<number>().as('count');
  const payments = db.selectFrom('payments').select(counted);
  const open = await payments.where('status', '=', 'open').executeTakeFirstOrThrow();
  const returning = await payments.where('status', '=', 'returning').executeTakeFirstOrThrow();

  const queued = await db.selectFrom('queuedMail').select(counted).executeTakeFirstOrThrow();
  let mail = queued.count;
  for (const job of receiptJobs) mail += await jobs.countWaiting(job);

  return { open_payments: open.count, money_to_return: returning.count, mail };
}
