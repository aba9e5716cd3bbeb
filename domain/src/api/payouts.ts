import { type InferType, object } from 'yup';
import { count, flag, id, listOf, oneOf, plain, timestamp } from '../schemas/fields.ts';
import { endpoint, orgParams } from './endpoint.ts';

const payoutProblem = object({
  reference: plain,
  paymentId: id,
  /** The first two are debts: money that the buyer is still owed. */
  kind: oneOf([
    'failed_refund',
    'waiting_refund',
    'unassigned_refund',
    'open_dispute',
    'lost_dispute',
  ]),
  amountOre: count,
  happenedAt: timestamp,
  /** Null for money that never became a license. */
  licenseId: id.nullable(),
  cardNumber: plain.nullable(),
  holderName: plain.nullable(),
  /** Only for a debt, and only while the buyer has an account. */
  buyerEmail: plain.nullable(),
  /** When a failed refund is next sent by itself, if ever. */
  retryAt: timestamp.nullable(),
}).required();
export type PayoutProblem = InferType<typeof payoutProblem>;

const payouts = object({
  provider: oneOf(['local', 'stripe']),
  status: oneOf(['not_connected', 'incomplete', 'active', 'disconnected']),
  offersSwish: flag,
  /** The provider allows Swish and payouts separately from cards. */
  takesSwish: flag,
  paysOut: flag,
  problems: listOf(payoutProblem),
});
export type Payouts = InferType<typeof payouts>;

export const getPayouts = endpoint({
  method: 'GET',
  path: '/orgs/:orgId/payouts',
  summary: 'The seller’s payout account, debts to buyers, refunds to assign and disputes',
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
