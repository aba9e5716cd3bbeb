import { type InferType, object, string } from 'yup';
import { base } from '../edits.ts';
import { count, day, integer, listOf, plain } from '../schemas/fields.ts';
import { catchFilter } from './catch-reports.ts';
import { endpoint, nothing, orgAndIdParams, orgParams } from './endpoint.ts';
import { salesFilter } from './sales.ts';

const CSV = 'text/csv; charset=utf-8';
const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ofSeller = { method: 'GET', access: 'admin', params: orgParams } as const;

const account = string()
  .matches(/^\d{4}$/, { name: 'account', message: '${path} must be four digits' })
  .required();

/** The defaults are those of the BAS chart of accounts. */
export const bookAccounts = object({
  receivable: account.default('1686'),
  bank: account.default('1930'),
  sales25: account.default('3001'),
  sales6: account.default('3003'),
  sales0: account.default('3004'),
  vat25: account.default('2611'),
  vat6: account.default('2631'),
  providerFees: account.default('6570'),
  platformFees: account.default('6050'),
}).required();
export type BookAccounts = InferType<typeof bookAccounts>;

/** Swedish days, both included. */
const period = object({
  from: day,
  to: day.test({
    name: 'range',
    message: '${path} must not be before from',
    test: (to, { parent }) => !(to < parent.from),
  }),
}).required();
export type BookPeriod = InferType<typeof period>;

const compared = listOf(object({ label: plain, ore: integer, lastYearOre: integer }).required());
const counted = listOf(object({ label: plain, count }).required());
const dashboard = object({
  /**
   * Sales with refunds and disputes taken off. A year that has not ended is compared with the same
   * part of last year.
   */
  weeks: compared,
  products: compared,
  areas: compared,
  checksByDay: counted,
  /** A deleted account has an empty label. */
  checksByInspector: counted,
}).required();
export type Dashboard = InferType<typeof dashboard>;

export const getDashboard = endpoint({
  ...ofSeller,
  path: '/orgs/:orgId/dashboard',
  summary: 'Sum up a year’s sales and inspections',
  query: catchFilter.pick(['year']),
  response: dashboard,
});

export const getBooks = endpoint({
  ...ofSeller,
  path: '/orgs/:orgId/books',
  summary: 'Sum up a period’s money rows, signed as the seller sees them',
  query: period,
  response: object({
    saleOre: integer,
    refundOre: integer,
    disputeOre: integer,
    feeOre: integer,
    vatOre: integer,
    accounts: bookAccounts,
  }),
});

export const saveBookAccounts = endpoint({
  ...ofSeller,
  method: 'PUT',
  path: '/orgs/:orgId/books/accounts',
  summary: 'Choose the accounts that SIE files use',
  body: bookAccounts.shape({ base }),
  response: nothing,
});

export const exportSie = endpoint({
  ...ofSeller,
  path: '/orgs/:orgId/books/sie',
  summary: 'Export a period as an SIE 4 import file',
  query: period,
  response: 'application/octet-stream',
});

const sales = {
  ...ofSeller,
  summary: 'Export the filtered sales list',
  query: salesFilter,
} as const;
export const exportSalesCsv = endpoint({ ...sales, path: '/orgs/:orgId/sales/csv', response: CSV });
export const exportSalesXlsx = endpoint({
  ...sales,
  path: '/orgs/:orgId/sales/xlsx',
  response: XLSX,
});

const catches = {
  ...ofSeller,
  summary: 'Export a year’s catch reports, with no angler named',
  query: catchFilter,
} as const;
export const exportCatchesCsv = endpoint({
  ...catches,
  path: '/orgs/:orgId/catches/csv',
  response: CSV,
});
export const exportCatchesXlsx = endpoint({
  ...catches,
  path: '/orgs/:orgId/catches/xlsx',
  response: XLSX,
});

export const printPoster = endpoint({
  ...ofSeller,
  path: '/orgs/:orgId/areas/:id/poster',
  params: orgAndIdParams,
  summary: 'Print a poster whose QR code leads to the area’s page',
  response: 'application/pdf',
});
