import { type InferType, object } from 'yup';
import { count, day, id, line, listOf, oneOf, plain, timestamp } from '../schemas/fields.ts';
import { licenseFacts } from '../schemas/license.ts';
import { endpoint, orgParams } from './endpoint.ts';

export const salesFilter = object({
  /** The first and last Swedish day of sale. */
  from: day.optional(),
  to: day.optional(),
  areaId: id.optional(),
  /** `paid` is all but `revoked`. */
  status: oneOf(['active', 'upcoming', 'expired', 'revoked', 'paid']).optional(),
  /** Part of a card number or of a holder's name. */
  q: line.optional(),
}).required();
export type SalesFilter = InferType<typeof salesFilter>;

const sale = licenseFacts.shape({
  id,
  areaName: plain,
  productName: plain,
  /** Only admins get it. */
  holderPhone: plain.nullable(),
  pricePaidOre: count,
  refundedOre: count,
  createdAt: timestamp,
});
export type Sale = InferType<typeof sale>;

export const listSales = endpoint({
  method: 'GET',
  path: '/orgs/:orgId/sales',
  summary: 'List an organization’s licenses, the latest sold first',
  access: 'member',
  params: orgParams,
  query: salesFilter.shape({
    /** To get the next page, send the `next` of the previous one. */ after: id.optional(),
  }),
  response: object({
    licenses: listOf(sale),
    /** The count and the sum cover every page. The sum has refunds taken off. */
    count,
    sumOre: count,
    next: id.nullable(),
    /** All of the organization's areas, for the filter to offer. */
    areas: listOf(object({ id, name: plain }).required()),
  }),
});
