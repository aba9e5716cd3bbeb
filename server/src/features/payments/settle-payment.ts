/**
 * The only way that an order becomes paid. The app's confirmation, the webhook, the sweep and
 * repairs all end here, any number of times and in any order.
 */
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import type { Context } from '../../context.ts';
import { type ProviderPayment, unlessDisconnected } from '../../providers/payment/provider.ts';
import { bookFreePayment, bookPayment, dropCheckout } from './book-payment.ts';
import { payDebtIfDue } from './pay-debt.ts';
import type { PaymentRow } from './payment-row.ts';

export type Settlement =
  { status: 'paid' | 'pending' } | { status: 'declined'; reason: DeclineReason };

/** What to tell the buyer. Money counts as returned only once the provider has accepted the refund. */
export async function settlementOf(
  { db }: Context,
  { id, status }: PaymentRow,
): Promise<Settlement> {
  if (status === 'open') return { status: 'pending' };
  if (status === 'paid') return { status };
  if (status === 'cancelled') return { status: 'declined', reason: 'lapsed' };
  const debt = await db
    .selectFrom('debts')
    .select('paymentId')
    .where('paymentId', '=', id)
    .executeTakeFirst();
  return { status: 'declined', reason: debt ? 'refund_owed' : 'returned' };
}

/** A disconnected account can be neither paid nor read, so its checkouts end without its word. */
async function settleDisconnected(context: Context, payment: PaymentRow): Promise<Settlement> {
  const dropped = await dropCheckout(context, payment);
  return dropped.status === 'cancelled'
    ? { status: 'declined', reason: 'seller_disconnected' }
    : settlementOf(context, dropped);
}

/** Asks the seller's account at the provider, unless its `answer` is at hand or on its way, and acts on it. */
export async function settlePayment(
  context: Context,
  payment: PaymentRow,
  answer?: ProviderPayment | Promise<ProviderPayment>,
): Promise<Settlement> {
  const { id, account, providerRef } = payment;
  if (payment.amountOre === 0) return settlementOf(context, await bookFreePayment(context, id));
  if (!account || !providerRef) return settlementOf(context, payment);

  const found = await unlessDisconnected(
    answer ?? context.payments.forAccount(account).confirm(providerRef),
  );
  if (!found) return settleDisconnected(context, payment);
  if (found.state === 'cancelled')
    return settlementOf(context, await dropCheckout(context, payment));
  if (found.state === 'declined') return { status: 'declined', reason: found.reason };
  if (found.state !== 'succeeded') return settlementOf(context, payment);

  const booked = await bookPayment(context, id, found);
  if (booked.status === 'returning') await payDebtIfDue(context, booked);
  return settlementOf(context, booked);
}
