import { type InferType, object } from 'yup';

import {
  count,
  flag,
  id,
  listOf,
  oneOf,
  plain,
  text,
  timestamp,
  translationsOf,
} from './fields.ts';
import { productTerms } from './product.ts';
import { sale, vatRate } from './sale.ts';

/** The seller, area and product as they were at purchase. Later edits never reach it. */
const licenseSnapshot = object({
  seller: object({
    name: plain,
    orgNumber: plain,
    vatRate,
    /** Why no VAT is charged, which a receipt must say. Null unless the rate is 0. */
    vatExemption: oneOf(['non_profit', 'small_turnover']).nullable(),
    isSample: flag,
  }).required(),
  area: object({
    name: plain,
    rules: text,
    translations: translationsOf({ rules: text }),
  }).required(),
  product: productTerms,
}).required();
export type LicenseSnapshot = InferType<typeof licenseSnapshot>;

/** What holder, inspector and seller all see. Pending licenses never leave the server. */
export const licenseFacts = object({
  cardNumber: plain,
  orgId: id,
  areaId: id,
  productId: id,
  holderName: plain,
  validFrom: timestamp,
  validTo: timestamp,
  status: oneOf(['paid', 'revoked']),
  /** Rises when the license is corrected or revoked. */
  revision: count,
}).required();

/** A license as its owner sees it. */
export const license = licenseFacts.shape({
  id,
  orderId: id,
  userId: id.nullable(),
  holderPhone: plain.nullable(),
  companions: listOf(plain),
  answer: plain.nullable(),
  pricePaidOre: count,
  refundedOre: count,
  paymentRef: plain.nullable(),
  qrPayload: plain,
  qrCode: plain,
  /** Shows this license to whoever has it. A seller never gets it. */
  passUrl: plain.optional(),
  /** Only for the owner. Null for a license that the board issued. */
  sale: sale.default(undefined).nullable().optional(),
  snapshot: licenseSnapshot,
  createdAt: timestamp,
});
export type License = InferType<typeof license>;
