import type { Context } from '../../context.ts';
import type { PaymentRow } from './payment-row.ts';
import { dropCheckout, type Settlement, settlePayment } from './settle-payment.ts';

/** Cancels at the provider first, so that money which beat us to it still yields its license. */
export async function cancelPayment(context: Context, payment: PaymentRow): Promise<Settlement> {
  const { account, providerRef } = payment;
  // The buyer is given the means to pay only once the provider's reference is stored.
  if (!account || !providerRef) return dropCheckout(context, payment);
  const answer = await context.payments.forAccount(account).cancel(providerRef);
  return settlePayment(context, payment, answer);
}

/** All of a user's unpaid checkouts, or those that hold a place. Call it outside transactions. */
export async function cancelOpenPayments(
  context: Context,
  userId: string,
  only?: { heldProductId: string; exceptRequestId: string },
): Promise<void> {
  let open = context.db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ userId, status: 'open' }));
  if (only) {
    open = open
      .where('heldProductId', '=', only.heldProductId)
      .where('requestId', '<>', only.exceptRequestId);
  }
  for (const payment of await open.execute()) await cancelPayment(context, payment);
}
