/** Every change to what a QR code says goes through here. A trigger passes it on to inspectors. */
import { randomInt } from 'node:crypto';
import { CARD_NUMBERS } from '@fishing-permits/domain/card-number';
import { foldText } from '@fishing-permits/domain/fold-text';
import { codeHash, type LicenseSigner, signCodes } from '@fishing-permits/domain/qr-code';
import type { Period } from '@fishing-permits/domain/validity';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Context } from '../../context.ts';
import { json, nullableJson } from '../../db/columns.ts';
import type { Db, Trx } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';

/** All that is needed to sell, sign and rebuild a license. */
const LICENSE_COLUMNS = [
  'id',
  'orderId',
  'line',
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
  'timing',
  'pricePaidOre',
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
  | 'timing'
> &
  Period &
  Partial<Pick<LicenseRow, 'cardNumber' | 'timing'>> & { status: 'pending' | 'paid' };

/** The columns that make a license checkable. Codes that were issued before stay recognised. */
export function signedColumns(signer: LicenseSigner, license: SignedFacts & Partial<Codes>): Codes {
  const codes = signCodes(license, signer);
  const hashes = [...(license.codeHashes ?? []), codeHash(codes.qrPayload), codeHash(codes.qrCode)];
  return { ...codes, codeHashes: [...new Set(hashes)] };
}

function randomCardNumber(): string {
  return String(randomInt(CARD_NUMBERS.lowest, CARD_NUMBERS.highest + 1));
}

/**
 * Stores licenses of one order, signed unless they are pending, and gives them in the order of their
 * lines. One whose card number is taken gets another.
 */
export async function insertLicenses(
  db: Db,
  signer: LicenseSigner,
  licenses: NewLicense[],
): Promise<LicenseRow[]> {
  if (licenses.length === 0) return [];
  const rows = licenses.map(({ cardNumber = randomCardNumber(), timing = null, ...license }) => {
    const holderSearch = foldText(license.holderName);
    const numbered = { ...license, cardNumber, holderSearch, revision: 0 };
    const codes = license.status === 'paid' && signedColumns(signer, numbered);
    return { ...numbered, ...codes, timing: nullableJson(timing) };
  });
  const stored = await db
    .insertInto('licenses')
    .values(rows)
    .onConflict((conflict) => conflict.column('cardNumber').doNothing())
    .returning(LICENSE_COLUMNS)
    .execute();

  const storedLines = new Set(stored.map(({ line }) => line));
  const refused = licenses
    .filter(({ line }) => !storedLines.has(line))
    .map((license) => ({ ...license, cardNumber: undefined }));
  return [...stored, ...(await insertLicenses(db, signer, refused))].sort(
    (a, b) => a.line - b.line,
  );
}

/** An order's licenses, pending or not, in the order of its lines. */
export function readLines(db: Db, orderId: string): Promise<LicenseRow[]> {
  return db
    .selectFrom('licenses')
    .select(LICENSE_COLUMNS)
    .where('orderId', '=', orderId)
    .orderBy('line')
    .execute();
}

/** Signs pending licenses, each for the period that its payment gave it. */
export async function markPaid(
  trx: Trx,
  signer: LicenseSigner,
  licenses: LicenseRow[],
): Promise<void> {
  const signed = licenses.map((license) => {
    const { id, validFrom, validTo } = license;
    return { id, validFrom, validTo, ...signedColumns(signer, license) };
  });
  await sql`
    update licenses set status = 'paid', timing = null, valid_from = "validFrom", valid_to = "validTo",
      qr_payload = "qrPayload", qr_code = "qrCode", code_hashes = "codeHashes"
    from jsonb_to_recordset(${json(signed)}) as signed (id uuid, "validFrom" timestamptz,
      "validTo" timestamptz, "qrPayload" text, "qrCode" text, "codeHashes" text[])
    where licenses.id = signed.id and licenses.id = any(${signed.map(({ id }) => id)}::uuid[])`.execute(
    trx,
  );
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
