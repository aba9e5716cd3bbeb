import type * as api from '@fishing-permits/domain/api/area-editor';
import { Refusal } from '@fishing-permits/domain/api/refusal';
import { json } from '../../db/columns.ts';
import type { Action } from '../../http/route.ts';
import { workerPath } from '../../paths.ts';
import type { joinShapes } from '../boundaries/join-shapes.ts';
import { isNearSweden } from '../boundaries/near-sweden.ts';
import { runWorker } from '../uploads/run-worker.ts';
import { changeArea, readDraft, requireWhole } from './change-area.ts';

export const saveAreaTexts: Action<typeof api.saveAreaTexts> = (context, call) =>
  changeArea(context, call, () => ({
    columns: { ...call.body, translations: json(call.body.translations) },
  }));

export const saveBoundary: Action<typeof api.saveBoundary> = async (context, call) => {
  await readDraft(context.db, call.params);
  const { boundary, center } = await runWorker<typeof joinShapes>(
    workerPath('boundaries', 'join-shapes'),
    call.body.shapes,
  );
  return changeArea(context, call, () => ({
    columns: { boundary: json(boundary), center: json(center) },
  }));
};

export const saveAreaSpecies: Action<typeof api.saveAreaSpecies> = (context, call) =>
  changeArea(context, call, async (trx, { id: areaId }) => {
    const known = await trx.selectFrom('species').select('id').execute();
    const unused = new Set(known.map(({ id }) => id));
    const wrong = call.body.species.findIndex(({ speciesId }) => !unused.delete(speciesId));
    if (wrong >= 0) {
      const field = `species[${wrong}].speciesId`;
      const message = `${field} is unknown, or is given twice`;
      throw new Refusal('invalid_input', { field, message, reason: 'oneOf' });
    }

    await trx.deleteFrom('areaSpecies').where('areaId', '=', areaId).execute();
    const rows = call.body.species.map((species) => ({ ...species, areaId }));
    if (rows.length > 0) await trx.insertInto('areaSpecies').values(rows).execute();
    return {};
  });

export const savePointsOfInterest: Action<typeof api.savePointsOfInterest> = (context, call) =>
  changeArea(context, call, async (trx, { id: areaId }) => {
    const rows = call.body.pointsOfInterest.map((point) => ({ ...point, areaId }));
    const wrong = rows.findIndex(({ lat, lon }) => !isNearSweden([lon, lat]));
    if (wrong >= 0) throw new Refusal('outside_sweden', { field: `pointsOfInterest[${wrong}]` });

    await trx.deleteFrom('pointsOfInterest').where('areaId', '=', areaId).execute();
    if (rows.length > 0) await trx.insertInto('pointsOfInterest').values(rows).execute();
    return {};
  });

export const publishArea: Action<typeof api.publishArea> = (context, call) =>
  changeArea(context, call, (_trx, before) => {
    requireWhole(before);
    return { action: 'area_published', columns: { published: true } };
  });

export const unpublishArea: Action<typeof api.unpublishArea> = (context, call) =>
  changeArea(context, call, () => ({ action: 'area_unpublished', columns: { published: false } }));
