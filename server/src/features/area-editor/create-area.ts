import type * as api from '@fishing-permits/domain/api/area-editor';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { readDraft, requireRoom } from './change-area.ts';

export const createArea: Action<typeof api.createArea> = (
  { db, now },
  { caller, params: { orgId }, body },
) =>
  db.transaction().execute(async (trx) => {
    const others = await trx.selectFrom('areas').select('id').where('orgId', '=', orgId).execute();
    requireRoom(others, UPLOAD_LIMITS.areasPerSeller);
    const { id } = await trx
      .insertInto('areas')
      .values({ ...body, orgId, description: '', rules: '', updatedAt: now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action: 'area_created',
      subject: body.name,
      happenedAt: now(),
    });
    return readDraft(trx, { orgId, id });
  });
