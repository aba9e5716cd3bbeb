import type { LicenseRecord } from '@fishing-permits/domain/schemas/inspection';
import type { License, LicenseSnapshot } from '@fishing-permits/domain/schemas/license';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { upgrading } from '../../db/upgrading.ts';
import { isOwnedBy, type Owner } from './ownership.ts';
import { type OwnLicenseRow, withPassUrl } from './pass-link.ts';
import { SALE } from './sale.ts';

type LicenseQuery<Row> = SelectQueryBuilder<Tables, 'licenses' | 'snapshots', Row>;

const SHARED_COLUMNS = [
  'licenses.id',
  'licenses.cardNumber',
  'licenses.orgId',
  'licenses.areaId',
  'licenses.productId',
  'licenses.holderName',
  'licenses.companions',
  'licenses.answer',
  'licenses.validFrom',
  'licenses.validTo',
  'licenses.status',
  'licenses.revision',
] as const;

/** Pending licenses are invisible to everything but the payment flow. */
function selectIssued(
  db: Db,
): LicenseQuery<Pick<License & LicenseRecord, keyof License & keyof LicenseRecord>> {
  return db
    .selectFrom('licenses')
    .innerJoin('snapshots', 'snapshots.id', 'licenses.snapshotId')
    .select(SHARED_COLUMNS)
    .select('snapshots.version')
    .where('licenses.status', '<>', sql.lit('pending'))
    .$narrowType<{ status: License['status'] }>();
}

/** Licenses as their seller's admins see them. */
export function selectLicenses(db: Db): LicenseQuery<License> {
  return selectIssued(db)
    .select([
      'licenses.orderId',
      'licenses.userId',
      'holderPhone',
      'pricePaidOre',
      'refundedOre',
      'paymentRef',
      'qrPayload',
      'qrCode',
      'licenses.createdAt',
    ])
    .select(
      sql<LicenseSnapshot>`json_build_object('seller', seller, 'area', area, 'product', product)`.as(
        'snapshot',
      ),
    )
    .withPlugin(upgrading('snapshot', () => 'snapshot'))
    .$narrowType<{ qrPayload: NotNull; qrCode: NotNull }>();
}

/** Licenses as their owner sees them, once each row has gone through `withPassUrl`. */
export function selectOwnLicenses(db: Db): LicenseQuery<OwnLicenseRow> {
  return selectLicenses(db).select(['passEdition', SALE.as('sale')]);
}

/** Licenses as an inspector sees them. */
export function selectLicenseRecords(db: Db): LicenseQuery<LicenseRecord> {
  return selectIssued(db)
    .select(['areaName', 'product', 'hasReported', 'recentChecks', 'codeHashes'])
    .withPlugin(upgrading('product', () => 'product'));
}

/** Only an account's own list says that a guest's license has joined it. */
export async function readOwnLicenses(context: Context, owner: Owner): Promise<License[]> {
  const userId = 'userId' in owner ? owner.userId : null;
  const rows = await selectOwnLicenses(context.db)
    .where(isOwnedBy(owner))
    .orderBy('validFrom')
    .orderBy('licenses.id')
    .execute();
  return rows.map((row) => withPassUrl(context, { ...row, userId }));
}
