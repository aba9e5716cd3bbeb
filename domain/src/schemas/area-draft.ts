/** An area as its seller edits it. */
import { type AnySchema, type InferType, object } from 'yup';
import { MAX_PRICE_ORE, MIN_PRICE_ORE } from '../money.ts';
import { daysThrough } from '../swedish-time.ts';
import { isClosed } from '../validity.ts';
import { area, areaTranslations, catchReporting } from './area.ts';
import { boundary } from './boundary.ts';
import { count, flag, listOf, name, oneOf, plain, point, text } from './fields.ts';
import { permitProduct, type PermitProduct, productDates, type YearlyRange } from './product.ts';

/** An area may sell nothing, since rod fishing is free in the largest lakes. */
export const NEEDED_TO_PUBLISH = ['boundary', 'description', 'rules'] as const;

export const areaDraft = area.shape({
  center: point.nullable(),
  boundary: boundary.nullable(),
  retiredProducts: listOf(permitProduct),
  published: flag,
  /** Anglers see it: it is published, and its seller is approved. */
  listed: flag,
  missing: listOf(oneOf(NEEDED_TO_PUBLISH)),
});
export type AreaDraft = InferType<typeof areaDraft>;

export const areaNames = object({ name, municipality: name, county: name }).required();

export const areaTexts = areaNames.shape({
  description: text,
  rules: text,
  translations: areaTranslations,
  catchReporting,
});

const namedShape = object({ name: plain, geometry: boundary }).required();
export type NamedShape = InferType<typeof namedShape>;

export const mapFile = object({
  shapes: listOf(namedShape),
  /** How many of the file's figures could not be used, for each reason. */
  skipped: object({ outsideSweden: count, openLines: count }).required(),
});
export type MapFile = InferType<typeof mapFile>;

/** Only the length that belongs to the product's kind is kept. */
function lengthOf<Length extends AnySchema>(kind: PermitProduct['kind'], length: Length): Length {
  return length.when('kind', ([given]) =>
    given === kind ? length.required() : length.transform(() => null),
  );
}

function hasOpenDay(season: YearlyRange | null, closedPeriods: YearlyRange[]): boolean {
  return daysThrough('2027-01-01', '2027-12-31').some(
    (day) => (!season || isClosed([season], day)) && !isClosed(closedPeriods, day),
  );
}

const { durationHours, durationDays, season, closedPeriods } = productDates;

export const productInput = permitProduct.omit(['id', 'areaId', 'currency', 'snapshotId']).shape({
  durationHours: lengthOf('hours', durationHours),
  durationDays: lengthOf('days', durationDays),
  season: lengthOf('season', season),
  closedPeriods: closedPeriods.default([]).test({
    name: 'alwaysClosed',
    message: '${path} must leave at least one day open',
    test: (periods, { parent }) => !periods.every(Boolean) || hasOpenDay(parent.season, periods),
  }),
  priceOre: count.max(MAX_PRICE_ORE).test({
    name: 'price',
    message: `\${path} must be 0 or at least ${MIN_PRICE_ORE}`,
    test: (priceOre) => !(priceOre > 0 && priceOre < MIN_PRICE_ORE),
  }),
  active: flag.default(true),
  buyerChoosesHour: flag
    .default(false)
    .when('kind', ([kind], schema) => (kind === 'hours' ? schema : schema.transform(() => false))),
  maxCompanions: count.max(10).default(0),
});
export type ProductInput = InferType<typeof productInput>;
