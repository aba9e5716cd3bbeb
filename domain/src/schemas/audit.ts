import type { InferType } from 'yup';
import { oneOf } from './fields.ts';

export const auditAction = oneOf([
  'seller_applied',
  'seller_approved',
  'seller_suspended',
  'settings_changed',
  'payouts_changed',
  'member_invited',
  'member_joined',
  'made_admin',
  'made_inspector',
  'member_removed',
  'area_created',
  'area_changed',
  'area_published',
  'area_unpublished',
  'area_deleted',
  'file_taken_down',
  'product_created',
  'product_changed',
  'license_issued',
  'license_reissued',
  'license_corrected',
  'license_refunded',
  'debt_repaid',
  'license_revoked',
  'members_imported',
]);
export type AuditAction = InferType<typeof auditAction>;
