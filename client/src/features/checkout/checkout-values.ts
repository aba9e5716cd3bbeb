import { purchaseDetails } from '@fishing-permits/domain/schemas/checkout';
import { id, LIMITS, listOf, optionalLine } from '@fishing-permits/domain/schemas/fields';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import type { StartChoice } from '@fishing-permits/domain/validity';
import type { InferType } from 'yup';
import type { UnfinishedPayment } from '@/data/unfinished-payment';
import type { SchemaForm } from '@/ui/form/use-schema-form';

/** As the route takes it, except that a companion's field may be left empty. */
export const checkoutSchema = purchaseDetails.shape({
  productId: id,
  companions: listOf(optionalLine.max(LIMITS.name)),
});
export type CheckoutValues = InferType<typeof checkoutSchema>;
export type CheckoutForm = SchemaForm<CheckoutValues>;

/** The start that still holds for this product. A form left open over midnight moves to the new day. */
export function startOf(
  product: PermitProduct,
  { startDate, startHour }: StartChoice,
  now: Date,
): { startDate: string; startHour: number | null } {
  const today = swedishDay(now);
  const day = startDate < today ? today : startDate;
  const isAhead = product.buyerChoosesHour && startHour && swedishInstant(day, startHour) > now;
  return { startDate: day, startHour: isAhead ? startHour : null };
}

/** Leaves out what was filled in for another product. */
export function purchaseOf(
  product: PermitProduct,
  values: CheckoutValues,
  now: Date,
): UnfinishedPayment['purchase'] {
  return {
    ...values,
    ...startOf(product, values, now),
    productId: product.id,
    companions: values.companions.slice(0, product.maxCompanions).filter((name) => name !== null),
    answer: product.question ? values.answer : null,
  };
}
