import { array, type InferType, object } from 'yup';
import { count, day, name, oneOf, optionalLine, phone } from './fields.ts';

/** What the buyer fills in. `purchaseFault` checks it against the chosen product. */
export const purchaseDetails = object({
  startDate: day,
  startHour: count.max(23).nullable().default(null),
  holderName: name,
  holderPhone: phone,
  companions: array(name).max(10).nullable().default(null),
  answer: optionalLine,
}).required();
export type PurchaseDetails = InferType<typeof purchaseDetails>;

export const declineReason = oneOf([
  'card_declined',
  'insufficient_funds',
  'expired_card',
  'incorrect_cvc',
  'incorrect_number',
  'processing_error',
  'authentication_failed',
  'swish_declined',
  // The checkout was cancelled or ran out of time.
  'lapsed',
  // The money came when no permit could be given for it, and is on its way back.
  'returned',
  // The same, but the refund has not gone through.
  'refund_owed',
  // The seller left the provider while the checkout was open.
  'seller_disconnected',
  // The server does not know the payment, as after a restore. Only the app gives this reason.
  'lost',
]);
export type DeclineReason = InferType<typeof declineReason>;
