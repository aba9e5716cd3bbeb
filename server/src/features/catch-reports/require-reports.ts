import { Refusal } from '@fishing-permits/domain/api/refusal';
import { isReportDue } from '@fishing-permits/domain/catch-reports';
import type { Context } from '../../context.ts';

/** For an area that requires reports: refuses a buyer who owes it one. */
export async function requireReports(
  { db, now }: Context,
  userId: string,
  areaId: string,
): Promise<void> {
  const unreported = await db
    .selectFrom('licenses')
    .select(['status', 'validTo'])
    .where((eb) => eb.and({ userId, areaId, hasReported: false }))
    .execute();
  if (unreported.some((license) => isReportDue(license, 'required', now())))
    throw new Refusal('report_required');
}
