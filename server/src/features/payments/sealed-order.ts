/**
 * The order travels with the payment, so that the provider holds enough to rebuild a sale that our
 * database has lost. It is encrypted, because it names people, and it leaves phone numbers out.
 */
import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Keys } from '../../keys.ts';
import { MAX_SEALED_ORDER_LENGTH } from '../../providers/payment/provider.ts';
import type { LicenseRow } from '../licenses/write-license.ts';
import type { Buyer } from '../orders/buyer.ts';
import type { PaymentRow } from './payment-row.ts';

const CIPHER = 'aes-256-gcm';
const [IV_BYTES, TAG_BYTES] = [12, 16];
/** Base64 turns three bytes into four characters. */
const MAX_BYTES = (MAX_SEALED_ORDER_LENGTH / 4) * 3 - IV_BYTES - TAG_BYTES;
/** The lengths that texts are cut to, one after another, until the order fits. */
const ABRIDGED_LENGTHS = [60, 30, 15, 5, 1];

type Names = { area: string; product: string };

export interface SealedLine extends Pick<
  LicenseRow,
  | 'id'
  | 'cardNumber'
  | 'areaId'
  | 'productId'
  | 'snapshotId'
  | 'holderName'
  | 'companions'
  | 'answer'
  | 'pricePaidOre'
  | 'timing'
> {
  names: Names;
}

export interface SealedOrder {
  payment: Pick<PaymentRow, 'id' | 'orderId' | 'orgId' | 'amountOre' | 'vatRate' | 'createdAt'>;
  buyer: Pick<Buyer, 'userId'> &
    Partial<Pick<Buyer, 'email' | 'name' | 'language' | 'isConfirmed'>>;
  lines: SealedLine[];
  /** Companions, answers and the names of waters and products were cut short. Holders' names never are. */
  isAbridged?: boolean;
}

/** What release 0.1.0 sealed: one license, whose id its order has taken. */
interface SealedLicense {
  payment: Omit<SealedOrder['payment'], 'orderId'> &
    Pick<SealedLine, 'timing'> & { licenseId: string; userId: string | null };
  license: Omit<SealedLine, 'id' | 'pricePaidOre' | 'timing' | 'names'>;
  names: Names;
}

/** An order as it is about to be paid. `names` has an entry for each of `licenses`. */
export interface Sale {
  payment: SealedOrder['payment'] & Pick<PaymentRow, 'account' | 'providerRef'>;
  buyer: Buyer;
  licenses: LicenseRow[];
  names: Names[];
}

function toSealed({ payment, buyer, licenses, names }: Sale): SealedOrder {
  const { orderId, orgId, amountOre, vatRate, createdAt } = payment;
  const { userId, email, name, language, isConfirmed } = buyer;
  return {
    payment: { id: payment.id, orderId, orgId, amountOre, vatRate, createdAt },
    buyer: { userId, email, name, language, isConfirmed },
    lines: licenses.map((license, line) => {
      const { id, cardNumber, areaId, productId, snapshotId, pricePaidOre, timing } = license;
      const { holderName, companions, answer } = license;
      const { area = '', product = '' } = names[line] ?? {};
      const sold = { id, cardNumber, areaId, productId, snapshotId, pricePaidOre, timing };
      return { ...sold, holderName, companions, answer, names: { area, product } };
    }),
  };
}

function abridge(order: SealedOrder, length: number): SealedOrder {
  const cut = (text: string): string => text.replace(new RegExp(`^(.{${length}}).+`, 'su'), '$1…');
  const lines = order.lines.map(({ companions, answer, names, ...line }) => ({
    ...line,
    companions: companions.map(cut),
    answer: answer && cut(answer),
    names: { area: cut(names.area), product: cut(names.product) },
  }));
  return { ...order, lines, isAbridged: true };
}

/** Each form is smaller than the one before, and is made only if that one was too large. */
function* formsOf(order: SealedOrder): Generator<Buffer> {
  yield Buffer.from(JSON.stringify(order));
  yield gzipSync(JSON.stringify(order));
  for (const length of ABRIDGED_LENGTHS) yield gzipSync(JSON.stringify(abridge(order, length)));
}

/** The same order always gives the same text, as a repeated request to the provider must. */
export function sealOrder({ order: [key] }: Keys, sale: Sale): string {
  const bytes = formsOf(toSealed(sale)).find(({ length }) => length <= MAX_BYTES);
  if (!bytes) throw new Error('The order is too large to seal');
  const iv = createHmac('sha256', key).update(bytes).digest().subarray(0, IV_BYTES);
  const cipher = createCipheriv(CIPHER, key, iv);
  const parts = [iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

function decrypt(key: Uint8Array, bytes: Buffer): Buffer | null {
  try {
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]);
  } catch {
    return null;
  }
}

function asOrder({ payment: sold, license, names }: SealedLicense): SealedOrder {
  const { licenseId: id, userId, timing, ...payment } = sold;
  const line = { ...license, id, pricePaidOre: payment.amountOre, timing, names };
  return { payment: { ...payment, orderId: id }, buyer: { userId }, lines: [line] };
}

/** Null when it is missing, altered or another installation's. */
export function openOrder(keys: Keys, sealedOrder: string | null): SealedOrder | null {
  const sealed = Buffer.from(sealedOrder ?? '', 'base64url');
  const bytes = keys.order.map((key) => decrypt(key, sealed)).find(Boolean);
  if (!bytes) return null;
  const text = bytes.toString('utf8', 0, 1) === '{' ? bytes : gunzipSync(bytes);
  const opened: SealedOrder | SealedLicense = JSON.parse(text.toString());
  return 'lines' in opened ? opened : asOrder(opened);
}
