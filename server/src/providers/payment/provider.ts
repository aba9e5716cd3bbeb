/** What the service needs from whoever moves the money. Amounts are öre and times are ISO strings. */
import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import type { PaymentMethod } from '@fishing-permits/domain/schemas/sale';

export interface Fee {
  reference: string;
  /** Negative when a fee is given back. */
  amountOre: number;
  to: 'provider' | 'platform';
  at: string;
}

/** Money on its way back to the buyer. */
export interface Return {
  reference: string;
  /** A `repayment` is made by the seller outside the provider, which never lists one. */
  kind: 'refund' | 'repayment' | 'dispute';
  amountOre: number;
  /**
   * `waiting`: the refund is held until the seller's balance covers it. `completed`: the buyer has
   * the money. `undone`: the refund failed or the seller won.
   */
  status: 'waiting' | 'pending' | 'completed' | 'undone';
  /** What the seller got back of a lost dispute, because it had already refunded that part. */
  regainedOre?: number;
  /** As given to `refund`. Null on disputes and on refunds made in the provider's dashboard. */
  key: string | null;
  requestedBy: string | null;
  /** The lines of the order that it is for. None unless `refund` was given a license. */
  licenseIds: string[];
  at: string;
}

export interface PaymentFacts {
  id: string;
  amountOre: number;
  currency: string;
  clientSecret: string;
  /** As given to `createPayment`. Null on a payment that the seller took some other way. */
  sealedOrder: string | null;
}

export interface CapturedPayment extends PaymentFacts {
  state: 'succeeded';
  paidAt: string;
  paidWith: PaymentMethod | null;
  fees: Fee[];
  returns: Return[];
}

export type ProviderPayment =
  | CapturedPayment
  | (PaymentFacts & { state: 'open' | 'cancelled' })
  // It can still be paid, with another card for instance.
  | (PaymentFacts & { state: 'declined'; reason: DeclineReason });

/** Stripe keeps 50 metadata values of 500 characters, and one holds the order's id. */
export const MAX_SEALED_ORDER_LENGTH = 49 * 500;

interface PaymentDetails {
  description?: string;
  offersSwish?: boolean;
  sealedOrder?: string;
}

export interface RefundDetails {
  /** All that is left, unless given. */
  amountOre?: number;
  /** The same key never refunds twice. */
  key?: string;
  requestedBy?: string;
  licenseId?: string;
}

/**
 * Payments to one seller. Each method gives the payment as it then stands, and rejects with the
 * refusal `payment_unavailable` when the provider is down or slow, or with `seller_disconnected`.
 */
export interface PaymentProvider {
  /** The same order always gets the same payment. */
  createPayment(
    orderId: string,
    amountOre: number,
    details?: PaymentDetails,
  ): Promise<ProviderPayment>;
  /** Asks how it went. Rejects with `not_found` for another seller's payment. */
  confirm(paymentId: string): Promise<ProviderPayment>;
  /** Rejects with `refund_refused`. A refund that is made and fails at once comes back as `undone`. */
  refund(paymentId: string, details?: RefundDetails): Promise<ProviderPayment>;
  /** A payment that is past cancelling comes back unchanged. */
  cancel(paymentId: string): Promise<ProviderPayment>;
  /** The ids of the payments that were paid, refunded or disputed since then. Null once the seller has disconnected its account. */
  listChanged(since: Date): Promise<string[] | null>;
}

/** Only a hint about what to read again, since events come twice, late and out of order. */
export interface ProviderEvent {
  account: string;
  /** Null when it is the account that changed. */
  paymentId: string | null;
  /** The payment as the event tells of it, if it says that it was paid. */
  paid?: CapturedPayment;
}

interface NewAccount {
  orgId: string;
  name: string;
  email: string;
  /** The account that the seller has disconnected. */
  replaces?: string;
}

export interface AccountStatus {
  takesPayments: boolean;
  takesSwish: boolean;
  /** Whether the balance is paid out to the seller's bank. */
  paysOut: boolean;
}

export interface PaymentGateway {
  name: 'local' | 'stripe';
  publishableKey: string;
  /** The operator's wording of what a Swish payer must be told. Null gives the app's own. */
  swishNotice: string | null;
  forAccount(account: string): PaymentProvider;
  /** Null for an event of no interest. Throws the refusal `bad_signature`. */
  readWebhook(rawBody: string, headers: IncomingHttpHeaders): ProviderEvent | null;
  createAccount(seller: NewAccount): Promise<string>;
  /** Where the seller completes its account. Null when there is nothing to complete. */
  onboardingUrl(account: string, returnUrl: string): Promise<string | null>;
  /** Rejects with `seller_disconnected`. */
  readAccount(account: string): Promise<AccountStatus>;
  /** Lets the seller take Apple Pay and Google Pay on this site. Safe to repeat. */
  registerSite(account: string, hostname: string): Promise<void>;
  /** Work that goes through many payments awaits this before each, to keep under the rate limit. */
  waitForTurn(): Promise<void>;
}

/** The provider's answer, or null if the seller has disconnected the account. */
export async function unlessDisconnected<Answer>(
  answer: Answer | Promise<Answer>,
): Promise<Answer | null> {
  try {
    return await answer;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'seller_disconnected') return null;
    throw error;
  }
}
