/**
 * The only place where a license becomes paid. The app's confirmation, the webhook, the sweep,
 * refunds and repairs all end here, any number of times and in any order.
 */
import { totalOre } from '@fishing-permits/domain/money';
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import type { CapturedPayment, ProviderPayment } from '../../providers/payment/provider.ts';
import { purchaseMail } from '../receipts/mail-jobs.ts';
import { applyReturns } from './apply-returns.ts';
import { fulfilPayment } from './fulfil-payment.ts';
import { addMoneyRows } from './money-rows.ts';
import { PAYMENT_COLUMNS, type PaymentRow } from './payment-row.ts';

export type Settlement =
  { status: 'paid' | 'pending' } | { status: 'declined'; reason: DeclineReason };

const SETTLEMENTS: Record<PaymentRow['status'], Settlement> = {
  open: { status: 'pending' },
  paid: { status: 'paid' },
  cancelled: { status: 'declined', reason: 'lapsed' },
  returning: { status: 'declined', reason: 'returned' },
  returned: { status: 'declined', reason: 'returned' },
};

/** One transaction in which nobody else can change the payment. */
function withPayment<Result>(
  { db }: Context,
  paymentId: string,
  change: (trx: Trx, payment: PaymentRow) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const payment = await trx
      .selectFrom('payments')
      .select(PAYMENT_COLUMNS)
      .where('id', '=', paymentId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    return change(trx, payment);
  });
}

/** A pending license lasts only while its payment is open. */
async function close(
  trx: Trx,
  payment: PaymentRow,
  status: PaymentRow['status'],
): Promise<PaymentRow> {
  await trx.updateTable('payments').set({ status }).where('id', '=', payment.id).execute();
  if (status !== 'paid') {
    await trx.deleteFrom('licenses').where('id', '=', payment.licenseId).execute();
  }
  return { ...payment, status };
}

async function deliver(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  money: Pick<CapturedPayment, 'amountOre' | 'currency' | 'paidAt' | 'sealedOrder'>,
): Promise<PaymentRow> {
  const isExact = money.currency === 'SEK' && money.amountOre === payment.amountOre;
  const isIssued = isExact && (await fulfilPayment(trx, context.keys, payment, money));
  if (!isIssued) return close(trx, payment, money.amountOre > 0 ? 'returning' : 'cancelled');
  await context.jobs.enqueue(trx, purchaseMail, { licenseId: payment.licenseId });
  return close(trx, payment, 'paid');
}

async function book(
  trx: Trx,
  context: Context,
  locked: PaymentRow,
  captured: CapturedPayment,
): Promise<PaymentRow> {
  const isNew = locked.status === 'open' || locked.status === 'cancelled';
  const payment = isNew ? await deliver(trx, context, locked, captured) : locked;

  await addMoneyRows(trx, context, payment, captured);
  if (captured.returns.length === 0) return payment;

  await applyReturns(trx, context, payment, captured.returns);
  const returnedOre = totalOre(captured.returns);
  const isReturned = payment.status === 'returning' && returnedOre >= captured.amountOre;
  return isReturned ? close(trx, payment, 'returned') : payment;
}

/** Only for a payment that can no longer be paid. `providerRef` is what the caller made sure of. */
export async function dropCheckout(
  context: Context,
  { id, providerRef }: PaymentRow,
): Promise<Settlement> {
  const { status } = await withPayment(context, id, async (trx, payment) =>
    payment.status === 'open' && payment.providerRef === providerRef
      ? close(trx, payment, 'cancelled')
      : payment,
  );
  return SETTLEMENTS[status];
}

async function settleFree(context: Context, paymentId: string): Promise<Settlement> {
  const paidAt = context.now().toISOString();
  const nothing = { amountOre: 0, currency: 'SEK', paidAt, sealedOrder: null };
  const { status } = await withPayment(context, paymentId, async (trx, payment) =>
    payment.status === 'open' ? deliver(trx, context, payment, nothing) : payment,
  );
  return SETTLEMENTS[status];
}

/** Asks the seller's account at the provider, unless its `answer` is at hand, and acts on it. */
export async function settlePayment(
  context: Context,
  payment: PaymentRow,
  answer?: ProviderPayment,
): Promise<Settlement> {
  const { id, account, providerRef } = payment;
  if (payment.amountOre === 0) return settleFree(context, id);
  if (!account || !providerRef) return SETTLEMENTS[payment.status];

  const provider = context.payments.forAccount(account);
  const found = answer ?? (await provider.confirm(providerRef));
  if (found.state === 'cancelled') return dropCheckout(context, payment);
  if (found.state === 'declined') return { status: 'declined', reason: found.reason };
  if (found.state !== 'succeeded') return SETTLEMENTS[payment.status];

  const { status } = await withPayment(context, id, (trx, row) => book(trx, context, row, found));
  if (status === 'returning') {
    // If this fails, the sweep finds the payment still `returning` and tries again.
    const refunded = await provider.refund(providerRef, { key: 'unwanted' });
    if (refunded.state === 'succeeded') {
      await withPayment(context, id, (trx, row) => book(trx, context, row, refunded));
    }
  }
  return SETTLEMENTS[status];
}
