/** Every change to what a QR code says goes through here. A trigger passes it on to inspectors. */
import { randomInt } from 'node:crypto';
import { CARD_NUMBERS } from '@fishing-permits/domain/card-number';
import { foldText } from '@fishing-permits/domain/fold-text';
import { codeHash, type LicenseSigner, signCodes } from '@fishing-permits/domain/qr-code';
import type { Period } from '@fishing-permits/domain/validity';
import type { Insertable, Selectable } from 'kysely';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

export type LicenseRow = Selectable<Tables['licenses']>;

type Codes = Pick<LicenseRow, 'qrPayload' | 'qrCode' | 'codeHashes'>;
type SignedFacts = Parameters<typeof signCodes>[0];
export type NewLicense = Omit<
  Insertable<Tables['licenses']>,
  keyof Codes | keyof Period | 'cardNumber' | 'holderSearch' | 'revision' | 'status'
> &
  Period & { status: 'pending' | 'paid' };

/** The columns that make a license checkable. Codes that were issued before stay recognised. */
export function signedColumns(signer: LicenseSigner, license: SignedFacts & Partial<Codes>): Codes {
  const codes = signCodes(license, signer);
  const hashes = [...(license.codeHashes ?? []), codeHash(codes.qrPayload), codeHash(codes.qrCode)];
  return { ...codes, codeHashes: [...new Set(hashes)] };
}

function randomCardNumber(): string {
  return String(randomInt(CARD_NUMBERS.lowest, CARD_NUMBERS.highest + 1));
}

/** Stores a license under a card number that no other has, signed unless it is pending. */
export async function insertLicense(
  db: Db,
  signer: LicenseSigner,
  license: NewLicense,
  cardNumber = randomCardNumber(),
): Promise<LicenseRow> {
  const numbered = {
    ...license,
    cardNumber,
    revision: 0,
    holderSearch: foldText(license.holderName),
  };
  const row = await db
    .insertInto('licenses')
    .values({ ...numbered, ...(license.status === 'paid' && signedColumns(signer, numbered)) })
    .onConflict((conflict) => conflict.column('cardNumber').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row ?? insertLicense(db, signer, license);
}

/** Corrects a license that the caller has locked with `forUpdate`, and signs it anew. */
export async function reviseLicense(
  trx: Trx,
  signer: LicenseSigner,
  license: LicenseRow,
  changes: Partial<Period & { holderName: string }>,
): Promise<void> {
  const revised = {
    ...changes,
    revision: license.revision + 1,
    holderSearch: foldText(changes.holderName ?? license.holderName),
  };
  await trx
    .updateTable('licenses')
    .set({ ...revised, ...signedColumns(signer, { ...license, ...revised }) })
    .where('id', '=', license.id)
    .execute();
}

/** False when it was not in force. */
export async function revokeLicense(trx: Trx, licenseId: string): Promise<boolean> {
  const { numUpdatedRows } = await trx
    .updateTable('licenses')
    .set((eb) => ({ status: 'revoked', revision: eb('revision', '+', 1) }))
    .where('id', '=', licenseId)
    .where('status', '=', 'paid')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
