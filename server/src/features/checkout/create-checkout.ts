import type * as api from '@fishing-permits/domain/api/checkout';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { formatCardNumber } from '@fishing-permits/domain/card-number';
import type { Context } from '../../context.ts';
import { digestOf } from '../../digest.ts';
import { countTry } from '../../http/rate-limit.ts';
import type { Action, Answer } from '../../http/route.ts';
import type { Caller } from '../../http/session.ts';
import { unlessDisconnected } from '../../providers/payment/provider.ts';
import { dropCheckout } from '../payments/book-payment.ts';
import { sealOrder } from '../payments/order.ts';
import { hasLapsed, type PaymentRow } from '../payments/payment-row.ts';
import { refreshAccount } from '../payouts/refresh-account.ts';
import type { Purchase } from './check-purchase.ts';
import { type Checkout, openCheckout } from './open-checkout.ts';
import { type Offer, readOffer } from './read-offer.ts';

type Started = Answer<typeof api.createCheckout>;

const CHECKOUTS = { name: 'checkout', tries: 200, perMinutes: 60 };

function lapsed(): Refusal {
  return new Refusal('checkout_lapsed');
}

function nothingToPay({ id, licenseId, amountOre }: PaymentRow): Started {
  return { licenseId, paymentId: id, amountOre, sheet: null };
}

/** Safe to repeat: the provider gives a license one payment, and the buyer can pay only after this. */
async function startPayment(
  context: Context,
  { payment, license }: Checkout,
  { offersSwish, areaName, terms }: Pick<Offer, 'offersSwish' | 'areaName' | 'terms'>,
  buyerEmail: string,
): Promise<Started> {
  const { db, keys, payments } = context;
  const { account, providerRef } = payment;
  if (!account) return nothingToPay(payment);

  const provider = payments.forAccount(account);
  const started = providerRef
    ? provider.confirm(providerRef)
    : provider.createPayment(license.id, payment.amountOre, {
        description: `Fiskekort ${formatCardNumber(license.cardNumber)}`,
        offersSwish,
        sealedOrder: sealOrder(keys, payment, license, {
          names: { area: areaName, product: terms.name },
          buyerEmail,
        }),
      });
  const found = await unlessDisconnected(started);
  if (!found) {
    await refreshAccount(context, account);
    await dropCheckout(context, payment);
    throw new Refusal('payments_paused');
  }
  const { id, state, clientSecret } = found;
  if (state === 'cancelled') throw lapsed();
  if (state === 'succeeded') return nothingToPay(payment);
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
  return { ...nothingToPay(payment), sheet };
}

/** Answers a `requestId` that has been seen before, whatever has happened to the product since. */
async function resume(
  context: Context,
  offer: Offer,
  purchase: Purchase,
  { userId, email }: Caller,
): Promise<Started | null> {
  const { db, now } = context;
  const payment = await db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and({ userId, requestId: purchase.requestId }))
    .executeTakeFirst();
  if (!payment) return null;
  if (payment.requestDigest !== digestOf(purchase)) throw new Refusal('request_changed');
  if (payment.status === 'paid') return nothingToPay(payment);
  if (payment.status !== 'open' || hasLapsed(payment, now())) throw lapsed();

  // The names as they were, since the provider refuses a repeat that differs.
  const { areaName, terms, ...license } = await db
    .selectFrom('licenses')
    .innerJoin('snapshots', 'snapshots.id', 'snapshotId')
    .selectAll('licenses')
    .select(['areaName', 'product as terms'])
    .where('licenses.id', '=', payment.licenseId)
    .executeTakeFirstOrThrow(lapsed);
  return startPayment(context, { payment, license }, { ...offer, areaName, terms }, email);
}

export const createCheckout: Action<typeof api.createCheckout> = async (
  context,
  { body, caller },
) => {
  const { userId, email } = caller;
  await countTry(context, CHECKOUTS, userId);
  const offer = await readOffer(context.db, body.productId);

  const repeated = await resume(context, offer, body, caller);
  if (repeated) return repeated;

  const opened = await openCheckout(context, offer, body, userId);
  if (opened) return startPayment(context, opened, offer, email);

  // Another call by this buyer got there first. It may have been this request, sent twice.
  const twin = await resume(context, offer, body, caller);
  if (!twin) throw new Refusal('payment_in_progress');
  return twin;
};
