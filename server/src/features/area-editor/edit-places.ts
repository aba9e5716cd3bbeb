import type * as api from '@fishing-permits/domain/api/area-editor';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { UPLOAD_LIMITS } from '@fishing-permits/domain/upload-limits';
import { checkEdit } from '../../http/edits.ts';
import { notFound } from '../../http/errors.ts';
import type { Action } from '../../http/route.ts';
import { isNearSweden } from '../boundaries/near-sweden.ts';
import { changeArea, requireRoom } from './change-area.ts';

export const savePointsOfInterest: Action<typeof api.savePointsOfInterest> = (context, call) =>
  changeArea(context, call, async (trx, { id: areaId }) => {
    const rows = call.body.pointsOfInterest.map((point) => ({ ...point, areaId }));
    const wrong = rows.findIndex(({ lat, lon }) => !isNearSweden([lon, lat]));
    if (wrong >= 0) throw new Refusal('outside_sweden', { field: `pointsOfInterest[${wrong}]` });

    await trx.deleteFrom('pointsOfInterest').where('areaId', '=', areaId).execute();
    if (rows.length > 0) await trx.insertInto('pointsOfInterest').values(rows).execute();
    return {};
  });

export const savePointOfInterest: Action<typeof api.savePointOfInterest> = (context, call) =>
  changeArea(context, call, async (trx, { id: areaId, pointsOfInterest }) => {
    const id = call.params.partId;
    const stored = pointsOfInterest.find((each) => each.id === id);
    const place = checkEdit(call.body, stored);
    if (!place) return null;
    if (!isNearSweden([place.lon, place.lat])) throw new Refusal('outside_sweden');
    if (!stored) requireRoom(pointsOfInterest, UPLOAD_LIMITS.pointsOfInterestPerArea);
    await trx
      .insertInto('pointsOfInterest')
      .values({ ...place, id, areaId })
      .onConflict((row) =>
        row.column('id').doUpdateSet(place).where('pointsOfInterest.areaId', '=', areaId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
    return { note: place.name };
  });

export const removePointOfInterest: Action<typeof api.removePointOfInterest> = (context, call) =>
  changeArea(context, call, async (trx, { id: areaId }) =>
    trx
      .deleteFrom('pointsOfInterest')
      .where((eb) => eb.and({ areaId, id: call.params.partId }))
      .returning('name as note')
      .executeTakeFirstOrThrow(notFound),
  );
