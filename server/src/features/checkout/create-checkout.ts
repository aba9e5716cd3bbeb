import type * as api from '@fishing-permits/domain/api/checkout';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { digestOf } from '../../digest.ts';
import type { Action, Answer } from '../../http/route.ts';
import { signOrderToken } from '../../http/session-token.ts';
import { unlessDisconnected } from '../../providers/payment/provider.ts';
import { type Buyer, isOrderOf } from '../orders/buyer.ts';
import { readOffer } from '../orders/read-offer.ts';
import { dropCheckout } from '../payments/book-payment.ts';
import { hasLapsed, selectPayments } from '../payments/payment-row.ts';
import { sealOrder } from '../payments/sealed-order.ts';
import { refreshAccount } from '../payouts/refresh-account.ts';
import type { Purchase } from './check-purchase.ts';
import { confirmBuyer, findBuyer } from './find-buyer.ts';
import { type Checkout, openCheckout } from './open-checkout.ts';

type Started = Answer<typeof api.createCheckout>;

function lapsed(): Refusal {
  return new Refusal('checkout_lapsed');
}

function nothingToPay({ payment, licenses: [first] }: Checkout): Started {
  if (!first) throw lapsed();
  const { id: paymentId, orderId, amountOre } = payment;
  return { orderId, licenseId: first.id, paymentId, amountOre, sheet: null };
}

/** Safe to repeat: the provider gives an order one payment, and the buyer can pay only after this. */
async function startPayment(context: Context, checkout: Checkout): Promise<Started> {
  const { db, keys, payments } = context;
  const { payment, licenses, offersSwish } = checkout;
  const { account, providerRef } = payment;
  const started = nothingToPay(checkout);
  if (!account) return started;

  const provider = payments.forAccount(account);
  const cardNumbers = licenses.map(({ cardNumber }) => formatCardNumber(cardNumber));
  const found = await unlessDisconnected(
    providerRef
      ? provider.confirm(providerRef)
      : provider.createPayment(payment.orderId, payment.amountOre, {
          description: `Fiskekort ${cardNumbers.join(', ')}`,
          offersSwish,
          sealedOrder: sealOrder(keys, checkout),
        }),
  );
  if (!found) {
    await refreshAccount(context, account);
    await dropCheckout(context, payment);
    throw new Refusal('payments_paused');
  }
  const { id, state, clientSecret } = found;
  if (state === 'cancelled') throw lapsed();
  if (state === 'succeeded') return started;
  const stored = await db
    .updateTable('payments')
    .set({ providerRef: id })
    .where('id', '=', payment.id)
    .where('status', 'in', ['open', 'paid'])
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw lapsed();

  const { name, publishableKey, swishNotice } = payments;
  const sheet = { provider: name, offersSwish, swishNotice, publishableKey, account, clientSecret };
  return { ...started, sheet };
}

/** Answers a `requestId` that has been seen before, whatever has happened to the products since. */
async function resume(context: Context, purchase: Purchase, buyer: Buyer): Promise<Started | null> {
  const { db, now } = context;
  const payment = await selectPayments(db)
    .select(['requestDigest', 'buyerName', 'language', 'isConfirmed'])
    .where(isOrderOf(buyer))
    .where('requestId', '=', purchase.requestId)
    .executeTakeFirst();
  if (!payment) return null;
  if (payment.requestDigest !== digestOf(purchase)) throw new Refusal('request_changed');

  // All as it was, since the provider refuses a repeat that differs.
  const licenses = await db
    .selectFrom('licenses')
    .innerJoin('snapshots', 'snapshots.id', 'snapshotId')
    .selectAll('licenses')
    .select(['areaName as area', sql<string>`product ->> 'name'`.as('product')])
    .where('orderId', '=', payment.orderId)
    .orderBy('line')
    .execute();
  const checkout: Checkout = {
    payment,
    buyer: {
      ...buyer,
      name: payment.buyerName ?? buyer.name,
      language: payment.language,
      isConfirmed: payment.isConfirmed,
    },
    licenses,
    names: licenses,
    offersSwish: (await readOffer(db, purchase.productId)).offersSwish,
  };
  if (payment.status === 'paid') return nothingToPay(checkout);
  if (payment.status !== 'open' || hasLapsed(payment, now())) throw lapsed();
  return startPayment(context, checkout);
}

export const createCheckout: Action<typeof api.createCheckout> = async (context, call) => {
  // A repeat may come with another code, or with none.
  const { code: _code, ...purchase } = call.body;
  const buyer = await findBuyer(context, call);

  async function open(): Promise<Started | null> {
    const opened = await openCheckout(context, purchase, await confirmBuyer(context, call, buyer));
    // Without a new order, the same request was sent twice and the other call got there first.
    return opened ? startPayment(context, opened) : resume(context, purchase, buyer);
  }
  const started = (await resume(context, purchase, buyer)) ?? (await open());
  if (!started) throw new Refusal('payment_in_progress');
  if (buyer.userId) return started;
  return { ...started, orderToken: signOrderToken(context.keys, started.orderId, buyer.email) };
};
