import type { CatchReport } from '@fishing-permits/domain/schemas/catch-report';
import type { NotNull } from 'kysely';
import type { Db } from '../../db/database.ts';

export function readOwnReports(db: Db, userId: string): Promise<CatchReport[]> {
  return db
    .selectFrom('catchReports')
    .select(['id', 'licenseId', 'areaId', 'date', 'method', 'hoursFished', 'catches'])
    .where('userId', '=', userId)
    .orderBy('date', 'desc')
    .orderBy('id')
    .$narrowType<{ licenseId: NotNull }>()
    .execute();
}
