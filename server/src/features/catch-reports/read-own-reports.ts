import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import { type NotNull, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { isOwnedBy, type Owner } from '../licenses/ownership.ts';

/** A report goes with its license. One that a user filed stays theirs if the card is replaced. */
export function isReportOf(owner: Owner): RawBuilder<boolean> {
  const onLicense = sql<boolean>`license_id = any(array(select id from licenses where ${isOwnedBy(owner)}))`;
  return 'userId' in owner ? sql`(user_id = ${owner.userId} or ${onLicense})` : onLicense;
}

export function readOwnReports(db: Db, owner: Owner): Promise<CatchReport[]> {
  return db
    .selectFrom('catchReports')
    .select(['id', 'licenseId', 'areaId', 'date', 'method', 'hoursFished', 'catches'])
    .where(isReportOf(owner))
    .orderBy('date', 'desc')
    .orderBy('id')
    .$narrowType<{ licenseId: NotNull }>()
    .execute();
}
