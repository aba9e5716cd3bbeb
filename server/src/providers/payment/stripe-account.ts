/** Direct charges: each is made on the seller's own connected account. */
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { totalOre } from '@fishing-permits/domain/money';
import { Stripe } from 'stripe';
import type { PaymentProvider, ProviderPayment } from './provider.ts';
import { withUnspoiltKey } from './stripe-limits.ts';
import { type Aftermath, describeIntent, expanded, toMetadata } from './stripe-payment.ts';

const NOTHING_SINCE: Aftermath = { refunds: [], disputes: [], feeRefunds: [] };
/** A payment is made up to half an hour after it is created, and late money later still. */
const PAYABLE_SECONDS = 24 * 3600;
/** An inquiry can turn into a chargeback until Stripe closes it, after 120 days. */
const INQUIRY_SECONDS = 120 * 24 * 3600;

async function oldestFirst<Item>(list: Stripe.ApiListPromise<Item>): Promise<Item[]> {
  return (await Array.fromAsync(list)).toReversed();
}

function isRefusedRequest(error: unknown): boolean {
  return (
    error instanceof Stripe.errors.StripeInvalidRequestError && error.code !== 'resource_missing'
  );
}

export function stripeProvider(
  stripe: Stripe,
  account: string,
  platformFeeOre: (amountOre: number) => number,
): PaymentProvider {
  const onAccount = { stripeContext: account };

  async function readAftermath({
    id,
    refunds,
    disputed,
    application_fee,
  }: Stripe.Charge): Promise<Aftermath> {
    const ofCharge = { charge: id, limit: 100 };
    const wasRefunded = Boolean(refunds?.data.length);
    const hasFee = typeof application_fee === 'string';
    return {
      refunds: wasRefunded ? await oldestFirst(stripe.refunds.list(ofCharge, onAccount)) : [],
      disputes: disputed ? await oldestFirst(stripe.disputes.list(ofCharge, onAccount)) : [],
      // The platform's fee lies on the platform's own account.
      feeRefunds:
        wasRefunded && hasFee
          ? await oldestFirst(stripe.applicationFees.listRefunds(application_fee))
          : [],
    };
  }

  const retrieve = (id: string): Promise<Stripe.PaymentIntent> =>
    stripe.paymentIntents.retrieve(
      id,
      { expand: ['latest_charge.balance_transaction', 'latest_charge.refunds'] },
      onAccount,
    );

  async function describe(intent: Stripe.PaymentIntent): Promise<ProviderPayment> {
    const charge = expanded(intent.latest_charge);
    return describeIntent(intent, charge ? await readAftermath(charge) : NOTHING_SINCE);
  }

  const confirm = async (id: string): Promise<ProviderPayment> => describe(await retrieve(id));

  /** Stripe rounds each refund's share of the platform's fee by itself, which can leave some öre. */
  async function returnRestOfFee({
    id,
    latest_charge,
  }: Stripe.PaymentIntent): Promise<ProviderPayment> {
    const found = await confirm(id);
    const fee = expanded(latest_charge)?.application_fee;
    if (found.state !== 'succeeded' || typeof fee !== 'string') return found;
    const refunds = found.returns.filter(
      ({ kind, status }) => kind === 'refund' && status !== 'undone',
    );
    const amount = totalOre(found.fees.filter(({ to }) => to === 'platform'));
    if (totalOre(refunds) < found.amountOre || amount <= 0) return found;
    await stripe.applicationFees.createRefund(
      fee,
      { amount },
      { idempotencyKey: `rest-of-${fee}` },
    );
    return confirm(id);
  }

  async function changedSince(epochSeconds: number): Promise<string[]> {
    const created = (secondsBefore = 0): Pick<Stripe.RefundListParams, 'created' | 'limit'> => ({
      created: { gte: Math.max(0, epochSeconds - secondsBefore) },
      limit: 100,
    });
    const ids = new Set<string>();
    const intents = stripe.paymentIntents.list(created(PAYABLE_SECONDS), onAccount);
    for await (const { id, status } of intents) if (status === 'succeeded') ids.add(id);
    const returns = [
      ...(await oldestFirst(stripe.refunds.list(created(), onAccount))),
      ...(await oldestFirst(stripe.disputes.list(created(INQUIRY_SECONDS), onAccount))),
    ];
    for (const { payment_intent: id } of returns) if (typeof id === 'string') ids.add(id);
    return [...ids];
  }

  return {
    confirm,
    async createPayment(orderId, amountOre, { description, offersSwish, sealedOrder } = {}) {
      const payment: Stripe.PaymentIntentCreateParams = {
        amount: amountOre,
        currency: 'sek',
        allowed_payment_method_types: offersSwish ? ['card', 'swish'] : ['card'],
        // The default captures in the background, and the fees would then be unknown at first.
        capture_method: 'automatic',
        application_fee_amount: platformFeeOre(amountOre) || undefined,
        description,
        metadata: { orderId, ...toMetadata(sealedOrder) },
      };
      // A payment that a failed request left behind does no harm, since nobody was given its secret.
      const intent = await withUnspoiltKey(`order-${orderId}`, (idempotencyKey) =>
        stripe.paymentIntents.create(payment, { ...onAccount, idempotencyKey }),
      );
      return describe(intent);
    },
    refund: (id, { amountOre, key = 'full', requestedBy, licenseId } = {}) =>
      withUnspoiltKey(`refund-${id}-${key}`, async (idempotencyKey) => {
        // Stripe forgets an idempotency key after a day, so the refund carries ours as well.
        const intent = await retrieve(id);
        const before = await describe(intent);
        if (before.state === 'succeeded' && before.returns.some((made) => made.key === key))
          return before;
        const refund = {
          payment_intent: id,
          amount: amountOre,
          refund_application_fee: intent.application_fee_amount ? true : undefined,
          metadata: { key, ...(requestedBy && { requestedBy }), ...(licenseId && { licenseId }) },
        };
        await stripe.refunds
          .create(refund, { ...onAccount, idempotencyKey })
          .catch((error: unknown) => {
            throw isRefusedRequest(error) ? new Refusal('refund_refused') : error;
          });
        return returnRestOfFee(intent);
      }),
    async cancel(id) {
      try {
        return await describe(await stripe.paymentIntents.cancel(id, {}, onAccount));
      } catch (error) {
        if (!isRefusedRequest(error)) throw error;
        return confirm(id);
      }
    },
    listChanged: (since) =>
      changedSince(Math.floor(since.getTime() / 1000)).catch((error: unknown) => {
        if (error instanceof Stripe.errors.StripePermissionError) return null;
        throw error;
      }),
  };
}
