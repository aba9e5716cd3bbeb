/** The only way that an order and its licenses come to be, whatever the channel. */
import { randomUUID } from 'node:crypto';
import type { LicenseSigner } from '@fishing-permits/domain/qr-code';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { insertLicenses, type LicenseRow, type NewLicense } from '../licenses/write-license.ts';
import type { Buyer } from './buyer.ts';

export type NewLine = Omit<
  NewLicense,
  'orderId' | 'line' | 'orgId' | 'userId' | 'paymentRef' | 'status' | 'createdAt'
>;

type NewPayment = Pick<
  Selectable<Tables['payments']>,
  'id' | 'amountOre' | 'vatRate' | 'account' | 'providerRef'
> & { holdsShares?: boolean };

export interface NewOrder extends Pick<
  Insertable<Tables['orders']>,
  'id' | 'orgId' | 'channel' | 'requestId' | 'requestDigest' | 'createdAt'
> {
  buyer: Buyer | null;
  lines: NewLine[];
  /** With one, the licenses are pending until it is settled. With none, they are in force at once. */
  payment?: NewPayment;
}

/** Stores an order's licenses, in one statement. They come back in the order of the lines. */
export function addLines(
  trx: Trx,
  signer: LicenseSigner,
  order: Omit<NewLicense, keyof NewLine | 'line' | 'status'>,
  lines: NewLine[],
): Promise<LicenseRow[]> {
  const status = order.paymentRef ? 'pending' : 'paid';
  const licenses = lines.map((facts, line): NewLicense => ({ ...facts, ...order, line, status }));
  return insertLicenses(trx, signer, licenses);
}

/** Gives the licenses, or none if the buyer has made an order with this `requestId` before. */
export async function makeOrder(
  trx: Trx,
  signer: LicenseSigner,
  { id: orderId = randomUUID(), buyer, lines, payment, ...order }: NewOrder,
): Promise<LicenseRow[]> {
  const { orgId, createdAt } = order;
  const userId = buyer?.userId ?? null;
  const insertOrder = trx
    .insertInto('orders')
    .values({
      ...order,
      id: orderId,
      userId,
      email: userId ? null : buyer?.email,
      language: buyer?.language,
      buyerName: buyer?.name,
      isConfirmed: buyer?.isConfirmed,
      networkDigest: buyer?.networkDigest,
    })
    .onConflict((row) => row.doNothing())
    .returning('id');
  // A payment goes in with its order, which saves a purchase a round trip.
  const made = await (payment
    ? sql`with made as (${insertOrder})
        insert into payments (id, order_id, org_id, amount_ore, vat_rate, account, provider_ref, holds_shares, status, created_at)
        select ${payment.id}, id, ${orgId}, ${payment.amountOre}, ${payment.vatRate}, ${payment.account},
          ${payment.providerRef}, ${payment.holdsShares ?? false}, 'open', ${createdAt}
        from made returning id`
        .execute(trx)
        .then(({ rows }) => rows)
    : insertOrder.execute());
  if (made.length === 0) return [];
  return addLines(
    trx,
    signer,
    { orderId, orgId, createdAt, userId, paymentRef: payment?.id },
    lines,
  );
}
