/**
 * The order travels with the payment, so that the provider holds enough to rebuild a sale that our
 * database has lost. It is encrypted, because it names people, and it leaves the phone number out.
 */
import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';
import type { Keys } from '../../keys.ts';
import type { LicenseRow } from '../licenses/write-license.ts';
import type { PaymentRow } from './payment-row.ts';

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];

export interface Order {
  payment: Pick<
    PaymentRow,
    'id' | 'licenseId' | 'orgId' | 'userId' | 'amountOre' | 'vatRate' | 'timing' | 'createdAt'
  >;
  license: Pick<
    LicenseRow,
    'cardNumber' | 'areaId' | 'productId' | 'snapshotId' | 'holderName' | 'companions' | 'answer'
  >;
  names: { area: string; product: string };
  /** Absent from the orders of release 0.1.0. */
  buyerEmail?: string;
}

/** The same order always gives the same text, as a repeated request to the provider must. */
export function sealOrder(
  { order: [key] }: Keys,
  payment: PaymentRow,
  license: LicenseRow,
  { names, buyerEmail }: Required<Pick<Order, 'names' | 'buyerEmail'>>,
): string {
  const { id, licenseId, orgId, userId, amountOre, vatRate, timing, createdAt } = payment;
  const { cardNumber, areaId, productId, snapshotId, holderName, companions, answer } = license;
  const text = JSON.stringify({
    payment: { id, licenseId, orgId, userId, amountOre, vatRate, timing, createdAt },
    license: { cardNumber, areaId, productId, snapshotId, holderName, companions, answer },
    names,
    buyerEmail,
  } satisfies Order);

  const iv = createHmac('sha256', key).update(text).digest().subarray(0, IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  const parts = [iv, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

function openWith(key: Uint8Array, bytes: Buffer): Order | null {
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(Buffer.concat(parts).toString());
  } catch {
    return null;
  }
}

/** Null when it is missing, altered or another installation's. */
export function openOrder(keys: Keys, sealedOrder: string | null): Order | null {
  const bytes = Buffer.from(sealedOrder ?? '', 'base64url');
  return keys.order.map((key) => openWith(key, bytes)).find(Boolean) ?? null;
}
