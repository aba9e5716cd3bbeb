import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables.ts';

/** Named, since a query with `*` cannot be prepared. */
export const PAYMENT_COLUMNS = [
  'id',
  'licenseId',
  'orgId',
  'userId',
  'timing',
  'amountOre',
  'vatRate',
  'account',
  'providerRef',
  'status',
  'createdAt',
] as const;

export type PaymentRow = Pick<Selectable<Tables['payments']>, (typeof PAYMENT_COLUMNS)[number]>;

const CHECKOUT_MS = 30 * 60_000;

export function hasLapsed({ createdAt }: PaymentRow, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) >= CHECKOUT_MS;
}
