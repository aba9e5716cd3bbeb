/** The people in the form, with what each would get, and those whom the buyer has bought for before. */
import { foldText } from '@fishing-permits/domain/fold-text';
import { overlaps, type Quote, quotePermit } from '@fishing-permits/domain/purchase';
import type { License } from '@fishing-permits/domain/schemas/license';
import type { PermitProduct } from '@fishing-permits/domain/schemas/product';
import type { StartChoice } from '@fishing-permits/domain/validity';
import {
  type CheckoutValues,
  type LineValues,
  linesIn,
  type Products,
  productWith,
  startOf,
} from './checkout-values';

const MOST_SUGGESTED = 8;

export interface Person {
  index: number;
  line: LineValues;
  /** The name as it is compared. */
  key: string;
  product: PermitProduct;
  start: Required<StartChoice>;
  /** Null when the water is closed throughout. */
  quote: Quote | null;
}

export function peopleIn(values: CheckoutValues, products: Products, now: Date): Person[] {
  return linesIn<LineValues>(values).map((line, index) => {
    const product = productWith(products, line.productId);
    const start = startOf(product, line, now);
    const quote = quotePermit(product, start, now);
    return { index, line, key: foldText(line.holderName), product, start, quote };
  });
}

/** A license that already lets this person fish in the area for some of the time. */
export function coverOf({ key, product, quote }: Person, licenses: License[]): License | undefined {
  return licenses.find(
    (license) =>
      license.status === 'paid' &&
      license.areaId === product.areaId &&
      quote &&
      overlaps(license, quote.period) &&
      [license.holderName, ...license.companions].some((name) => foldText(name) === key),
  );
}

/** Whether someone higher up in the form is this person, for some of the same time. */
export function isRepeated({ index, key, quote }: Person, people: Person[]): boolean {
  if (!key || !quote) return false;
  return people
    .slice(0, index)
    .some(
      (other) => other.key === key && other.quote && overlaps(other.quote.period, quote.period),
    );
}

/** The latest license of each holder who is not in the form, and whose name fits what is typed. */
export function knownPeople(licenses: License[], people: Person[], typed: string): License[] {
  const seen = new Set(people.map(({ key }) => key));
  return [...licenses]
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .filter(({ holderName }) => {
      const key = foldText(holderName);
      return key.includes(typed) && !seen.has(key) && seen.add(key);
    })
    .slice(0, MOST_SUGGESTED);
}
