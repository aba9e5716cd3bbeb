/** How Stripe's objects tell of a payment. */
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import { PAYMENT_METHODS, type PaymentMethod } from '@fishing-permits/domain/schemas/sale';
import type Stripe from 'stripe';
import type { CapturedPayment, Fee, PaymentFacts, ProviderPayment, Return } from './provider.ts';

/** A metadata value holds 500 characters, so the order is spread over `order0`, `order1` and so on. */
export function toMetadata(sealedOrder = ''): Record<string, string> {
  const parts = sealedOrder.match(/.{1,500}/g) ?? [];
  return Object.fromEntries(parts.map((part, index) => [`order${index}`, part]));
}

function sealedOrderOf({ metadata }: Stripe.PaymentIntent): string | null {
  return (
    Object.keys(metadata)
      .map((_, index) => metadata[`order${index}`])
      .join('') || null
  );
}

/** Stripe's advice is not to tell a buyer that a card is lost or stolen, so those stay plain declines. */
const DECLINES: Record<string, DeclineReason> = {
  insufficient_funds: 'insufficient_funds',
  expired_card: 'expired_card',
  incorrect_cvc: 'incorrect_cvc',
  incorrect_number: 'incorrect_number',
  processing_error: 'processing_error',
  payment_intent_authentication_failure: 'authentication_failed',
};

function declineReason({
  code = '',
  decline_code = '',
  payment_method,
}: Stripe.PaymentIntent.LastPaymentError): DeclineReason {
  if (payment_method?.type === 'swish') return 'swish_declined';
  return DECLINES[decline_code] ?? DECLINES[code] ?? 'card_declined';
}

const REFUND_STATUSES: Record<string, Return['status']> = {
  succeeded: 'completed',
  failed: 'undone',
  canceled: 'undone',
};
const DISPUTE_STATUSES: Record<string, Return['status']> = { lost: 'completed', won: 'undone' };

function instant(epochSeconds: number): string {
  return new Date(epochSeconds * 1000).toISOString();
}

/** Null unless the request asked Stripe to expand it. */
export function expanded<Item extends object>(
  reference: string | Item | null | undefined,
): Item | null {
  return typeof reference === 'object' ? reference : null;
}

function feesOf({ id, created, currency, fee_details }: Stripe.BalanceTransaction): Fee[] {
  if (currency !== 'sek') return [];
  return fee_details.map(({ amount, type }, index) => ({
    reference: `${id}:${index}`,
    amountOre: amount,
    to: type === 'application_fee' ? 'platform' : 'provider',
    at: instant(created),
  }));
}

/** What has happened to a charge since it was made, each list the oldest first. */
export interface Aftermath {
  refunds: Stripe.Refund[];
  disputes: Stripe.Dispute[];
  feeRefunds: Stripe.FeeRefund[];
}

function regainedOre({ status, balance_transactions }: Stripe.Dispute): number {
  if (status !== 'lost') return 0;
  return (
    balance_transactions.find(({ amount, currency }) => amount > 0 && currency === 'sek')?.amount ??
    0
  );
}

function returnsOf({ refunds, disputes }: Aftermath): Return[] {
  const common = ({
    id,
    amount,
    created,
  }: Stripe.Refund | Stripe.Dispute): Pick<Return, 'reference' | 'amountOre' | 'at'> => ({
    reference: id,
    amountOre: amount,
    at: instant(created),
  });
  return [
    ...refunds.map((refund): Return => ({
      ...common(refund),
      kind: 'refund',
      status:
        REFUND_STATUSES[refund.status ?? ''] ??
        (refund.pending_reason === 'insufficient_funds' ? 'waiting' : 'pending'),
      key: refund.metadata?.key ?? null,
      requestedBy: refund.metadata?.requestedBy ?? null,
      licenseIds: refund.metadata?.licenseId ? [refund.metadata.licenseId] : [],
    })),
    // An inquiry, or a dispute that was prevented, takes no money.
    ...disputes
      .filter(({ status }) => !/^(warning_|prevented)/.test(status))
      .map((dispute): Return => ({
        ...common(dispute),
        // One that began as an inquiry took the money only later.
        at: instant((dispute.balance_transactions[0] ?? dispute).created),
        kind: 'dispute',
        status: DISPUTE_STATUSES[dispute.status] ?? 'pending',
        regainedOre: regainedOre(dispute),
        key: null,
        requestedBy: null,
        licenseIds: [],
      })),
  ].toSorted((a, b) => a.at.localeCompare(b.at));
}

function methodOf({ payment_method_details: details }: Stripe.Charge): PaymentMethod | null {
  const named = [details?.card?.wallet?.type, details?.type];
  return named.flatMap((name) => PAYMENT_METHODS.filter((method) => method === name))[0] ?? null;
}

function factsOf(intent: Stripe.PaymentIntent): PaymentFacts {
  return {
    id: intent.id,
    amountOre: intent.amount,
    currency: intent.currency.toUpperCase(),
    clientSecret: intent.client_secret ?? '',
    sealedOrder: sealedOrderOf(intent),
  };
}

/** The event holds no fees, so those are booked only if the account can be read later. */
export function describePaidEvent({
  created,
  data,
}: Stripe.PaymentIntentSucceededEvent): CapturedPayment {
  const paid = { amountOre: data.object.amount_received, paidAt: instant(created) };
  return {
    ...factsOf(data.object),
    ...paid,
    state: 'succeeded',
    paidWith: null,
    fees: [],
    returns: [],
  };
}

export function describeIntent(
  intent: Stripe.PaymentIntent,
  aftermath: Aftermath,
): ProviderPayment {
  const facts = factsOf(intent);
  if (intent.status === 'canceled') return { ...facts, state: 'cancelled' };
  if (intent.status === 'requires_payment_method' && intent.last_payment_error) {
    return { ...facts, state: 'declined', reason: declineReason(intent.last_payment_error) };
  }
  const charge = expanded(intent.latest_charge);
  if (intent.status !== 'succeeded' || !charge) return { ...facts, state: 'open' };

  const funds = expanded(charge.balance_transaction);
  const movements = [
    ...(funds ? [funds] : []),
    ...aftermath.disputes.flatMap((dispute) => dispute.balance_transactions),
  ];
  const feeRefunds = aftermath.feeRefunds.map(({ id, amount, created }): Fee => ({
    reference: id,
    amountOre: -amount,
    to: 'platform',
    at: instant(created),
  }));
  return {
    ...facts,
    state: 'succeeded',
    amountOre: intent.amount_received,
    // A Swish charge is created before the buyer approves it, and its funds only afterwards.
    paidAt: instant((funds ?? charge).created),
    paidWith: methodOf(charge),
    fees: [...movements.flatMap(feesOf), ...feeRefunds],
    returns: returnsOf(aftermath),
  };
}
