import type * as api from '@fishing-permits/domain/api/area-editor';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import type { Action } from '../../http/route.ts';
import { recordEvent } from '../audit/record-event.ts';
import { discardMedia } from '../uploads/media.ts';
import { lockDraft } from './change-area.ts';

const STILL_REFERRED_TO = new Set(['23503', '23001']);

function explain(error: Error & { code?: string }): never {
  throw STILL_REFERRED_TO.has(error.code ?? '') ? new Refusal('area_has_licenses') : error;
}

export const deleteArea: Action<typeof api.deleteArea> = (context, { caller, params }) =>
  context.db.transaction().execute(async (trx) => {
    const { id, orgId, name, published, photos, files } = await lockDraft(trx, params);
    if (published) throw new Refusal('area_published');
    await trx.deleteFrom('areas').where('id', '=', id).execute().catch(explain);
    await discardMedia(context, trx, [
      ...photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]),
      ...files.map(({ url }) => url),
    ]);
    await recordEvent(trx, {
      orgId,
      actorId: caller.userId,
      action: 'area_deleted',
      subject: name,
      happenedAt: context.now(),
    });
    return {};
  });
