import type { VatRate } from '@fishing-permits/domain/money';
import type { DeclineReason } from '@fishing-permits/domain/schemas/checkout';
import type { ProductLength, StartChoice } from '@fishing-permits/domain/validity';
import type { Generated, GeneratedAlways } from 'kysely';
import type { JsonWithDefault, NullableJson, Timestamp } from '../columns.ts';

export interface PaymentTables {
  payments: {
    id: Generated<string>;
    licenseId: string;
    orgId: string;
    userId: string | null;
    requestId: string | null;
    requestDigest: string | null;
    /** Set when the product has a daily quota. */
    heldProductId: string | null;
    /** With the moment of payment, this gives the license's validity. */
    timing: NullableJson<ProductLength & StartChoice>;
    amountOre: number;
    vatRate: Generated<VatRate>;
    /** The seller's account at the provider. Null for a free permit. */
    account: string | null;
    /** Null for a free permit, and until the provider has answered. */
    providerRef: string | null;
    /** Money for which no license could be given is `returning`, until all of it is back and it is `returned`. */
    status: 'open' | 'paid' | 'cancelled' | 'returning' | 'returned';
    /** Set while a request decides what to give back. */
    refundLockKey: string | null;
    refundLockedUntil: Timestamp | null;
    createdAt: Timestamp;
  };
  /** Money that is owed to a buyer. A row is removed once it is paid. */
  debts: {
    paymentId: string;
    holderName: string | null;
    /** All that the buyer should get back of this payment, including what they already have. */
    promisedOre: number;
    /** Owed, with no refund under way. */
    unsentOre: number;
    /** Owed, in a refund that waits for the seller's balance. */
    waitingOre: Generated<number>;
    tries: Generated<number>;
    /** The next automatic try. Null when it is left to an admin. */
    retryAt: Timestamp | null;
    /** Whether the buyer and the admins have been mailed. */
    isTold: Generated<boolean>;
    createdAt: Timestamp;
  };
  /** Refunds and disputes, as the provider last told of them, and repayments that admins recorded. */
  paymentReturns: {
    reference: string;
    paymentId: string;
    orgId: string;
    kind: 'refund' | 'repayment' | 'dispute';
    amountOre: number;
    status: 'waiting' | 'pending' | 'completed' | 'undone';
    createdAt: Timestamp;
  };
  moneyRows: {
    id: GeneratedAlways<number>;
    orgId: string;
    paymentId: string;
    kind: 'sale' | 'fee' | 'refund' | 'dispute';
    /** Including VAT. A row that undoes another has the same kind and the opposite sign. */
    amountOre: number;
    vatOre: number;
    vatRate: VatRate;
    /** Who took a fee. Null on other rows. */
    feeTo: 'provider' | 'platform' | null;
    /** A refund that the seller paid from its own bank, which the provider knows nothing of. */
    isByHand: Generated<boolean>;
    /** The provider's name for the movement, so that it is booked once. */
    reference: string;
    bookedAt: Timestamp;
  };
  localPayments: {
    id: string;
    account: string;
    amountOre: number;
    sealedOrder: string | null;
    state: Generated<'open' | 'needs_approval' | 'succeeded' | 'cancelled'>;
    declineReason: DeclineReason | null;
    /** Only ever one of the test cards. */
    cardNumber: string | null;
    paidAt: Timestamp | null;
    refunds: JsonWithDefault<
      { key: string; amountOre: number; requestedBy: string | null; at: string }[]
    >;
    changedAt: Timestamp;
  };
}
