import { type InferType, object } from 'yup';
import { count, flag, id, listOf, oneOf, plain, timestamp } from '../schemas/fields.ts';
import { endpoint, orgParams } from './endpoint.ts';

const payoutProblem = object({
  reference: plain,
  kind: oneOf(['failed_refund', 'open_dispute', 'lost_dispute']),
  amountOre: count,
  happenedAt: timestamp,
  /** Null for money that never became a license. */
  licenseId: id.nullable(),
  cardNumber: plain.nullable(),
  holderName: plain.nullable(),
}).required();
export type PayoutProblem = InferType<typeof payoutProblem>;

const payouts = object({
  provider: oneOf(['local', 'stripe']),
  status: oneOf(['not_connected', 'incomplete', 'active']),
  offersSwish: flag,
  problems: listOf(payoutProblem),
});
export type Payouts = InferType<typeof payouts>;

export const getPayouts = endpoint({
  method: 'GET',
  path: '/orgs/:orgId/payouts',
  summary: 'The seller’s payout account, failed refunds and disputes',
  access: 'admin',
  params: orgParams,
  response: payouts,
});

export const setSwish = endpoint({
  method: 'PATCH',
  path: '/orgs/:orgId/payouts',
  summary: 'Switch Swish on or off',
  access: 'admin',
  params: orgParams,
  body: object({ offersSwish: flag }).required(),
  response: payouts,
});

export const startOnboarding = endpoint({
  method: 'POST',
  path: '/orgs/:orgId/payouts/onboarding',
  summary: 'Open a payout account, and get the provider’s page for completing it',
  access: 'admin',
  params: orgParams,
  /** Null when the provider has nothing to ask. */
  response: object({ url: plain.nullable() }),
});
