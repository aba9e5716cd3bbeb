import { array, type InferType, object, string } from 'yup';
import { purchaseDetails } from '../schemas/checkout.ts';
import { code } from '../schemas/credentials.ts';
import { count, day, email, flag, id, listOf, oneOf, plain } from '../schemas/fields.ts';
import { endpoint, idParams } from './endpoint.ts';

/** What the app's payment sheet needs. */
const paymentSheet = object({
  provider: oneOf(['local', 'stripe']),
  offersSwish: flag,
  /** The operator's wording of what a Swish payer must be told. Null gives the app's own. */
  swishNotice: plain.nullable(),
  publishableKey: plain,
  account: plain,
  clientSecret: plain,
});
export type PaymentSheetSetup = InferType<typeof paymentSheet>;

export const MAX_ORDER_LINES = 30;

const whichProduct = {
  productId: id,
  expectedPriceOre: count.nullable().default(null),
  expectedSnapshotId: string().max(100).nullable().default(null),
};
const purchaseLine = purchaseDetails.shape(whichProduct);
export type PurchaseLine = InferType<typeof purchaseLine>;

export const createCheckout = endpoint({
  method: 'POST',
  path: '/create-checkout',
  summary:
    'Start a purchase, with a session or an email. The same requestId gives the same checkout again',
  access: 'userOrEmail',
  body: purchaseDetails.shape({
    requestId: id,
    ...whichProduct,
    /** In place of a session. */
    email: email.optional(),
    /** From `requestGuestCode`, after the refusal `email_unconfirmed`. */
    code: code.optional(),
    /** More permits from the same seller, for the same payment. All are sold, or none. */
    others: array(purchaseLine)
      .max(MAX_ORDER_LINES - 1)
      .optional(),
  }),
  maxBodyBytes: 200_000,
  response: object({
    orderId: id,
    /** The first line's. */
    licenseId: id,
    paymentId: id,
    amountOre: count,
    /** For a guest: a bearer token for this order's payment and licenses alone. */
    orderToken: plain.optional(),
    /** Null when there is nothing to pay, or nothing more: go on to `confirm-payment`. */
    sheet: paymentSheet.nullable(),
  }),
});

export const getAvailability = endpoint({
  method: 'GET',
  path: '/products/:id/availability',
  summary: 'Permits left on the days when some are taken. A token’s own unpaid ones count as left',
  access: 'public',
  readsToken: true,
  params: idParams,
  response: object({
    dailyQuota: count.nullable(),
    /** `held` counts the shares in others' unpaid checkouts, which come back unless they are paid. */
    days: listOf(object({ day, placesLeft: count, held: count }).required()),
  }),
});
