import pLimit from 'p-limit';
import type { Context } from '../../context.ts';
import type { Job } from '../../jobs/jobs.ts';
import { cancelPayment } from './cancel-payment.ts';
import { payDebtIfDue } from './pay-debt.ts';
import { hasLapsed, type PaymentRow, selectPayments } from './payment-row.ts';
import { settlePayment } from './settle-payment.ts';

/** The app's own confirmation gets this long to settle a payment first. */
const HEAD_START_MS = 60_000;
const AT_ONCE = 8;

async function sweepOne(context: Context, payment: PaymentRow): Promise<void> {
  try {
    await context.payments.waitForTurn();
    if (payment.status !== 'open') {
      await payDebtIfDue(context, payment);
    } else if (hasLapsed(payment, context.now())) {
      await cancelPayment(context, payment);
    } else if (payment.providerRef) {
      await settlePayment(context, payment);
    }
  } catch (err) {
    context.log.warn({ err, paymentId: payment.id }, 'payment left for the next sweep');
  }
}

/** Finishes what neither the app nor a webhook did: it issues licenses, cancels lapsed checkouts and pays debts. */
export const sweepPayments: Job = {
  name: 'sweep-payments',
  schedule: '* * * * *',
  async run(context) {
    const { db } = context;
    const now = context.now();
    const open = selectPayments(db)
      .where('status', '=', 'open')
      .where('payments.createdAt', '<', new Date(now.getTime() - HEAD_START_MS).toISOString());
    const owed = selectPayments(db)
      .innerJoin('debts', 'paymentId', 'payments.id')
      .where('retryAt', '<=', now.toISOString());
    const unfinished = await open.unionAll(owed).orderBy('createdAt').execute();
    await pLimit(AT_ONCE).map(unfinished, (payment) => sweepOne(context, payment));
  },
};
