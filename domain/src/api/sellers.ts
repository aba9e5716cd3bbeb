import { type InferType, object } from 'yup';
import { base } from '../edits.ts';
import { auditAction } from '../schemas/audit.ts';
import { count, id, line, listOf, oneOf, plain, timestamp } from '../schemas/fields.ts';
import { seller, sellerApplication, sellerFacts, sellerSettings } from '../schemas/seller.ts';
import { endpoint, idParams, nothing, orgParams } from './endpoint.ts';

export const applyAsSeller = endpoint({
  method: 'POST',
  path: '/orgs',
  summary: 'Apply to sell. The caller becomes the organization’s first admin',
  access: 'user',
  body: sellerApplication,
  response: object({ orgId: id }),
});

const ofSeller = { path: '/orgs/:orgId', access: 'admin', params: orgParams } as const;

export const getSeller = endpoint({
  ...ofSeller,
  method: 'GET',
  summary: 'Read a seller’s settings, and how far it is from a first sale',
  response: seller,
});

export const saveSellerSettings = endpoint({
  ...ofSeller,
  method: 'PUT',
  summary: 'Change a seller’s name or VAT. Sold licenses keep what they were sold with',
  body: sellerSettings.shape({ base }),
  response: nothing,
});

export const dismissRestoreNotice = endpoint({
  ...ofSeller,
  method: 'DELETE',
  path: '/orgs/:orgId/restore-notice',
  summary: 'Say that the team and the revocations have been checked after a restore',
  response: nothing,
});

export const listAuditEvents = endpoint({
  ...ofSeller,
  method: 'GET',
  path: '/orgs/:orgId/audit',
  summary: 'List who changed, issued, refunded or revoked what, the latest first',
  query: object({
    /** To get the next page, send the `next` of the previous one. */ after: count.optional(),
  }),
  response: object({
    events: listOf(
      object({
        id: count,
        action: auditAction,
        actorName: plain.nullable(),
        subject: plain,
        note: plain.nullable(),
        happenedAt: timestamp,
      }).required(),
    ),
    next: count.nullable(),
  }),
});

export const listSellers = endpoint({
  method: 'GET',
  path: '/operator/sellers',
  summary: 'List every seller and application',
  access: 'operator',
  response: object({ sellers: listOf(sellerFacts.shape({ adminEmails: listOf(plain) })) }),
});

export const setSellerStatus = endpoint({
  method: 'PUT',
  path: '/operator/sellers/:id',
  summary: 'Approve or suspend a seller. Its sold licenses stay valid',
  access: 'operator',
  params: idParams,
  body: object({ status: oneOf(['active', 'suspended']) }),
  response: nothing,
});

const hostedFile = object({
  url: plain,
  /** A photo has a thumbnail, and any other file a title. */
  thumbnailUrl: plain.nullable(),
  title: plain.nullable(),
  areaName: plain,
  orgName: plain,
}).required();
export type HostedFile = InferType<typeof hostedFile>;

export const findHostedFiles = endpoint({
  method: 'GET',
  path: '/operator/files',
  summary: 'Find sellers’ photos and files by a link to one, a title, an area or a seller',
  access: 'operator',
  query: object({
    q: line.optional(),
    /** To get the next page, send the `next` of the previous one. */ skip: count.optional(),
  }),
  response: object({ files: listOf(hostedFile), next: count.nullable() }),
});

export const removeHostedFile = endpoint({
  method: 'POST',
  path: '/operator/files/remove',
  summary: 'Delete a seller’s photo or file. Its admins are mailed the reason, which is audited',
  access: 'operator',
  body: object({ url: line, reason: line }),
  response: nothing,
});
