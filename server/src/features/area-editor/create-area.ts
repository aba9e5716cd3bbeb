import type * as api from '@fishing-permits/domain/api/area-editor';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { checkEdit, idFor } from '../../http/edits.ts';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { changeArea, requireRoom } from './change-area.ts';

/** A repeat finds the area there, and gives it the names as they were last typed. */
export const createArea: Action<typeof api.createArea> = async (
  context,
  { caller, params: { orgId }, body: { requestId, ...edit } },
) => {
  const id = idFor(orgId, requestId);
  const { name, municipality, county } = edit;
  const now = context.now();
  await context.db.transaction().execute(async (trx) => {
    const others = trx.selectFrom('areas').select('id').where('orgId', '=', orgId);
    requireRoom(await others.where('id', '<>', id).execute(), UPLOAD_LIMITS.areasPerSeller);
    const added = await trx
      .insertInto('areas')
      .values({ id, orgId, name, municipality, county, description: '', rules: '', updatedAt: now })
      .onConflict((row) => row.doNothing())
      .returning('id')
      .executeTakeFirst();
    const event = { orgId, actorId: caller.userId, subject: name, happenedAt: now };
    if (added) await recordEvent(trx, { ...event, action: 'area_created' });
  });
  return changeArea(context, { caller, params: { orgId, id } }, (_trx, area) => {
    const columns = checkEdit(edit, area);
    return columns && { columns };
  });
};
