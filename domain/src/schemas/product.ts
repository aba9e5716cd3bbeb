import { type InferType, object, string } from 'yup';
import { isDay } from '../swedish-time.ts';
import {
  count,
  flag,
  id,
  integer,
  listOf,
  name,
  oneOf,
  optionalLine,
  plain,
  translationsOf,
} from './fields.ts';

const dayOfYear = string()
  .required()
  .test({
    name: 'dayOfYear',
    message: '${path} must be a day of the year as MM-DD',
    skipAbsent: true,
    test: (value) => isDay(`2028-${value}`),
  });

/**
 * The same days every year, with both ends included. If `from` is later than `to`, it runs across
 * New Year.
 */
const yearlyRange = object({ from: dayOfYear, to: dayOfYear }).required();
export type YearlyRange = InferType<typeof yearlyRange>;

export const productDates = {
  durationHours: integer.min(24).max(8760).nullable().default(null),
  durationDays: integer.min(1).max(366).nullable().default(null),
  season: yearlyRange.nullable().default(null),
  closedPeriods: listOf(yearlyRange).max(12),
};

/**
 * What a product promises its buyer. A license keeps a copy. Of the lengths, only the one for its
 * kind is set.
 */
export const productTerms = object({
  name,
  kind: oneOf(['hours', 'days', 'season']),
  ...productDates,
  /** Who may use it, such as "Under 16". */
  condition: optionalLine,
  /** Asked of the buyer. Inspectors see the answer. */
  question: optionalLine,
  translations: translationsOf({ name, condition: optionalLine, question: optionalLine }),
}).required();
export type ProductTerms = InferType<typeof productTerms>;

export const permitProduct = productTerms.shape({
  id,
  areaId: id,
  priceOre: count,
  currency: oneOf(['SEK']),
  active: flag,
  buyerChoosesHour: flag,
  dailyQuota: integer.min(1).max(100_000).nullable().default(null),
  maxCompanions: count.max(10),
  /** Changes whenever the product's terms, the area's rules or the seller's details do. */
  snapshotId: plain,
});
export type PermitProduct = InferType<typeof permitProduct>;
