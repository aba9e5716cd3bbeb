import type { DeclineReason, PurchaseDetails } from '@fishing-permits/domain/schemas/checkout';
import { deviceValue } from './device-value';

export interface UnfinishedPayment {
  paymentId: string;
  userId: string;
  areaId: string;
  /** What was in the form. */
  purchase: PurchaseDetails & { productId: string };
  /** Why the last try failed. */
  reason?: DeclineReason;
}

/** The payment under way is kept on the device, so that it survives a redirect or a killed app. */
export const unfinishedPayment = deviceValue<UnfinishedPayment | null>('unfinishedPayment', null);
