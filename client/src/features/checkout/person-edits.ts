/** What a choice for one person does to the rest of the form. */
import type { License } from '@fishing-permits/domain/schemas/license';
import { swedishDay } from '@fishing-permits/domain/swedish-time';
import type { StartChoice } from '@fishing-permits/domain/validity';
import { router } from 'expo-router';
import {
  type CheckoutForm,
  prefixOf,
  type Products,
  productWith,
  sharesStart,
} from './checkout-values';
import type { Person } from './people';

export interface PersonProps {
  form: CheckoutForm;
  person: Person;
  people: Person[];
  products: Products;
  /** Those on this device. */
  licenses: License[];
  now: Date;
}

type NeededField = `${ReturnType<typeof prefixOf>}${'holderName' | 'answer'}` | 'email';

export function choosePermit(
  { form, person, people, products, now }: PersonProps,
  id: string,
): void {
  const chosen = productWith(products, id);
  const model = [person, ...people].find(({ product }) => sharesStart(product, chosen));
  form.setValue(`${prefixOf(person.index)}startDate`, model?.start.startDate ?? swedishDay(now));
  form.setValue(`${prefixOf(person.index)}productId`, id);
  form.clearErrors();
  // The address names the permit that a reload opens.
  if (person.index === 0) router.setParams({ productId: id });
}

export function startsWith(one: Person, other: Person): boolean {
  return sharesStart(one.product, other.product) && one.start.startDate === other.start.startDate;
}

/** Those who start with the first person go on doing so. */
export function chooseStart(
  { form, person, people }: PersonProps,
  change: Partial<StartChoice>,
): void {
  const party = person.index === 0 ? people.filter((each) => startsWith(each, person)) : [person];
  for (const { index, start } of party) {
    const { startDate, startHour } = { ...start, ...change };
    form.setValue(`${prefixOf(index)}startDate`, startDate, { shouldValidate: true });
    if (start.startHour === person.start.startHour)
      form.setValue(`${prefixOf(index)}startHour`, startHour);
  }
}

/** The return key skips what is optional. After the last field that must be filled in, it buys. */
export function returnKey(
  { form, people }: PersonProps,
  from: string,
): { next?: NeededField; submits?: true } {
  const names: NeededField[] = people.flatMap(({ index, product }) => [
    `${prefixOf(index)}holderName` as const,
    ...(product.question ? [`${prefixOf(index)}answer` as const] : []),
  ]);
  if (form.getValues('email') !== undefined) names.push('email');
  const next = names[names.findIndex((name) => name === from) + 1];
  return next ? { next } : { submits: true };
}
