import Organisationsnummer from 'organisationsnummer';
import { type InferType, object, string } from 'yup';
import { count, flag, id, name, oneOf, plain, timestamp } from './fields.ts';
import type { LicenseSnapshot } from './license.ts';

/**
 * Accepts any spacing, and a VAT number. A sole trader's personal number counts as an organization
 * number.
 */
function tidyOrgNumber(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  const digits = value.replace(/[\s.\-\u2010-\u2015]/g, '').replace(/^SE(\d{10})01$/i, '$1');
  return Organisationsnummer.valid(digits)
    ? Organisationsnummer.parse(digits)
        .format(false)
        .replace(/^\d{6}/, '$&-')
    : value.trim();
}

const orgNumber = string()
  .transform(tidyOrgNumber)
  .required()
  .test({
    name: 'orgNumber',
    message: '${path} must be a Swedish organization number',
    skipAbsent: true,
    test: (value) => /^\d{6}-\d{4}$/.test(value) && Organisationsnummer.valid(value),
  });

export const sellerApplication = object({ name, orgNumber }).required();

const sellerStatus = oneOf(['applied', 'active', 'suspended']);

/** A rate, or the reason why the seller charges none. */
export const VAT_CHOICES = {
  standard: { vatRate: 25, vatExemption: null },
  reduced: { vatRate: 6, vatExemption: null },
  small_turnover: { vatRate: 0, vatExemption: 'small_turnover' },
  non_profit: { vatRate: 0, vatExemption: 'non_profit' },
} as const satisfies Record<string, Partial<LicenseSnapshot['seller']>>;

export function vatChoiceOf({
  vatRate,
  vatExemption,
}: Pick<LicenseSnapshot['seller'], 'vatRate' | 'vatExemption'>): keyof typeof VAT_CHOICES {
  return vatExemption ?? (vatRate === VAT_CHOICES.reduced.vatRate ? 'reduced' : 'standard');
}

export const sellerSettings = object({
  name,
  vat: oneOf(['standard', 'reduced', 'small_turnover', 'non_profit']),
}).required();

export const sellerFacts = object({
  id,
  name: plain,
  orgNumber: plain,
  status: sellerStatus,
  createdAt: timestamp,
}).required();

export const seller = sellerFacts.concat(sellerSettings).shape({
  /** The steps to a first sale. */
  takesPayments: flag,
  firstAreaId: id.nullable(),
  hasProduct: flag,
  hasPublished: flag,
  /** Failed refunds and disputes. */
  problemCount: count,
  /**
   * Both are set by a restore. The first lasts until lost sales are rebuilt, and the second until
   * an admin has checked the rest.
   */
  salesWait: flag,
  mustCheckRestore: flag,
});
export type Seller = InferType<typeof seller>;
