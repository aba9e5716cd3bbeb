import { type InferType, object } from 'yup';
import { flag, id, listOf, oneOf, plain, timestamp } from './fields.ts';
import { licenseFacts } from './license.ts';
import { productTerms } from './product.ts';

export const inspectionResult = oneOf([
  'valid',
  'not_yet_valid',
  'expired',
  'not_found',
  'wrong_org',
  'revoked',
]);
export type InspectionResult = InferType<typeof inspectionResult>;

const earlierCheck = object({ checkedAt: timestamp, result: inspectionResult }).required();
export type EarlierCheck = InferType<typeof earlierCheck>;

/** Keeps the three latest checks, with the latest first and no repeats. */
export function latestChecks(checks: EarlierCheck[]): EarlierCheck[] {
  const byTime = new Map(checks.map((check) => [Date.parse(check.checkedAt), check]));
  return [...byTime]
    .sort(([a], [b]) => b - a)
    .slice(0, 3)
    .map(([, check]) => check);
}

/** What a record adds to the facts in a QR code. */
const recordDetails = object({
  id,
  areaName: plain,
  product: productTerms
    .pick(['name', 'closedPeriods', 'condition', 'question', 'translations'])
    .required(),
  companions: listOf(plain),
  answer: plain.nullable(),
  hasReported: flag,
  recentChecks: listOf(earlierCheck),
});

/** What a check needs of a license, and all that an inspector's phone keeps. */
export const licenseRecord = licenseFacts.concat(recordDetails).shape({
  /** The hashes of every code that was ever issued for the license, in both forms. */
  codeHashes: listOf(plain),
});
export type LicenseRecord = InferType<typeof licenseRecord>;

/** The details are missing when the license is known only from the proof in its QR code. */
const checkedLicense = licenseFacts.concat(recordDetails.partial());
export type CheckedLicense = InferType<typeof checkedLicense>;

export const verdict = object({
  result: inspectionResult,
  /** Why a code is `not_found`: it was tampered with, or it cannot be confirmed offline. */
  doubt: oneOf(['altered', 'unconfirmed']).optional(),
  license: checkedLicense.default(undefined).optional(),
}).required();
export type Verdict = InferType<typeof verdict>;
