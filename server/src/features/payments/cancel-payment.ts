import type { Context } from '../../context.ts';
import { dropCheckout } from './book-payment.ts';
import type { PaymentRow } from './payment-row.ts';
import { type Settlement, settlementOf, settlePayment } from './settle-payment.ts';

/** Cancels at the provider first, so that money which beat us to it still yields its license. */
export async function cancelPayment(context: Context, payment: PaymentRow): Promise<Settlement> {
  const { account, providerRef } = payment;
  // The buyer is given the means to pay only once the provider's reference is stored.
  if (!account || !providerRef) return settlementOf(context, await dropCheckout(context, payment));
  return settlePayment(context, payment, context.payments.forAccount(account).cancel(providerRef));
}

/**
 * All of a user's unpaid checkouts, or those whose share a new request takes over. A request that
 * has been seen before takes over nothing. Call it outside transactions.
 */
export async function cancelOpenPayments(
  context: Context,
  userId: string,
  replacedBy?: { productId: string; requestId: string },
): Promise<void> {
  const own = context.db.selectFrom('payments').where('userId', '=', userId);
  let open = own.selectAll().where('status', '=', 'open');
  if (replacedBy) {
    const seen = own.select('id').where('requestId', '=', replacedBy.requestId);
    open = open
      .where('heldProductId', '=', replacedBy.productId)
      .where((eb) => eb.not(eb.exists(seen)));
  }
  for (const payment of await open.execute()) await cancelPayment(context, payment);
}
