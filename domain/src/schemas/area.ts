import { type InferType, object } from 'yup';
import { boundary } from './boundary.ts';
import {
  count,
  flag,
  id,
  latitude,
  listOf,
  longitude,
  name,
  oneOf,
  plain,
  point,
  text,
  timestamp,
  translationsOf,
} from './fields.ts';
import { permitProduct } from './product.ts';

export const areaSpecies = object({
  speciesId: id,
  presence: oneOf(['common', 'occasional', 'rare']),
}).required();
export type AreaSpecies = InferType<typeof areaSpecies>;

export const pointOfInterest = object({
  id,
  areaId: id,
  name,
  kind: oneOf(['parking', 'launch', 'shelter', 'other']),
  lat: latitude,
  lon: longitude,
}).required();
export type PointOfInterest = InferType<typeof pointOfInterest>;

/** Where a downloaded copy lies (`localPath`) is known only to the device that holds it. */
const areaFile = object({
  id,
  areaId: id,
  title: name,
  url: plain,
  mimeType: plain,
  sizeBytes: count,
}).required();
export type AreaFile = InferType<typeof areaFile>;

const areaPhoto = object({
  url: plain,
  thumbnailUrl: plain,
  credit: plain.nullable(),
}).required();
export type AreaPhoto = InferType<typeof areaPhoto>;

/**
 * The part of an area that search, a card and a pin need. A device syncs this for all areas before
 * anything else.
 */
export const areaSummary = object({
  id,
  name,
  municipality: name,
  county: plain,
  center: point,
  thumbnailUrl: plain.nullable(),
  /** The commonest first. */
  speciesIds: listOf(id),
  lowestPriceOre: count.nullable(),
}).required();
export type AreaSummary = InferType<typeof areaSummary>;

export const areaTranslations = translationsOf({ description: text, rules: text });
export const catchReporting = oneOf(['off', 'optional', 'required']);

export const area = areaSummary.shape({
  orgId: id,
  orgName: plain,
  /** The seller is invented, and its permits give no right to fish. */
  isSample: flag,
  /** False while the seller cannot take payments. Free permits are still given out. */
  takesPayments: flag,
  description: text,
  rules: text,
  translations: areaTranslations,
  boundary,
  photoUrls: listOf(plain),
  photos: listOf(areaPhoto),
  species: listOf(areaSpecies),
  pointsOfInterest: listOf(pointOfInterest),
  files: listOf(areaFile),
  products: listOf(permitProduct),
  catchReporting,
  /** What anglers caught in finished months (`YYYY-MM`), rounded. */
  catchTotals: listOf(object({ month: plain, speciesId: id, count }).required()),
  updatedAt: timestamp,
});
export type Area = InferType<typeof area>;
