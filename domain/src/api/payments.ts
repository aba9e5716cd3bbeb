import { type InferType, object, string } from 'yup';
import { MAX_PRICE_ORE } from '../money.ts';
import { declineReason } from '../schemas/checkout.ts';
import { count, flag, id, line, listOf, oneOf, plain } from '../schemas/fields.ts';
import { license } from '../schemas/license.ts';
import { MAX_ORDER_LINES } from './checkout.ts';
import { endpoint, idParams, nothing, orgAndIdParams } from './endpoint.ts';

const whichPayment = object({ paymentId: id }).required();

const paymentOutcome = object({
  status: oneOf(['paid', 'declined', 'pending']),
  /** The first of `licenses`, which are in the order of the lines. */
  license: license.default(undefined).optional(),
  licenses: listOf(license).optional(),
  reason: declineReason.optional(),
});
export type PaymentOutcome = InferType<typeof paymentOutcome>;

export const confirmPayment = endpoint({
  method: 'POST',
  path: '/confirm-payment',
  summary: 'Ask how a payment went, and get its licenses if it was paid',
  access: 'buyer',
  body: whichPayment,
  response: paymentOutcome,
});

export const cancelPayment = endpoint({
  method: 'POST',
  path: '/cancel-payment',
  summary: 'Give up a checkout. If it was paid after all, this gives the licenses',
  access: 'buyer',
  body: whichPayment,
  response: paymentOutcome,
});

export const paymentWebhook = endpoint({
  method: 'POST',
  path: '/payment-webhook',
  summary: 'Take a signed event from the payment provider',
  access: 'public',
  maxBodyBytes: 256 * 1024,
  response: nothing,
});

export const refundLicense = endpoint({
  method: 'POST',
  path: '/licenses/:id/refund',
  summary: 'Refund amountOre of one license, or all that is left of it, which revokes it',
  access: 'admin',
  params: idParams,
  body: object({
    amountOre: count.min(1).max(MAX_PRICE_ORE).nullable().default(null),
    /** Makes a partial refund safe to repeat. */
    requestId: id.nullable().default(null),
    /** What the caller saw as left to refund. The refund is refused if that has changed. */
    expectedLeftOre: count.nullable().default(null),
  }).required(),
  response: object({
    status: oneOf(['paid', 'revoked']),
    refundedOre: count,
    /** The provider holds the refund until the seller's balance covers it. */
    isWaiting: flag,
  }),
});

export const assignRefund = endpoint({
  method: 'POST',
  path: '/orgs/:orgId/orders/:id/assign-refund',
  summary: 'Say which licenses a partial refund from the provider’s dashboard was for',
  access: 'admin',
  params: orgAndIdParams,
  body: object({
    reference: line,
    /** Each takes what is left of its price, in this order, until the refund is used up. */
    licenseIds: listOf(id).min(1).max(MAX_ORDER_LINES),
  }).required(),
  response: nothing,
});

/** A debt goes by the id of its payment. */
const debtParams = orgAndIdParams;

export const retryDebt = endpoint({
  method: 'POST',
  path: '/orgs/:orgId/debts/:id/retry',
  summary: 'Send what is owed of a payment as a new refund',
  access: 'admin',
  params: debtParams,
  response: nothing,
});

export const recordRepayment = endpoint({
  method: 'POST',
  path: '/orgs/:orgId/debts/:id/repayment',
  summary: 'Record that what was owed of a payment has been paid back another way',
  access: 'admin',
  params: debtParams,
  body: object({ requestId: id, amountOre: count.min(1) }).required(),
  response: nothing,
});

export const listOwnDebts = endpoint({
  method: 'GET',
  path: '/me/debts',
  summary: 'List the refunds that sellers owe the caller',
  access: 'user',
  response: object({
    debts: listOf(
      object({
        paymentId: id,
        licenseId: id.nullable(),
        sellerName: plain,
        amountOre: count,
      }).required(),
    ),
  }),
});

const testCardNumber = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .required()
  .matches(/^\d{12,19}$/, { name: 'cardNumber', message: '${path} must be 12 to 19 digits' });

// The demo's stand-ins for the provider's own pages. As there, knowing the payment is enough.
export const testPayment = endpoint({
  method: 'POST',
  path: '/test-payment',
  summary: 'Hand a test card to the local provider (demo only)',
  access: 'public',
  body: whichPayment.shape({ cardNumber: testCardNumber }),
  response: object({ needsApproval: flag }),
});

export const testApproval = endpoint({
  method: 'POST',
  path: '/test-approval',
  summary: 'Answer the local provider’s 3-D Secure step or Swish request (demo only)',
  access: 'public',
  body: whichPayment.shape({ method: oneOf(['card', 'swish']), approved: flag }),
  response: nothing,
});
