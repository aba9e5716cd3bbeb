/** What a payment's money does to our records. Nothing here calls the provider. */
import type { Context } from '../../context.ts';
import type { Trx } from '../../db/database.ts';
import type { CapturedPayment, ProviderPayment } from '../../providers/payment/provider.ts';
import { purchaseMail } from '../receipts/mail-jobs.ts';
import { applyReturns } from './apply-returns.ts';
import { oweEverything } from './debts.ts';
import { fulfilPayment } from './fulfil-payment.ts';
import { bookSale } from './money-rows.ts';
import { type PaymentRow, setStatus, withPayment } from './payment-row.ts';

/** A pending license lasts only while its payment is open. */
async function closeUnpaid(
  trx: Trx,
  payment: PaymentRow,
  status: 'cancelled' | 'returning',
): Promise<PaymentRow> {
  await trx.deleteFrom('licenses').where('id', '=', payment.licenseId).execute();
  return setStatus(trx, payment, status);
}

async function deliver(
  trx: Trx,
  context: Context,
  payment: PaymentRow,
  money: Pick<CapturedPayment, 'amountOre' | 'currency' | 'paidAt' | 'sealedOrder'>,
): Promise<PaymentRow> {
  const isExact = money.currency === 'SEK' && money.amountOre === payment.amountOre;
  if (isExact && (await fulfilPayment(trx, context.keys, payment, money))) {
    await context.jobs.enqueue(trx, purchaseMail, { licenseId: payment.licenseId });
    return setStatus(trx, payment, 'paid');
  }
  if (money.amountOre === 0) return closeUnpaid(trx, payment, 'cancelled');
  await oweEverything(trx, context, payment, money);
  return closeUnpaid(trx, payment, 'returning');
}

/** Gives the license or opens a debt, and books the sale with all that has happened to it since. */
export function bookPayment(
  context: Context,
  paymentId: string,
  found: ProviderPayment,
): Promise<PaymentRow> {
  return withPayment(context, paymentId, async (trx, locked) => {
    if (found.state !== 'succeeded') return locked;
    const isNew = locked.status === 'open' || locked.status === 'cancelled';
    const payment = isNew ? await deliver(trx, context, locked, found) : locked;
    await bookSale(trx, payment, found);
    return found.returns.length > 0 ? applyReturns(trx, context, payment, found) : payment;
  });
}

export function bookFreePayment(context: Context, paymentId: string): Promise<PaymentRow> {
  const paidAt = context.now().toISOString();
  const nothing = { amountOre: 0, currency: 'SEK', paidAt, sealedOrder: null };
  return withPayment(context, paymentId, async (trx, payment) =>
    payment.status === 'open' ? deliver(trx, context, payment, nothing) : payment,
  );
}

/** Only for a payment that can no longer be paid. `providerRef` is what the caller made sure of. */
export function dropCheckout(
  context: Context,
  { id, providerRef }: PaymentRow,
): Promise<PaymentRow> {
  return withPayment(context, id, async (trx, payment) =>
    payment.status === 'open' && payment.providerRef === providerRef
      ? closeUnpaid(trx, payment, 'cancelled')
      : payment,
  );
}
