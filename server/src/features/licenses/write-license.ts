/** Every change to what a QR code says goes through here. A trigger passes it on to inspectors. */
import { randomInt } from 'node:crypto';
import { CARD_NUMBERS } from '@fishing-permits/domain/card-number';
import { foldText } from '@fishing-permits/domain/fold-text';
import { codeHash, type LicenseSigner, signCodes } from '@fishing-permits/domain/qr-code';
import type { Period } from '@fishing-permits/domain/validity';
import type { Insertable, Selectable } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

/** All that is needed to sell, sign and rebuild a license. */
export const LICENSE_COLUMNS = [
  'id',
  'cardNumber',
  'userId',
  'orgId',
  'areaId',
  'productId',
  'snapshotId',
  'holderName',
  'holderPhone',
  'companions',
  'answer',
  'validFrom',
  'validTo',
  'revision',
  'qrPayload',
  'qrCode',
  'codeHashes',
] as const;

export type LicenseRow = Pick<Selectable<Tables['licenses']>, (typeof LICENSE_COLUMNS)[number]>;

type Codes = Pick<LicenseRow, 'qrPayload' | 'qrCode' | 'codeHashes'>;
type SignedFacts = Parameters<typeof signCodes>[0];
export type NewLicense = Omit<
  Insertable<Tables['licenses']>,
  | keyof Codes
  | keyof Period
  | 'cardNumber'
  | 'holderSearch'
  | 'revision'
  | 'status'
  | 'recentChecks'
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
  const codes = license.status === 'paid' && signedColumns(signer, numbered);
  const row = await db
    .insertInto('licenses')
    .values({ ...numbered, ...codes })
    .onConflict((conflict) => conflict.column('cardNumber').doNothing())
    .returning(LICENSE_COLUMNS)
    .executeTakeFirst();
  return row ?? insertLicense(db, signer, license);
}

/** Signs a pending license, for the period that its payment gave it. */
export async function markPaid(
  trx: Trx,
  signer: LicenseSigner,
  license: LicenseRow,
): Promise<void> {
  const { id, validFrom, validTo } = license;
  await trx
    .updateTable('licenses')
    .set({ status: 'paid', validFrom, validTo, ...signedColumns(signer, license) })
    .where('id', '=', id)
    .execute();
}

/** Keeps how a license stood until now, for checks that were made earlier and arrive later. */
async function keepRevision(
  trx: Trx,
  {
    id: licenseId,
    revision,
    validFrom,
    validTo,
  }: Pick<LicenseRow, 'id' | 'revision' | keyof Period>,
  now: Date,
): Promise<void> {
  await trx
    .insertInto('earlierRevisions')
    .values({ licenseId, revision, validFrom, validTo, replacedAt: now })
    .execute();
}

/** Corrects a license that the caller has locked with `forUpdate`, and signs it anew. */
export async function reviseLicense(
  trx: Trx,
  { keys, now }: Context,
  license: LicenseRow,
  changes: Partial<Period & { holderName: string }>,
): Promise<void> {
  await keepRevision(trx, license, now());
  const revised = {
    ...changes,
    revision: license.revision + 1,
    holderSearch: foldText(changes.holderName ?? license.holderName),
  };
  await trx
    .updateTable('licenses')
    .set({ ...revised, ...signedColumns(keys.signer, { ...license, ...revised }) })
    .where('id', '=', license.id)
    .execute();
}

/** False when it was not in force. */
export async function revokeLicense(trx: Trx, licenseId: string, now: Date): Promise<boolean> {
  const revoked = await trx
    .updateTable('licenses')
    .set((eb) => ({ status: 'revoked', revision: eb('revision', '+', 1) }))
    .where('id', '=', licenseId)
    .where('status', '=', 'paid')
    .returning(['id', 'revision', 'validFrom', 'validTo'])
    .executeTakeFirst();
  if (revoked) await keepRevision(trx, { ...revoked, revision: revoked.revision - 1 }, now);
  return revoked !== undefined;
}
