import type { Context } from '../../context.ts';
import { type Owner, ownsOrder } from '../licenses/ownership.ts';
import { type Buyer, isLicenseOf, isOrderOf } from '../orders/buyer.ts';
import { dropCheckout } from './book-payment.ts';
import { type PaymentRow, selectPayments } from './payment-row.ts';
import { type Settlement, settlementOf, settlePayment } from './settle-payment.ts';

/** Cancels at the provider first, so that money which beat us to it still yields its licenses. */
export async function cancelPayment(context: Context, payment: PaymentRow): Promise<Settlement> {
  const { account, providerRef } = payment;
  // The buyer is given the means to pay only once the provider's reference is stored.
  if (!account || !providerRef) return settlementOf(context, await dropCheckout(context, payment));
  return settlePayment(context, payment, context.payments.forAccount(account).cancel(providerRef));
}

/** All of an owner's unpaid checkouts. Call it outside transactions. */
export async function cancelOpenPayments(context: Context, owner: Owner): Promise<void> {
  const open = selectPayments(context.db).where(ownsOrder(owner)).where('status', '=', 'open');
  for (const payment of await open.execute()) await cancelPayment(context, payment);
}

/** The checkouts whose shares a new request takes over. One that has been seen before takes over nothing. */
export async function cancelReplacedPayments(
  context: Context,
  buyer: Buyer,
  { requestId, productIds }: { requestId: string; productIds: string[] },
): Promise<void> {
  const { db } = context;
  const holding = db
    .selectFrom('licenses')
    .select('orderId')
    .where(isLicenseOf(buyer))
    .where('status', '=', 'pending')
    .where('productId', 'in', productIds);
  const seen = db
    .selectFrom('orders')
    .select('id')
    .where(isOrderOf(buyer))
    .where('requestId', '=', requestId);
  const replaced = selectPayments(db)
    .where('orderId', 'in', holding)
    .where((eb) => eb.not(eb.exists(seen)));
  for (const payment of await replaced.execute()) await cancelPayment(context, payment);
}
