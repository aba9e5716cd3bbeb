/** Whether a product can be bought for a chosen start. The checkout screen and the server both ask. */
import type { PurchaseDetails } from './schemas/checkout.ts';
import type { PermitProduct, ProductTerms } from './schemas/product.ts';
import {
  daysCovered,
  isClosed,
  type Period,
  permitPeriod,
  type StartChoice,
  startDateRange,
} from './validity.ts';

export interface Quote {
  period: Period;
  days: string[];
  /** Those of `days` on which the water is closed. */
  closedDays: string[];
}

/**
 * What a buyer who pays now would get. Null when the water is closed on every one of those days, so
 * that it is not sold.
 */
export function quotePermit(product: ProductTerms, choice: StartChoice, now: Date): Quote | null {
  const period = permitPeriod(product, choice, now);
  if (!period) return null;
  const days = daysCovered(period);
  const closedDays = days.filter((day) => isClosed(product.closedPeriods, day));
  return closedDays.length === days.length ? null : { period, days, closedDays };
}

export function overlaps(one: Period, other: Period): boolean {
  const isBefore = (a: Period, b: Period): boolean =>
    Date.parse(a.validTo) <= Date.parse(b.validFrom);
  return !isBefore(one, other) && !isBefore(other, one);
}

export interface PurchaseFault {
  field: keyof PurchaseDetails;
  reason: 'range' | 'max' | 'required';
  message: string;
}

export function startDateFault(startDate: string, now: Date): PurchaseFault | null {
  const { first, last } = startDateRange(now);
  if (startDate < first || startDate > last) {
    const message = `startDate must be from ${first} through ${last}`;
    return { field: 'startDate', reason: 'range', message };
  }
  return null;
}

/** The first detail that does not suit the product. */
export function purchaseFault(
  product: Pick<PermitProduct, 'buyerChoosesHour' | 'maxCompanions' | 'question'>,
  { startDate, startHour, companions, answer }: PurchaseDetails,
  now: Date,
): PurchaseFault | null {
  const dateFault = startDateFault(startDate, now);
  if (dateFault) return dateFault;
  if (startHour && !product.buyerChoosesHour) {
    const message = 'startHour cannot be chosen for this product';
    return { field: 'startHour', reason: 'range', message };
  }
  if (companions && companions.length > product.maxCompanions) {
    const message = `companions may hold ${product.maxCompanions} names at most`;
    return { field: 'companions', reason: 'max', message };
  }
  if (product.question && !answer) {
    return { field: 'answer', reason: 'required', message: 'answer is required for this product' };
  }
  return null;
}
