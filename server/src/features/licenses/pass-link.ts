/**
 * A pass link's token is a card number, an edition and a signature of both with the license's id.
 * No secret is stored, so a license that is rebuilt after a restore has the link that it had.
 */
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { License } from '@fishing-permits/domain/schemas/license';
import { base32nopad } from '@scure/base';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Keys } from '../../keys.ts';

/** With the eight bytes before it, this fills 40 characters exactly. */
const SIGNATURE_BYTES = 17;
/** Letters and digits alone, so that no chat or SMS app cuts the link short. */
const TOKEN = /^[a-z2-7]{40}$/;

export type OwnLicenseRow = License & { passEdition: number | null };

interface Link {
  id: string;
  cardNumber: string;
  passEdition: number;
}

function tokenOf(key: Uint8Array, { id, cardNumber, passEdition }: Link): string {
  const facts = Buffer.alloc(8);
  facts.writeUInt32BE(Number(cardNumber));
  facts.writeUInt32BE(passEdition, 4);
  const signature = createHmac('sha256', key).update(facts).update(id).digest();
  const bytes = Buffer.concat([facts, signature.subarray(0, SIGNATURE_BYTES)]);
  return base32nopad.encode(bytes).toLowerCase();
}

/** Completes a row of `selectOwnLicenses`, for its buyer or holder and never for a seller. */
export function withPassUrl(
  { keys, settings }: Context,
  { passEdition, ...license }: OwnLicenseRow,
): License {
  if (passEdition === null) return license;
  const token = tokenOf(keys.pass[0], { ...license, passEdition });
  return { ...license, passUrl: `${settings.publicUrl}/pass/${token}` };
}

/** What a token claims. Only `isSigned` tells whether that is true. */
export function readToken(token: string): Omit<Link, 'id'> | null {
  if (!TOKEN.test(token)) return null;
  const bytes = Buffer.from(base32nopad.decode(token.toUpperCase()));
  return { cardNumber: String(bytes.readUInt32BE()), passEdition: bytes.readUInt32BE(4) };
}

export function isSigned(keys: Keys, token: string, link: Link): boolean {
  return keys.pass.some((key) =>
    timingSafeEqual(Buffer.from(tokenOf(key, link)), Buffer.from(token)),
  );
}

/**
 * Ends these licenses' links and gives them new ones. The edition is the time in seconds, where a
 * counter would give an old link out again after a restore.
 */
export async function replacePassLinks(db: Db, licenseIds: string[], now: Date): Promise<void> {
  await db
    .updateTable('licenses')
    .set({ passEdition: sql`greatest(pass_edition + 1, ${Math.floor(now.getTime() / 1000)})` })
    .where('id', 'in', licenseIds)
    .execute();
}
