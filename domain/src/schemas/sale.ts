import { type InferType, number, object } from 'yup';
import { VAT_RATES } from '../money.ts';
import { count, integer, listOf, oneOf, plain, timestamp } from './fields.ts';

export const vatRate = number().oneOf(VAT_RATES).required();

export const PAYMENT_METHODS = ['card', 'swish', 'apple_pay', 'google_pay'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A money row that the buyer took part in. A refund is negative, and positive if it later failed. */
const movement = object({
  id: count,
  /** The rows that one payment or refund made for an order's licenses share it. */
  reference: plain,
  kind: oneOf(['sale', 'refund']),
  amountOre: integer,
  vatOre: integer,
  vatRate,
  bookedAt: timestamp,
}).required();
export type Movement = InferType<typeof movement>;

/** A license's part of its order's receipt. The license carries it, so receipts need no connection. */
export const sale = object({
  receiptNumber: plain,
  line: count,
  /** Null once the buyer has been erased. */
  buyerName: plain.nullable(),
  /** Null where the provider did not say. */
  paidWith: oneOf(PAYMENT_METHODS).nullable(),
  movements: listOf(movement),
});
export type Sale = InferType<typeof sale>;
