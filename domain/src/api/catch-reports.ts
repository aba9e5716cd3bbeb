import { type InferType, number, object } from 'yup';
import { catchReport, catchReportInput } from '../schemas/catch-report.ts';
import { count, flag, id, integer, listOf, plain } from '../schemas/fields.ts';
import { endpoint, idParams, nothing, orgParams } from './endpoint.ts';

export const putCatchReport = endpoint({
  method: 'PUT',
  path: '/catch-reports/:id',
  summary: 'File or correct a catch report, under an id that the device picks',
  access: 'buyer',
  params: idParams,
  body: catchReportInput,
  response: catchReport,
});

export const deleteCatchReport = endpoint({
  method: 'DELETE',
  path: '/catch-reports/:id',
  summary: 'Delete one of the caller’s catch reports',
  access: 'buyer',
  params: idParams,
  response: nothing,
});

export const listCatchReports = endpoint({
  method: 'GET',
  path: '/catch-reports',
  summary: 'List the caller’s own catch reports, the latest day first',
  access: 'buyer',
  response: object({ reports: listOf(catchReport) }),
});

export const LENGTH_CLASS_CM = 5;

export const catchFilter = object({
  year: integer.min(2000).max(2999),
  areaId: id.optional(),
}).required();
export type CatchFilter = InferType<typeof catchFilter>;

const catchStatistics = object({
  /** The seller is invented, and so are the reports that it came with. */
  isSample: flag,
  areas: listOf(object({ id, name: plain }).required()),
  reports: count,
  hoursFished: number().required(),
  /** Permits that ended in the year, and how many of them have a report. */
  permitsEnded: count,
  permitsReported: count,
  months: listOf(
    object({
      month: plain,
      speciesId: id,
      count,
      released: count,
      /** From reports that give their hours, so that it can be divided by `hoursFished`. */
      countWithHours: count,
    }).required(),
  ),
  lengths: listOf(object({ speciesId: id, fromCm: count, count }).required()),
}).required();
export type CatchStatistics = InferType<typeof catchStatistics>;

export const getCatchStatistics = endpoint({
  method: 'GET',
  path: '/orgs/:orgId/catches',
  summary: 'Sum up a year’s catch reports, with no angler named',
  access: 'admin',
  params: orgParams,
  query: catchFilter,
  response: catchStatistics,
});
