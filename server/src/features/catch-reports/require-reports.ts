import { Refusal } from '@fishing-permits/domain/api/refusal';
import { isReportDue } from '@fishing-permits/domain/catch-reports';
import type { Context } from '../../context.ts';
import { type Buyer, isLicenseOf } from '../orders/buyer.ts';

/** For an area that requires reports: refuses a buyer who owes it one. */
export async function requireReports(
  { db, now }: Context,
  buyer: Buyer,
  areaId: string,
): Promise<void> {
  const unreported = await db
    .selectFrom('licenses')
    .select(['status', 'validTo'])
    .where(isLicenseOf(buyer))
    .where((eb) => eb.and({ areaId, hasReported: false }))
    .execute();
  if (unreported.some((license) => isReportDue(license, 'required', now())))
    throw new Refusal('report_required');
}
