import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables.ts';

export type PaymentRow = Selectable<Tables['payments']>;

const CHECKOUT_MS = 30 * 60_000;

export function hasLapsed({ createdAt }: PaymentRow, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) >= CHECKOUT_MS;
}
