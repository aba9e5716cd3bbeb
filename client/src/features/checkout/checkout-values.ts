import { MAX_ORDER_LINES } from '@fishing-permits/domain/api/checkout';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { purchaseFault } from '@fishing-permits/domain/purchase';
import { purchaseDetails } from '@fishing-permits/domain/schemas/checkout';
import { email, id, LIMITS, listOf, optionalLine } from '@fishing-permits/domain/schemas/fields';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import { swedishDay, swedishInstant } from '@fishing-permits/domain/swedish-time';
import type { StartChoice } from '@fishing-permits/domain/validity';
import type { InferType } from 'yup';
import type { Line, Purchase } from '@/data/unfinished-payment';
import type { SchemaForm } from '@/ui/form/use-schema-form';

/** As the route takes it, except that a companion's field may be left empty. */
const lineSchema = purchaseDetails.shape({
  productId: id,
  companions: listOf(optionalLine.max(LIMITS.name)),
});
export type LineValues = InferType<typeof lineSchema>;

/** Only a guest's form has `email`. */
export const checkoutSchema = lineSchema.shape({
  others: listOf(lineSchema).max(MAX_ORDER_LINES - 1),
  email: email.optional(),
});
export type CheckoutValues = InferType<typeof checkoutSchema>;
export type CheckoutForm = SchemaForm<CheckoutValues>;

/** Those on sale, in the reader's language. */
export type Products = [PermitProduct, ...PermitProduct[]];

export function productWith(products: Products, productId: string): PermitProduct {
  return products.find((product) => product.id === productId) ?? products[0];
}

export function linesIn<Each>(order: Each & { others?: Each[] }): Each[] {
  return [order, ...(order.others ?? [])];
}

/** What the names of a line's fields begin with. */
export function prefixOf(index: number): '' | `others.${number}.` {
  return index === 0 ? '' : `others.${index - 1}.`;
}

/** The start that still holds for this product. A form left open over midnight moves to the new day. */
export function startOf(
  product: PermitProduct,
  { startDate, startHour }: StartChoice,
  now: Date,
): Required<StartChoice> {
  const today = swedishDay(now);
  const day = startDate < today ? today : startDate;
  const isAhead = product.buyerChoosesHour && startHour && swedishInstant(day, startHour) > now;
  return { startDate: day, startHour: isAhead ? startHour : null };
}

/** A season's start date only stands for the season, and means nothing to another product. */
export function sharesStart(one: PermitProduct, other: PermitProduct): boolean {
  return one.id === other.id || (one.kind !== 'season' && other.kind !== 'season');
}

/** Leaves out what was filled in for another product, and throws what does not suit this one. */
export function purchaseOf(products: Products, values: CheckoutValues, now: Date): Purchase {
  function lineOf(typed: LineValues, index: number): Line {
    const product = productWith(products, typed.productId);
    const line = {
      productId: product.id,
      ...startOf(product, typed, now),
      holderName: typed.holderName,
      holderPhone: typed.holderPhone,
      companions: typed.companions.slice(0, product.maxCompanions).filter((name) => name !== null),
      answer: product.question ? typed.answer : null,
    };
    const fault = purchaseFault(product, line, now);
    if (!fault) return line;
    throw new Refusal('invalid_input', { ...fault, field: prefixOf(index) + fault.field });
  }

  return {
    ...lineOf(values, 0),
    others: values.others.map((typed, index) => lineOf(typed, index + 1)),
    email: values.email,
  };
}
