/** A purchase under way is kept on the device, so that it survives a reload, a redirect or a killed app. */
import type { DeclineReason, PurchaseDetails } from '@fishing-permits/domain/schemas/checkout';
import { deviceValue } from './device-value';

/** One person's permit. */
export type Line = PurchaseDetails & { productId: string };

/** As `create-checkout` takes it: the first line, and any others. */
export type Purchase = Line & { others?: Line[]; email?: string };

export interface UnfinishedPayment {
  paymentId: string;
  /** Missing from a payment that version 0.1.0 began. */
  orderId?: string;
  /** Null for a guest. */
  userId: string | null;
  areaId: string;
  purchase: Purchase;
  /** Why the last try failed. */
  reason?: DeclineReason;
}

export const unfinishedPayment = deviceValue<UnfinishedPayment | null>('unfinishedPayment', null);

type TypedLine = Omit<Line, 'companions'> & { companions: (string | null)[] };

export interface CheckoutDraft {
  /** Null for a guest. */
  userId: string | null;
  areaId: string;
  /** The license that was being bought again. */
  fromLicenseId?: string;
  /** What is in the form, which may not be valid yet. */
  values: TypedLine & { others: TypedLine[]; email?: string };
  savedAtMs: number;
  /** Stays the same until the values change or the server has answered with a checkout. */
  requestId: string;
  /** The guest has been mailed a code, and has not entered it. */
  awaitsCode?: boolean;
  /** The payment that was begun for exactly these values. */
  paymentId?: string;
}

export const checkoutDraft = deviceValue<CheckoutDraft | null>('checkoutDraft', null);
