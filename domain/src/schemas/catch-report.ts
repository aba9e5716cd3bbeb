import { type InferType, number, object } from 'yup';
import { day, flag, id, integer, listOf, oneOf } from './fields.ts';

export const MAX_CATCHES = 100;
export const FISHING_METHODS = [
  'spinning',
  'jigging',
  'fly',
  'float',
  'ice',
  'trolling',
  'other',
] as const;

/** Length and weight are those of the largest fish. */
export const reportedCatch = object({
  speciesId: id,
  count: integer.min(1).max(1000),
  lengthCm: number().positive().max(500).nullable().default(null),
  weightGrams: integer.positive().max(500_000).nullable().default(null),
  released: flag.default(false),
}).required();
export type ReportedCatch = InferType<typeof reportedCatch>;

/** "No catch" is a report with no catches. */
export const catchReportInput = object({
  licenseId: id,
  date: day,
  method: oneOf(FISHING_METHODS).nullable().default(null),
  hoursFished: number().positive().max(24).nullable().default(null),
  catches: listOf(reportedCatch).max(MAX_CATCHES),
}).required();

export const catchReport = catchReportInput.shape({ id, areaId: id });
export type CatchReport = InferType<typeof catchReport>;
