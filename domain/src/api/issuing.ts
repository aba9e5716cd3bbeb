import { type InferType, object } from 'yup';
import { base } from '../edits.ts';
import {
  count,
  day,
  email,
  emptyAsNull,
  flag,
  id,
  line,
  listOf,
  name,
  oneOf,
  phone,
  plain,
  timestamp,
} from '../schemas/fields.ts';
import { license } from '../schemas/license.ts';
import { UPLOAD_LIMITS } from '../upload-limits.ts';
import { endpoint, orgAndIdParams, orgParams } from './endpoint.ts';

/** Without an address the permit is printed instead. */
const optionalEmail = email.transform(emptyAsNull).nullable().default(null);

export const holder = object({
  holderName: name,
  email: optionalEmail,
  holderPhone: phone,
}).required();
export type Holder = InferType<typeof holder>;

/**
 * What is wrong with a row: one of its fields, that it repeats an earlier row, or that it has cells
 * with no heading.
 */
export const rowFault = oneOf(['holderName', 'email', 'holderPhone', 'duplicate', 'columns']);

const memberList = object({
  holders: listOf(holder),
  /** `row` is the number that a spreadsheet shows. */
  badRows: listOf(object({ row: count, field: rowFault, value: plain }).required()),
}).required();
export type MemberList = InferType<typeof memberList>;

const ofSeller = { access: 'admin', params: orgParams } as const;
const LICENSE = '/orgs/:orgId/licenses/:id';
const soldLicense = license.omit(['passUrl']).shape({
  isIssuedByBoard: flag,
  issuedTo: plain.nullable(),
  /** All that was bought with the same payment. `leftOre` is what can still be refunded of each. */
  orderLines: listOf(
    license
      .pick(['id', 'cardNumber', 'holderName', 'status', 'pricePaidOre', 'snapshot'])
      .shape({ leftOre: count }),
  ),
  unassignedRefunds: listOf(
    object({ reference: plain, amountOre: count, happenedAt: timestamp }).required(),
  ),
});
export type SoldLicense = InferType<typeof soldLicense>;
const ofLicense = { access: 'admin', params: orgAndIdParams, response: soldLicense } as const;

export const readMemberList = endpoint({
  ...ofSeller,
  method: 'POST',
  path: '/orgs/:orgId/member-lists',
  summary: 'Read the members in a CSV or xlsx file. Stores nothing',
  upload: true,
  response: memberList,
});

export const issueLicenses = endpoint({
  ...ofSeller,
  method: 'POST',
  path: '/orgs/:orgId/batches',
  summary:
    'Issue unpaid licenses, to all or none. Whoever has one for that time already is skipped',
  body: object({
    productId: id,
    startDate: day,
    holders: listOf(holder).min(1).max(UPLOAD_LIMITS.membersPerList),
  }),
  maxBodyBytes: 400_000,
  response: object({
    batchId: id,
    licenseIds: listOf(id),
    mailed: count,
    toPrint: count,
    skipped: count,
  }),
});

export const printBatch = endpoint({
  ...ofLicense,
  method: 'GET',
  path: '/orgs/:orgId/batches/:id/pdf',
  summary: 'Print a batch’s licenses that were not mailed',
  response: 'application/pdf',
});

export const getSoldLicense = endpoint({
  ...ofLicense,
  method: 'GET',
  path: LICENSE,
  summary: 'Read a license as its seller',
});

export const correctLicense = endpoint({
  ...ofLicense,
  method: 'PATCH',
  path: LICENSE,
  summary: 'Correct the holder’s name, or a start that is still to come',
  body: object({ holderName: name.optional(), startDate: day.optional(), base }),
});

export const revokeSoldLicense = endpoint({
  ...ofLicense,
  method: 'POST',
  path: `${LICENSE}/revoke`,
  summary: 'Revoke a license. No money moves',
  body: object({ reason: line }),
});

export const reissueLicense = endpoint({
  ...ofLicense,
  method: 'POST',
  path: `${LICENSE}/reissue`,
  summary: 'Revoke a license that the board issued, and give its holder one with a new number',
  body: object({ email: optionalEmail }),
});

export const claimLicense = endpoint({
  method: 'POST',
  path: '/claim-license',
  summary: 'Add an issued license to the caller’s account, by the token in its mail',
  access: 'user',
  body: object({ token: line }),
  response: object({ licenseId: id }),
});
