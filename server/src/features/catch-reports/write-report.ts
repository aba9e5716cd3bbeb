import type * as api from '@fishing-permits/domain/api/catch-reports';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { reportableDays } from '@fishing-permits/domain/catch-reports';
import type { ReportedCatch } from '@fishing-permits/domain/schemas/catch-report';
import { sql } from 'kysely';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { isOwnedBy } from '../licenses/ownership.ts';
import { isReportOf } from './read-own-reports.ts';

/** For one license. An angler may report each fish as it is landed. */
const MAX_REPORTS_A_DAY = 50;

/** The license must be locked first, so that this is never worked out from a stale view. */
async function updateHasReported(trx: Trx, licenseId: string): Promise<void> {
  const hasReport = sql<boolean>`exists (select from catch_reports where license_id = ${licenseId})`;
  await trx
    .updateTable('licenses')
    .set({ hasReported: hasReport })
    .where('id', '=', licenseId)
    .where('hasReported', '<>', hasReport)
    .execute();
}

async function requireKnownSpecies(trx: Trx, catches: ReportedCatch[]): Promise<void> {
  const known = await trx.selectFrom('species').select('id').execute();
  const index = catches.findIndex(({ speciesId }) => !known.some(({ id }) => id === speciesId));
  if (index < 0) return;
  const field = `catches[${index}].speciesId`;
  throw new Refusal('invalid_input', {
    field,
    reason: 'oneOf',
    message: `${field} is no known species`,
  });
}

export const putCatchReport: Action<typeof api.putCatchReport> = (
  { db, now },
  { params: { id }, body, caller },
) =>
  db.transaction().execute(async (trx) => {
    const { licenseId, date, catches } = body;
    const userId = 'userId' in caller ? caller.userId : null;
    // Before the license, as deleting the account locks them.
    if (userId)
      await trx.selectFrom('users').select('id').where('id', '=', userId).forKeyShare().execute();
    const license = await trx
      .selectFrom('licenses')
      .select(['areaId', 'validFrom', 'validTo'])
      .where('id', '=', licenseId)
      .where(isOwnedBy(caller))
      .where('status', '<>', 'pending')
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('not_found', { field: 'licenseId' }));
    if (!reportableDays(license, now()).includes(date))
      throw new Refusal('day_not_covered', { field: 'date' });
    await requireKnownSpecies(trx, catches);

    const sameDay = await trx
      .selectFrom('catchReports')
      .select('id')
      .where((eb) => eb.and({ licenseId, date }))
      .where('id', '<>', id)
      .execute();
    if (sameDay.length >= MAX_REPORTS_A_DAY) throw new Refusal('too_many_reports');

    const columns = { ...body, catches: json(catches) };
    await trx
      .insertInto('catchReports')
      .values({ ...columns, id, userId, areaId: license.areaId })
      // A report stays with its license, which also keeps a stranger's id out of reach.
      .onConflict((row) =>
        row.column('id').doUpdateSet(columns).where('catchReports.licenseId', '=', licenseId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    await updateHasReported(trx, licenseId);
    return { ...body, id, areaId: license.areaId };
  });

/** Succeeds when the report is gone already, since the device may be asking for the second time. */
export const deleteCatchReport: Action<typeof api.deleteCatchReport> = (
  { db },
  { params: { id }, caller },
) =>
  db.transaction().execute(async (trx) => {
    const report = trx.selectFrom('catchReports').where('id', '=', id).where(isReportOf(caller));
    const license = await trx
      .selectFrom('licenses')
      .select('id')
      .where('id', '=', report.select('licenseId'))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!license) return {};
    await trx.deleteFrom('catchReports').where('id', '=', id).execute();
    await updateHasReported(trx, license.id);
    return {};
  });
