import type * as api from '@fishing-permits/domain/api/inspection';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { latestChecks } from '@fishing-permits/domain/schemas/inspection';
import { json } from '../../db/columns.ts';
import type { Trx } from '../../db/database.ts';
import { notFound } from '../../http/errors.ts';
import { requireAccess } from '../../http/membership.ts';
import type { Action, Answer } from '../../http/route.ts';
import { judgeCode } from './judge-code.ts';

/**
 * A device's clock follows the server's, and cannot get further ahead than this between two
 * contacts.
 */
const TOLERATED_LEAD_MS = 60_000;

/**
 * A check cannot be later than its log's arrival. A log that says so is kept, along with the date
 * that it claimed.
 */
function dateCheck(claimed: string, now: Date): { checkedAt: string; misdatedAs: string | null } {
  return Date.parse(claimed) > now.getTime() + TOLERATED_LEAD_MS
    ? { checkedAt: now.toISOString(), misdatedAs: claimed }
    : { checkedAt: claimed, misdatedAs: null };
}

/** The latest checks are kept on the license, so that they reach every inspector's cache with it. */
async function noteCheck(
  trx: Trx,
  { orgId, cardNumber, checkedAt, result: seen, serverResult }: Answer<typeof api.putInspectionLog>,
): Promise<void> {
  const license = await trx
    .selectFrom('licenses')
    .select(['id', 'recentChecks'])
    .where((eb) => eb.and({ orgId, cardNumber }))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!license) return;
  // What a phone got wrong must not be held against the holder.
  const result = seen === 'valid' ? seen : serverResult;
  const recentChecks = json(latestChecks([...license.recentChecks, { checkedAt, result }]));
  await trx.updateTable('licenses').set({ recentChecks }).where('id', '=', license.id).execute();
}

export const putInspectionLog: Action<typeof api.putInspectionLog> = async (
  context,
  { params: { id }, body: { code, ...check }, caller },
) => {
  requireAccess(caller, 'member', check.orgId);
  if ((check.lat === null) !== (check.lon === null)) {
    throw new Refusal('invalid_input', { field: 'lon', message: 'lat and lon go together' });
  }
  const inspectorId = caller.userId;
  const dates = dateCheck(check.checkedAt, context.now());
  const {
    cardNumber,
    result: serverResult,
    license,
  } = await judgeCode(context, caller, code, dates.checkedAt);

  return context.db.transaction().execute(async (trx) => {
    const added = await trx
      .insertInto('inspectionLogs')
      .values({
        ...check,
        ...dates,
        orgId: license?.orgId ?? check.orgId,
        id,
        inspectorId,
        cardNumber,
        serverResult,
      })
      .onConflict((row) => row.doNothing())
      .returningAll()
      .executeTakeFirst();
    // An altered code says nothing about the honest holder of the number in it.
    if (added && license) await noteCheck(trx, added);
    return (
      added ??
      trx
        .selectFrom('inspectionLogs')
        .selectAll()
        .where((eb) => eb.and({ id, inspectorId }))
        .executeTakeFirstOrThrow(notFound)
    );
  });
};
